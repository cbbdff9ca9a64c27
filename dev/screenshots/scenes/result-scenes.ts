import type { Scenes } from '../scene';
import { CESSNA, CESSNA_LOADS, createCapturedScenario, WEIGHING_URL } from '../scene-data';

const RESULT_URL = `${WEIGHING_URL}/result`;
const EMPTY_AIRCRAFT = createCapturedScenario(CESSNA, CESSNA_LOADS, {
  fuelState: 'unusableOnly',
  oilState: 'full',
});

export const RESULT_SCENES: Scenes = {
  result: async (driver) => {
    await driver.open(RESULT_URL, EMPTY_AIRCRAFT);
    await driver.capture('empty-weight', { isScrolled: true });
    await driver.press('photos.add');
    await driver.waitForText('photos.permission.title');
    await driver.capture('camera-permission');
    await driver.press('photos.camera.skip');
    await driver.press('weighing.result.recapture');
    await driver.waitForText('weighing.result.recaptureTitle');
    await driver.capture('recapture-dialog');
    await driver.closeDialog();
    await driver.press('weighing.result.editValues');
    await driver.capture('edit-values');
    await driver.press('common.done');
    await driver.app.controlFakes((preview) => preview.files.setAvailableBytes(0));
    await driver.press('weighing.result.saveReport');
    await driver.waitForText('common.storageFull');
    await driver.capture('storage-full');
  },

  corrections: async (driver) => {
    const fluids = { fuelState: 'full', oilState: 'full' } as const;
    await driver.open(RESULT_URL, createCapturedScenario(CESSNA, [514, 733.5, 735], fluids));
    await driver.capture('proposal');
    await driver.press('corrections.summary');
    await driver.choose('balance.fuelType.avgas', 'button');
    await driver.capture('list', { isScrolled: true });
    await driver.choose('balance.fuelState.partial');
    await driver.waitForText('corrections.staleFuel.title');
    await driver.capture('fuel-state-dialog');
    await driver.closeDialog();
    await driver.press('balance.correction.kind.usableFuel');
    await driver.capture('fuel-form', { isScrolled: true });
    await driver.press('common.back');
    await driver.press('corrections.add');
    await driver.press('common.save');
    await driver.capture('form-errors');
  },

  photos: async (driver) => {
    await driver.app.grantCameraPermission();
    await driver.open(RESULT_URL, EMPTY_AIRCRAFT);
    await driver.press('photos.add');
    await driver.app.waitForCameraFrame();
    await driver.capture('viewfinder');
    await driver.press('photos.camera.shutter');
    await driver.waitForText('photos.camera.use');
    await driver.capture('review');
    await driver.press('photos.camera.use');
    await driver.press('photos.numbered', { number: 1 });
    await driver.capture('photo');
  },

  camera: async (driver) => {
    await driver.app.grantCameraPermission();
    await driver.open(RESULT_URL, EMPTY_AIRCRAFT);
    // The permission request passes `video: true`, and only the viewfinder passes constraints.
    await driver.page.evaluate(() => {
      navigator.mediaDevices.getUserMedia = async (constraints) => {
        if (constraints?.video === true) return new MediaStream();
        throw new DOMException('Could not start video source', 'NotReadableError');
      };
    });
    await driver.press('photos.add');
    await driver.waitForText('photos.mountError.title');
    await driver.capture('start-failed');
  },
};
