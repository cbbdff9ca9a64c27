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
  const rows = arrangeTiles(positions.map((position) => ({ position })));
  expect(rows.map((row) => row.map(({ position }) => position))).toEqual(expected);
});
