import { convertForStorage, formatFieldText, type FigureFormat } from '@/domain/format-quantity';
import { parseDecimal, type ParseDecimalResult } from '@/domain/parse-decimal';
import type { Quantity } from '@/domain/units';

export type ParseFailure = Extract<ParseDecimalResult, { reason: 'invalid' | 'ambiguous' }>;

export interface QuantityInputProps {
  quantity: Quantity;
  format: FigureFormat;
  /** In stored units. NaN is how a form holds unparseable text. */
  value: number | null;
}

interface QuantityInputState {
  text: string;
  failure: ParseFailure | null;
  /** The props that this state was last reconciled with. */
  value: number | null;
  formatKey: string;
  /**
   * Values passed to `onChange` that have not come back as `value` yet. A parent that stores
   * asynchronously returns them late, and they must not be taken for outside changes.
   */
  pendingValues: readonly (number | null)[];
}

function toNullable(value: number | null): number | null {
  return Number.isNaN(value) ? null : value;
}

function getFormatKey({ quantity, format }: QuantityInputProps): string {
  return [quantity, format.language, format.storedUnitSystem, format.displayUnitSystem].join();
}

export function createInputState(props: QuantityInputProps): QuantityInputState {
  const { value, quantity, format } = props;
  return {
    text: formatFieldText(toNullable(value), quantity, format),
    failure: null,
    value,
    formatKey: getFormatKey(props),
    pendingValues: [],
  };
}

/** Returns `state` itself when the props have not changed. */
export function reconcileInputState(
  state: QuantityInputState,
  props: QuantityInputProps,
): QuantityInputState {
  const { value } = props;
  const formatKey = getFormatKey(props);
  const isSameValue = Object.is(value, state.value);
  const isSameFormat = formatKey === state.formatKey;
  if (isSameValue && isSameFormat) return state;

  const pendingIndex = state.pendingValues.indexOf(toNullable(value));
  const isOutsideChange = !isSameValue && !Number.isNaN(value) && pendingIndex === -1;
  if (isOutsideChange || (!isSameFormat && state.failure === null)) return createInputState(props);
  return { ...state, value, formatKey, pendingValues: state.pendingValues.slice(pendingIndex + 1) };
}

/** A value that repeats the previous one changes no prop, so it is not expected back. */
export function addPendingValue(
  state: QuantityInputState,
  value: number | null,
): QuantityInputState['pendingValues'] {
  const previousValue = [toNullable(state.value), ...state.pendingValues].at(-1);
  return value === previousValue ? state.pendingValues : [...state.pendingValues, value];
}

/** The value is null for a blank and for a failure, so a stale number never survives bad text. */
export function parseInputText(
  text: string,
  { quantity, format }: QuantityInputProps,
): { value: number | null; failure: ParseFailure | null } {
  const result = parseDecimal(text, format.language);
  if (result.ok) return { value: convertForStorage(result.value, quantity, format), failure: null };
  return { value: null, failure: result.reason === 'empty' ? null : result };
}

export function toggleSign(text: string): string {
  const magnitude = text.replace(/^[\s\u200B-\u200F\u2060\uFEFF]*[+\-−]?/, '');
  const isNegative = /[-−]/.test(text.slice(0, text.length - magnitude.length));
  return isNegative ? magnitude : `−${magnitude}`;
}
