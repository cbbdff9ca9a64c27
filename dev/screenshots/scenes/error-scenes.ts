import type { Scenes } from '../scene';

export const ERROR_SCENES: Scenes = {
  startup: async (driver) => {
    await driver.open('/', { sql: 'DROP TABLE metadata' });
    await driver.capture('failed');
  },

  database: async (driver) => {
    await driver.open('/', { sql: 'UPDATE __drizzle_migrations SET created_at = 9e15' });
    await driver.capture('newer-version');
  },

  screen: async (driver) => {
    await driver.open('/history', { sql: 'DROP TABLE results' });
    await driver.capture('load-failed');
  },

  'not-found': async (driver) => {
    await driver.open('/unknown');
    await driver.capture('page');
    for (const url of ['/reports/unknown', '/templates/unknown', '/weighing/unknown/live']) {
      await driver.open(url);
      await driver.capture(url.split('/')[1] ?? url);
    }
  },
};
