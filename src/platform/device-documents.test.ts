import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { pickDocument, shareFile } from './device-documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

test('shares a file with its Android MIME type and its iOS type identifier', async () => {
  await shareFile('file:///report.pdf', 'application/pdf');
  expect(shareAsync).toHaveBeenCalledWith('file:///report.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('a cancelled picker gives null', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickDocument(['image/png'])).toBeNull();
});

test('a picked document whose provider reports no size has a null size', async () => {
  const asset = { uri: 'file:///cache/1.png', name: 'logo.png' };
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [asset] });
  expect(await pickDocument(['image/png'])).toEqual({ ...asset, size: null });
});
