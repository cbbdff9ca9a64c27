import path from 'node:path';
import type { Page } from '@playwright/test';

import type { Language } from '@/domain/language';

import { waitForLayout } from '../../e2e/support/wait-for-layout';
import { OUTPUT_DIRECTORY, type Variant } from './options';
import { SceneDriver } from './scene';
import { SCENES } from './scenes';

/** A file at `<OUTPUT_DIRECTORY>/<group>/<name>.png`. Each group has its own contact sheets. */
export interface Picture {
  group: string;
  name: string;
}

/** Hides the browser's focus ring and the dev server's refresh indicator. */
const SCREENSHOT_STYLE =
  '* { outline: none !important } .__expo_fast_refresh { display: none !important }';
const MAX_FRAME_COUNT = 4;
/** The share of the scroll view that one frame advances by. */
const SCROLL_RATIO = 0.9;

export function getPicturePath({ group, name }: Picture): string {
  return path.join(OUTPUT_DIRECTORY, group, `${name}.png`);
}

async function applyVariant(page: Page, variant: Variant): Promise<void> {
  await page.setViewportSize(variant.viewport);
  // react-native-web misses a change of the system's scheme in some components.
  await page.evaluate(({ colorScheme, fontScale }) => {
    window.aplomb.setAppearance(colorScheme);
    window.aplomb.setFontScale(fontScale);
  }, variant);
}

/** Scrolls the topmost scroll view to a frame, and returns whether more content follows. */
function scrollToFrame(page: Page, frameIndex: number): Promise<boolean> {
  return page.evaluate((offsetRatio) => {
    const scrollView = document
      .elementsFromPoint(4, innerHeight * 0.55)
      .find((element) => getComputedStyle(element).overflowY === 'auto');
    if (scrollView === undefined) return false;
    scrollView.scrollTop = scrollView.clientHeight * offsetRatio;
    // A remainder this small is the content's bottom padding.
    return scrollView.scrollHeight - scrollView.clientHeight - scrollView.scrollTop > 32;
  }, frameIndex * SCROLL_RATIO);
}

/** Reaches each state of a scene once, and takes its picture in every variant. */
export async function captureScene(
  page: Page,
  { sceneName, language }: { sceneName: string; language: Language },
  variants: readonly Variant[],
): Promise<Picture[]> {
  const pictures: Picture[] = [];
  const driver = new SceneDriver(page, language, async (stateName, { isScrolled } = {}) => {
    for (const variant of variants) {
      await applyVariant(page, variant);
      await waitForLayout(page);
      for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex += 1) {
        const hasNextFrame = isScrolled && (await scrollToFrame(page, frameIndex));
        const name = `${sceneName}-${stateName}${frameIndex === 0 ? '' : `-${frameIndex + 1}`}`;
        const picture = { group: `${language}-${variant.name}`, name };
        await page.screenshot({ path: getPicturePath(picture), style: SCREENSHOT_STYLE });
        pictures.push(picture);
        if (!hasNextFrame) break;
      }
    }
    if (variants[0]) await applyVariant(page, variants[0]);
    await waitForLayout(page);
    if (isScrolled) await scrollToFrame(page, 0);
  });
  if (variants[0]) await page.setViewportSize(variants[0].viewport);
  await SCENES[sceneName]?.(driver);
  return pictures;
}
