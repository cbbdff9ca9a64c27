import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LimitBadge } from '@/components/limit-badge';
import { Card, Figure, Text } from '@/components/ui';
import type { ReportSummary } from '@/db/repositories/report-list';
import { getAircraftName } from '@/domain/template';
import { joinDetails, preventLineBreaks } from '@/domain/text';
import { getReportRoute } from '@/features/reports/report-routes';
import { formatDate } from '@/i18n/format-date';
import { useTranslation } from '@/i18n/use-translation';
import { spacing } from '@/theme';

import { useKeyFigures } from '../use-key-figures';
import { ReportMarks } from './report-marks';

export function ReportCard({ summary }: { summary: ReportSummary }): ReactElement {
  const { t, language } = useTranslation();
  const { report, weighing } = summary;
  const figures = useKeyFigures(summary);
  const date = formatDate(weighing.performedAt, 'dayMonth', language);
  const number = t('pdf.number', { number: report.number });
  return (
    <Card onPress={() => router.push(getReportRoute(report.id))} style={styles.card}>
      <View style={styles.line}>
        <Text variant="subheading" style={styles.text}>
          {weighing.registration}
        </Text>
        <LimitBadge status={figures.limitStatus} basis={figures.limitBasis} />
      </View>
      <Text variant="secondary" tone="tertiary">
        {joinDetails(getAircraftName(weighing.templateSnapshot, language), preventLineBreaks(date))}
      </Text>
      <View style={styles.figures}>
        <Figure size="small" {...figures.weight} />
        <Figure size="small" {...figures.cg} />
        <Figure
          size="small"
          value={figures.percentMac ?? t('common.notAvailable')}
          unit={t('balance.percentMac')}
        />
      </View>
      <View style={styles.line}>
        <Text variant="secondary" tone="tertiary" style={styles.text}>
          {joinDetails(t(`balance.resultKind.${figures.kind}`), number)}
        </Text>
        <ReportMarks summary={summary} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, marginBottom: spacing.sm, paddingVertical: spacing.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  text: { maxWidth: '100%' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, marginTop: spacing.sm },
});
