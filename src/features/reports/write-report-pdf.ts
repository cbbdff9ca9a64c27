import type { SavedReport } from '@/domain/report';
import type { FileStorage } from '@/services/file-storage';
import type { Services } from '@/services/services';
import { guardStorageSpace, storeFile } from '@/services/write-file';

import { buildReportHtml } from './pdf/build-report-html';
import type { CopyOptions, ReportImages } from './pdf/report-document';
import { renderPdfWithTimeout } from './render-queue';

const PDF_HEADER = '%PDF';

/** Renders a record to the new `path`, and leaves nothing there on failure. Run it in the queue. */
export function writeReportPdf(
  services: Services,
  savedReport: SavedReport,
  path: string,
  copy: CopyOptions | null = null,
): Promise<void> {
  const { files } = services;
  return guardStorageSpace(files, 'PDF write', async () => {
    const html = buildReportHtml(savedReport, await readImages(files, savedReport), copy);
    const { paperSize } = savedReport.report.printedDetails.presentation;
    await storeFile(files, await renderPdfWithTimeout(services, { html, paperSize }), path);
    if (!isPdfFile(files, path)) {
      files.deletePath(path);
      throw new Error(`Rendered file has no ${PDF_HEADER} header: ${path}`);
    }
  });
}

export function isPdfFile(files: FileStorage, path: string): boolean {
  if (!files.getFileSize(path)) return false;
  const reader = files.openReader(path);
  try {
    return String.fromCharCode(...reader.readBytes(0, PDF_HEADER.length)) === PDF_HEADER;
  } finally {
    reader.close();
  }
}

async function readImages(
  files: FileStorage,
  { report, weighing }: SavedReport,
): Promise<ReportImages> {
  const readDataUri = async (path: string | null, mimeType: string): Promise<string | null> =>
    path !== null && files.getFileSize(path)
      ? `data:${mimeType};base64,${await files.readBase64(path)}`
      : null;
  const [logo, photos] = await Promise.all([
    readDataUri(report.logoUri, 'image/png'),
    Promise.all(weighing.photos.map(({ fileUri }) => readDataUri(fileUri, 'image/jpeg'))),
  ]);
  return { logo, photos };
}
