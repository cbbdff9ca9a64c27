import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { findWeighing, listUnfinishedWeighings } from '@/db/repositories/weighings';

import { storeReportRows } from '../../../../dev/testing/store-records';
import { fillField, pressControl } from '../../../../dev/testing/interactions';
import { openWeighing } from '../../../../dev/testing/open-weighing';
import { advanceTime, renderApp } from '../../../../dev/testing/render-app';
import {
  buildCapturedWeighing,
  buildDraft,
  buildTemplate,
} from '../../../../dev/testing/weighing-builders';

const getArms = (app) => app.getStored().readings.map(({ arm }) => arm);
const buildDraftWithoutArms = () => buildDraft(buildTemplate({}, [null, null, null]));

describe('a new weighing', () => {
  async function openWithKnownAircraft() {
    const app = await renderApp({
      prepare: ({ database }) => {
        storeReportRows(database, {
          registration: 'F-GXYZ',
          serial: '2210',
          operator: 'Aero club',
        });
        storeReportRows(database, { registration: 'TC-ABC' });
      },
    });
    await pressControl('New weighing');
    return app;
  }

  test('asks for a template', async () => {
    await renderApp({ url: '/weighing/new' });
    await pressControl('Continue');
    expect(screen.getByText('Choose a template to continue.')).toBeOnTheScreen();
  });

  test('fills in a recent aircraft', async () => {
    const app = await openWithKnownAircraft();
    await pressControl(/F-GXYZ/);
    expect(listUnfinishedWeighings(app.database)).toMatchObject([
      { registration: 'F-GXYZ', serial: '2210', operator: 'Aero club' },
    ]);
  });

  test('narrows the recent aircraft by the typed registration', async () => {
    await openWithKnownAircraft();
    await fillField('Registration', 'tca');
    expect(screen.getAllByText(/^(F-GXYZ|TC-ABC)$/).map(({ children }) => children[0])).toEqual([
      'TC-ABC',
    ]);
  });

  test('leaves no unfinished weighing when nothing was typed', async () => {
    const app = await openWeighing(buildDraft(undefined, { registration: '' }));
    await pressControl('Back');
    expect(app.getStored()).toBeNull();
  });
});

describe('details', () => {
  test('requires a registration', async () => {
    await openWeighing(buildDraft(undefined, { registration: '' }));
    await fillField('Registration', ' \u200B');
    await pressControl('Continue');
    expect(screen.getByText('Enter the registration.')).toBeOnTheScreen();
  });

  test('stores a registration in capitals', async () => {
    const app = await openWeighing(buildDraft());
    await fillField('Registration', ' tc-ain ');
    expect(app.getStored().registration).toBe('TC-AIN');
  });

  test('keeps typed text across a restart', async () => {
    const app = await openWeighing(buildDraft());
    await fillField('Operator', 'A & B "Air"');
    await app.restart();
    await pressControl('Resume F-GXYZ');
    expect(screen.getByLabelText('Operator')).toHaveDisplayValue('A & B "Air"');
  });

  test('names the limit of oversized remarks and keeps them', async () => {
    await openWeighing(buildDraft());
    await fillField('Remarks', 'x'.repeat(2001));
    await pressControl('Continue');
    expect(screen.getByText('Too long: use at most 2000 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Remarks')).toHaveDisplayValue('x'.repeat(2001));
  });

  test('stores the chosen date and time', async () => {
    const app = await openWeighing(buildDraft());
    const date = new Date(2026, 11, 24, 16, 30);
    await pressControl('Date and time');
    fireEvent(screen.getByTestId('date-picker'), 'confirm', date);
    await advanceTime(0);
    expect(app.getStored().performedAt).toBe(date.getTime());
  });

  test('closes the template picker before it asks about the change', async () => {
    await openWeighing(buildCapturedWeighing(), { route: 'details' });
    await pressControl('Template');
    await fillField('Search brand or model', '172S');
    fireEvent.press(screen.getByText(/172S/));
    await advanceTime(0);
    expect(screen.queryByLabelText('Search brand or model')).toBeNull();
    expect(screen.queryByText('Change the template?')).toBeNull();
    expect(await screen.findByText('Change the template?')).toBeOnTheScreen();
  });

  test('does not restore the old text of a form that stayed on the stack', async () => {
    const weighing = buildCapturedWeighing();
    const app = await openWeighing(weighing, { route: 'details' });
    act(() => router.push(`/weighing/${weighing.id}/result`));
    await pressControl(/^Aircraft details/);
    await fillField('Registration', 'F-GXYA');
    await pressControl('Continue');
    act(() => router.back());
    await fillField('Serial number', '2210');
    expect(app.getStored()).toMatchObject({ registration: 'F-GXYA', serial: '2210' });
  });

  test('returns to Result with the captured values', async () => {
    const app = await openWeighing(buildCapturedWeighing(), { route: 'details' });
    await fillField('Serial number', '2210');
    await pressControl('Continue');
    expect(screen.getByRole('button', { name: 'Save report' })).toBeEnabled();
    expect(app.getStored()).toMatchObject({ state: 'captured', serial: '2210' });
  });
});

