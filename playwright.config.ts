import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from './e2e/support/browser-options';

const EXPORT_PORT = process.env.PREVIEW_PORT ?? '8090';
const EXPORT_URL = `http://127.0.0.1:${EXPORT_PORT}`;
/** The URL of a preview that is already running. Without it, the preview is exported and served. */
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'output/playwright',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: runningPreviewUrl ?? EXPORT_URL,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npm run preview:export && npm run preview:serve -- --port ${EXPORT_PORT}`,
        url: EXPORT_URL,
        timeout: 600_000,
      },
});
