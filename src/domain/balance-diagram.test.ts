import fc from 'fast-check';

import { createAxis, groupPointsByArm, placeLabels } from './balance-diagram';

test('maps arms to x linearly between the paddings', () => {
  expect([-100, 0, 300].map(createAxis([300, -100], 440, 20))).toEqual([20, 120, 420]);
});

test('centres an axis whose arms are all equal', () => {
  expect(createAxis([5, 5], 400, 20)(5)).toBe(200);
});

test('groups points at one arm, forward to aft', () => {
  const groups = groupPointsByArm([{ arm: 58.2 }, { arm: -6.8 }, { arm: 58.2 }]);
  expect(groups.map(({ arm, points }) => [arm, points.length])).toEqual([
    [-6.8, 1],
    [58.2, 2],
  ]);
});

test('never overlaps two labels in one row', () => {
  const labels = fc.record({
    x: fc.integer({ min: 0, max: 400 }),
    width: fc.integer({ min: 10, max: 200 }),
  });
  fc.assert(
    fc.property(fc.array(labels, { maxLength: 12 }), (boxes) => {
      const placed = placeLabels(boxes, 400);
      const overlapping = placed.filter((label) =>
        placed.some(
          (other) =>
            other !== label &&
            other.rowIndex === label.rowIndex &&
            other.left <= label.left &&
            label.left < other.left + other.width,
        ),
      );
      expect(overlapping).toEqual([]);
    }),
    { seed: 6 },
  );
});
