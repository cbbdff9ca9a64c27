import { arrangeTiles } from './arrange-tiles';

test.each([
  [
    ['left', 'right', 'nose'],
    [['nose'], ['left', 'right']],
  ],
  [
    ['tail', 'right', 'left'],
    [['left', 'right'], ['tail']],
  ],
  [
    ['left', 'left', 'right', 'right', 'nose', 'nose'],
    [
      ['nose', 'nose'],
      ['left', 'right'],
      ['left', 'right'],
    ],
  ],
  [
    ['tail', 'other', 'other', 'other'],
    [['other', 'other'], ['other'], ['tail']],
  ],
])('lays out %p as seen from above', (positions, expected) => {
  const rows = arrangeTiles(positions.map((position) => ({ position, arm: null })));
  expect(rows.map((row) => row.map(({ position }) => position))).toEqual(expected);
});

test.each([
  [
    'other points forward and aft of the main wheels',
    { left: [61], right: [62], other: [148, 147, -52, -53] },
    [
      [-52, -53],
      [61, 62],
      [148, 147],
    ],
  ],
  [
    'other points at different arms',
    { left: [60], right: [61], other: [200, -50] },
    [[-50], [60, 61], [200]],
  ],
  [
    'two pairs of left and right points',
    { left: [90, 10], right: [11, 91] },
    [
      [10, 11],
      [90, 91],
    ],
  ],
])('orders %s from nose to tail', (_, armsByPosition, expectedArms) => {
  const points = Object.entries(armsByPosition).flatMap(([position, arms]) =>
    arms.map((arm) => ({ position, arm })),
  );
  expect(arrangeTiles(points).map((row) => row.map(({ arm }) => arm))).toEqual(expectedArms);
});
