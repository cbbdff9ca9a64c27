import { useSettings } from '@/store/settings';

import { setAppState } from '../../../dev/testing/app-state';
import { useLiveScales } from './live-scales';
import { ScaleMonitor } from './scale-monitor';

const SAMPLE = { weight: 512, unit: 'lb', isStable: true, mode: 'gross' };

let listeners;
let link;
let monitor;
let releaseScale;

beforeEach(() => {
  jest.useFakeTimers();
  listeners = new Map();
  link = {
    discover: jest.fn(),
    addScale: jest.fn(),
    zero: async () => 'done',
    subscribe: jest.fn((scaleId, listener) => {
      listeners.set(scaleId, listener);
      return () => listeners.delete(scaleId);
    }),
  };
  monitor = new ScaleMonitor(link);
  releaseScale = monitor.retainScale('A');
});

afterEach(() => monitor.stopAllScales());

const getLiveScale = () => useLiveScales.getState().A;
const emitEvent = (event) => listeners.get('A')?.(event);

function streamSamples(durationMs, overrides = {}) {
  emitEvent({ type: 'sample', sample: { ...SAMPLE, ...overrides } });
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 200) {
    jest.advanceTimersByTime(200);
    emitEvent({ type: 'sample', sample: { ...SAMPLE, ...overrides } });
  }
}

test('is stable only after the window from Settings', () => {
  useSettings.setState({ stabilitySeconds: 3 });
  streamSamples(2800);
  expect(getLiveScale()).toMatchObject({ status: 'live', weight: 512, isStable: false });
  streamSamples(200);
  expect(getLiveScale()).toMatchObject({ isStable: true });
});

test('the indicator’s motion flag means unstable', () => {
  streamSamples(3000, { isStable: false });
  expect(getLiveScale()).toMatchObject({ isStable: false });
});

test('is lost after exactly 2 s of silence, with no weight', () => {
  streamSamples(2000);
  jest.advanceTimersByTime(1999);
  expect(getLiveScale()?.status).toBe('live');
  jest.advanceTimersByTime(1);
  expect(getLiveScale()).toEqual({ status: 'lost' });
});

test('is lost as soon as its connection closes', () => {
  streamSamples(2000);
  emitEvent({ type: 'connection', state: 'disconnected' });
  expect(getLiveScale()).toEqual({ status: 'lost' });
});

test('a scale that never answers is connecting for 2 s, then lost', () => {
  emitEvent({ type: 'connection', state: 'disconnected' });
  expect(getLiveScale()).toEqual({ status: 'connecting' });
  jest.advanceTimersByTime(2000);
  expect(getLiveScale()).toEqual({ status: 'lost' });
});

test.each(['overload', 'underload'])('%s removes the weight at once', (type) => {
  streamSamples(2000);
  emitEvent({ type });
  expect(getLiveScale()).toEqual({ status: type });
});

test.each([
  ['a zero', () => monitor.zeroScale('A')],
  ['a reconnection', () => monitor.reconnectScale('A')],
  ['an overload', () => emitEvent({ type: 'overload' })],
  ['a change of unit', () => streamSamples(0, { unit: 'kg' })],
  ['a change to net mode', () => streamSamples(0, { mode: 'net' })],
])('%s restarts the stability window', async (_title, interrupt) => {
  streamSamples(2000);
  await interrupt();
  streamSamples(1800);
  expect(getLiveScale()).toMatchObject({ status: 'live', isStable: false });
});

test('drops the weight and the connection on leaving the foreground, with no timer', () => {
  streamSamples(2000);
  setAppState('background');
  expect(getLiveScale()).toBeUndefined();
  expect(listeners.size).toBe(0);
});

test('reconnects in the foreground', () => {
  setAppState('background');
  setAppState('active');
  streamSamples(0);
  expect(getLiveScale()).toMatchObject({ status: 'live', isStable: false });
});

test('hands a connection from one screen to the next', () => {
  streamSamples(2000);
  releaseScale();
  releaseScale = monitor.retainScale('A');
  streamSamples(1600);
  expect(link.subscribe).toHaveBeenCalledTimes(1);
  expect(getLiveScale()).toMatchObject({ isStable: true });
});

test('disconnects once no screen holds the scale', () => {
  streamSamples(2000);
  releaseScale();
  jest.advanceTimersByTime(1000);
  expect(getLiveScale()).toBeUndefined();
  expect(listeners.size).toBe(0);
});

test('an unchanged sample keeps the same object', () => {
  streamSamples(2000);
  const liveScale = getLiveScale();
  streamSamples(200);
  expect(getLiveScale()).toBe(liveScale);
});
