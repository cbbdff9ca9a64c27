import { act, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { saveScale } from '@/db/repositories/scales';
import { assignScale } from '@/domain/weighing-transitions';

import { LARGE_NOISE_RATIO } from '../../../../dev/fake-scales';
import {
  fillField,
  getButton,
  pressControl,
  pressDialogButton,
} from '../../../../dev/testing/interactions';
import { openWeighing } from '../../../../dev/testing/open-weighing';
import { advanceTime } from '../../../../dev/testing/render-app';
import { buildScale } from '../../../../dev/testing/scale-builders';
import { buildDraft, buildTemplate } from '../../../../dev/testing/weighing-builders';

const SCALE_IDS = ['24-0117', '24-0118', '24-0119'];
const [NOSE_SCALE_ID] = SCALE_IDS;
const SETTLE_MS = 2600;

/** Three stable scales that carry 512, 573 and 573 lb. */
async function openOnScales({ unitSystem = 'imperial', prepare } = {}) {
  const draft = buildDraft(buildTemplate({ unitSystem }, [-6.8, 58.2, 58.2]), { step: 'live' });
  const weighing = draft.readings.reduce(
    (assigned, { id }, index) => assignScale(assigned, id, SCALE_IDS[index]),
    draft,
  );
  const app = await openWeighing(weighing, { prepare });
  await advanceTime(SETTLE_MS);
  return app;
}

async function changeNoseScale(app, changes) {
  act(() => app.services.scaleLink.updateScale(NOSE_SCALE_ID, changes));
  await advanceTime(SETTLE_MS);
}

async function chooseZeroTare(action) {
  await pressControl('Zero/tare, Nose wheel');
  await pressControl(action);
}

const getNoseTile = () => screen.getByTestId('tile-Nose wheel');
const getTotals = () => screen.getByTestId('running-totals');

describe('live values', () => {
  test('shows the running total and CG', async () => {
    await openOnScales();
    expect(getTotals()).toHaveTextContent(/1,658\.0 lb.*38\.13 in/);
  });

  test('captures pounds into a metric template', async () => {
    const app = await openOnScales({ unitSystem: 'metric' });
    await pressControl('Capture');
    expect(app.getStored().readings[0].gross).toBeCloseTo(512 / 2.20462, 1);
  });

  test('announces that all scales are stable', async () => {
    await openOnScales();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'All scales are stable.',
    );
  });

  test('disables Capture and says why while a scale is unstable', async () => {
    await changeNoseScale(await openOnScales(), { noiseRatio: LARGE_NOISE_RATIO });
    expect(getButton('Capture')).toBeDisabled();
    expect(screen.getByText('Nose wheel: waiting for a stable weight…')).toBeOnTheScreen();
  });

  test('marks a scale in net mode', async () => {
    await changeNoseScale(await openOnScales(), { isNet: true });
    expect(within(getNoseTile()).getByText('Net mode')).toBeOnTheScreen();
  });
});

describe.each([
  ['Scale lost', { isRunning: false }],
  ['Overload', { range: 'overload' }],
  ['Underload', { range: 'underload' }],
])('%s', (status, changes) => {
  test('drops the last value from the tile, the total and Capture', async () => {
    await changeNoseScale(await openOnScales(), changes);
    expect(within(getNoseTile()).getByText(status)).toBeOnTheScreen();
    expect(getNoseTile()).not.toHaveTextContent(/512/);
    expect(getTotals()).not.toHaveTextContent(/lb/);
    expect(getButton('Capture')).toBeDisabled();
  });
});

describe('a lost scale', () => {
  test('is announced', async () => {
    await changeNoseScale(await openOnScales(), { isRunning: false });
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('Nose wheel: scale lost'),
    );
  });

  test('can be captured again once it is back', async () => {
    const app = await openOnScales();
    await changeNoseScale(app, { isRunning: false });
    await pressControl('Reconnect, Nose wheel');
    await changeNoseScale(app, { isRunning: true });
    expect(getButton('Capture')).toBeEnabled();
  });

  test('can be replaced by a typed weight', async () => {
    const app = await openOnScales();
    await changeNoseScale(app, { isRunning: false });
    await pressControl('Type it, Nose wheel');
    await fillField('Nose wheel weight', '500');
    await pressControl('Capture');
    expect(app.getStored().readings).toMatchObject([
      { source: 'manual', gross: 500 },
      { source: 'scale' },
      { source: 'scale' },
    ]);
  });
});

