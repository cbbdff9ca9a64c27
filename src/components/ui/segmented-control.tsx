import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radius, sizes, spacing, useTheme } from '@/theme';

import { Field, type FieldProps } from './field';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> extends FieldProps {
  options: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => unknown;
}

/** For a few short options. Longer ones belong in `ChoiceChips`. */
export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  // With larger text, segments take their labels' widths and wrap, so that no word is broken.
  const { fontScale } = useWindowDimensions();
  return (
    <Field {...fieldProps}>
      <View
        role="radiogroup"
        aria-label={fieldProps.label}
        style={[styles.track, { backgroundColor: colors.control }]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => (isSelected ? undefined : onChange(option.value))}
              style={[styles.segment, { flexBasis: fontScale > 1 ? 'auto' : 0 }]}
            >
              <View style={[styles.thumb, isSelected && { backgroundColor: colors.raisedControl }]}>
                <Text
                  variant="secondaryStrong"
                  tone={isSelected ? 'primary' : 'secondary'}
                  align="center"
                >
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const THUMB_INSET = 3;

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control },
  segment: { flexGrow: 1, maxWidth: '100%', minHeight: sizes.touchTarget, padding: THUMB_INSET },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.control - THUMB_INSET,
  },
});
