import {
  adaptPointsToGear,
  changePosition,
  createGearPoints,
  createNextPoint,
} from './template-points';

const labels = { nose: 'Nose', tail: 'Tail', left: 'Left', right: 'Right', other: '' };
const [nose, left, right] = createGearPoints('tricycle', labels);

test('untouched tricycle points become the points of a tailwheel gear', () => {
  expect(adaptPointsToGear([nose, left, right], 'tailwheel', labels)).toEqual(
    createGearPoints('tailwheel', labels),
  );
});

test('switching the gear type and back loses nothing that was typed', () => {
  const points = [{ ...nose, label: 'Front jack', arm: -400 }, { ...left, arm: 900 }, right];
  const tailwheelPoints = adaptPointsToGear(points, 'tailwheel', labels);
  expect(adaptPointsToGear(tailwheelPoints, 'tricycle', labels)).toEqual(points);
});

test('points that already have a tail point are left alone', () => {
  const points = [nose, changePosition(left, 'tail', labels)];
  expect(adaptPointsToGear(points, 'tailwheel', labels)).toEqual(points);
});

test('the next point is the missing wheel, and then an unlabelled one', () => {
  expect(createNextPoint([nose, right], 'tricycle', labels)).toEqual(left);
  expect(createNextPoint([nose, left, right], 'tricycle', labels)).toEqual({
    label: '',
    position: 'other',
    arm: null,
  });
});
