import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { createAxis } from '@/domain/balance-diagram';
import { formatQuantity, joinFigure, type FigureFormat } from '@/domain/format-quantity';
import type { Weighing } from '@/domain/weighing';
import { useTranslation } from '@/i18n/use-translation';
import { radius, spacing, useTheme } from '@/theme';

import { CG_SYMBOL_SIZE, CgSymbol } from './cg-symbol';
import { Text } from './ui';

const TRACK_HEIGHT = 6;
/** Percent of the track on either side of the range. */
const RANGE_PADDING = 18;
/** A CG far outside the range stops at the end of the track, in percent from that end. */
const SYMBOL_INSET = 4;

interface CgGaugeProps {
  weighing: Pick<Weighing, 'templateSnapshot' | 'readings'>;
  /** Null dims the gauge and hides the symbol. */
  cgLength: number | null;
  format: FigureFormat;
}

/** The CG against its limits, or against the weighing points when a limit is missing. */
export function CgGauge({ weighing, cgLength, format }: CgGaugeProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fwdLimit, aftLimit } = weighing.templateSnapshot;
  const hasLimits = fwdLimit !== null && aftLimit !== null;
  const range = hasLimits
    ? [fwdLimit, aftLimit]
    : weighing.readings.flatMap(({ arm }) => arm ?? []);
  const start = formatQuantity(Math.min(...range), 'length', format);
  const end = formatQuantity(Math.max(...range), 'length', format);
  const getPercent = createAxis(range, 100, RANGE_PADDING);
  const getSymbolLeft = (arm: number): DimensionValue =>
    `${Math.min(Math.max(getPercent(arm), SYMBOL_INSET), 100 - SYMBOL_INSET)}%`;

  return (
    <View
      accessible
      role="img"
      aria-label={t('balance.gauge', { from: joinFigure(start), to: joinFigure(end) })}
    >
      <View style={styles.axis}>
        <View style={[styles.track, { backgroundColor: colors.border }]}>
          <View
            style={[
              styles.range,
              { backgroundColor: hasLimits ? colors.success : colors.switchTrack },
              cgLength === null && styles.dimmed,
            ]}
          />
        </View>
        {cgLength !== null && (
          <View style={[styles.symbol, { left: getSymbolLeft(cgLength) }]}>
            <CgSymbol />
          </View>
        )}
      </View>
      <View style={styles.labels}>
        <Text variant="tableFigure" tone="tertiary" align="center" style={styles.label}>
          {hasLimits ? t('balance.forwardLimit', { value: start.value }) : joinFigure(start)}
        </Text>
        <Text variant="tableFigure" tone="tertiary" align="center" style={styles.label}>
          {hasLimits ? t('balance.aftLimit', { value: end.value }) : joinFigure(end)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: CG_SYMBOL_SIZE, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, borderRadius: radius.pill },
  range: { height: TRACK_HEIGHT, marginHorizontal: `${RANGE_PADDING}%` },
  dimmed: { opacity: 0.35 },
  symbol: { position: 'absolute', top: 0, marginLeft: -CG_SYMBOL_SIZE / 2 },
  labels: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.xs },
  label: { flexShrink: 1, minWidth: `${2 * RANGE_PADDING}%` },
});
