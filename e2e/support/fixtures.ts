import { test as baseTest, expect } from '@playwright/test';

import { PreviewApp } from './preview-app';

export { expect };

/** Each test starts on a fresh install, and fails if the page throws an uncaught error. */
export const test = baseTest.extend<{ app: PreviewApp }>({
  app: async ({ page }, provideFixture) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provideFixture(new PreviewApp(page));
    expect(uncaughtErrors).toEqual([]);
  },
});
