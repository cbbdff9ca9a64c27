import type { Scenes } from '../scene';
import { CESSNA, CESSNA_LOADS, createLiveScenario } from '../scene-data';

export const TAB_SCENES: Scenes = {
  'fresh-install': async (driver) => {
    await driver.open('/');
    await driver.capture('home');
    await driver.choose('ui.tabs.history', 'tab');
    await driver.capture('history');
    await driver.choose('ui.tabs.home', 'tab');
    await driver.press('home.newWeighing');
    await driver.capture('new-weighing');
    await driver.press('weighing.details.template');
    await driver.capture('template-picker');
  },

  home: async (driver) => {
    await driver.open('/', { ...createLiveScenario(CESSNA, CESSNA_LOADS), sampleReportCount: 24 });
    await driver.capture('reports');
    await driver.press('home.unfinished.discardLabel', { name: 'F-GXYZ' });
    await driver.capture('discard-dialog');
    await driver.closeDialog();
    await driver.press('home.newWeighing');
    await driver.capture('recent-aircraft');
  },

  history: async (driver) => {
    await driver.open('/history', { sampleReportCount: 24 });
    await driver.capture('list');
    await driver.press('history.template.all');
    await driver.capture('template-filter');
    await driver.closeDialog();
    await driver.press('history.dates.all');
    await driver.capture('date-filter');
    await driver.press('history.dates.custom');
    await driver.page.getByRole('searchbox').fill('ZZ');
    await driver.waitForText('history.noMatches.title');
    await driver.capture('no-matches');
  },

  'date-picker': async (driver) => {
    await driver.open('/history', { sampleReportCount: 3 });
    await driver.press('history.dates.all');
    await driver.press('history.dates.custom');
    await driver.page.getByText(driver.t('ui.choose')).first().click();
    await driver.page.getByTestId('date-picker').waitFor();
    await driver.capture('open');
  },

  settings: async (driver) => {
    await driver.open('/settings');
    await driver.capture('tab', { isScrolled: true });
    await driver.pickFile('settings.logo.choose', 'logo.png', new Uint8Array(8));
    await driver.waitForText('settings.logo.unreadable');
    await driver.capture('logo-error');
  },
};
