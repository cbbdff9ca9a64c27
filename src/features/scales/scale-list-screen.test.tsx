import { fireEvent, screen } from '@testing-library/react-native';

import { listScales, saveScale } from '@/db/repositories/scales';

import { fillField, getButton, pressControl } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/render-app';
import { buildRememberedScale } from '../../../dev/testing/scale-builders';

function renderScaleList(scales = [buildRememberedScale(0)], url = '/settings/scales') {
  return renderApp({
    url,
    prepare: ({ database }) => scales.forEach((scale) => saveScale(database, scale)),
  });
}

test('opens from Settings, with an empty state', async () => {
  await renderScaleList([], '/settings');
  await pressControl(/Names, serial numbers and calibration/);
  expect(screen.getByText('No scales yet')).toBeOnTheScreen();
});

test.each([
  [null, /Calibration not recorded/],
  ['2999-03-01', /Calibration due 1 Mar 2999/],
  ['2020-03-01', /Calibration expired 1 Mar 2020/],
])('shows the calibration date %s', async (calibrationDueOn, expected) => {
  await renderScaleList([buildRememberedScale(0, { calibrationDueOn })]);
  expect(getButton(/Platform A/)).toHaveTextContent(expected);
});

test('renames a scale and keeps its address and point', async () => {
  const { database } = await renderScaleList();
  await pressControl(/Platform A/);
  await fillField('Name', '  Nose pad ');
  await pressControl('Save');
  expect(getButton(/Nose pad/)).toBeOnTheScreen();
  expect(listScales(database)).toMatchObject([
    { id: '24-0117', name: 'Nose pad', lastHost: '192.0.2.11', lastPosition: 'nose' },
  ]);
});

test('stores the calibration due date as the local day', async () => {
  const { database } = await renderScaleList();
  await pressControl(/Platform A/);
  await pressControl(/^Calibration due/);
  fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(2028, 2, 1, 23, 59));
  await pressControl('Save');
  expect(listScales(database)[0]?.calibrationDueOn).toBe('2028-03-01');
});

test('lists a scale without an address', async () => {
  await renderScaleList([]);
  await pressControl('List a scale without wifi');
  await fillField('Name', 'Beam scale');
  await fillField('Serial number', 'B-77');
  await pressControl('Save');
  expect(getButton(/Beam scale/)).toHaveTextContent(/B-77 · Read by eye/);
});

test.each([
  [' ', 'This is required.'],
  ['x'.repeat(121), 'Too long: use at most 120 characters.'],
])('refuses the name %j', async (name, message) => {
  const { database } = await renderScaleList();
  await pressControl(/Platform A/);
  await fillField('Name', name);
  await pressControl('Save');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(listScales(database)[0]?.name).toBe('Platform A');
});

test('asks before leaving unsaved changes', async () => {
  const { getPathname } = await renderScaleList();
  await pressControl(/Platform A/);
  await fillField('Name', 'Nose pad');
  await pressControl('Back');
  expect(getButton('Discard')).toBeOnTheScreen();
  expect(getPathname()).toBe('/settings/scales/details');
});

test.each([
  ['Forget', 0],
  ['Cancel', 1],
])('answering %s to Forget leaves %d scales', async (answer, scaleCount) => {
  const { database } = await renderScaleList();
  await pressControl(/Platform A/);
  await pressControl('Forget this scale');
  await pressControl(answer);
  expect(listScales(database)).toHaveLength(scaleCount);
});