describe('arms', () => {
  test('treats a blank arm as an error, not as 0', async () => {
    const app = await openWeighing(buildDraft());
    await fillField('Nose wheel arm', '');
    await pressControl('Continue');
    expect(screen.getByText('Measure this arm and enter it.')).toBeOnTheScreen();
    expect(app.getStored().step).toBe('details');
  });

  test('takes a negative arm without a minus key', async () => {
    const app = await openWeighing(buildDraft());
    await fillField('Nose wheel arm', '6.8');
    fireEvent.press(screen.getAllByText('±')[0]);
    await advanceTime(0);
    expect(getArms(app)).toEqual([-6.8, 1000, 1000]);
  });

  test('derives the arms from two measurements', async () => {
    const app = await openWeighing(buildDraftWithoutArms());
    await pressControl(/Arms from two measurements/);
    await fillField('Datum to main wheels', '828');
    await fillField('Wheelbase', '1658');
    await pressControl('Use these arms');
    expect(getArms(app)).toEqual([-830, 828, 828]);
  });

  test('refuses a wheelbase of 0', async () => {
    await openWeighing(buildDraftWithoutArms());
    await pressControl(/Arms from two measurements/);
    await fillField('Wheelbase', '0');
    await pressControl('Use these arms');
    expect(screen.getByText('The wheelbase must be more than 0.')).toBeOnTheScreen();
  });

  test('converts an arm typed in the display units once', async () => {
    const app = await openWeighing(buildDraft(undefined, { unitSystem: 'imperial' }));
    await fillField('Nose wheel arm', '10');
    expect(getArms(app)).toEqual([254, 1000, 1000]);
  });

  test('warns of a nose wheel aft of the main wheels', async () => {
    await openWeighing(buildDraft(buildTemplate({}, [1200, 1000, 1000])));
    expect(screen.getByText(/nose point is not forward/)).toBeOnTheScreen();
  });

  test('restores the template arms', async () => {
    await openWeighing(buildDraft());
    await fillField('Nose wheel arm', '90');
    await pressControl('Use the template’s arms');
    expect(screen.getByLabelText('Nose wheel arm')).toHaveDisplayValue('100');
  });
});

describe('reused arms', () => {
  async function continueAs(registration) {
    const app = await renderApp({
      prepare: ({ database }) => {
        const { readings } = buildCapturedWeighing(buildTemplate({}, [110, 990, 990]));
        storeReportRows(database, { readings, armsMeasuredAt: 1e12 });
      },
    });
    await pressControl('New weighing');
    await pressControl(/^F-GXYZ/);
    await fillField('Registration', registration);
    await pressControl('Continue');
    const [weighing] = listUnfinishedWeighings(app.database);
    return { getStored: () => findWeighing(app.database, weighing.id) };
  }

  test('need no question for the aircraft that they were measured on', async () => {
    expect((await continueAs('f gxyz')).getStored().step).toBe('scales');
  });

  test('are not passed on to another aircraft', async () => {
    const app = await continueAs('F-GXYA');
    await pressControl('Another aircraft: clear the arms');
    expect(getArms(app)).toEqual([100, 1000, 1000]);
    expect(app.getStored()).toMatchObject({ armsMeasuredAt: null, step: 'details' });
  });

  test('stay with an aircraft that has a new registration', async () => {
    const app = await continueAs('F-GXYA');
    await pressControl('Same aircraft: keep the arms');
    expect(getArms(app)).toEqual([110, 990, 990]);
    expect(app.getStored().step).toBe('scales');
  });
});
