import { I18n } from 'i18n-js';

import { NUMBER_SEPARATORS, type Language } from './language';

const MINUS_SIGN = '−';
const RELIABLE_SIGNIFICANT_DIGITS = 14;
const RELIABLE_FRACTION_DIGITS = 10;

// Intl.NumberFormat rounds differently on each platform; i18n-js rounds half away from zero.
const numberHelpers = new I18n();

interface NumberOptions {
  fractionDigits: number;
  /** Defaults to true. */
  isGrouped?: boolean;
  hasTrailingZeros?: boolean;
  /** Prefixes a positive value with "+". */
  hasPlusSign?: boolean;
}

export function formatNumber(value: number, language: Language, options: NumberOptions): string {
  const { fractionDigits, isGrouped = true, hasTrailingZeros = true, hasPlusSign } = options;
  const { decimal, group } = NUMBER_SEPARATORS[language];
  const rounded = numberHelpers.numberToRounded(removeBinaryError(Math.abs(value)), {
    precision: fractionDigits,
    separator: decimal,
    delimiter: isGrouped ? group : '',
  });
  const magnitude = hasTrailingZeros ? rounded : removeTrailingZeros(rounded, decimal);

  if (isZeroText(magnitude)) return magnitude;
  if (value < 0) return MINUS_SIGN + magnitude;
  return hasPlusSign ? `+${magnitude}` : magnitude;
}

export function isZeroText(formattedNumber: string): boolean {
  return !/[1-9]/.test(formattedNumber);
}

/** 100.05 − 100 is 0.04999… in binary floating point, and must round as the decimal 0.05. */
function removeBinaryError(value: number): string {
  return Number(value.toFixed(RELIABLE_FRACTION_DIGITS)).toPrecision(RELIABLE_SIGNIFICANT_DIGITS);
}

function removeTrailingZeros(text: string, decimalMark: string): string {
  const [integer = '', fraction = ''] = text.split(decimalMark);
  const significantFraction = fraction.replace(/0+$/, '');
  return significantFraction === '' ? integer : integer + decimalMark + significantFraction;
}
