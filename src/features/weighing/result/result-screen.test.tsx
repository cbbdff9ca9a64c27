import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { saveTemplate } from '@/db/repositories/templates';

import { storeReportRows } from '../../../../dev/testing/store-records';
import { fillField, pressControl, pressDialogButton } from '../../../../dev/testing/interactions';
import { openWeighing } from '../../../../dev/testing/open-weighing';
import { renderApp } from '../../../../dev/testing/render-app';
import {
  buildCapturedWeighing,
  buildCorrection,
  buildTemplate,
} from '../../../../dev/testing/weighing-builders';

const MANUAL_NOTICE = 'Values entered/edited manually';

const openResult = (templateOverrides, weights, overrides) =>
  openWeighing(buildCapturedWeighing(buildTemplate(templateOverrides), weights, overrides));

describe('figures', () => {
  test('tabulates the points and their total', async () => {
    await openResult();
    expect(screen.getByTestId('balance-table')).toHaveTextContent(
      /Nose wheel200\.010020,000.*As weighed1,000\.0820820,000$/,
    );
  });

  test('shows %MAC as n/a without a chord', async () => {
    await openResult();
    expect(screen.getByText('n/a')).toBeOnTheScreen();
  });

  test.each([
    [{}, 'No limits set'],
    [{ fwdLimit: 700 }, 'No limits set'],
    [{ fwdLimit: 700, aftLimit: 1000 }, 'Within limits'],
    [{ fwdLimit: 600, aftLimit: 700 }, 'Aft of limit'],
    [{ fwdLimit: 850, aftLimit: 1000, limitBasis: 'flight' }, 'Forward of flight range'],
  ])('labels the limits %p as %p', async (limits, badge) => {
    await openResult(limits);
    expect(screen.getByText(badge)).toBeOnTheScreen();
  });

  test('shows a margin that the rounded CG hides', async () => {
    await openResult({ fwdLimit: 850, aftLimit: 1000 }, [166.7, 416.6, 416.7]);
    expect(screen.getByText(/0\.03 mm forward of the limit/)).toBeOnTheScreen();
  });

  test('stays on its snapshot when the template is edited', async () => {
    const app = await openResult();
    const { templateSnapshot } = app.getStored();
    const points = templateSnapshot.points.map((point) => ({ ...point, arm: 5 }));
    saveTemplate(app.database, { ...templateSnapshot, points });
    await app.restart(app.getPathname());
    expect(screen.getByText('820 mm')).toBeOnTheScreen();
  });
});

describe('Edit values', () => {
  test('recalculates and flags a changed value', async () => {
    await openResult();
    await pressControl('Edit values');
    await fillField('Nose wheel weight', '100');
    await pressControl('Done');
    expect(screen.getByText('900 mm')).toBeOnTheScreen();
    expect(screen.getByText(MANUAL_NOTICE)).toBeOnTheScreen();
  });

  test('flags nothing when no value changes', async () => {
    const app = await openResult();
    await pressControl('Edit values');
    await pressControl('Back');
    expect(app.getStored()).toMatchObject({ state: 'captured', manuallyEdited: false });
  });

  test('returns to Result on the system back action', async () => {
    await openResult();
    await pressControl('Edit values');
    await fillField('Nose wheel weight', '100');
    act(() => router.back());
    expect(await screen.findByText('900 mm')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Save report' })).toBeEnabled();
  });

  test('cannot be started while an arm is missing, since it could not be finished', async () => {
    const { readings } = buildCapturedWeighing();
    await openResult({}, undefined, { readings: readings.map((item) => ({ ...item, arm: null })) });
    expect(screen.getByRole('button', { name: 'Edit values' })).toBeDisabled();
  });

  test('cannot be finished with a blank weight', async () => {
    await openResult();
    await pressControl('Edit values');
    await fillField('Nose wheel weight', '');
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });
});

describe('leaving Result', () => {
  test('returns to a draft on Recapture', async () => {
    const app = await openResult();
    await pressControl('Recapture');
    await pressDialogButton('Recapture');
    expect(app.getStored()).toMatchObject({ state: 'draft', step: 'live' });
  });

  test('keeps the captured values on Back', async () => {
    await openResult();
    await pressControl('Back');
    await pressControl('Show captured values');
    expect(screen.getByText('820 mm')).toBeOnTheScreen();
  });
});

describe('the previous report', () => {
  function openReweighing() {
    const template = buildTemplate();
    const previous = {
      template,
      grossWeights: [196, 400, 400],
      number: '2022-014',
      performedAt: 1e12,
    };
    return openWeighing(buildCapturedWeighing(template), {
      prepare: (database) => storeReportRows(database, previous),
    });
  }

  test('gives the change in weight', async () => {
    await openReweighing();
    expect(screen.getByText('+4.0 kg')).toBeOnTheScreen();
  });

  test('can be unlinked', async () => {
    await openReweighing();
    await pressControl(/Supersedes No\. 2022-014/, 'switch');
    expect(screen.queryByText('+4.0 kg')).not.toBeOnTheScreen();
  });
});

describe('Save report', () => {
  test('is not blocked by a red badge', async () => {
    const app = await openResult({ fwdLimit: 850, aftLimit: 1000 });
    await pressControl('Save report');
    expect(app.getPathname()).toMatch(/^\/reports\//);
  });

  test('keeps the weighing captured while storage is full, and works once there is room', async () => {
    const app = await openResult();
    app.services.files.setAvailableBytes(0);
    await pressControl('Save report');
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(app.getStored().state).toBe('captured');

    app.services.files.setAvailableBytes();
    await pressControl('Save report');
    expect(app.getStored().state).toBe('saved');
  });

  test.each([
    [{ registration: '' }, /detail or an arm is missing/],
    [
      { corrections: [buildCorrection({ amount: { type: 'weight', weight: 1000 } })] },
      /remove as much as was weighed/,
    ],
  ])('is disabled and names the cause for %j', async (overrides, cause) => {
    await openResult({}, undefined, overrides);
    expect(screen.getByText(cause)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save report' })).toBeDisabled();
  });
});

test('says that a discarded weighing is gone', async () => {
  await renderApp({ url: '/weighing/unknown/result' });
  expect(screen.getByText('This weighing was discarded')).toBeOnTheScreen();
});

test('does not reopen a saved weighing', async () => {
  await renderApp({
    prepare: ({ database }) => storeReportRows(database),
    url: ({ weighing }) => `/weighing/${weighing.id}/live`,
  });
  expect(screen.getByText('This weighing is saved as a report')).toBeOnTheScreen();
});
