import { buildDraft } from '../../dev/testing/weighing-builders';
import {
  calculateLiveBalance,
  findBlockingPoint,
  getCapturableWeights,
  getPointState,
} from './point-status';

const { readings } = buildDraft();
const scaleReading = { ...readings[0], scaleId: 'A', tare: 2 };
const typedReading = { ...readings[0], source: 'manual' };
const liveScale = { status: 'live', weight: 100, unit: 'kg', isStable: true, isNet: false };
const stable = { status: 'stable', gross: 102, net: 100 };
const unstable = { ...stable, status: 'unstable' };

describe('getPointState', () => {
  test('converts a sample to template units before it subtracts the tare', () => {
    expect(getPointState(scaleReading, liveScale, 'imperial')).toEqual({
      status: 'stable',
      gross: expect.closeTo(220.462, 9),
      net: expect.closeTo(218.462, 9),
    });
  });

  test.each(['lost', 'overload', 'underload', 'connecting'])(
    'ignores a captured value while %s',
    (status) => {
      expect(getPointState({ ...scaleReading, gross: 200 }, { status }, 'metric')).toEqual({
        status,
      });
    },
  );

  test('ignores the named scale of a typed point', () => {
    expect(getPointState({ ...typedReading, scaleId: 'A' }, liveScale, 'metric')).toEqual({
      status: 'empty',
    });
  });

  test.each([
    [0, 0, 'metric', 'typed'],
    [1, 2, 'metric', 'negativeNet'],
    [20_000, 0, 'metric', 'typed'],
    [20_000.1, 0, 'metric', 'tooHeavy'],
    [20_005, 5, 'metric', 'typed'],
    [44_092.4, 0, 'imperial', 'typed'],
    [44_092.5, 0, 'imperial', 'tooHeavy'],
  ])('classifies gross %p with tare %p in %s as %s', (gross, tare, unitSystem, expected) => {
    expect(getPointState({ ...typedReading, gross, tare }, undefined, unitSystem).status).toBe(
      expected,
    );
  });
});

describe('calculateLiveBalance', () => {
  test('includes an unstable point', () => {
    expect(calculateLiveBalance(readings, [stable, unstable, stable]).totalWeight).toBe(300);
  });

  test.each([
    { status: 'lost' },
    { status: 'overload' },
    { status: 'empty' },
    { status: 'negativeNet', gross: 1, net: -1 },
  ])('gives no total while a point is $status', (state) => {
    expect(calculateLiveBalance(readings, [stable, stable, state])).toBeNull();
  });
});

test('names a lost point before an unstable one', () => {
  expect(findBlockingPoint([unstable, stable, { status: 'lost' }])).toEqual({
    index: 2,
    status: 'lost',
  });
});

test('captures gross weights', () => {
  expect(getCapturableWeights([stable, { ...stable, status: 'typed' }])).toEqual([102, 102]);
});

test('captures nothing while a point is unstable', () => {
  expect(getCapturableWeights([stable, unstable])).toBeNull();
});
