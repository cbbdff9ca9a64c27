import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const INSTALLATION_PATHS = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
  'C:\\Program Files (x86)\\Microsoft\\Edge\\Application\\msedge.exe',
];

/** Returns the path of the browser that prints the preview's PDFs and runs the Playwright tests. */
export function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;

  const searchPaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const executablePath = [...searchPaths, ...INSTALLATION_PATHS, chromium.executablePath()].find(
    (candidate) => existsSync(candidate),
  );
  if (executablePath === undefined) {
    throw new Error(
      'Chromium was not found. Install Chrome, run "npx playwright install chromium", or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}
