import { setImmediate as waitForIo } from 'node:timers/promises';

import { LoopbackNetwork } from '../../../dev/testing/scales/loopback-network';

const FRAME = 'ST,GS,+00412.5kg\r\n';
const TIME_STEP_MS = 10;
const MAX_STEP_COUNT = 20_000;

let network;
let unsubscribes;

// The sockets are real and the clock is not, so that timeouts and backoff take no real time.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  network = new LoopbackNetwork();
  unsubscribes = [];
});

afterEach(async () => {
  unsubscribes.forEach((unsubscribe) => unsubscribe());
  await network.stopScales();
});

async function waitUntil(isDone, timeStepMs = TIME_STEP_MS) {
  for (let step = 0; !isDone(); step += 1) {
    if (step === MAX_STEP_COUNT) throw new Error(`Timed out waiting until ${isDone}`);
    await waitForIo();
    jest.advanceTimersByTime(timeStepMs);
  }
}

function subscribeScale(scaleId) {
  const events = [];
  const unsubscribe = network.link.subscribe(scaleId, (event) => events.push(event));
  unsubscribes.push(unsubscribe);
  const getWeights = () =>
    events.flatMap((event) => (event.type === 'sample' ? [event.sample.weight] : []));
  const countStates = (state) =>
    events.filter((event) => event.type === 'connection' && event.state === state).length;
  return { events, getWeights, countStates, unsubscribe };
}

async function connectScale(options) {
  const scale = await network.startScale({ serialNumber: 'A1', ...options });
  const { host, port, protocol } = scale;
  const subscription = subscribeScale(network.link.addScale({ id: 'A1', host, port, protocol }));
  await waitUntil(() => scale.hasClient && subscription.countStates('connected') === 1, 0);
  return { scale, ...subscription };
}

/** The test supplies every byte. */
async function connectRawScale() {
  const connection = await connectScale({ protocol: 'stGs', load: 0 });
  connection.scale.isSilent = true;
  return connection;
}

describe.each(['sma', 'mtSics', 'stGs'])('a %s scale', (protocol) => {
  test.each(['kg', 'lb', 'g', 't'])('delivers its weight in %s', async (unit) => {
    const { events, getWeights } = await connectScale({ protocol, unit, load: 12 });
    await waitUntil(() => getWeights().length >= 3);
    expect(events.at(-1)).toMatchObject({ sample: { weight: 12, unit, isStable: true } });
  });

  test.each(['overload', 'underload'])('reports %s with no weight', async (range) => {
    const { events, getWeights } = await connectScale({ protocol, load: 512, range });
    await waitUntil(() => events.some(({ type }) => type === range));
    expect(getWeights()).toEqual([]);
  });

  test('flags motion while a new load settles', async () => {
    const { scale, events, getWeights } = await connectScale({
      protocol,
      load: 0,
      settlingMs: 2000,
    });
    scale.loadCell.setLoad(573);
    await waitUntil(() => getWeights().length > 0);
    expect(events.at(-1)).toMatchObject({ sample: { isStable: false } });
  });

  test('is read again after a connection reset', async () => {
    const { scale, getWeights, countStates } = await connectScale({ protocol, load: 512 });
    scale.resetConnection();
    scale.loadCell.setLoad(573);
    await waitUntil(() => getWeights().includes(573));
    expect(countStates('connected')).toBe(2);
  });
});

describe.each(['sma', 'mtSics'])('zeroing a %s scale', (protocol) => {
  test.each([
    [false, 'done', 0],
    [true, 'refused', 3],
  ])('with refusesZero %s is %s and then reads %d', async (refusesZero, expected, weight) => {
    const { getWeights } = await connectScale({ protocol, load: 3, refusesZero });
    await waitUntil(() => getWeights().length > 0);
    expect(await network.link.zero('A1')).toBe(expected);
    const sampleCount = getWeights().length;
    await waitUntil(() => getWeights().length > sampleCount);
    expect(getWeights().at(-1)).toBe(weight);
  });
});

test('reassembles a frame that is split at any byte', async () => {
  const { scale, getWeights } = await connectRawScale();
  const socket = network.sockets[0];
  for (let index = 1; index < FRAME.length; index += 1) {
    for (const chunk of [FRAME.slice(0, index), FRAME.slice(index)]) {
      const expectedByteCount = socket.bytesRead + chunk.length;
      scale.sendRaw(chunk);
      await waitUntil(() => socket.bytesRead === expectedByteCount, 0);
    }
  }
  expect(getWeights()).toEqual(Array(FRAME.length - 1).fill(412.5));
});

