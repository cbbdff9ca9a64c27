import { LARGE_NOISE_RATIO } from '../../fake-scales';
import type { SceneDriver, Scenes } from '../scene';
import {
  CESSNA,
  CESSNA_LOADS,
  createLiveScenario,
  ROBIN,
  SIX_POINT_LOADS,
  SIX_POINT_TEMPLATE,
  TWO_POINT_TEMPLATE,
  WEIGHING_URL,
} from '../scene-data';

/** A trial click only waits until Capture is enabled. */
function waitUntilStable(driver: SceneDriver): Promise<void> {
  return driver.findControl(driver.t('weighing.live.capture')).click({ trial: true });
}

export const WEIGHING_SCENES: Scenes = {
  details: async (driver) => {
    const overrides = { step: 'details', serial: '1842', operator: 'Flying club' } as const;
    await driver.open(`${WEIGHING_URL}/details`, createLiveScenario(ROBIN, [], overrides));
    await driver.capture('form', { isScrolled: true });
    await driver.press('common.continue');
    await driver.capture('missing-arms');
    await driver.press('weighing.arms.helper');
    await driver.fill('weighing.arms.datumToMains', '830');
    await driver.fill('weighing.arms.wheelbase', '1650');
    await driver.capture('arm-dialog');
  },

  'reused-arms': async (driver) => {
    await driver.open('/', { sampleReportCount: 24 });
    await driver.press('home.newWeighing');
    await driver.waitForText('weighing.details.recentAircraftNote');
    await driver.findControl('Robin DR400/120').click();
    await driver.waitForText('weighing.details.serial');
    await driver.fill('weighing.details.registration', 'F-GXYZ');
    await driver.press('common.continue');
    await driver.waitForText('weighing.arms.reused.keep');
    await driver.capture('dialog');
  },

  live: async (driver) => {
    await driver.open(`${WEIGHING_URL}/live`, createLiveScenario(CESSNA, CESSNA_LOADS));
    await waitUntilStable(driver);
    await driver.capture('stable');
    await driver.press('weighing.tile.zeroTare');
    await driver.capture('tare-menu');
    await driver.press('weighing.tare.type');
    await driver.waitForText('weighing.tare.explanation');
    await driver.capture('tare-dialog');
    await driver.closeDialog();
    await driver.app.controlFakes(({ scaleLink }, noiseRatio) => {
      scaleLink.updateScale('24-0118', { noiseRatio });
      scaleLink.stopScale('24-0119');
    }, LARGE_NOISE_RATIO);
    await driver.waitForText('weighing.tile.reconnect');
    await driver.capture('lost-scale');
    await driver.press('weighing.tile.typeIt');
    await driver.app.controlFakes(({ scaleLink }) => {
      scaleLink.updateScale('24-0117', { range: 'overload' });
      scaleLink.updateScale('24-0118', { isNet: true, load: -4, noiseRatio: 0 });
    });
    await driver.waitForText('weighing.status.overload');
    await driver.capture('overload');
  },

  capture: async (driver) => {
    await driver.open(`${WEIGHING_URL}/live`, createLiveScenario(CESSNA, [0, 480, 640]));
    await driver.press('weighing.live.capture');
    await driver.capture('checks-dialog');
  },

  overweight: async (driver) => {
    await driver.open(`${WEIGHING_URL}/live`, createLiveScenario(CESSNA, [800, 950, 950]));
    await driver.press('weighing.live.capture');
    await driver.waitForText('weighing.checks.title');
    await driver.capture('checks-dialog');
  },

  'two-points': async (driver) => {
    await driver.open(`${WEIGHING_URL}/live`, createLiveScenario(TWO_POINT_TEMPLATE, [222, 23]));
    await waitUntilStable(driver);
    await driver.capture('live');
    await driver.press('weighing.live.capture');
    await driver.waitForText('weighing.result.saveReport');
    await driver.capture('result');
  },

  'six-points': async (driver) => {
    const scenario = createLiveScenario(SIX_POINT_TEMPLATE, SIX_POINT_LOADS, {
      registration: 'Prototype number 2, not yet registered',
    });
    await driver.open(`${WEIGHING_URL}/live`, scenario);
    await waitUntilStable(driver);
    await driver.capture('live', { isScrolled: true });
    await driver.press('weighing.live.capture');
    await driver.waitForText('weighing.result.saveReport');
    await driver.capture('result', { isScrolled: true });
  },
};
