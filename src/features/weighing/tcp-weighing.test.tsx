import { setImmediate as waitForIo } from 'node:timers/promises';

import { act, cleanupAsync, screen } from '@testing-library/react-native';

import { findReport } from '@/db/repositories/reports';
import { listScales } from '@/db/repositories/scales';

import { createTestServices } from '../../../dev/testing/create-test-services';
import { fillField, pressControl } from '../../../dev/testing/interactions';
import { advanceTime, renderApp } from '../../../dev/testing/render-app';
import { LoopbackNetwork } from '../../../dev/testing/scales/loopback-network';

const POINTS = ['Nose wheel', 'Left main wheel', 'Right main wheel'];
const TIME_STEP_MS = 50;

let network;

beforeEach(() => {
  network = new LoopbackNetwork();
});

afterEach(async () => {
  await cleanupAsync();
  await network.stopScales();
});

/** The clock is fake and the sockets are real, so each step also lets bytes cross the loopback. */
async function runNetwork(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    await advanceTime(TIME_STEP_MS);
    await act(async () => {
      for (let turn = 0; turn < 10; turn += 1) await waitForIo();
    });
  }
}

async function renderOnTcpLink(url = '/') {
  const services = Object.assign(await createTestServices(), { scaleLink: network.link });
  return renderApp({ url, services, settings: { unitSystem: 'imperial' } });
}

/** One scale in each protocol, each in another unit. */
async function startLiveWeighing() {
  const noseScale = await network.startAnnouncedScale({ protocol: 'sma', load: 512, unit: 'lb' });
  await network.startAnnouncedScale({ protocol: 'mtSics', load: 259.9, unit: 'kg' });
  await network.startAnnouncedScale({ protocol: 'stGs', load: 0.2599, unit: 't' });
  const app = await renderOnTcpLink();
  await pressControl('New weighing');
  await pressControl('Template');
  await fillField('Search brand or model', '172S');
  await pressControl(/172S/);
  await fillField('Registration', 'N123AB');
  await pressControl('Continue');
  for (const [index, point] of POINTS.entries()) {
    await runNetwork(200);
    await pressControl(`Assign ${point}`);
    await pressControl(new RegExp(`Platform ${'ABC'[index]}`), 'radio');
  }
  await pressControl('Start weighing');
  await runNetwork(3000);
  return { ...app, noseScale };
}

test('takes a three-scale weighing from TCP bytes to a saved report', async () => {
  const { database, getPathname } = await startLiveWeighing();
  await pressControl('Capture');
  await pressControl('Save report');

  expect(screen.getByText('38.13 in')).toBeOnTheScreen();
  const saved = findReport(database, getPathname().replace('/reports/', ''));
  expect(saved?.result.totalWeight).toBeCloseTo(512 + 2 * 259.9 * 2.20462, 6);
  expect(saved?.weighing.readings).toMatchObject([
    { source: 'scale', scaleId: '24-0117' },
    { source: 'scale', scaleId: '24-0118' },
    { source: 'scale', scaleId: '24-0119' },
  ]);
});

test('a scale that falls silent on an open socket is lost at 2 s', async () => {
  const { noseScale } = await startLiveWeighing();
  noseScale.isSilent = true;
  await runNetwork(1700);
  expect(screen.queryByText('Scale lost')).toBeNull();
  await runNetwork(300);
  expect(noseScale.hasClient).toBe(true);
  expect(screen.getByTestId('tile-Nose wheel')).toHaveTextContent(/– – –.*Scale lost/);
  expect(screen.getByRole('button', { name: 'Capture' })).toBeDisabled();
});

test('a scale added by address is kept under the serial number that it reports', async () => {
  const scale = await network.startScale({ protocol: 'mtSics', load: 512, serialNumber: 'B417' });
  const { database } = await renderOnTcpLink('/settings/scales/add');
  await fillField('IP address or host name', `${scale.host}:${scale.port}`);
  await pressControl('Connect');
  await runNetwork(2000);
  await pressControl(/MT-SICS/, 'radio');
  await runNetwork(1000);

  expect(screen.getByText('512.0 lb')).toBeOnTheScreen();
  await pressControl('Keep this scale');
  expect(listScales(database)).toMatchObject([
    { id: 'B417', serialNumber: 'B417', lastPort: scale.port, protocol: 'mtSics' },
  ]);
});
