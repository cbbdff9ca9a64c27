import { screen } from '@testing-library/react-native';

import { createTestDatabase } from '../../../dev/testing/create-test-database';
import { createTestServices } from '../../../dev/testing/create-test-services';
import { pressControl } from '../../../dev/testing/interactions';
import { renderApp, startApp } from '../../../dev/testing/render-app';

jest.mock('expo-splash-screen', () => {
  let isHeld = false;
  return {
    preventAutoHideAsync: async () => (isHeld = true),
    hideAsync: async () => (isHeld = false),
    getIsHeld: () => isHeld,
  };
});

test('holds the splash screen until start-up has finished', async () => {
  const services = await createTestServices();
  const { openDatabase } = services;
  const { getIsHeld } = jest.requireMock('expo-splash-screen');
  let wasHeld = false;
  services.openDatabase = () => {
    wasHeld = getIsHeld();
    return openDatabase();
  };
  await startApp(services);
  expect([wasHeld, getIsHeld()]).toEqual([true, false]);
});

test('shows an error when the database does not open, and starts on Retry', async () => {
  const services = await createTestServices();
  jest.spyOn(services, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
  await startApp(services);
  expect(screen.getByText('Aplomb could not start')).toBeOnTheScreen();

  await pressControl('Retry');
  expect(screen.getByRole('button', { name: 'New weighing' })).toBeOnTheScreen();
});

test('asks for an app update when the database is from a newer version', async () => {
  const services = await createTestServices();
  await createTestDatabase(services);
  services.sqliteClient.execSync('UPDATE __drizzle_migrations SET created_at = created_at + 1');
  await startApp(services);
  expect(screen.getByText(/saved by a newer version of Aplomb/)).toBeOnTheScreen();
});

test('leads from an unknown link to Home', async () => {
  const app = await renderApp({ url: '/no-such-page' });
  await pressControl('Go to Home');
  expect(app.getPathname()).toBe('/');
});
