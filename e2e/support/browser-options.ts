import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

import { findChromium } from '../../dev/server/find-chromium';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Paris',
} satisfies BrowserContextOptions;

/** The camera shows a test pattern once a context is granted the `camera` permission. */
export function getLaunchOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream'] };
}
