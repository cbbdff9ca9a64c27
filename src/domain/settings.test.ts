import { createDefaultSettings } from './settings';

test('takes the first supported language of the phone', () => {
  const locales = [
    { languageCode: 'de', regionCode: 'DE' },
    { languageCode: 'tr', regionCode: 'TR' },
    { languageCode: 'en', regionCode: 'GB' },
  ];
  expect(createDefaultSettings(locales).language).toBe('tr');
});

test('falls back to English', () => {
  expect(createDefaultSettings([{ languageCode: 'de', regionCode: 'DE' }]).language).toBe('en');
});

test.each([
  ['US', 'imperial', 'letter'],
  ['CA', 'metric', 'letter'],
  ['FR', 'metric', 'a4'],
  [null, 'metric', 'a4'],
])('starts region %p with %s units and %s paper', (regionCode, unitSystem, paperSize) => {
  expect(createDefaultSettings([{ languageCode: 'en', regionCode }])).toMatchObject({
    unitSystem,
    paperSize,
  });
});
