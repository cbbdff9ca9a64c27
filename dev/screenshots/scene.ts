import type { Locator, Page } from '@playwright/test';

import type { Language } from '@/domain/language';
import {
  getTranslator,
  type MessageKey,
  type MessageParameters,
  type Translate,
} from '@/i18n/translate';

import { PreviewApp } from '../../e2e/support/preview-app';
import type { Scenario } from '../preview/scenario';

type Role = Parameters<Page['getByRole']>[0];

interface CaptureOptions {
  /** Also captures what is reached by scrolling down. */
  isScrolled?: boolean;
}

/** Receives each state that a scene reaches: to take its pictures, or to audit it. */
type CaptureState = (stateName: string, options?: CaptureOptions) => Promise<void>;

/** A scene starts the app on a fresh install, and passes through one or more states. */
export type Scenes = Record<string, (driver: SceneDriver) => Promise<void>>;

const SCENE_SETTINGS = {
  companyName: 'Sample Aero Services',
  signerName: 'Duty technician',
  signerLicenceNumber: 'B1-000000',
};

/** Finds controls by translation key, so that one scene runs in every language. */
export class SceneDriver {
  readonly app: PreviewApp;
  readonly t: Translate;

  constructor(
    readonly page: Page,
    readonly language: Language,
    readonly capture: CaptureState,
  ) {
    this.app = new PreviewApp(page);
    this.t = getTranslator(language);
  }

  async open(url: string, scenario?: Scenario): Promise<void> {
    const settings = { ...SCENE_SETTINGS, language: this.language };
    await this.app.open({ url, scenario, settings });
    await this.page.getByRole('button').first().waitFor();
  }

  /** The last match is the topmost, because dialogs and pushed screens come last in the page. */
  findControl(name: string, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name }).last();
  }

  async press(key: MessageKey, parameters?: MessageParameters): Promise<void> {
    await this.findControl(this.t(key, parameters)).click();
  }

  async choose(key: MessageKey, role: Role = 'radio'): Promise<void> {
    await this.findControl(this.t(key), role).click();
  }

  async fill(key: MessageKey, text: string, parameters?: MessageParameters): Promise<void> {
    const name = this.t(key, parameters);
    await this.page.getByRole('textbox', { name, exact: true }).last().fill(text);
  }

  async waitForText(key: MessageKey, parameters?: MessageParameters): Promise<void> {
    const text = this.page.getByText(this.t(key, parameters));
    await text.filter({ visible: true }).last().waitFor();
  }

  async closeDialog(): Promise<void> {
    await this.page.keyboard.press('Escape');
    await this.page.getByRole('dialog').waitFor({ state: 'detached' });
  }

  async pickFile(key: MessageKey, name: string, bytes: Uint8Array): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.press(key)]);
    await chooser.setFiles({ name, mimeType: '', buffer: Buffer.from(bytes) });
  }
}
