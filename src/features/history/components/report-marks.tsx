import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui';
import type { ReportSummary } from '@/db/repositories/report-list';
import { useTranslation } from '@/i18n/use-translation';
import { spacing } from '@/theme';

export function ReportMarks({ summary }: { summary: ReportSummary }): ReactElement | null {
  const { t } = useTranslation();
  const { isSuperseded, hasSharedNumber } = summary;
  if (!isSuperseded && !hasSharedNumber) return null;
  return (
    <View style={styles.marks}>
      {isSuperseded && <Badge icon="swap-horizontal" label={t('history.superseded')} />}
      {hasSharedNumber && <Badge tone="warning" label={t('history.sharedNumber')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, maxWidth: '100%' },
});
