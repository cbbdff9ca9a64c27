import { createCessnaScales, createFakeScale } from '../../fake-scales';
import { buildRememberedScale } from '../../testing/scale-builders';
import type { Scenes } from '../scene';
import { CESSNA, CESSNA_LOADS, createLiveScenario, WEIGHING_URL } from '../scene-data';

export const SCALE_SCENES: Scenes = {
  scales: async (driver) => {
    const scenario = createLiveScenario(CESSNA, CESSNA_LOADS, { step: 'scales' });
    await driver.open(`${WEIGHING_URL}/scales`, scenario);
    await driver.waitForText('scales.status.live');
    await driver.capture('connected');
    await driver.findControl('24-0119').click();
    await driver.capture('assignment-dialog');
    await driver.choose('scales.connection.sources.manual');
    await driver.capture('typed-dialog');
    await driver.closeDialog();
    await driver.app.controlFakes((preview) => preview.scaleLink.stopScale('24-0119'));
    await driver.waitForText('scales.status.lost');
    await driver.capture('lost');
    await driver.app.controlFakes((preview) => preview.scaleLink.setPermissionRefused(true));
    await driver.capture('permission-refused');
  },

  'first-scales': async (driver) => {
    const { weighings } = createLiveScenario(CESSNA, [], { step: 'scales' });
    await driver.open(`${WEIGHING_URL}/scales`, { weighings, networkScales: [] });
    await driver.waitForText('scales.connection.empty');
    await driver.capture('none-found');
    await driver.app.controlFakes(
      ({ scaleLink }, scales) => scaleLink.setScales(scales),
      createCessnaScales(),
    );
    await driver.findControl('24-0119').waitFor();
    await driver.capture('unassigned');
  },

  'add-scale': async (driver) => {
    const scale = createFakeScale(0, { isAnnounced: false });
    await driver.open('/settings/scales', { networkScales: [scale] });
    await driver.capture('empty-list');
    await driver.press('scales.addByAddress');
    await driver.fill('scales.add.host', '192.0.2.300');
    await driver.press('scales.add.connect');
    await driver.capture('errors');
    await driver.fill('scales.add.host', scale.host);
    await driver.fill('scales.add.port', String(scale.port));
    await driver.press('scales.add.connect');
    await driver.choose('scales.protocols.sma.name');
    await driver.waitForText('scales.add.probe.compare');
    await driver.capture('connected', { isScrolled: true });
  },

  'remembered-scales': async (driver) => {
    const overdueScale = buildRememberedScale(1, { calibrationDueOn: '2020-11-30' });
    const scenario = { sampleReportCount: 0, rememberedScales: [overdueScale] };
    await driver.open('/settings/scales', scenario);
    await driver.capture('list');
    await driver.findControl(overdueScale.name).click();
    await driver.capture('details');
    await driver.press('scales.details.forgetScale');
    await driver.capture('forget-dialog');
  },
};
