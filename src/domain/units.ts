export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export type Quantity = 'weight' | 'length' | 'moment' | 'volume' | 'density';
export const SCALE_UNITS = ['kg', 'lb', 'g', 't'] as const;
export type ScaleUnit = (typeof SCALE_UNITS)[number];

const POUNDS_PER_KILOGRAM = 2.20462;
const MILLIMETRES_PER_INCH = 25.4;
const LITRES_PER_US_GALLON = 3.785411784;

/** imperial = metric × numerator ÷ denominator. A ratio keeps 25.4 mm exactly 1 in. */
const IMPERIAL_RATIOS: Record<Quantity, { numerator: number; denominator: number }> = {
  weight: { numerator: POUNDS_PER_KILOGRAM, denominator: 1 },
  length: { numerator: 1, denominator: MILLIMETRES_PER_INCH },
  moment: { numerator: POUNDS_PER_KILOGRAM, denominator: MILLIMETRES_PER_INCH },
  volume: { numerator: 1, denominator: LITRES_PER_US_GALLON },
  density: { numerator: POUNDS_PER_KILOGRAM * LITRES_PER_US_GALLON, denominator: 1 },
};

const UNIT_SYMBOLS: Record<UnitSystem, Record<Quantity, string>> = {
  metric: { weight: 'kg', length: 'mm', moment: 'kg·mm', volume: 'L', density: 'kg/L' },
  imperial: { weight: 'lb', length: 'in', moment: 'lb·in', volume: 'US gal', density: 'lb/gal' },
};

export function convertQuantity(
  value: number,
  quantity: Quantity,
  from: UnitSystem,
  to: UnitSystem,
): number {
  if (from === to) return value;
  const { numerator, denominator } = IMPERIAL_RATIOS[quantity];
  return to === 'imperial' ? (value * numerator) / denominator : (value * denominator) / numerator;
}

export function convertScaleWeight(weight: number, unit: ScaleUnit, to: UnitSystem): number {
  switch (unit) {
    case 'lb':
      return convertQuantity(weight, 'weight', 'imperial', to);
    case 'kg':
      return convertQuantity(weight, 'weight', 'metric', to);
    case 'g':
      return convertQuantity(weight / 1000, 'weight', 'metric', to);
    case 't':
      return convertQuantity(weight * 1000, 'weight', 'metric', to);
  }
}

export function getUnitSymbol(quantity: Quantity, unitSystem: UnitSystem): string {
  return UNIT_SYMBOLS[unitSystem][quantity];
}

export function getOtherUnitSystem(unitSystem: UnitSystem): UnitSystem {
  return unitSystem === 'metric' ? 'imperial' : 'metric';
}

/** For example "lb, in". */
export function formatUnitSymbols(unitSystem: UnitSystem): string {
  return `${getUnitSymbol('weight', unitSystem)},\u00A0${getUnitSymbol('length', unitSystem)}`;
}
