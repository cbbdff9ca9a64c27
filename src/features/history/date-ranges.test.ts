import { describeDateRange, getPresetRange } from './date-ranges';

const getTime = (date) => (date === null ? null : new Date(`${date}T12:00`).getTime());

test.each([
  ['last30Days', '12 Dec 2026 – 10 Jan 2027'],
  ['thisYear', '2027'],
  ['lastYear', '2026'],
])('on 10 January 2027, %s is %s', (preset, expectedText) => {
  expect(describeDateRange(getPresetRange(preset, getTime('2027-01-10')), 'en')).toBe(expectedText);
});

test.each([
  [null, null, null],
  ['2026-12-01', null, 'From 1 Dec 2026'],
  [null, '2026-12-01', 'Until 1 Dec 2026'],
  ['2026-12-01', '2026-12-01', '1 Dec 2026'],
  ['2026-03-01', '2026-12-31', '1 Mar – 31 Dec 2026'],
  ['2025-01-01', '2026-12-31', '1 Jan 2025 – 31 Dec 2026'],
])('the range from %s to %s reads %j', (from, to, expectedText) => {
  expect(describeDateRange({ from: getTime(from), to: getTime(to) }, 'en')).toBe(expectedText);
});
