import { FakeSocket } from '../../../dev/testing/scales/fake-socket';
import { FakeZeroconf } from '../../../dev/testing/scales/fake-zeroconf';
import { TcpScaleLink } from './tcp-scale-link';

const WEIGHT_FRAME = 'S S      200.0 kg\r\n';

let sockets;
let events;
let link;

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  events = [];
  link = new TcpScaleLink(
    (options) => {
      sockets.push(new FakeSocket(options));
      return getLastSocket();
    },
    () => new FakeZeroconf(),
  );
});

const getLastSocket = () => sockets.at(-1);
const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
const listSamples = () => events.filter(({ type }) => type === 'sample');

function subscribeScale(id = 'A1', port = 10001, protocol = 'mtSics') {
  link.addScale({ id, host: '127.0.0.1', port, protocol });
  return link.subscribe(id, (event) => events.push(event));
}

async function openSession() {
  const unsubscribe = subscribeScale();
  const socket = getLastSocket();
  socket.acceptConnection();
  await advanceTime(0);
  socket.receive('I4 A "A1"\r\n');
  await advanceTime(0);
  return { socket, unsubscribe };
}

function refuseConnection() {
  getLastSocket().closeFromPeer('error');
  getLastSocket().closeFromPeer('error');
}

describe('connecting', () => {
  test('binds to wifi first, and retries unbound when that fails', () => {
    subscribeScale();
    getLastSocket().closeFromPeer('error');
    expect(sockets.map(({ options }) => options.interface)).toEqual(['wifi', undefined]);
  });

  test('writes nothing before the connection, and gives up on it after 2 s', async () => {
    subscribeScale();
    expect(await link.zero('A1')).toBe('refused');
    await advanceTime(2000);
    expect(sockets).toMatchObject([{ writes: [], isDestroyed: true }]);
  });

  test('opens one socket at a time', () => {
    subscribeScale('A1', 10001);
    subscribeScale('B2', 10002);
    expect(sockets).toHaveLength(1);
    getLastSocket().acceptConnection();
    expect(getLastSocket().options.port).toBe(10002);
  });

  test('a new scale goes before one that keeps failing', async () => {
    subscribeScale('A1', 10001);
    subscribeScale('B2', 10002);
    refuseConnection();
    await advanceTime(250);
    subscribeScale('C3', 10003);
    getLastSocket().acceptConnection();
    expect(getLastSocket().options.port).toBe(10003);
  });

  test('doubles the retry delay up to 4 s', async () => {
    subscribeScale();
    for (const delayMs of [250, 500, 1000, 2000, 4000, 4000]) {
      refuseConnection();
      const socketCount = sockets.length;
      await advanceTime(delayMs - 1);
      expect(sockets).toHaveLength(socketCount);
      await advanceTime(1);
      expect(sockets).toHaveLength(socketCount + 1);
    }
  });

  test('closes a socket that connects after the last listener has left', async () => {
    subscribeScale()();
    getLastSocket().acceptConnection();
    await advanceTime(10_000);
    expect(sockets).toMatchObject([{ writes: [], isDestroyed: true }]);
  });

  test('shares one socket between listeners', async () => {
    const { socket, unsubscribe } = await openSession();
    subscribeScale();
    unsubscribe();
    expect(sockets).toEqual([socket]);
    expect(socket.isDestroyed).toBe(false);
  });

  test('connects a subscribed scale once its address is registered', () => {
    link.subscribe('A1', () => {});
    link.addScale({ id: 'A1', host: '127.0.0.1', port: 10001, protocol: 'sma' });
    expect(sockets).toHaveLength(1);
  });

  test('never connects two scales to one address', () => {
    subscribeScale('A1', 10001);
    getLastSocket().acceptConnection();
    subscribeScale('B2', 10001);
    expect(sockets).toHaveLength(1);
  });
});

describe('an open session', () => {
  test('polls every 200 ms, one request at a time', async () => {
    const { socket } = await openSession();
    socket.receive(WEIGHT_FRAME);
    await advanceTime(199);
    expect(socket.writes).toEqual(['I4\r\n', 'SI\r\n']);
    await advanceTime(800);
    expect(socket.writes).toEqual(['I4\r\n', 'SI\r\n', 'SI\r\n']);
  });

  test.each(['end', 'error', 'close'])('writes nothing after %s', async (event) => {
    const { socket } = await openSession();
    const zeroResult = link.zero('A1');
    socket.closeFromPeer(event);
    await advanceTime(10_000);
    expect(await zeroResult).toBe('refused');
    expect(socket.writes).toEqual(['I4\r\n', 'SI\r\n']);
  });

  test('delivers nothing after the last listener has left', async () => {
    const { socket, unsubscribe } = await openSession();
    unsubscribe();
    socket.receive(WEIGHT_FRAME);
    expect(listSamples()).toEqual([]);
  });

  test('drops acknowledgements and busy replies', async () => {
    const { socket } = await openSession();
    socket.receive('S I\r\nZ A\r\nES\r\n');
    expect(events).toEqual([{ type: 'connection', state: 'connected' }]);
  });

  test('delivers no weight before the device has answered for its serial number', async () => {
    subscribeScale();
    getLastSocket().acceptConnection();
    await advanceTime(0);
    getLastSocket().receive(`${WEIGHT_FRAME}I4 A "B2"\r\n${WEIGHT_FRAME}`);
    expect(listSamples()).toEqual([]);
  });

  test('polls a device that ignores the serial number request', async () => {
    subscribeScale();
    getLastSocket().acceptConnection();
    await advanceTime(1000);
    getLastSocket().receive(WEIGHT_FRAME);
    expect(listSamples()).toHaveLength(1);
  });

  test('hangs up on a device that speaks another protocol, without polling it', async () => {
    subscribeScale('A1', 10001, 'sma');
    const socket = getLastSocket();
    socket.acceptConnection();
    await advanceTime(100);
    socket.receive('ST,GS,+00412.5kg\r\n');
    await advanceTime(2000);
    expect(socket).toMatchObject({ writes: ['\nA\r'], isDestroyed: true });
    expect(listSamples()).toEqual([]);
  });

  test('waits for a zero that the indicator delays until the load settles', async () => {
    const { socket } = await openSession();
    const zeroResult = link.zero('A1');
    socket.receive(WEIGHT_FRAME);
    await advanceTime(4000);
    socket.receive('Z A\r\n');
    expect(await zeroResult).toBe('done');
  });

  test('an unanswered zero is refused', async () => {
    const { socket } = await openSession();
    const zeroResult = link.zero('A1');
    socket.receive(WEIGHT_FRAME);
    await advanceTime(5000);
    expect(await zeroResult).toBe('refused');
  });
});
