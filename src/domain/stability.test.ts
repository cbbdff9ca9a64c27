import { appendToWindow, isWindowStable } from './stability';

const DURATION_MS = 2000;

function buildWindow(weights, intervalMs = 200) {
  return weights.reduce(
    (window, weight, index) =>
      appendToWindow(window, { time: index * intervalMs, weight }, DURATION_MS),
    [],
  );
}

const repeatWeight = (weight, count) => Array(count).fill(weight);

test.each([
  ['a constant weight over a full window', true, repeatWeight(500, 11)],
  ['a constant weight over less than a window', false, repeatWeight(500, 10)],
  ['an empty scale', true, repeatWeight(0, 11)],
  ['a constant negative weight', true, repeatWeight(-1.5, 11)],
  ['a variation of exactly 0.2 %', true, [999, 1001, ...repeatWeight(1000, 9)]],
  ['a variation just over 0.2 %', false, [999, 1001.01, ...repeatWeight(1000, 9)]],
  ['a disturbance at the start of the window', false, [600, ...repeatWeight(500, 10)]],
  ['a disturbance that has left the window', true, [600, ...repeatWeight(500, 11)]],
  ['no samples', false, []],
])('%s: stable is %s', (_title, expected, weights) => {
  expect(isWindowStable(buildWindow(weights), DURATION_MS)).toBe(expected);
});

test('an indicator that sends one frame a second becomes stable', () => {
  expect(isWindowStable(buildWindow(repeatWeight(500, 3), 1050), DURATION_MS)).toBe(true);
});

test.each([
  ['a gap', 3500],
  ['a clock that moved backwards', 1000],
])('%s restarts the window', (_title, time) => {
  const sample = { time, weight: 500 };
  expect(appendToWindow(buildWindow(repeatWeight(500, 11)), sample, DURATION_MS)).toEqual([sample]);
});

test('the window does not grow with the number of samples', () => {
  expect(buildWindow(repeatWeight(500, 1000))).toHaveLength(11);
});
