import {
  formatFactor,
  formatHeadlineWeight,
  formatMargin,
  formatPercentMac,
  formatQuantity,
} from './format-quantity';

const metric = {
  language: 'en',
  decimals: 1,
  storedUnitSystem: 'metric',
  displayUnitSystem: 'metric',
};
const imperial = { ...metric, displayUnitSystem: 'imperial' };

describe('formatQuantity', () => {
  test.each([
    [0, 'weight', '820', '1,809'],
    [1, 'weight', '820.5', '1,808.8'],
    [2, 'weight', '820.46', '1,808.79'],
    [0, 'length', '820', '32.3'],
    [1, 'length', '820', '32.30'],
    [2, 'length', '820.5', '32.301'],
    [0, 'moment', '820', '71'],
    [2, 'moment', '820.5', '71.2'],
  ])(
    'with %p decimals shows a %s as %p and converted as %p',
    (decimals, quantity, expectedMetric, expectedImperial) => {
      expect(formatQuantity(820.456, quantity, { ...metric, decimals }).value).toBe(expectedMetric);
      expect(formatQuantity(820.456, quantity, { ...imperial, decimals }).value).toBe(
        expectedImperial,
      );
    },
  );

  test.each([
    ['en', '1,046.5'],
    ['fr', '1\u00A0046,5'],
    ['tr', '1.046,5'],
  ])('uses the separators of %s', (language, expected) => {
    expect(formatQuantity(1046.5, 'weight', { ...metric, language }).value).toBe(expected);
  });

  test.each([
    [0.25, '0.3'],
    [-0.25, '−0.3'],
    [1.15, '1.2'],
    [512.05 - 2, '510.1'],
    [0.35 - 0.1, '0.3'],
    [100.05 - 100, '0.1'],
    [999.95, '1,000.0'],
  ])('rounds %p half away from zero', (weight, expected) => {
    expect(formatQuantity(weight, 'weight', metric).value).toBe(expected);
  });

  test('never shows a negative zero', () => {
    expect(formatQuantity(-0.04, 'weight', metric).value).toBe('0.0');
  });

  test('marks an increase with a plus sign on request', () => {
    expect(formatQuantity(4.2, 'weight', metric, { hasPlusSign: true }).value).toBe('+4.2');
  });
});

describe('formatHeadlineWeight', () => {
  test('drops an all-zero fraction', () => {
    expect(formatHeadlineWeight(1000, metric)).toEqual({ value: '1,000', unit: 'kg' });
  });

  test('keeps any other fraction', () => {
    expect(formatHeadlineWeight(1000, imperial)).toEqual({ value: '2,204.6', unit: 'lb' });
  });

  test('keeps a trailing zero after a non-zero digit', () => {
    expect(formatHeadlineWeight(1000.5, { ...metric, decimals: 2 }).value).toBe('1,000.50');
  });
});

describe('formatMargin', () => {
  test.each([
    [92.2, '92'],
    [850 - 849.97, '0.03'],
    [0.0004, '0.0004'],
    [0, '0'],
  ])('shows %p mm as %p', (distance, expected) => {
    expect(formatMargin(distance, metric).value).toBe(expected);
  });
});

describe('formatFactor', () => {
  test('shows a volume with two decimals at most', () => {
    expect(formatFactor(200.6268, 'volume', metric).value).toBe('200.63');
  });

  test.each([
    [0.7, '0.70'],
    [0.72, '0.72'],
    [0.715, '0.715'],
  ])('shows a density of %p as %p', (density, expected) => {
    expect(formatFactor(density, 'density', metric).value).toBe(expected);
  });
});

test('formats %MAC with the decimals setting in either unit system', () => {
  expect([formatPercentMac(10, metric), formatPercentMac(10, imperial)]).toEqual(['10.0', '10.0']);
});
