import { differenceInMonths } from 'date-fns/differenceInMonths';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LimitBadge } from '@/components/limit-badge';
import { Figure, Text, Touchable } from '@/components/ui';
import type { ReportSummary } from '@/db/repositories/report-list';
import type { Language } from '@/domain/language';
import { getAircraftName } from '@/domain/template';
import { ReportMarks } from '@/features/history/components/report-marks';
import { useKeyFigures } from '@/features/history/use-key-figures';
import { getReportRoute } from '@/features/reports/report-routes';
import { formatDate } from '@/i18n/format-date';
import { useTranslation } from '@/i18n/use-translation';
import { spacing, useTheme } from '@/theme';

/** A date further away than this needs its year to be unambiguous. */
const RECENT_MONTH_COUNT = 6;

function formatRecentDate(date: number, language: Language): string {
  const isRecent = Math.abs(differenceInMonths(Date.now(), date)) < RECENT_MONTH_COUNT;
  return formatDate(date, isRecent ? 'dayMonth' : 'shortDate', language);
}

export function RecentReportRow({ summary }: { summary: ReportSummary }): ReactElement {
  const { t, language } = useTranslation();
  const { colors } = useTheme();
  const { registration, templateSnapshot, performedAt } = summary.weighing;
  const figures = useKeyFigures(summary);
  return (
    <Touchable
      onPress={() => router.push(getReportRoute(summary.report.id))}
      style={[styles.row, { borderTopColor: colors.border }]}
      pressedStyle={{ backgroundColor: colors.control }}
    >
      <View style={styles.line}>
        <Text variant="bodyStrong" style={styles.lineStart}>
          {registration}
        </Text>
        <View style={styles.weight}>
          <Text variant="secondary" tone="tertiary">
            {t(`balance.resultKind.${figures.kind}`)}
          </Text>
          <Figure size="small" {...figures.weight} />
        </View>
      </View>
      <Text variant="secondary" tone="secondary">
        {getAircraftName(templateSnapshot, language)}
      </Text>
      <View style={styles.line}>
        <Text variant="secondary" tone="tertiary" style={styles.lineStart}>
          {formatRecentDate(performedAt, language)}
        </Text>
        <LimitBadge status={figures.limitStatus} basis={figures.limitBasis} />
      </View>
      <ReportMarks summary={summary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderTopWidth: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  lineStart: { flexGrow: 1, maxWidth: '100%' },
  weight: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    maxWidth: '100%',
  },
});
