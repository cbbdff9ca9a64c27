import { SceneDriver } from '../dev/screenshots/scene';
import {
  CESSNA,
  CESSNA_LOADS,
  createLiveScenario,
  WEIGHING_URL,
} from '../dev/screenshots/scene-data';
import { SCENES } from '../dev/screenshots/scenes';
import { auditAccessibility } from './support/audit-accessibility';
import { expect, test } from './support/fixtures';
import { waitForLayout } from './support/wait-for-layout';

const MAIN_SCENE_NAMES = [
  'home',
  'history',
  'settings',
  'templates',
  'new-template',
  'scales',
  'details',
  'live',
  'result',
  'report',
];

// The narrowest screen, in the language with the longest texts.
test.use({ viewport: { width: 320, height: 640 }, contextOptions: { reducedMotion: 'reduce' } });

for (const sceneName of MAIN_SCENE_NAMES) {
  test(`${sceneName} has named 44-point controls and no text overflow`, async ({ page }) => {
    const driver = new SceneDriver(page, 'fr', async (stateName) => {
      await waitForLayout(page);
      expect.soft(await auditAccessibility(page), stateName).toEqual([]);
    });
    await SCENES[sceneName](driver);
  });
}

test('a switch moves without animation under reduced motion', async ({ page }) => {
  const driver = new SceneDriver(page, 'en', async () => undefined);
  await driver.open(`${WEIGHING_URL}/scales`, createLiveScenario(CESSNA, CESSNA_LOADS));
  const control = page.getByRole('switch', { name: 'Manual entry' });
  const recorder = await control.evaluateHandle((element) => {
    const transforms = new Set();
    new MutationObserver((records) => {
      for (const { target } of records) transforms.add(target.style.transform);
    }).observe(element, { subtree: true, attributeFilter: ['style'] });
    return transforms;
  });
  await control.click();
  await expect
    .poll(() => recorder.evaluate((transforms) => [...transforms].filter(Boolean)))
    .toEqual(['translateX(20px)']);
});
