import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radius, sizes, spacing, useTheme } from '@/theme';

import { RadioGroup, type ChoiceProps } from './radio-group';
import { Text } from './text';

/** For a few short options. Longer ones belong in `ChoiceChips`. */
export function SegmentedControl<Value extends string | number>(
  props: ChoiceProps<Value>,
): ReactElement {
  const { colors } = useTheme();
  // With larger text, segments take their labels' widths and wrap, so that no word is broken.
  const { fontScale } = useWindowDimensions();

  return (
    <RadioGroup
      {...props}
      groupStyle={[styles.track, { backgroundColor: colors.control }]}
      optionStyle={[styles.segment, { flexBasis: fontScale > 1 ? 'auto' : 0 }]}
      renderOption={(label, isSelected) => (
        <View style={[styles.thumb, isSelected && { backgroundColor: colors.raisedControl }]}>
          <Text
            variant="secondaryStrong"
            tone={isSelected ? 'primary' : 'secondary'}
            align="center"
          >
            {label}
          </Text>
        </View>
      )}
    />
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
