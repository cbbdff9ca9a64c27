import { getLocales } from 'expo-localization';
import { create } from 'zustand';

import { createDefaultSettings, settingsSchema, type Settings } from '@/domain/settings';
import type { KeyValueStorage } from '@/services/services';

export const SETTINGS_STORAGE_KEY = 'settings';

export const useSettings = create<Settings>(() => createDefaultSettings(getLocales()));

/** A setting that was never stored takes its default from the phone's locale. */
export async function loadSettings(storage: KeyValueStorage): Promise<void> {
  const storedJson = await storage.getItem(SETTINGS_STORAGE_KEY);
  const defaults = createDefaultSettings(getLocales());
  useSettings.setState(settingsSchema.parse({ ...defaults, ...JSON.parse(storedJson ?? '{}') }));
}

/** Applies `changes` at once, and reverts them if they cannot be stored. */
export async function updateSettings(
  storage: KeyValueStorage,
  changes: Partial<Settings>,
): Promise<void> {
  const previousSettings = useSettings.getState();
  useSettings.setState(changes);
  try {
    await storage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(useSettings.getState()));
  } catch (error) {
    useSettings.setState(previousSettings);
    throw error;
  }
}
