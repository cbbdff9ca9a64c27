import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

import { palettes } from '../src/theme/palettes';
import { findChromium } from './server/find-chromium';

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');
const ICON_SIZE = 1024;
const { accent, background } = palettes.dark;

// Android masks an adaptive icon to as little as its central 61 %, and the splash icon to a circle.
const ICONS = [
  { name: 'icon.png', scale: 0.92, color: accent, fill: background },
  { name: 'adaptive-icon.png', scale: 0.68, color: accent, fill: 'transparent' },
  { name: 'monochrome-icon.png', scale: 0.68, color: '#FFFFFF', fill: 'transparent' },
  { name: 'splash-icon.png', scale: 1, color: accent, fill: 'transparent' },
];

async function generateIcons(): Promise<void> {
  const mark = readFileSync(path.join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const { name, scale, color, fill } of ICONS) {
    await page.setContent(
      `<style>
        body { margin: 0; background: ${fill} }
        svg { display: block; color: ${color}; scale: ${scale} }
      </style>${mark}`,
    );
    await page.screenshot({ path: path.join(ASSETS_DIRECTORY, name), omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
