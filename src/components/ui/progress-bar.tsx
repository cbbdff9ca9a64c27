import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n/use-translation';
import { radius, spacing, useTheme } from '@/theme';

/** `progress` is 0–1; `label` is read by screen readers. */
export function ProgressBar({
  label,
  progress,
}: {
  label: string;
  progress: number;
}): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.switchTrack }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

export interface StepProgressProps {
  /** Starts at 1. */
  current: number;
  total: number;
}

export function StepProgress({ current, total }: StepProgressProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('ui.step', { current, total })}
      style={styles.steps}
    >
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          style={[
            styles.step,
            { backgroundColor: index < current ? colors.accent : colors.switchTrack },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.pill },
  steps: {
    flexDirection: 'row',
    gap: spacing.xs,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
  },
  step: { flex: 1, height: 3, borderRadius: radius.pill },
});
