import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { printPdf, renderPdf } from './device-printing';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(async () => undefined),
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 })),
}));

const createCodedError = (code, message) => Object.assign(new Error(message), { code });

function createPdfUri() {
  const file = new File(Paths.document, 'report.pdf');
  file.write('%PDF');
  return file.uri;
}

test.each([
  ['a4', 595, 842],
  ['letter', 612, 792],
])('renders %s at %d by %d points', async (paperSize, width, height) => {
  await renderPdf({ html: '<p>', paperSize });
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width, height }));
});

test('renders with margins and independently of the system font size', async () => {
  await renderPdf({ html: '<p>', paperSize: 'a4' });
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ textZoom: 100, margins: expect.objectContaining({ top: 36 }) }),
  );
});

test('cancelling the iOS print dialog is not an error', async () => {
  printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINT_INCOMPLETE', 'Did not complete'));
  await expect(printPdf(createPdfUri())).resolves.toBeUndefined();
});

test('reports a failed print job', async () => {
  printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINTING_JOB_FAILED', 'Job failed'));
  await expect(printPdf(createPdfUri())).rejects.toThrow('Job failed');
});

test('refuses a missing file before opening the print dialog', async () => {
  await expect(printPdf(new File(Paths.document, 'missing.pdf').uri)).rejects.toThrow('missing');
  expect(printAsync).not.toHaveBeenCalled();
});
