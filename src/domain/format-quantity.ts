import { formatNumber, isZeroText } from './format-number';
import type { Language } from './language';
import { convertQuantity, getUnitSymbol, type Quantity, type UnitSystem } from './units';

/** Everything that turns a stored value into the text that the user reads. */
export interface FigureFormat {
  language: Language;
  /** The decimal places setting, 0–2. */
  decimals: number;
  storedUnitSystem: UnitSystem;
  displayUnitSystem: UnitSystem;
}

/** A formatted value and its unit symbol, kept apart so that each can be styled. */
export interface Figure {
  value: string;
  unit: string;
}

const MAX_MARGIN_FRACTION_DIGITS = 10;
const FIELD_FRACTION_DIGITS = 6;
const INEXACT_FRACTION_DIGITS = 3;
/** With three digits, the French "200,627 L" could be read as thousands. */
const MAX_FACTOR_FRACTION_DIGITS = { volume: 2, density: 3 };

function getFractionDigits(quantity: Quantity, format: FigureFormat): number {
  const { decimals, displayUnitSystem } = format;
  const isImperial = displayUnitSystem === 'imperial';
  switch (quantity) {
    case 'weight':
      return decimals;
    case 'length':
      return isImperial ? decimals + 1 : Math.max(decimals - 1, 0);
    case 'moment':
      return Math.max(decimals - 1, 0);
    case 'volume':
      return 1;
    case 'density':
      return isImperial ? 1 : 2;
  }
}

function convertForDisplay(value: number, quantity: Quantity, format: FigureFormat): number {
  return convertQuantity(value, quantity, format.storedUnitSystem, format.displayUnitSystem);
}

export function convertForStorage(value: number, quantity: Quantity, format: FigureFormat): number {
  return convertQuantity(value, quantity, format.displayUnitSystem, format.storedUnitSystem);
}

export function formatQuantity(
  storedValue: number,
  quantity: Quantity,
  format: FigureFormat,
  options: { fractionDigits?: number; hasPlusSign?: boolean } = {},
): Figure {
  const value = formatNumber(convertForDisplay(storedValue, quantity, format), format.language, {
    fractionDigits: getFractionDigits(quantity, format),
    ...options,
  });
  return { value, unit: getUnitSymbol(quantity, format.displayUnitSystem) };
}

/** A captured total in a headline drops an all-zero fraction: "1,000", but "2,204.6". */
export function formatHeadlineWeight(storedWeight: number, format: FigureFormat): Figure {
  const figure = formatQuantity(storedWeight, 'weight', format);
  const hasZeroFraction = format.decimals > 0 && isZeroText(figure.value.slice(-format.decimals));
  return hasZeroFraction
    ? formatQuantity(storedWeight, 'weight', format, { fractionDigits: 0 })
    : figure;
}

/** Adds fraction digits until a non-zero distance no longer reads as 0. */
export function formatMargin(storedDistance: number, format: FigureFormat): Figure {
  const usualDigits = getFractionDigits('length', format);
  for (let digits = usualDigits; digits <= MAX_MARGIN_FRACTION_DIGITS; digits += 1) {
    const figure = formatQuantity(storedDistance, 'length', format, { fractionDigits: digits });
    if (!isZeroText(figure.value)) return figure;
  }
  return formatQuantity(0, 'length', format);
}

/** Keeps extra fraction digits, so that a printed volume × density reproduces the weight. */
export function formatFactor(
  storedValue: number,
  quantity: 'volume' | 'density',
  format: FigureFormat,
): Figure {
  const usual = formatQuantity(storedValue, quantity, format);
  const precise = formatNumber(convertForDisplay(storedValue, quantity, format), format.language, {
    fractionDigits: MAX_FACTOR_FRACTION_DIGITS[quantity],
    hasTrailingZeros: false,
  });
  return precise.length > usual.value.length ? { ...usual, value: precise } : usual;
}

export function formatPercentMac(percentMac: number, format: FigureFormat): string {
  return formatNumber(percentMac, format.language, { fractionDigits: format.decimals });
}

/** The initial text of an input field: ungrouped, so that `parseDecimal` reads it back. */
export function formatFieldText(
  storedValue: number | null,
  quantity: Quantity,
  format: FigureFormat,
): string {
  if (storedValue === null) return '';
  // A weight from a scale is often converted from the scale's unit, which leaves long fractions.
  const isInexact = quantity === 'weight' || format.storedUnitSystem !== format.displayUnitSystem;
  return formatNumber(convertForDisplay(storedValue, quantity, format), format.language, {
    fractionDigits: isInexact ? INEXACT_FRACTION_DIGITS : FIELD_FRACTION_DIGITS,
    isGrouped: false,
    hasTrailingZeros: false,
  });
}

/** Joins with a no-break space, so that a line never ends between a value and its unit. */
export function joinFigure(figure: Figure): string {
  return `${figure.value}\u00A0${figure.unit}`;
}