test('separates frames that arrive in one packet', async () => {
  const { scale, getWeights } = await connectRawScale();
  scale.sendRaw('ST,GS,+00001.0kg\r\nST,GS,+00002.0kg\rST,GS,+00003.0kg\n');
  await waitUntil(() => getWeights().length === 3, 0);
  expect(getWeights()).toEqual([1, 2, 3]);
});

test.each([
  ['text', 'HTTP/1.1 400 Bad Request\r\n412.5\r\nST,GS,+004\r\n12.5kg\r\nZ A\r\n'],
  ['every byte value', `${String.fromCharCode(...Array(256).keys())}ST,GS,+00999.0kg\r\n`],
  ['an unterminated megabyte', `${'9'.repeat(2 ** 20)}ST,GS,+00999.0kg\r\n`],
])('takes no weight from %s and reads the next frame', async (_title, garbage) => {
  const { scale, getWeights } = await connectRawScale();
  scale.sendRaw(garbage + FRAME);
  await waitUntil(() => getWeights().length > 0, 0);
  expect(getWeights()).toEqual([412.5]);
});

test('decodes a frame that holds a binary byte', async () => {
  const { scale, getWeights } = await connectRawScale();
  scale.sendRaw('ST,GS,\u00c3\u00a4,000013.5 kg\r\n');
  await waitUntil(() => getWeights().length > 0, 0);
  expect(getWeights()).toEqual([13.5]);
});

test('replaces a socket that is open but silent', async () => {
  const { scale, getWeights, countStates } = await connectRawScale();
  await waitUntil(() => countStates('disconnected') === 1);
  expect(network.sockets[0]?.destroyed).toBe(true);
  scale.isSilent = false;
  await waitUntil(() => getWeights().length > 0);
});

test('keeps trying while connections are refused, and reads the restarted scale', async () => {
  const { scale, getWeights, countStates } = await connectScale({ protocol: 'sma', load: 512 });
  await scale.stop();
  await waitUntil(() => countStates('disconnected') >= 4);
  scale.loadCell.setLoad(573);
  await scale.start();
  await waitUntil(() => getWeights().length > 0);
  expect(getWeights()).toEqual([573]);
});

test.each(['sma', 'mtSics'])(
  'another %s serial number at a remembered address is another scale',
  async (protocol) => {
    const discoveries = [];
    unsubscribes.push(network.link.discover((event) => discoveries.push(event)));
    const remembered = await connectScale({ protocol, load: 512, serialNumber: 'B2' });
    await waitUntil(() => discoveries.some(({ type }) => type === 'found'));
    expect(discoveries.at(-1)).toMatchObject({ scale: { id: 'B2', port: remembered.scale.port } });

    const other = subscribeScale('B2');
    await waitUntil(() => other.getWeights().length >= 3);
    expect(remembered.getWeights()).toEqual([]);
  },
);

test.each(['sma', 'mtSics'])('reads a %s scale with no serial number', async (protocol) => {
  const { getWeights } = await connectScale({ protocol, load: 512, serialNumber: null });
  await waitUntil(() => getWeights().length > 0);
  expect(getWeights()).toEqual([512]);
});

test.each([
  ['a polled device of unknown protocol', 'sma', null],
  ['a streaming device of unknown protocol', 'stGs', null],
  ['an ST/GS indicator', 'stGs', 'stGs'],
])('writes nothing to %s, even on zero', async (_title, protocol, known) => {
  const scale = await network.startScale({ protocol, load: 512 });
  const scaleId = network.link.addScale({ host: scale.host, port: scale.port, protocol: known });
  const { countStates, getWeights } = subscribeScale(scaleId);
  await waitUntil(() => countStates('connected') === 1);
  expect(await network.link.zero(scaleId)).toBe('unsupported');
  await waitUntil(() => getWeights().length > 5 || countStates('connected') > 1);
  expect(network.sockets.filter(({ bytesWritten }) => bytesWritten > 0)).toEqual([]);
});

test('100 drop-and-reconnect cycles leave no socket and no timer', async () => {
  const { scale, getWeights, unsubscribe } = await connectScale({ protocol: 'sma', load: 0 });
  for (let cycle = 1; cycle <= 100; cycle += 1) {
    scale.resetConnection();
    scale.loadCell.setLoad(cycle);
    await waitUntil(() => getWeights().at(-1) === cycle);
    expect(network.sockets.filter(({ destroyed }) => !destroyed)).toHaveLength(1);
  }
  unsubscribe();
  await waitUntil(() => !scale.hasClient, 0);
  expect(network.sockets.length).toBeGreaterThan(100);
  expect(network.sockets.filter(({ destroyed }) => !destroyed)).toEqual([]);
  expect(jest.getTimerCount()).toBe(0);
});
