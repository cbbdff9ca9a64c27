import { useState } from 'react';

import {
  addPendingValue,
  createInputState,
  parseInputText,
  reconcileInputState,
  type ParseFailure,
  type QuantityInputProps,
} from './quantity-input-state';

interface QuantityInput {
  text: string;
  failure: ParseFailure | null;
  changeText: (text: string) => void;
  finishEditing: () => void;
}

export function useQuantityInput(
  props: QuantityInputProps,
  onChange: (value: number | null, isValid: boolean) => void,
): QuantityInput {
  const [previousState, setState] = useState(() => createInputState(props));
  // Reconciled during render, so that no frame shows the old text beside a new unit.
  const state = reconcileInputState(previousState, props);
  if (state !== previousState) setState(state);

  function changeText(text: string): void {
    const { value, failure } = parseInputText(text, props);
    setState((current) => ({
      ...current,
      text,
      failure,
      pendingValues: addPendingValue(current, value),
    }));
    onChange(value, failure === null);
  }

  /** Only the last value matches the text, so any other that arrives from now on replaces it. */
  function finishEditing(): void {
    setState((current) => ({ ...current, pendingValues: current.pendingValues.slice(-1) }));
  }

  return { text: state.text, failure: state.failure, changeText, finishEditing };
}
