import { chromium, type Browser } from 'playwright-core';

import type { PaperSize } from '@/domain/settings';

import { findChromium } from './find-chromium';

let browserPromise: Promise<Browser> | undefined;

async function launchBrowser(): Promise<Browser> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    // Playwright's own signal handlers would keep the server process alive.
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
  browser.on('disconnected', () => (browserPromise = undefined));
  return browser;
}

function getBrowser(): Promise<Browser> {
  browserPromise ??= launchBrowser().catch((error: unknown) => {
    browserPromise = undefined;
    throw error;
  });
  return browserPromise;
}

/** Like expo-print on Android: no scripts, no network, and margins from the `@page` rule. */
export async function printPdf(html: string, paperSize: PaperSize): Promise<Buffer> {
  const browser = await getBrowser();
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    return await page.pdf({ format: paperSize });
  } finally {
    await page.close();
  }
}
