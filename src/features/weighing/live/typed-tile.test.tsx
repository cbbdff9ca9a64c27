import { screen, userEvent } from '@testing-library/react-native';

import { fillField, getButton, pressControl } from '../../../../dev/testing/interactions';
import { openWeighing } from '../../../../dev/testing/open-weighing';
import { advanceTime } from '../../../../dev/testing/render-app';
import { buildDraft, buildTemplate } from '../../../../dev/testing/weighing-builders';

/** The main wheels are typed already; the nose wheel is blank. */
function openTyped(nose = {}) {
  const draft = buildDraft(buildTemplate({ fwdLimit: 850, aftLimit: 1000 }), { step: 'live' });
  const patches = [nose, { gross: 400 }, { gross: 400 }];
  const readings = draft.readings.map((reading, index) => ({
    ...reading,
    source: 'manual',
    ...patches[index],
  }));
  return openWeighing({ ...draft, readings });
}

const NOSE_FIELD = 'Nose wheel weight';

test('treats a blank weight as missing, not as 0', async () => {
  await openTyped();
  expect(getButton('Capture')).toBeDisabled();
  expect(screen.getByText('Nose wheel: type the weight.')).toBeOnTheScreen();
});

test('reads a decimal comma typed one key at a time', async () => {
  const app = await openTyped();
  await userEvent.type(screen.getByLabelText(NOSE_FIELD), '412,5');
  await advanceTime(0);
  expect(screen.getByLabelText(NOSE_FIELD)).toHaveDisplayValue('412,5');
  expect(app.getStored().readings[0].gross).toBe(412.5);
});

test.each([
  ['1', /check tare/],
  ['20003', /at most 20,000 kg/],
  ['1,000', /^1\.000$/],
])('refuses %p at its field and keeps the text', async (text, message) => {
  await openTyped({ tare: 2 });
  await fillField(NOSE_FIELD, text);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText(NOSE_FIELD)).toHaveDisplayValue(text);
  expect(getButton('Capture')).toBeDisabled();
});

test('does not keep the last good weight behind unreadable text', async () => {
  await openTyped({ gross: 200 });
  await fillField(NOSE_FIELD, '200x');
  expect(getButton('Capture')).toBeDisabled();
});

test('refuses a total of 0', async () => {
  await openTyped({ gross: 0 });
  await fillField('Left main weight', '0');
  await fillField('Right main weight', '0');
  expect(screen.getByText('The total weight must be more than 0.')).toBeOnTheScreen();
});

test('asks when left and right differ by more than 10 %', async () => {
  await openTyped({ gross: 200 });
  await fillField('Right main weight', '450');
  await pressControl('Capture');
  expect(screen.getByText(/Left \(400\.0 kg\) and right \(450\.0 kg\) differ/)).toBeOnTheScreen();
});

test('converts the field, the tare and the limits when the units switch', async () => {
  await openTyped({ gross: 200, tare: 2 });
  await pressControl('kg · mm');
  expect(screen.getByLabelText(NOSE_FIELD)).toHaveDisplayValue('440.924');
  expect(screen.getByText('Tare 4.4')).toBeOnTheScreen();
  expect(screen.getByText('Fwd 33.46')).toBeOnTheScreen();
});

test('leaves stored values untouched when the units switch and switch back', async () => {
  const app = await openTyped({ gross: 200.123456789, tare: 2.1 });
  const { readings } = app.getStored();
  await pressControl('kg · mm');
  await pressControl('lb · in');
  expect(app.getStored().readings).toEqual(readings);
});

test('keeps a typed weight across a restart', async () => {
  const app = await openTyped();
  await fillField(NOSE_FIELD, '200');
  await app.restart();
  await pressControl('Resume F-GXYZ');
  expect(screen.getByLabelText(NOSE_FIELD)).toHaveDisplayValue('200');
});
