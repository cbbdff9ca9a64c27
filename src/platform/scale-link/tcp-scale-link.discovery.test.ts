import { FakeSocket } from '../../../dev/testing/scales/fake-socket';
import { buildService, FakeZeroconf } from '../../../dev/testing/scales/fake-zeroconf';
import { TcpScaleLink } from './tcp-scale-link';

const PENDING_PERMISSION = new Promise(() => {});
const ADDRESS = { host: '127.0.0.1', port: 10001 };

beforeEach(() => jest.useFakeTimers());

function startDiscovery(services = [], permission = PENDING_PERMISSION) {
  const zeroconf = new FakeZeroconf(services, permission);
  const sockets = [];
  const link = new TcpScaleLink(
    (options) => {
      const socket = new FakeSocket(options);
      sockets.push(socket);
      return socket;
    },
    () => zeroconf,
  );
  const events = [];
  const stopDiscovery = link.discover((event) => events.push(event));
  return { link, zeroconf, sockets, events, stopDiscovery };
}

test('browses for _aplomb-scale._tcp', () => {
  const { zeroconf } = startDiscovery();
  expect(zeroconf.scanOptions).toEqual({ type: 'aplomb-scale', protocol: 'tcp', domain: 'local.' });
});

test('reports an announced scale by its serial number, and its removal', () => {
  const { zeroconf, events } = startDiscovery([buildService()]);
  zeroconf.emit('remove', 'Platform A');
  const identity = { id: '24-0117', serialNumber: '24-0117', name: 'Platform A' };
  expect(events).toEqual([
    { type: 'found', scale: { ...identity, ...ADDRESS, protocol: 'sma' } },
    { type: 'removed', scaleId: '24-0117' },
  ]);
});

test.each([
  [{}, { id: '127.0.0.1:10001', serialNumber: null, protocol: null }],
  [{ protocol: 'MT-SICS' }, { protocol: 'mtSics' }],
  [{ protocol: 'st-gs' }, { protocol: 'stGs' }],
  [{ protocol: 'modbus' }, { protocol: null }],
])('reads the TXT record %j', (txt, scale) => {
  expect(startDiscovery([buildService({ txt })]).events).toMatchObject([{ scale }]);
});

test.each([{ ipv4: [] }, { name: 'rnzeroconf-1234' }])('ignores a service with %j', (overrides) => {
  expect(startDiscovery([buildService(overrides)]).events).toEqual([]);
});

test('a repeated announcement does not reconnect', () => {
  const { link, zeroconf, sockets } = startDiscovery([buildService()]);
  link.subscribe('24-0117', () => {});
  sockets[0]?.acceptConnection();
  zeroconf.emit('resolved', buildService());
  expect(sockets).toMatchObject([{ isDestroyed: false }]);
});

test('follows a scale to its new address, whatever address is remembered', () => {
  const { link, zeroconf, sockets } = startDiscovery([buildService()]);
  link.subscribe('24-0117', () => {});
  sockets[0]?.acceptConnection();
  zeroconf.emit('resolved', buildService({ port: 10002 }));
  link.addScale({ id: '24-0117', ...ADDRESS, protocol: 'sma' });
  expect(sockets).toMatchObject([
    { isDestroyed: true },
    { isDestroyed: false, options: { port: 10002 } },
  ]);
});

test('disconnects a remembered scale when another is announced at its address', () => {
  const { link, zeroconf, sockets, events } = startDiscovery();
  link.subscribe(link.addScale({ id: 'old', ...ADDRESS, protocol: 'stGs' }), () => {});
  sockets[0]?.acceptConnection();
  zeroconf.emit('resolved', buildService());
  expect(sockets).toMatchObject([{ isDestroyed: true }]);
  expect(events[0]).toEqual({ type: 'removed', scaleId: 'old' });
});

test('uses the remembered protocol of a scale that announces none', async () => {
  const { link, sockets } = startDiscovery([buildService({ txt: { serial: 'A1' } })]);
  link.subscribe(link.addScale({ id: 'A1', ...ADDRESS, protocol: 'mtSics' }), () => {});
  sockets[0]?.acceptConnection();
  await jest.advanceTimersByTimeAsync(0);
  expect(sockets[0]?.writes).toEqual(['I4\r\n']);
});

test('a typed address of an announced scale is that scale', () => {
  const { link } = startDiscovery([buildService()]);
  expect(link.addScale({ ...ADDRESS, protocol: null })).toBe('24-0117');
});

test.each(['granted', 'denied', 'unknown'])('reports permission %s', async (state) => {
  const { events } = startDiscovery([], Promise.resolve(state));
  await jest.advanceTimersByTimeAsync(0);
  expect(events).toEqual([{ type: 'permission', state }]);
});

test('a failed permission check is unknown', async () => {
  const { events } = startDiscovery([], Promise.reject(new Error('Unsupported')));
  await jest.advanceTimersByTimeAsync(0);
  expect(events).toEqual([{ type: 'permission', state: 'unknown' }]);
});

test.each([
  ['DNSSD', -65570, true],
  ['NsdManager', 7, true],
  ['DNSSD', -65555, false],
  ['RNZeroconf', 'TIMEOUT', false],
])('the scan error %s %s is a refusal: %s', (domain, code, isRefusal) => {
  const { zeroconf, events } = startDiscovery();
  zeroconf.emit('error', Object.assign(new Error('Scan failed'), { domain, code }));
  expect(events).toEqual(isRefusal ? [{ type: 'permission', state: 'denied' }] : []);
});

test('an inconclusive check does not withdraw a refusal', async () => {
  const { zeroconf, events } = startDiscovery([], Promise.resolve('unknown'));
  zeroconf.emit('error', Object.assign(new Error('Denied'), { domain: 'DNSSD', code: -65570 }));
  await jest.advanceTimersByTimeAsync(0);
  expect(events).toEqual([{ type: 'permission', state: 'denied' }]);
});

test('stopping ends the scan and reports nothing more', async () => {
  const { zeroconf, events, stopDiscovery } = startDiscovery([], Promise.resolve('denied'));
  stopDiscovery();
  await jest.advanceTimersByTimeAsync(0);
  expect(zeroconf).toMatchObject({ scanOptions: null, hasDeviceListeners: false });
  expect(events).toEqual([]);
});
