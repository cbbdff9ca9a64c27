import type { Settings } from '@/domain/settings';
import type { Services } from '@/services/services';

import type { FakeScaleLink } from '../FakeScaleLink';
import type { FakeFileStorage, StoredFile } from '../fakes/fake-file-storage';
import type { FakeSqliteClient } from '../fakes/fake-sqlite-client';
import type { Scenario } from './scenario';

/** The preview's fakes, for the dev panel and for Playwright. */
export interface PreviewHandle {
  services: Services;
  sqliteClient: FakeSqliteClient;
  files: FakeFileStorage;
  scaleLink: FakeScaleLink;
  sharedFiles: StoredFile[];

  /** Deletes the database, the files and the settings, and restarts the app. */
  resetInstallation(): Promise<void>;
  /** Replaces the database. The app opens the new one after a reload. */
  storeDatabaseFile(bytes: Uint8Array): void;
  /** Adds generated templates, scales and reports. The app shows them after a reload. */
  addSampleData(reportCount: number): Promise<void>;
  /** A reload can lose a write to a large database until this resolves. */
  waitUntilStored(): Promise<void>;
  /** Changes the appearance setting without storing it. */
  setAppearance(appearance: Settings['appearance']): void;
  /** Sets the system's text size, where 1 is 100 %. */
  setFontScale(scale: number): void;
  /** Returns a data URL for each page of the PDF at `uri`. */
  renderPdfPages(uri: string): Promise<string[]>;
}

/** Dispatched on the parent window when the app in the frame has set `window.aplomb`. */
export const PREVIEW_READY_EVENT = 'aplomb-ready';

declare global {
  interface Window {
    aplomb: PreviewHandle;
    aplombScenario?: Scenario;
  }
}
