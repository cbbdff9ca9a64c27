import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { Database } from '@/db/database';
import { prepareDatabase } from '@/db/prepare-database';
import { removeOrphanedFiles } from '@/features/backup/remove-orphaned-files';
import type { Services } from '@/services/services';
import { useServices } from '@/services/services-context';
import { loadSettings, useSettings } from '@/store/settings';
import { fontSources } from '@/theme';

// Without this call the splash screen hides at the first render, before start-up has finished.
void SplashScreen.preventAutoHideAsync();

type StartupState =
  | { status: 'loading' }
  | { status: 'ready'; database: Database }
  | { status: 'failed'; error: unknown };

/** Fonts and settings load first, so that a database error is shown in the user's language. */
async function startApp(services: Services): Promise<StartupState> {
  try {
    await Promise.all([loadFonts(fontSources), loadSettings(services.keyValueStorage)]);
    return { status: 'ready', database: await prepareDatabase(await services.openDatabase()) };
  } catch (error) {
    return { status: 'failed', error };
  }
}

export function useStartup(): { state: StartupState; retryStartup: () => Promise<void> } {
  const services = useServices();
  const [state, setState] = useState<StartupState>({ status: 'loading' });

  useEffect(() => {
    void startApp(services).then(setState);
  }, [services]);

  useEffect(() => {
    if (state.status !== 'loading') void SplashScreen.hideAsync();
  }, [state.status]);

  useEffect(() => {
    if (state.status !== 'ready') return;
    const context = { database: state.database, files: services.files };
    // The timer lets Home draw first. After a failure the files stay until the next launch.
    const timer = setTimeout(() => {
      removeOrphanedFiles(context, useSettings.getState()).catch(console.warn);
    }, 0);
    return () => clearTimeout(timer);
  }, [state, services]);

  return { state, retryStartup: () => startApp(services).then(setState) };
}
