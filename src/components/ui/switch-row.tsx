import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, radius, useTheme } from '@/theme';

import { Row, type RowProps } from './row';

const TRACK_WIDTH = 52;
const THUMB_SIZE = 28;
const THUMB_INSET = 2;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, so that a gloved thumb cannot miss it. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));
  const trackColor = value ? colors.accent : colors.switchTrack;

  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={value}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      hasChevron={false}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, { backgroundColor: trackColor }]}>
          <Animated.View
            style={[styles.thumb, { backgroundColor: colors.switchThumb }, thumbStyle]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: THUMB_INSET, borderRadius: radius.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill },
});
