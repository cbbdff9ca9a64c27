import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CgGauge } from '@/components/cg-gauge';
import { Headline } from '@/components/headline';
import { LimitBadge } from '@/components/limit-badge';
import { Stat, StatRow, Text } from '@/components/ui';
import type { Balance } from '@/domain/balance';
import { formatQuantity } from '@/domain/format-quantity';
import { formatKeyFigures } from '@/domain/report-model';
import type { Weighing } from '@/domain/weighing';
import { createResult } from '@/domain/weighing-result';
import { describeMargin } from '@/i18n/describe-balance';
import { useTranslation } from '@/i18n/use-translation';
import { spacing } from '@/theme';

import { useWeighingFormat } from '../use-weighing-format';

interface RunningTotalsProps {
  weighing: Weighing;
  /** As weighed, before corrections. Null draws dashes. */
  balance: Balance | null;
}

export function RunningTotals({ weighing, balance }: RunningTotalsProps): ReactElement {
  const { t } = useTranslation();
  const format = useWeighingFormat(weighing);
  const template = weighing.templateSnapshot;
  const figures =
    balance && formatKeyFigures(createResult(balance, template, 'asWeighed'), template, format);
  // Unlike a captured total, a running one keeps its zero fraction, so that its width is steady.
  const total = balance && formatQuantity(balance.totalWeight, 'weight', format);

  return (
    <View testID="running-totals" style={styles.totals}>
      <Headline
        label={t('balance.totalWeight')}
        value={total?.value ?? null}
        unit={total?.unit}
        badge={figures && <LimitBadge status={figures.limitStatus} basis={figures.limitBasis} />}
      />
      <StatRow>
        <Stat label={t('balance.moment')} value={null} {...figures?.moment} />
        <Stat label={t('balance.cg')} value={null} {...figures?.cg} />
        <Stat
          label={t('balance.percentMac')}
          value={figures && (figures.percentMac ?? t('common.notAvailable'))}
        />
      </StatRow>
      <CgGauge weighing={weighing} cgLength={balance?.cgLength ?? null} format={format} />
      {figures?.margin && (
        <Text variant="secondary" tone="tertiary" align="center">
          {`${t('balance.cg')} ${describeMargin(figures.margin, t)}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ totals: { gap: spacing.md, paddingTop: spacing.xs } });
