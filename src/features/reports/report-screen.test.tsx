import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { deleteReportRows, findReport } from '@/db/repositories/reports';
import { listUnfinishedWeighings } from '@/db/repositories/weighings';

import { extractHtmlText } from '../../../dev/testing/extract-html-text';
import { pressControl } from '../../../dev/testing/interactions';
import { saveTestReport, storeReportRows } from '../../../dev/testing/store-records';
import { renderApp } from '../../../dev/testing/render-app';
import { buildTemplate } from '../../../dev/testing/weighing-builders';

const EARLIER_TIME = new Date(2022, 2, 3).getTime();

function openReport(prepare = saveTestReport, settings) {
  return renderApp({ prepare, settings, url: ({ report }) => `/reports/${report.id}` });
}

function getViewer() {
  return screen.getByTestId('pdf-viewer', { includeHiddenElements: true });
}

describe('key figures', () => {
  test('switch to imperial with % MAC unchanged', async () => {
    const templateSnapshot = buildTemplate({ lemac: 700, macLength: 1200 });
    await openReport((context) => saveTestReport(context, { templateSnapshot }));
    expect(screen.getByText('1,000 kg')).toBeOnTheScreen();

    await pressControl('kg · mm');

    for (const text of ['2,204.6 lb', '32.28 in', '10.0'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('carry the notes that the PDF prints', async () => {
    const templateSnapshot = buildTemplate({ fwdLimit: 800, aftLimit: 900, limitBasis: 'flight' });
    await openReport((context) =>
      saveTestReport(context, { templateSnapshot, manuallyEdited: true, fuelState: 'full' }),
    );
    for (const text of [/edited manually/, /A loading check/, /usable fuel on board/])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('give way to a message for a report that does not exist', async () => {
    await renderApp({ url: '/reports/unknown' });
    expect(screen.getByText('Report not found')).toBeOnTheScreen();
  });
});

describe('the issued PDF', () => {
  test('is shared under its name, with no new render', async () => {
    const { services } = await openReport();
    await pressControl('Share/email');
    expect(services.sharedFiles).toMatchObject([
      { name: 'F-GXYZ_2027-001.pdf', mimeType: 'application/pdf' },
    ]);
    expect(services.renderedDocuments).toHaveLength(1);
  });

  test('is printed', async () => {
    const { services } = await openReport();
    await pressControl('Print');
    expect(services.printedFiles).toMatchObject([{ name: 'F-GXYZ_2027-001.pdf' }]);
  });

  test('says when printing fails', async () => {
    const { services } = await openReport();
    jest.spyOn(services, 'printPdf').mockRejectedValue(new Error('No print service'));
    await pressControl('Print');
    expect(screen.getByText('The PDF could not be printed. Try again.')).toBeOnTheScreen();
  });

  test('opens on a screen of its own for zooming', async () => {
    const { services, prepared, getPathname } = await openReport();
    await pressControl('View full screen');
    expect(getPathname()).toBe(`/reports/${prepared.report.id}/pdf`);
    expect(screen.getByTestId('pdf-viewer').props.uri).toBe(
      services.files.getUri(prepared.report.pdfUri),
    );
  });

  test('is rebuilt when its file is missing', async () => {
    const { services, prepared } = await openReport(({ database }) => storeReportRows(database));
    await screen.findByRole('button', { name: 'View full screen' });
    expect(services.files.listFiles('')).toEqual([prepared.report.pdfUri]);
  });

  test('cannot be shared while it is being rebuilt', async () => {
    await openReport(({ database, services }) => {
      services.renderPdf = () => new Promise(() => {});
      return storeReportRows(database);
    });
    expect(screen.getByText('Rebuilding the PDF…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share/email' })).toBeDisabled();
  });

  test('names full storage as the cause of a failed rebuild, and retries', async () => {
    const { services } = await openReport((context) => {
      context.services.files.setAvailableBytes(0);
      return storeReportRows(context.database);
    });
    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();

    services.files.setAvailableBytes();
    await pressControl('Retry');

    expect(screen.getByRole('button', { name: 'View full screen' })).toBeOnTheScreen();
  });

  test('can be rebuilt when the viewer cannot open it', async () => {
    const { services } = await openReport();
    fireEvent(getViewer(), 'error', new Error('Load failed'));
    await pressControl('Rebuild PDF');
    expect(services.renderedDocuments).toHaveLength(2);
    expect(getViewer()).toBeOnTheScreen();
  });
});

describe('a copy', () => {
  test('is shared in the chosen language and units, marked as a copy', async () => {
    const { services } = await openReport();
    await pressControl(/Issue a copy/);
    await userEvent.press(screen.getByRole('radio', { name: 'Français' }));
    await userEvent.press(screen.getByRole('radio', { name: 'Imperial' }));
    await pressControl('Share copy');

    expect(services.sharedFiles).toMatchObject([{ name: 'F-GXYZ_2027-001_COPIE-FR-LB.pdf' }]);
    expect(extractHtmlText(services.renderedDocuments[1]?.html)).toMatch(/COPIE .* 2 204,6 lb/);
  });

  test('keeps the signer and logo of the report after Settings change', async () => {
    const { services } = await openReport(
      (context) => {
        context.services.files.putFile('logos/old.png', Buffer.from('old'));
        context.services.files.putFile('logos/new.png', Buffer.from('new'));
        return saveTestReport(
          context,
          {},
          { signerName: 'First signer', logoUri: 'logos/old.png' },
        );
      },
      { signerName: 'Second signer', logoUri: 'logos/new.png' },
    );
    await pressControl(/Issue a copy/);
    await pressControl('Print copy');

    expect(services.printedFiles).toHaveLength(1);
    expect(services.renderedDocuments[1]?.html).toContain('First signer');
    expect(services.renderedDocuments[1]?.html).toContain(`base64,${btoa('old')}`);
  });

  test('is not shared when storage is full', async () => {
    const { services } = await openReport();
    services.files.setAvailableBytes(0);
    await pressControl(/Issue a copy/);
    await pressControl('Share copy');
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(services.sharedFiles).toEqual([]);
  });
});

describe('related reports', () => {
  test('link a superseded report and its successor both ways', async () => {
    const { prepared, getPathname } = await openReport(async (context) => {
      const older = await saveTestReport(context, { performedAt: EARLIER_TIME });
      await saveTestReport(context);
      return older;
    });
    expect(screen.getByText('Superseded by No. 2027-001')).toBeOnTheScreen();

    await pressControl('Open 2027-001 of 8 Jan 2027');
    await pressControl(/Supersedes No. 2022-001/);

    expect(getPathname()).toBe(`/reports/${prepared.report.id}`);
  });

  test('still name a superseded report that was deleted', async () => {
    await openReport(async (context) => {
      const older = await saveTestReport(context, { performedAt: EARLIER_TIME });
      const newer = await saveTestReport(context);
      deleteReportRows(context.database, older.report.id);
      return newer;
    });
    expect(screen.getByText('3 Mar 2022 · no longer on this phone')).toBeOnTheScreen();
  });

  test('flag a number that another report has too', async () => {
    await openReport((context) => {
      storeReportRows(context.database, { number: '2027-001', registration: 'N123AB' });
      return saveTestReport(context);
    });
    expect(screen.getByText('Another report has this number')).toBeOnTheScreen();
  });
});

test('Duplicate starts a draft for the same aircraft', async () => {
  const { database, getPathname } = await openReport();
  await pressControl(/Duplicate as new weighing/);
  const drafts = listUnfinishedWeighings(database);
  expect(drafts).toMatchObject([{ state: 'draft', registration: 'F-GXYZ' }]);
  expect(getPathname()).toBe(`/weighing/${drafts[0]?.id}/details`);
});

describe('Delete', () => {
  test('removes the report and its files after confirmation, and leaves the screen', async () => {
    const { database, services, prepared, getPathname } = await openReport();
    await pressControl('Delete report');
    await pressControl('Delete');
    expect(findReport(database, prepared.report.id)).toBeNull();
    expect(services.files.listFiles('')).toEqual([]);
    expect(getPathname()).toBe('/');
  });

  test('keeps the report when it is cancelled', async () => {
    const { database, prepared } = await openReport();
    await pressControl('Delete report');
    await pressControl('Cancel');
    expect(findReport(database, prepared.report.id)).toEqual(prepared);
  });
});
