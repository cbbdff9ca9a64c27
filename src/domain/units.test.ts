import { convertQuantity, convertScaleWeight } from './units';

describe('convertQuantity', () => {
  test.each([
    ['weight', 1000, 2204.62],
    ['length', 25.4, 1],
    ['moment', 25_400, 2204.62],
    ['volume', 3.785411784, 1],
    ['density', 1, 8.345394],
  ])('converts a metric %s of %p to %p and back', (quantity, metric, imperial) => {
    expect(convertQuantity(metric, quantity, 'metric', 'imperial')).toBeCloseTo(imperial, 5);
    expect(convertQuantity(imperial, quantity, 'imperial', 'metric')).toBeCloseTo(metric, 5);
  });

  test('leaves a value untouched within one unit system', () => {
    expect(convertQuantity(0.1, 'moment', 'imperial', 'imperial')).toBe(0.1);
  });
});

describe('convertScaleWeight', () => {
  test.each([
    [100, 'kg'],
    [220.462, 'lb'],
    [100_000, 'g'],
    [0.1, 't'],
  ])('reads %p %s as 100 kg and as 220.462 lb', (weight, unit) => {
    expect(convertScaleWeight(weight, unit, 'metric')).toBeCloseTo(100, 9);
    expect(convertScaleWeight(weight, unit, 'imperial')).toBeCloseTo(220.462, 9);
  });
});
