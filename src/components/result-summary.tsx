import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FigureFormat } from '@/domain/format-quantity';
import type { Result, ResultChange } from '@/domain/report';
import { formatKeyFigures, formatResultChange } from '@/domain/report-model';
import { joinDetails } from '@/domain/text';
import type { Weighing } from '@/domain/weighing';
import { describeMargin } from '@/i18n/describe-balance';
import { useTranslation } from '@/i18n/use-translation';
import { spacing } from '@/theme';

import { CgGauge } from './cg-gauge';
import { Headline } from './headline';
import { LimitBadge } from './limit-badge';
import { Stat, StatRow, Text } from './ui';

interface ResultSummaryProps {
  weighing: Weighing;
  result: Result;
  /** The change since the superseded report. */
  change: ResultChange | null;
  format: FigureFormat;
}

/** The key figures of a captured or saved weighing. */
export function ResultSummary({
  weighing,
  result,
  change,
  format,
}: ResultSummaryProps): ReactElement {
  const { t } = useTranslation();
  const figures = formatKeyFigures(result, weighing.templateSnapshot, format);
  const datumSide = t(`balance.datumSide.${result.cgLength < 0 ? 'forward' : 'aft'}`);

  return (
    <View style={styles.summary}>
      <View>
        <Headline
          label={t('balance.centreOfGravity')}
          {...figures.cg}
          badge={<LimitBadge status={figures.limitStatus} basis={figures.limitBasis} />}
        />
        <Text variant="secondary" tone="tertiary">
          {joinDetails(datumSide, figures.margin && describeMargin(figures.margin, t))}
        </Text>
      </View>
      <CgGauge weighing={weighing} cgLength={result.cgLength} format={format} />
      <StatRow>
        <Stat label={t(`balance.resultKind.${figures.kind}`)} {...figures.weight} />
        <Stat
          label={t('balance.percentMac')}
          value={figures.percentMac ?? t('common.notAvailable')}
        />
        {figures.usefulLoad && <Stat label={t('balance.usefulLoad')} {...figures.usefulLoad} />}
        {change && (
          <Stat
            label={t('balance.sinceLastReport')}
            {...formatResultChange(change, format).weight}
          />
        )}
      </StatRow>
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md } });
