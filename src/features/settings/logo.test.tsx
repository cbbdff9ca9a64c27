import { screen } from '@testing-library/react-native';

import { reports } from '@/db/schema';
import { useSettings } from '@/store/settings';

import { pressControl } from '../../../dev/testing/interactions';
import { storeReportRows } from '../../../dev/testing/store-records';
import { renderApp } from '../../../dev/testing/render-app';
import { decodeTestImage, encodeTestImage } from '../../../dev/testing/test-image';

const OLD_LOGO = 'logos/old.png';
const WIDE_IMAGE = encodeTestImage({ format: 'jpeg', width: 3000, height: 1000 });

async function renderWithLogo(pickedBytes) {
  const app = await renderApp({
    url: '/settings',
    settings: { logoUri: OLD_LOGO },
    prepare: ({ services }) => services.files.putFile(OLD_LOGO, WIDE_IMAGE),
  });
  if (pickedBytes) app.services.documentsToPick.push({ name: 'logo.jpg', bytes: pickedBytes });
  return { ...app, listLogos: () => app.services.files.listFiles('logos') };
}

test('stores a picked image as a bounded PNG under a new name, and deletes the old one', async () => {
  const { services, listLogos } = await renderWithLogo(WIDE_IMAGE);
  await pressControl('Change logo');
  const logoUri = useSettings.getState().logoUri;
  expect(listLogos()).toEqual([logoUri]);
  const storedImage = decodeTestImage(services.files.readFile(logoUri));
  expect(storedImage).toEqual({ format: 'png', width: 600, height: 200 });
});

test('keeps the old file while a saved report refers to it', async () => {
  const { database, listLogos } = await renderWithLogo(WIDE_IMAGE);
  storeReportRows(database);
  database.update(reports).set({ logoUri: OLD_LOGO }).run();
  await pressControl('Change logo');
  expect(listLogos()).toEqual(expect.arrayContaining([OLD_LOGO, useSettings.getState().logoUri]));
  expect(listLogos()).toHaveLength(2);
});

test('changes nothing when the picker is cancelled', async () => {
  await renderWithLogo();
  await pressControl('Change logo');
  expect(useSettings.getState().logoUri).toBe(OLD_LOGO);
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  ['is not an image', 16, /could not be read as an image/],
  ['is over 20 MB', 21 * 1024 * 1024, /Choose an image under 20 MB/],
])('keeps the logo and names the cause when the file %s', async (_, byteCount, message) => {
  const { listLogos } = await renderWithLogo(new Uint8Array(byteCount));
  await pressControl('Change logo');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(listLogos()).toEqual([OLD_LOGO]);
});

test('keeps the logo when storage is full', async () => {
  const { services } = await renderWithLogo(WIDE_IMAGE);
  services.files.setAvailableBytes(0);
  await pressControl('Change logo');
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(useSettings.getState().logoUri).toBe(OLD_LOGO);
});

test('leaves no new file when the setting cannot be stored', async () => {
  const { services, listLogos } = await renderWithLogo(WIDE_IMAGE);
  jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('I/O error'));
  await pressControl('Change logo');
  expect(listLogos()).toEqual([OLD_LOGO]);
});

test('removes the logo and its file after confirmation', async () => {
  const { listLogos } = await renderWithLogo();
  await pressControl('Remove logo');
  await pressControl('Remove');
  expect(screen.getByRole('button', { name: 'Choose logo' })).toBeOnTheScreen();
  expect(listLogos()).toEqual([]);
});
