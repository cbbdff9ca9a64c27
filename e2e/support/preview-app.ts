import type { Page } from '@playwright/test';

import type { Settings } from '@/domain/settings';

import type { StoredFile } from '../../dev/fakes/fake-file-storage';
import type { PreviewHandle } from '../../dev/preview/preview-handle';
import type { Scenario } from '../../dev/preview/scenario';
import { readPdf, type PdfContent } from './read-pdf';

interface OpenOptions {
  url?: string;
  /** Stored on the first load only, so a reload keeps what the app changed. */
  settings?: Partial<Settings>;
  /** Applied on the first load only. */
  scenario?: Scenario;
}

/** Drives the preview in a phone-sized page. */
export class PreviewApp {
  constructor(private readonly page: Page) {}

  async open({ url = '/', settings = {}, scenario }: OpenOptions = {}): Promise<void> {
    await this.page.addInitScript((json) => {
      if (localStorage.getItem('settings') !== null) return;
      const initialState = JSON.parse(json) as OpenOptions;
      localStorage.setItem('settings', JSON.stringify(initialState.settings));
      // The session's mark outlives a reset to a fresh install.
      if (!sessionStorage.getItem('hasLoaded')) window.aplombScenario = initialState.scenario;
      sessionStorage.setItem('hasLoaded', 'true');
    }, JSON.stringify({ settings, scenario }));
    await this.page.goto(url);
    await this.page.waitForFunction(() => 'aplomb' in window);
  }

  /** Runs `callback` in the page, so it can use `argument` but no variable of the test. */
  async controlFakes<Result, Argument = undefined>(
    callback: (preview: PreviewHandle, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const previewHandle = await this.page.waitForFunction(() => window.aplomb);
    return previewHandle.evaluate(callback as (preview: PreviewHandle) => Result, argument);
  }

  /** Adds generated templates, scales and reports, and restarts the app to show them. */
  async addSampleData(reportCount: number): Promise<void> {
    await this.controlFakes((preview, count) => preview.addSampleData(count), reportCount);
    await this.page.reload();
    await this.page.waitForFunction(() => 'aplomb' in window);
  }

  /** Waits for a file that was shared and not read yet. */
  async readSharedFile(): Promise<StoredFile> {
    const fileHandle = await this.page.waitForFunction(() => window.aplomb.sharedFiles.pop());
    return (await fileHandle.jsonValue()) as StoredFile;
  }

  async readSharedPdf(): Promise<StoredFile & PdfContent> {
    const file = await this.readSharedFile();
    return { ...file, ...(await readPdf(file.bytes)) };
  }

  async grantCameraPermission(): Promise<void> {
    await this.page.context().grantPermissions(['camera']);
  }

  /** In a browser, `onCameraReady` precedes the first frame. */
  async waitForCameraFrame(): Promise<void> {
    await this.page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  }
}
