import { act, cleanupAsync } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import type { Database } from '@/db/database';
import type { Settings } from '@/domain/settings';
import { ServicesContext } from '@/services/services-context';
import { SETTINGS_STORAGE_KEY } from '@/store/settings';

import { createTestDatabase } from './create-test-database';
import { createTestServices, type TestServices } from './create-test-services';
import { resetStores } from './mocks/zustand';

interface TestContext {
  services: TestServices;
  database: Database;
}

interface RenderAppOptions<Prepared> {
  /** The function form receives the result of `prepare`, for a URL that holds a new id. */
  url?: string | ((prepared: Prepared) => string);
  services?: TestServices;
  settings?: Partial<Settings>;
  /** Writes the records and files that exist before the app starts. */
  prepare?: (context: TestContext) => Prepared | Promise<Prepared>;
}

interface RenderedApp<Prepared> extends TestContext {
  prepared: Prepared;
  getPathname(): string;
  /** Kills the app and starts it again on the same database, files and settings. */
  restart(url?: string): Promise<void>;
}

/** Advances the fake clock and flushes the renders and promises that result. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the app without opening its database first, for tests of a failed start-up. */
export async function startApp(
  services: TestServices,
  url = '/',
): Promise<{ getPathname(): string }> {
  await cleanupAsync();
  resetStores();
  services.files.relaunch();
  const app = renderRouter('src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  // The first pass completes start-up, and the second delivers the first screen's queries.
  await advanceTime(0);
  await advanceTime(0);
  return app;
}

/** Renders the real route tree on fake services, with fake timers on. */
export async function renderApp<Prepared = undefined>(
  options: RenderAppOptions<Prepared> = {},
): Promise<RenderedApp<Prepared>> {
  const services = options.services ?? (await createTestServices());
  const database = await createTestDatabase(services);
  if (options.settings) {
    await services.keyValueStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(options.settings));
  }
  const prepared = (await options.prepare?.({ services, database })) as Prepared;
  const url = typeof options.url === 'function' ? options.url(prepared) : options.url;
  const { getPathname } = await startApp(services, url);

  return {
    services,
    database,
    prepared,
    getPathname,
    restart: async (restartUrl) => void (await startApp(services, restartUrl)),
  };
}
