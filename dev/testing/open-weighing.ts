import { screen, userEvent } from '@testing-library/react-native';

import type { Database } from '@/db/database';
import { findWeighing } from '@/db/repositories/weighings';
import type { Settings } from '@/domain/settings';
import type { Weighing } from '@/domain/weighing';

import { advanceTime, renderApp } from './render-app';
import { storeWeighing } from './report-builders';

interface OpenWeighingOptions {
  /** The route's last segment. Defaults to the weighing's step. */
  route?: string;
  settings?: Partial<Settings>;
  prepare?: (database: Database) => unknown;
}

type WeighingApp = Awaited<ReturnType<typeof renderApp>> & { getStored: () => Weighing | null };

/** Stores `weighing` and starts the app on one of its screens. */
export async function openWeighing(weighing: Weighing, options: OpenWeighingOptions = {}): Promise<WeighingApp> {
  const app = await renderApp<unknown>({
    url: `/weighing/${weighing.id}/${options.route ?? weighing.step}`,
    settings: options.settings,
    prepare: ({ database }) => {
      options.prepare?.(database);
      storeWeighing(database, weighing);
    },
  });
  return { ...app, getStored: () => findWeighing(app.database, weighing.id) };
}

/** Long enough for a dialog to close and for a write to reach the screen. */
const SETTLE_MS = 150;

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(SETTLE_MS);
}

export async function replaceText(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
  await advanceTime(SETTLE_MS);
}