describe('zero and tare', () => {
  test('takes a light load as tare without asking', async () => {
    const app = await openOnScales();
    await changeNoseScale(app, { load: 5 });
    await chooseZeroTare(/Take the current weight/);
    await changeNoseScale(app, { load: 517 });
    expect(getNoseTile()).toHaveTextContent(/512\.0 lb.*Tare 5\.0/);
  });

  test.each([
    [/Zero the empty scale/, 'Zero a loaded scale?'],
    [/Take the current weight/, 'Take this load as tare?'],
  ])('asks before %s under load', async (action, question) => {
    await openOnScales();
    await chooseZeroTare(action);
    expect(screen.getByText(question)).toBeOnTheScreen();
  });

  test('resets the tare on zero', async () => {
    const app = await openOnScales();
    await changeNoseScale(app, { load: 5 });
    await chooseZeroTare(/Take the current weight/);
    await chooseZeroTare(/Zero the empty scale/);
    await advanceTime(SETTLE_MS);
    expect(getNoseTile()).toHaveTextContent(/0\.0 lb.*Tare 0\.0/);
  });

  test('shows a refused zero on the tile', async () => {
    await changeNoseScale(await openOnScales(), { load: 5, refusesZero: true });
    await chooseZeroTare(/Zero the empty scale/);
    expect(await within(getNoseTile()).findByText('Zero refused')).toBeOnTheScreen();
  });

  test('offers zero during an underload', async () => {
    await changeNoseScale(await openOnScales(), { range: 'underload' });
    await pressControl('Zero/tare, Nose wheel');
    expect(screen.getByRole('button', { name: /Zero the empty scale/ })).toBeEnabled();
  });

  test('subtracts a typed tare', async () => {
    await openOnScales();
    await chooseZeroTare(/Type the tare/);
    await fillField('Tare', '2,5');
    await pressControl('Save');
    expect(getNoseTile()).toHaveTextContent(/509\.5 lb/);
  });
});

describe('checks before Capture', () => {
  test('stays a draft when the user cancels at a point that reads 0', async () => {
    const app = await openOnScales();
    await changeNoseScale(app, { load: 0 });
    await pressControl('Capture');
    expect(screen.getByText(/Nose wheel reads 0\.0 lb/)).toBeOnTheScreen();
    await pressControl('Cancel');
    expect(app.getStored().state).toBe('draft');
  });

  test('captures after the user accepts an overdue calibration', async () => {
    const app = await openOnScales({
      prepare: (database) => saveScale(database, buildScale({ calibrationDueOn: '2026-12-31' })),
    });
    await pressControl('Capture');
    expect(screen.getByText(/calibration of Platform A was due on 31 Dec 2026/)).toBeOnTheScreen();
    await pressControl('Capture anyway');
    expect(app.getStored().state).toBe('captured');
  });
});

describe('after Capture and Back', () => {
  async function returnToLive() {
    const app = await openOnScales();
    await pressControl('Capture');
    await pressControl('Back');
    await advanceTime(SETTLE_MS);
    return app;
  }

  test('keeps the captured weights when the user cancels a zero', async () => {
    const app = await returnToLive();
    await changeNoseScale(app, { load: 0 });
    await chooseZeroTare(/^Zero the/);
    await pressDialogButton('Cancel');
    expect(app.getStored().state).toBe('captured');
  });

  test('keeps the captured weights when the user cancels typing a lost point', async () => {
    const app = await returnToLive();
    await changeNoseScale(app, { isRunning: false });
    await pressControl('Type it, Nose wheel');
    await pressDialogButton('Cancel');
    expect(app.getStored().state).toBe('captured');
  });

  test.each([
    ['Cancel', 'captured'],
    ['Recapture', 'draft'],
  ])('asks before Manual entry clears the weights: %s leaves a %s state', async (answer, state) => {
    const app = await returnToLive();
    await pressControl('Back');
    await pressControl(/Manual entry/, 'switch');
    await pressDialogButton(answer);
    expect(app.getStored().state).toBe(state);
  });
});
