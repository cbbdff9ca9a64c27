import { act, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';

import { listScales, saveScale } from '@/db/repositories/scales';
import { findWeighing } from '@/db/repositories/weighings';

import { createCessnaScales, createFakeScale } from '../../../../dev/fake-scales';
import { setAppState } from '../../../../dev/testing/app-state';
import { storeWeighing } from '../../../../dev/testing/store-records';
import { getButton, pressControl } from '../../../../dev/testing/interactions';
import { advanceTime, renderApp } from '../../../../dev/testing/render-app';
import { buildRememberedScale, NO_ADDRESS } from '../../../../dev/testing/scale-builders';
import { buildDraft } from '../../../../dev/testing/weighing-builders';

const EMPTY_STATE = "No scales found – join the scale network's wifi or enter weights manually";
const REMEMBERED_SCALES = [0, 1, 2].map((index) => buildRememberedScale(index));

async function renderScalesStep({ scales = [], draft, configureLink } = {}) {
  const weighing = buildDraft(undefined, { step: 'scales', unitSystem: 'imperial', ...draft });
  const app = await renderApp({
    url: `/weighing/${weighing.id}/scales`,
    prepare: ({ database, services }) => {
      storeWeighing(database, weighing);
      scales.forEach((scale) => saveScale(database, scale));
      configureLink?.(services.scaleLink);
    },
  });
  const getReadings = () => findWeighing(app.database, weighing.id)?.readings;
  return { ...app, link: app.services.scaleLink, weighingId: weighing.id, getReadings };
}

const getManualSwitch = () => screen.getByRole('switch', { name: 'Manual entry' });

describe('scales on the network', () => {
  test('lists each found scale with its live weight', async () => {
    await renderScalesStep();
    expect(getButton(/Platform A/)).toHaveTextContent(/24-0117 · 512\.0\slb.*Found/);
    expect(getButton(/Platform C/)).toHaveTextContent(/573\.0\slb/);
  });

  test('converts a scale’s unit to the display units', async () => {
    await renderScalesStep({ draft: { unitSystem: 'metric' } });
    expect(getButton(/Platform A/)).toHaveTextContent(/232\.2\skg/);
  });

  test('shows a stopped scale as lost, with when it was last seen and no weight', async () => {
    const { link } = await renderScalesStep();
    act(() => link.stopScale('24-0117'));
    await advanceTime(2 * 60_000);
    expect(getButton(/Platform A/)).toHaveTextContent(/Last seen 2 minutes ago.*Lost/);
    expect(getButton(/Platform A/)).not.toHaveTextContent(/512/);
  });

  test('shows an overloaded scale with no weight', async () => {
    const { link } = await renderScalesStep({ scales: REMEMBERED_SCALES });
    act(() => link.updateScale('24-0117', { range: 'overload' }));
    await advanceTime(200);
    expect(getButton(/Nose wheel/)).toHaveTextContent(/Overload/);
    expect(getButton(/Nose wheel/)).not.toHaveTextContent(/512/);
  });

  test('asks for the protocol of an announced scale that stays silent', async () => {
    const { getPathname } = await renderScalesStep({
      configureLink: (link) => {
        link.setScales([]);
        jest.spyOn(link, 'discover').mockImplementation((listener) => {
          const scale = { ...createFakeScale(0), serialNumber: null, protocol: null };
          listener({ type: 'found', scale });
          return () => {};
        });
      },
    });
    await advanceTime(2000);
    await pressControl(/Tap to choose its protocol/);
    expect(getPathname()).toBe('/settings/scales/add');
    expect(screen.getByLabelText('IP address or host name')).toHaveDisplayValue('192.0.2.11');
  });

  test('keeps the screen awake', async () => {
    await renderScalesStep();
    expect(activateKeepAwakeAsync).toHaveBeenCalled();
  });
});

describe('assigning', () => {
  test('cannot start until every point has a scale, and names the next point', async () => {
    await renderScalesStep({ scales: REMEMBERED_SCALES.slice(0, 2) });
    expect(screen.getByText('2 of 3 assigned')).toBeOnTheScreen();
    expect(
      screen.getByText('Assign a scale to Right main, or enter it manually'),
    ).toBeOnTheScreen();
    expect(getButton('Start weighing')).toBeDisabled();
  });

  test('shows live weights while a scale is being chosen', async () => {
    const { link } = await renderScalesStep();
    await pressControl('Assign Nose wheel');
    act(() => link.setLoad('24-0118', 600));
    await advanceTime(200);
    expect(screen.getByRole('radio', { name: /Platform B/ })).toHaveTextContent(/600\.0\slb/);
  });

  test('assigns a scale from its point, and remembers it with its address', async () => {
    const { database } = await renderScalesStep();
    await pressControl('Assign Nose wheel');
    await pressControl(/Platform A/, 'radio');
    expect(getButton(/Nose wheel/)).toHaveTextContent(/Platform A · 24-0117512\.0\slb.*Connected/);
    expect(listScales(database)).toMatchObject([
      { serialNumber: '24-0117', lastHost: '192.0.2.11', protocol: 'sma', lastPosition: 'nose' },
    ]);
  });

  test('assigns a point from its scale', async () => {
    const { getReadings } = await renderScalesStep();
    await pressControl(/Platform B/);
    await pressControl(/^Left main/);
    expect(getReadings()?.[1]?.scaleId).toBe('24-0118');
  });

  test('a scale leaves its point when it is given to another', async () => {
    const { getReadings } = await renderScalesStep({ scales: REMEMBERED_SCALES });
    await pressControl(/Left main/);
    await pressControl(/now at Nose wheel/, 'radio');
    expect(getReadings()?.map(({ scaleId }) => scaleId)).toEqual([null, '24-0117', '24-0119']);
    expect(getButton('Assign Nose wheel')).toBeOnTheScreen();
  });

  test('a reweigh starts on the last assignment with one tap', async () => {
    const app = await renderScalesStep({ scales: REMEMBERED_SCALES });
    await pressControl('Start weighing');
    expect(app.getPathname()).toBe(`/weighing/${app.weighingId}/live`);
    expect(app.getReadings()?.map(({ scaleId }) => scaleId)).toEqual([
      '24-0117',
      '24-0118',
      '24-0119',
    ]);
  });

  test('Live weighing takes over the open connections', async () => {
    const { link } = await renderScalesStep({ scales: REMEMBERED_SCALES });
    const subscribe = jest.spyOn(link, 'subscribe');
    await pressControl('Start weighing');
    await advanceTime(3000);
    expect(subscribe).not.toHaveBeenCalled();
    expect(getButton('Capture')).toBeEnabled();
  });

  test('reconnects to a remembered scale that announces nothing, under the user’s name', async () => {
    await renderScalesStep({
      scales: [buildRememberedScale(0, { name: 'Jack cell 1' })],
      configureLink: (link) => link.setScales(createCessnaScales({ isAnnounced: false })),
    });
    expect(getButton(/Nose wheel/)).toHaveTextContent(/Jack cell 1.*512\.0\slb.*Connected/);
  });

  test('flags an overdue calibration', async () => {
    await renderScalesStep({
      scales: [buildRememberedScale(0, { calibrationDueOn: '2026-12-31' })],
    });
    expect(screen.getByText(/Platform A: calibration overdue/)).toBeOnTheScreen();
  });

  test('mixes a typed point with scales', async () => {
    const { getReadings } = await renderScalesStep({ scales: REMEMBERED_SCALES.slice(0, 2) });
    await pressControl('Assign Right main');
    await pressControl('Type it', 'radio');
    await pressControl(/without naming a scale/, 'radio');
    expect(getReadings()?.map(({ source }) => source)).toEqual(['scale', 'scale', 'manual']);
    expect(getButton('Start weighing')).toBeEnabled();
  });
});

describe('Manual entry', () => {
  test('makes every point typed and names no proposed scale', async () => {
    const { getReadings } = await renderScalesStep({ scales: REMEMBERED_SCALES });
    await pressControl('Manual entry', 'switch');
    expect(getReadings()).toMatchObject(Array(3).fill({ source: 'manual', scaleId: null }));
    expect(getButton('Start weighing')).toBeEnabled();
  });

  test('switching it off proposes the last assignment again', async () => {
    await renderScalesStep({ scales: REMEMBERED_SCALES });
    await pressControl('Manual entry', 'switch');
    await pressControl('Manual entry', 'switch');
    expect(screen.getByText('3 of 3 assigned')).toBeOnTheScreen();
  });

  test('a typed point can name the scale that it is read from', async () => {
    const beamScale = { ...NO_ADDRESS, id: 'beam', name: 'Beam scale', lastPosition: null };
    const { getReadings } = await renderScalesStep({
      scales: [buildRememberedScale(5, beamScale)],
    });
    await pressControl('Manual entry', 'switch');
    await pressControl(/Left main/);
    await pressControl(/Beam scale/, 'radio');
    expect(getReadings()?.[1]).toMatchObject({ source: 'manual', scaleId: 'beam' });
  });

  test('starts on when the last scales were read by eye, and can be switched off', async () => {
    await renderScalesStep({
      scales: [0, 1, 2].map((index) => buildRememberedScale(index, NO_ADDRESS)),
      configureLink: (link) => link.setScales([]),
    });
    expect(getManualSwitch()).toBeChecked();
    await pressControl('Manual entry', 'switch');
    expect(getManualSwitch()).not.toBeChecked();
  });
});

describe('with no scale in reach', () => {
  test.each([
    ['on a fresh install', []],
    ['with wifi off and scales remembered', REMEMBERED_SCALES],
  ])('shows the empty state after searching, %s', async (_title, scales) => {
    await renderScalesStep({ scales, configureLink: (link) => link.setScales([]) });
    expect(screen.queryByText(EMPTY_STATE)).toBeNull();
    await advanceTime(2000);
    expect(screen.getByText(EMPTY_STATE)).toBeOnTheScreen();
  });

  test('shows the empty state when wifi goes off and no scale is reported as removed', async () => {
    const { link } = await renderScalesStep();
    act(() => link.setScales(createCessnaScales({ isSilent: true })));
    await advanceTime(2000);
    expect(screen.getByText(EMPTY_STATE)).toBeOnTheScreen();
  });

  test('the empty state leads to manual entry', async () => {
    await renderScalesStep({ configureLink: (link) => link.setScales([]) });
    await advanceTime(2000);
    await pressControl('Enter weights manually');
    expect(getManualSwitch()).toBeChecked();
  });

  test('the empty state goes when a scale appears', async () => {
    const { link } = await renderScalesStep({ configureLink: (link) => link.setScales([]) });
    await advanceTime(2000);
    act(() => link.setScales([createFakeScale(0)]));
    expect(screen.queryByText(EMPTY_STATE)).toBeNull();
    expect(getButton(/Platform A/)).toBeOnTheScreen();
  });
});

describe('with the local network permission refused', () => {
  const renderRefused = () =>
    renderScalesStep({
      scales: REMEMBERED_SCALES,
      configureLink: (link) => link.setPermissionRefused(true),
    });

  test('explains the permission instead of the empty state, and opens Settings', async () => {
    const { services } = await renderRefused();
    await advanceTime(3000);
    expect(screen.getByText('Local network access is off')).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_STATE)).toBeNull();
    await pressControl('Open Settings');
    expect(services.systemSettingsOpenCount).toBe(1);
  });

  test('falls back to manual entry', async () => {
    const { getReadings } = await renderRefused();
    expect(getManualSwitch()).toBeChecked();
    await pressControl('Start weighing');
    expect(getReadings()).toMatchObject(Array(3).fill({ source: 'manual', scaleId: null }));
  });

  test('recovers when the user returns from granting it', async () => {
    const { link } = await renderRefused();
    act(() => setAppState('background'));
    link.setPermissionRefused(false);
    act(() => setAppState('active'));
    await advanceTime(200);
    expect(getManualSwitch()).not.toBeChecked();
    expect(getButton(/Nose wheel/)).toHaveTextContent(/512\.0\slb.*Connected/);
  });
});
