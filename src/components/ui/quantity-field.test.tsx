import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { QuantityField } from './quantity-field';

const METRIC = {
  language: 'en',
  decimals: 1,
  storedUnitSystem: 'metric',
  displayUnitSystem: 'metric',
};
const IMPERIAL = { ...METRIC, displayUnitSystem: 'imperial' };
const FRENCH = { ...METRIC, language: 'fr' };

/** Passes each change back as `value`, unless the test supplies `value` itself. */
function renderField(initialProps = {}) {
  const onChange = jest.fn();
  function Parent({ initialValue, ...props }) {
    const [value, setValue] = useState(initialValue ?? null);
    return (
      <QuantityField
        label="Arm"
        quantity="length"
        format={METRIC}
        value={value}
        onChange={(nextValue, isValid) => {
          setValue(nextValue);
          onChange(nextValue, isValid);
        }}
        {...props}
      />
    );
  }
  render(<Parent {...initialProps} />);
  return {
    onChange,
    setProps: (props) => screen.rerender(<Parent {...initialProps} {...props} />),
  };
}

const getInput = () => screen.getByLabelText('Arm');

const setText = (text) => fireEvent.changeText(getInput(), text);
const typeKey = (key) => setText(getInput().props.value + key);
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

describe('typing', () => {
  test('reads 4, a comma and 5 typed one key at a time, and never rewrites the text', () => {
    const { onChange } = renderField();
    const texts = [...'4,5'].map((key) => {
      typeKey(key);
      return getInput().props.value;
    });
    expect(texts).toEqual(['4', '4,', '4,5']);
    expect(onChange).toHaveBeenLastCalledWith(4.5, true);
  });

  test('reads a pasted number that contains a zero-width space', () => {
    const { onChange } = renderField();
    setText('12\u200B00');
    expect(onChange).toHaveBeenLastCalledWith(1200, true);
  });

  test('reports a blank as missing, not as 0', () => {
    const { onChange } = renderField({ initialValue: 12 });
    setText('');
    expect(onChange).toHaveBeenLastCalledWith(null, true);
  });

  test('converts the typed value to stored units', () => {
    const { onChange } = renderField({ format: IMPERIAL });
    setText('10');
    expect(onChange).toHaveBeenLastCalledWith(254, true);
  });

  test('keeps the text when the parent returns earlier values late', () => {
    const { setProps } = renderField({ value: null });
    [...'45,0'].forEach(typeKey);
    setProps({ value: 4 });
    expect(getInput()).toHaveDisplayValue('45,0');
    setProps({ value: 45 });
    expect(getInput()).toHaveDisplayValue('45,0');
  });

  test('offers Done above the decimal keypad, which has no return key on iOS', () => {
    renderField();
    expect(getInput()).toHaveProp('inputAccessoryViewButtonLabel', 'Done');
  });

  test('uses the decimal keypad', () => {
    renderField();
    expect(getInput()).toHaveProp('keyboardType', 'decimal-pad');
  });
});

describe('bad text', () => {
  test.each([
    ['12 kg', 'Type the number only, with no letters or symbols.'],
    ['1.2.3', 'Check the decimal mark and the thousands separators.'],
    ['.', 'The digits are missing.'],
    ['9'.repeat(20), 'This number is too large.'],
  ])('drops the previous number and names the cause for "%s"', (text, message) => {
    const { onChange } = renderField({ initialValue: 12 });
    setText(text);
    expect(onChange).toHaveBeenLastCalledWith(null, false);
    expect(getInput()).toHaveDisplayValue(text);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('shows its own parse error instead of the error prop', () => {
    renderField({ error: 'This is required.' });
    expect(screen.getByText('This is required.')).toBeOnTheScreen();
    setText('1.2.3');
    expect(screen.queryByText('This is required.')).toBeNull();
  });

  test.each([
    ['1000', 1000],
    ['1.000', 1],
  ])('offers %s for the ambiguous "1,000"', (candidate, expectedValue) => {
    const { onChange } = renderField();
    setText('1,000');
    expect(onChange).toHaveBeenLastCalledWith(null, false);
    pressButton(candidate);
    expect(onChange).toHaveBeenLastCalledWith(expectedValue, true);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('keeps unparseable text when the units change', () => {
    const { setProps } = renderField({ initialValue: 12 });
    setText('1.2.3');
    setProps({ format: IMPERIAL });
    expect(getInput()).toHaveDisplayValue('1.2.3');
  });

  test('still flags ambiguous text after a switch to a language that could read it', () => {
    const { setProps } = renderField();
    setText('1,000');
    setProps({ format: FRENCH });
    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });
});

describe('outside changes', () => {
  test('converts the text when the units are switched and back, without calling onChange', () => {
    const { onChange, setProps } = renderField({ initialValue: 820 });
    setProps({ format: IMPERIAL });
    expect(getInput()).toHaveDisplayValue('32.283');
    expect(screen.getByText('in')).toBeOnTheScreen();
    fireEvent(getInput(), 'focus');
    fireEvent(getInput(), 'blur');
    setProps({ format: METRIC });
    expect(getInput()).toHaveDisplayValue('820');
    expect(onChange).not.toHaveBeenCalled();
  });

  test('converts typed text when the units are switched', () => {
    const { setProps } = renderField();
    setText('254');
    setProps({ format: IMPERIAL });
    expect(getInput()).toHaveDisplayValue('10');
  });

  test('takes the decimal mark of a new language', () => {
    const { setProps } = renderField({ initialValue: 1.125 });
    setProps({ format: FRENCH });
    expect(getInput()).toHaveDisplayValue('1,125');
  });

  test('replaces unparseable text with a value that is set from outside', () => {
    const { setProps } = renderField({ value: null });
    setText('abc');
    setProps({ value: 3768 });
    expect(getInput()).toHaveDisplayValue('3768');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('shows an outside value that equals one typed on the way', () => {
    const { setProps } = renderField();
    [...'45'].forEach(typeKey);
    setProps({ value: 4 });
    expect(getInput()).toHaveDisplayValue('4');
  });

  test('shows a restored value that was typed again without a change', () => {
    const { setProps } = renderField({ value: 4 });
    setText('45');
    setText('4');
    fireEvent(getInput(), 'blur');
    setProps({ value: 45 });
    expect(getInput()).toHaveDisplayValue('45');
  });
});

describe('the sign control', () => {
  test('negates the value and restores it', () => {
    const { onChange } = renderField({ isSigned: true, initialValue: 6.8 });
    pressButton('Change sign');
    expect(onChange).toHaveBeenLastCalledWith(-6.8, true);
    pressButton('Change sign');
    expect(onChange).toHaveBeenLastCalledWith(6.8, true);
  });

  test('works on an empty field, with no error before the digits follow', () => {
    const { onChange } = renderField({ isSigned: true });
    pressButton('Change sign');
    fireEvent(getInput(), 'focus');
    expect(screen.queryByRole('alert')).toBeNull();
    [...'6.8'].forEach(typeKey);
    expect(onChange).toHaveBeenLastCalledWith(-6.8, true);
  });

  test.each([
    [' -5', 5],
    ['+5', -5],
    ['\u200B−5', 5],
  ])('replaces the sign of "%s"', (text, expectedValue) => {
    const { onChange } = renderField({ isSigned: true });
    setText(text);
    pressButton('Change sign');
    expect(onChange).toHaveBeenLastCalledWith(expectedValue, true);
  });
});
