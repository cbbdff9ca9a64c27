import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { useTranslation } from '@/i18n/use-translation';
import { getToneColors, useTheme } from '@/theme';

import type { DiagramLayout } from '../diagram-layout';

const HEIGHT = 52;
const AXIS_Y = 31;
const LIMITS_Y = 7;
const CHORD_HEIGHT = 16;
const WHEEL_SIZE = 13;

/** A side view: the limits on top, the chord on the aircraft's axis and the wheels below it. */
export function DiagramMarks({ layout }: { layout: DiagramLayout }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { datumX, chord, limitRange, limitXs, pointLabels } = layout;
  return (
    <View style={styles.marks}>
      <View style={[styles.axis, { backgroundColor: colors.switchTrack }]} />
      {limitRange && (
        <View style={[styles.limitRange, limitRange, { backgroundColor: colors.success }]} />
      )}
      {limitXs.map((left, index) => (
        <View key={index} style={[styles.limit, { left, backgroundColor: colors.success }]} />
      ))}
      {chord && (
        <View
          style={[
            styles.chord,
            { left: chord.left, width: chord.width, borderColor: colors.accent },
            { backgroundColor: getToneColors(colors, 'accent').tint },
          ]}
        >
          {chord.hasLabel && (
            <Text allowFontScaling={false} variant="caption" tone="accent" style={styles.chordName}>
              {t('templates.diagram.chord')}
            </Text>
          )}
        </View>
      )}
      <View style={[styles.datum, { left: datumX, backgroundColor: colors.textSecondary }]} />
      {pointLabels.map(({ x }, index) => (
        <View key={index} style={[styles.point, { left: x }]}>
          <View style={[styles.strut, { backgroundColor: colors.text }]} />
          <View
            style={[styles.wheel, { borderColor: colors.text, backgroundColor: colors.card }]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { height: HEIGHT },
  axis: { position: 'absolute', top: AXIS_Y - 1, left: 0, right: 0, height: 2, borderRadius: 1 },
  datum: { position: 'absolute', top: 1, height: AXIS_Y + 5, width: 1.5, marginLeft: -0.75 },
  limitRange: { position: 'absolute', top: LIMITS_Y - 2, height: 4 },
  limit: { position: 'absolute', top: 1, height: 2 * (LIMITS_Y - 1), width: 2, marginLeft: -1 },
  chord: {
    position: 'absolute',
    top: AXIS_Y - CHORD_HEIGHT,
    height: CHORD_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderTopLeftRadius: CHORD_HEIGHT * 0.6,
    borderBottomLeftRadius: CHORD_HEIGHT * 0.4,
    borderTopRightRadius: CHORD_HEIGHT,
  },
  chordName: { fontSize: 11, lineHeight: CHORD_HEIGHT - 2 },
  point: {
    position: 'absolute',
    top: AXIS_Y,
    bottom: 2,
    width: WHEEL_SIZE,
    marginLeft: -WHEEL_SIZE / 2,
    alignItems: 'center',
  },
  strut: { flex: 1, width: 2 },
  wheel: { width: WHEEL_SIZE, height: WHEEL_SIZE, borderRadius: WHEEL_SIZE / 2, borderWidth: 3 },
});
