import type { Page } from '@playwright/test';

/** Waits until no element has moved or faded for three frames, and every image has loaded. */
export async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    let previousLayout = '';
    for (let stableCount = 0, frameCount = 0; stableCount < 3 && frameCount < 60; frameCount += 1) {
      await new Promise(requestAnimationFrame);
      const layout = [...document.querySelectorAll<HTMLElement>('body div')]
        .map((element) => `${element.getBoundingClientRect().bottom} ${element.style.opacity}`)
        .join();
      const isLoaded = [...document.images].every((image) => image.complete);
      stableCount = isLoaded && layout === previousLayout ? stableCount + 1 : 0;
      previousLayout = layout;
    }
  });
}
