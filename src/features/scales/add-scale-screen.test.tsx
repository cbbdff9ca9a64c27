import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { listScales, saveScale } from '@/db/repositories/scales';

import { createFakeScale } from '../../../dev/fake-scales';
import { pressControl } from '../../../dev/testing/interactions';
import { advanceTime, renderApp } from '../../../dev/testing/render-app';
import { buildRememberedScale } from '../../../dev/testing/scale-builders';

const HOST_LABEL = 'IP address or host name';

function renderAddScale(overrides = {}, remembered = []) {
  return renderApp({
    url: '/settings/scales/add',
    settings: { unitSystem: 'imperial' },
    prepare: ({ database, services }) => {
      services.scaleLink.setScales([createFakeScale(0, { isAnnounced: false, ...overrides })]);
      remembered.forEach((scale) => saveScale(database, scale));
    },
  });
}

const getKeepButton = () => screen.getByRole('button', { name: 'Keep this scale' });

async function connectTo(host = '192.0.2.11', port = '10001') {
  fireEvent.changeText(screen.getByLabelText(HOST_LABEL), host);
  fireEvent.changeText(screen.getByLabelText('Port'), port);
  await userEvent.press(screen.getByRole('button', { name: 'Connect' }));
}

test('shows a streaming scale’s weight before anything is stored', async () => {
  const { database } = await renderAddScale({ protocol: 'stGs' });
  expect(getKeepButton()).toBeDisabled();
  await connectTo();
  expect(screen.getByText('512.0 lb')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
  expect(listScales(database)).toEqual([]);
});

test('keeping a scale stores it and opens its details', async () => {
  const { database } = await renderAddScale({ protocol: 'stGs' });
  await connectTo();
  await pressControl('Keep this scale');
  expect(listScales(database)).toMatchObject([{ id: '192.0.2.11:10001', lastPort: 10001 }]);
  expect(screen.getByLabelText('Serial number')).toBeOnTheScreen();
});

test('listens first, and offers the protocols only after silence', async () => {
  const { services } = await renderAddScale();
  const addScale = jest.spyOn(services.scaleLink, 'addScale');
  await connectTo();
  expect(addScale).toHaveBeenCalledWith({ host: '192.0.2.11', port: 10001, protocol: null });
  expect(screen.queryByRole('radio')).toBeNull();
  await advanceTime(2000);
  expect(screen.getAllByRole('radio')).toHaveLength(3);
});

test('keeps a polled scale with the protocol that the user picked', async () => {
  const { database } = await renderAddScale({ protocol: 'mtSics' });
  await connectTo();
  await advanceTime(2000);
  await userEvent.press(screen.getByRole('radio', { name: /MT-SICS/ }));
  await pressControl('Keep this scale');
  expect(listScales(database)).toMatchObject([{ protocol: 'mtSics' }]);
});

test('says so when the picked protocol gets no weight', async () => {
  await renderAddScale({ protocol: 'mtSics' });
  await connectTo();
  await advanceTime(2000);
  await userEvent.press(screen.getByRole('radio', { name: /SMA/ }));
  await advanceTime(2000);
  expect(screen.getByText(/sends no weight in this protocol/)).toBeOnTheScreen();
  expect(getKeepButton()).toBeDisabled();
});

test('tells an address that does not answer from a silent device', async () => {
  await renderAddScale();
  await connectTo('192.0.2.99');
  await advanceTime(2000);
  expect(screen.getByText(/Nothing answers at this address/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('editing the address withdraws the weight of the previous one', async () => {
  await renderAddScale({ protocol: 'stGs' });
  await connectTo();
  fireEvent.changeText(screen.getByLabelText(HOST_LABEL), '192.0.2.12');
  expect(screen.queryByText('512.0 lb')).toBeNull();
  expect(getKeepButton()).toBeDisabled();
});

test('a remembered scale at a new address keeps its name and calibration', async () => {
  const details = { name: 'Nose pad', calibrationDueOn: '2028-03-01' };
  const remembered = buildRememberedScale(0, { ...details, lastHost: '192.0.2.50' });
  const { database } = await renderAddScale({ isAnnounced: true }, [remembered]);
  await connectTo();
  await pressControl('Keep this scale');
  expect(listScales(database)).toMatchObject([{ ...details, lastHost: '192.0.2.11' }]);
});

test.each([
  ['192.0.2.300', '10001', /four numbers from 0 to 255/],
  ['192.0.2.11', '', /Enter the scale’s port/],
  ['192.0.2.12', '10001', /“Platform B” already has this address/],
])('refuses %j port %j at its field and keeps the text', async (host, port, message) => {
  await renderAddScale({}, [buildRememberedScale(1)]);
  await connectTo(host, port);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText(HOST_LABEL)).toHaveDisplayValue(host);
});

test('explains a refused permission', async () => {
  await renderApp({
    url: '/settings/scales/add',
    prepare: ({ services }) => services.scaleLink.setPermissionRefused(true),
  });
  expect(screen.getByText('Local network access is off')).toBeOnTheScreen();
});
