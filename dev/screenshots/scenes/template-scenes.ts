import type { Scenes } from '../scene';
import { CESSNA, SIX_POINT_TEMPLATE } from '../scene-data';

export const TEMPLATE_SCENES: Scenes = {
  templates: async (driver) => {
    await driver.open('/templates', { sampleReportCount: 9 });
    const searchBox = driver.page.getByRole('searchbox');
    await driver.capture('list');
    await driver.press('templates.brand.add');
    await driver.fill('templates.brand.name', 'Cessna');
    await driver.press('common.add');
    await driver.capture('brand-dialog');
    await driver.closeDialog();
    await searchBox.fill('zzz');
    await driver.capture('no-matches');
    await searchBox.fill('homebuilt');
    await driver.capture('own-templates');
    await driver.press('templates.actions.more', { name: 'Single-seat glider' });
    await driver.capture('actions');
    await driver.press('common.delete');
    await driver.waitForText('templates.actions.usedMessage');
    await driver.capture('in-use-dialog');
  },

  swipe: async (driver) => {
    const { page } = driver;
    await driver.open('/templates', { sampleReportCount: 0 });
    await page.getByRole('searchbox').fill('homebuilt');
    await page.getByText('Single-seat glider').hover({ position: { x: 160, y: 8 } });
    const bounds = await page.getByText('Single-seat glider').boundingBox();
    await page.mouse.down();
    await page.mouse.move(20, bounds?.y ?? 0, { steps: 10 });
    await page.mouse.up();
    const name = driver.t('templates.actions.deleteNamed', { name: 'Single-seat glider' });
    await driver.findControl(name).click({ trial: true });
    await driver.capture('delete-revealed');
  },

  template: async (driver) => {
    await driver.open(`/templates/${CESSNA.id}`);
    await driver.capture('predefined', { isScrolled: true });
  },

  'new-template': async (driver) => {
    await driver.open('/templates/new');
    await driver.capture('blank', { isScrolled: true });
    await driver.fill('templates.fields.fwdLimit', '900');
    await driver.fill('templates.fields.aftLimit', '800');
    await driver.press('common.save');
    await driver.capture('errors');
    await driver.press('common.back');
    await driver.capture('unsaved-dialog');
  },

  'edit-template': async (driver) => {
    await driver.open(`/templates/${SIX_POINT_TEMPLATE.id}`, { sampleReportCount: 0 });
    await driver.capture('six-points', { isScrolled: true });
  },
};
