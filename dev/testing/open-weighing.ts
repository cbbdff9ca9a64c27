import type { Database } from '@/db/database';
import { findWeighing } from '@/db/repositories/weighings';
import type { Settings } from '@/domain/settings';
import type { Weighing } from '@/domain/weighing';

import { renderApp } from './render-app';
import { storeWeighing } from './store-records';

interface OpenWeighingOptions {
  /** The route's last segment. Defaults to the weighing's step. */
  route?: string;
  settings?: Partial<Settings>;
  prepare?: (database: Database) => unknown;
}

type WeighingApp = Awaited<ReturnType<typeof renderApp>> & { getStored: () => Weighing | null };

/** Stores `weighing` and starts the app on one of its screens. */
export async function openWeighing(
  weighing: Weighing,
  options: OpenWeighingOptions = {},
): Promise<WeighingApp> {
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
