import { calculateBalance } from './balance';
import { getLimitMargin, getLimitStatus } from './limits';

const limits = { fwdLimit: 850, aftLimit: 1000 };

describe('getLimitStatus', () => {
  test.each([
    [820, 'forward'],
    [849.97, 'forward'],
    [850, 'within'],
    [1000, 'within'],
    [1000.001, 'aft'],
    [NaN, 'unknown'],
  ])('classifies a CG of %p as %s', (cgLength, expected) => {
    expect(getLimitStatus(cgLength, limits)).toBe(expected);
  });

  test.each([
    [null, null],
    [850, null],
    [null, 1000],
  ])('is unknown with fwdLimit %p and aftLimit %p', (fwdLimit, aftLimit) => {
    expect(getLimitStatus(900, { fwdLimit, aftLimit })).toBe('unknown');
  });

  test('treats a limit of 0 as a limit', () => {
    expect(getLimitStatus(-1, { fwdLimit: 0, aftLimit: 10 })).toBe('forward');
  });

  test('does not let floating-point error push a CG off its limit', () => {
    const { cgLength } = calculateBalance([
      { weight: 402, arm: -6.8 },
      { weight: 670, arm: 58.2 },
      { weight: 670, arm: 58.2 },
    ]);
    expect(getLimitStatus(cgLength, { fwdLimit: 43.2, aftLimit: 47.3 })).toBe('within');
  });
});

describe('getLimitMargin', () => {
  test.each([
    [820, { limit: 'forward', side: 'outside', distance: 30 }],
    [850, { limit: 'forward', side: 'on', distance: 0 }],
    [860, { limit: 'forward', side: 'inside', distance: 10 }],
    [980, { limit: 'aft', side: 'inside', distance: 20 }],
    [1005, { limit: 'aft', side: 'outside', distance: 5 }],
  ])('measures a CG of %p from the nearer limit', (cgLength, expected) => {
    expect(getLimitMargin(cgLength, limits)).toEqual(expected);
  });
});
