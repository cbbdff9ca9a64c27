import { buildDraft, buildTemplate } from '../../dev/testing/weighing-builders';
import {
  canDeriveArms,
  deriveArm,
  findMisplacedPosition,
  getArmsOrigin,
  restoreTemplateArms,
  setMeasuredArms,
} from './arms';
import { calculateBalance } from './balance';

describe('deriveArm', () => {
  test('puts the nose wheel a wheelbase forward of the main wheels', () => {
    expect(deriveArm('nose', { datumToMains: 58.2, wheelbase: 65 })).toBeCloseTo(-6.8, 9);
  });

  test('gives a published tailwheel weighing its arm and CG', () => {
    const measurements = { datumToMains: 120, wheelbase: 3648 };
    const tailArm = deriveArm('tail', measurements);
    const { cgLength } = calculateBalance([
      { weight: 246, arm: deriveArm('left', measurements) },
      { weight: 33, arm: tailArm },
    ]);
    expect([tailArm, Math.round(cgLength)]).toEqual([3768, 551]);
  });
});

test.each([
  [['nose', 'left', 'right'], true],
  [['left', 'right', 'tail'], true],
  [['left', 'right', 'other'], false],
  [['nose', 'left', 'right', 'tail'], false],
])('canDeriveArms(%p) is %p', (positions, expected) => {
  expect(canDeriveArms(positions)).toBe(expected);
});

test.each([
  ['nose', -680, null],
  ['nose', 900, 'nose'],
  ['tail', 3890, null],
  ['tail', -3890, 'tail'],
  ['nose', null, null],
])('checks a %s arm of %p against main wheels at 760', (position, arm, expected) => {
  expect(
    findMisplacedPosition([
      { position, arm },
      { position: 'left', arm: 760 },
    ]),
  ).toBe(expected);
});

describe('getArmsOrigin', () => {
  const draft = buildDraft(buildTemplate({ armBasis: 'nominal' }));

  test('is the template when the template has no arm basis', () => {
    expect(getArmsOrigin(buildDraft())).toBe('template');
  });

  test('is measured once arms are typed', () => {
    expect(getArmsOrigin(setMeasuredArms(draft, [90, 1000, 1000], 1))).toBe('measured');
  });

  test('returns to the arm basis with the template arms', () => {
    expect(restoreTemplateArms(setMeasuredArms(draft, [90, 1000, 1000], 1))).toEqual(draft);
  });
});
