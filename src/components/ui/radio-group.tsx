import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Field, type FieldProps } from './field';
import { Touchable } from './touchable';

export interface ChoiceProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => unknown;
}

interface RadioGroupProps<Value> extends ChoiceProps<Value> {
  groupStyle: StyleProp<ViewStyle>;
  optionStyle: StyleProp<ViewStyle>;
  renderOption: (label: string, isSelected: boolean) => ReactElement;
}

/** The behaviour of a single choice, which `ChoiceChips` and `SegmentedControl` draw. */
export function RadioGroup<Value extends string | number>({
  options,
  value,
  onChange,
  groupStyle,
  optionStyle,
  renderOption,
  ...fieldProps
}: RadioGroupProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={groupStyle}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              aria-label={option.label}
              onPress={() => (isSelected ? undefined : onChange(option.value))}
              style={optionStyle}
            >
              {renderOption(option.label, isSelected)}
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
