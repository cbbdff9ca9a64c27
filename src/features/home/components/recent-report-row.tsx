import { isThisYear } from 'date-fns/isThisYear';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LimitBadge } from '@/components/limit-badge';
import { Figure, Row, Text } from '@/components/ui';
import type { ReportSummary } from '@/db/repositories/report-list';
import { getAircraftName } from '@/domain/template';
import { ReportMarks } from '@/features/history/components/report-marks';
import { useKeyFigures } from '@/features/history/use-key-figures';
import { formatDate } from '@/i18n/format-date';
import { useTranslation } from '@/i18n/use-translation';
import { spacing } from '@/theme';

export function RecentReportRow({ summary }: { summary: ReportSummary }): ReactElement {
  const { t, language } = useTranslation();
  const { registration, templateSnapshot, performedAt } = summary.weighing;
  const figures = useKeyFigures(summary);
  const dateStyle = isThisYear(performedAt) ? 'dayMonth' : 'shortDate';
  const date = formatDate(performedAt, dateStyle, language);
  return (
    <Row
      title={registration}
      subtitle={`${getAircraftName(templateSnapshot, language)} · ${date}`}
      hasChevron={false}
      onPress={() => router.push(`/reports/${summary.report.id}`)}
      trailing={
        <>
          <View style={styles.weight}>
            <Text variant="secondary" tone="tertiary">
              {t(`balance.resultKind.${figures.kind}`)}
            </Text>
            <Figure size="small" {...figures.weight} />
          </View>
          <LimitBadge status={figures.limitStatus} basis={figures.limitBasis} />
          <ReportMarks summary={summary} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  weight: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
