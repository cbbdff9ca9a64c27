import { saveScale } from '@/db/repositories/scales';
import { saveTemplate } from '@/db/repositories/templates';

import { extractHtmlText } from '../../../dev/testing/extract-html-text';
import { createInstallation } from '../../../dev/testing/installation';
import { buildScale, nameScales } from '../../../dev/testing/scale-builders';
import { saveTestReport } from '../../../dev/testing/store-records';
import { buildCapturedWeighing } from '../../../dev/testing/weighing-builders';
import { deleteReport } from './delete-report';
import { rebuildPdf } from './rebuild-pdf';

let context;

beforeEach(async () => {
  context = await createInstallation();
});

test('writes the PDF at its recorded path and leaves no other file', async () => {
  const { report } = await saveTestReport(context);
  context.services.files.deletePath(report.pdfUri);
  await rebuildPdf(context, report.id);
  expect(context.services.files.listFiles('')).toEqual([report.pdfUri]);
});

test('prints the same page after the template and a calibration have changed', async () => {
  const { database, services } = context;
  const scale = buildScale();
  saveScale(database, scale);
  const { report, weighing } = await saveTestReport(
    context,
    nameScales(buildCapturedWeighing(), [scale]),
  );
  const template = weighing.templateSnapshot;
  saveScale(database, { ...scale, calibrationDueOn: '2030-01-01' });
  saveTemplate(database, {
    ...template,
    points: template.points.map((point) => ({ ...point, arm: 5 })),
  });

  await rebuildPdf(context, report.id);

  expect(services.renderedDocuments[1]).toEqual(services.renderedDocuments[0]);
});

test('rebuilds a report whose photo and logo files are gone, and says so', async () => {
  const photos = [{ id: 'a', fileUri: 'photos/a.jpg', takenAt: 0 }];
  const { report } = await saveTestReport(context, { photos }, { logoUri: 'logos/gone.png' });
  context.services.files.deletePath('photos');
  await rebuildPdf(context, report.id);
  const html = context.services.renderedDocuments[1]?.html;
  expect(html).not.toContain('<img');
  expect(extractHtmlText(html)).toContain('Photo no longer available');
});

test('keeps the existing file when the rebuild fails', async () => {
  const { files } = context.services;
  const { report } = await saveTestReport(context);
  const issuedBytes = files.readFile(report.pdfUri);
  files.failWrite();
  await expect(rebuildPdf(context, report.id)).rejects.toThrow();
  expect(files.readFile(report.pdfUri)).toEqual(issuedBytes);
});

test('leaves no file for a report that is deleted during the render', async () => {
  const { report } = await saveTestReport(context);
  const { renderPdf } = context.services;
  context.services.renderPdf = (document) => {
    deleteReport(context, report.id);
    return renderPdf(document);
  };
  await rebuildPdf(context, report.id);
  expect(context.services.files.listFiles('')).toEqual([]);
});
