import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, Text, type TextTone } from '@/components/ui';
import type { LoadRow, ReportModel } from '@/domain/report-model';
import { describeCorrection } from '@/i18n/describe-balance';
import { useTranslation } from '@/i18n/use-translation';
import { fontFamilies, spacing, useTheme } from '@/theme';

const COLUMNS = ['weight', 'arm', 'moment'] as const;
const FIGURES_WIDTH = 180;

interface TableRowProps {
  label: string;
  row: LoadRow;
  /** Read out with each cell, since a screen reader has no table columns. */
  headings?: LoadRow;
  isTotal?: boolean;
  tone?: TextTone;
}

/** The label moves above the figures when they leave it no room. */
function TableRow({ label, row, headings, isTotal, tone }: TableRowProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const cellTexts = COLUMNS.map((column) => [headings?.[column], row[column]].join(' '));
  return (
    <View
      accessible
      aria-label={[label, ...cellTexts].join(', ')}
      style={[styles.row, isTotal && [styles.totalRow, { borderTopColor: colors.border }]]}
    >
      <Text variant={isTotal ? 'secondaryStrong' : 'secondary'} tone={tone} style={styles.label}>
        {label}
      </Text>
      <View
        style={[
          styles.figures,
          { flexBasis: FIGURES_WIDTH * fontScale, columnGap: spacing.sm * fontScale },
        ]}
      >
        {COLUMNS.map((column) => (
          <Text
            key={column}
            variant="tableFigure"
            tone={tone}
            align="right"
            style={[styles[column], isTotal && styles.totalFigure]}
          >
            {row[column]}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function BalanceTable({ model }: { model: ReportModel }): ReactElement {
  const { t } = useTranslation();
  const headings = {
    weight: `${t('balance.weight')}\n${model.units.weight}`,
    arm: `${t('balance.arm')}\n${model.units.arm}`,
    moment: `${t('balance.moment')}\n${model.units.moment}`,
  };
  return (
    <Card testID="balance-table" style={styles.table}>
      <TableRow label={t('balance.point')} row={headings} tone="tertiary" />
      {model.pointRows.map((row) => (
        <TableRow key={row.readingId} label={row.label} row={row} headings={headings} />
      ))}
      <TableRow
        label={t('balance.resultKind.asWeighed')}
        row={model.asWeighedRow}
        headings={headings}
        isTotal
      />
      {model.correctionRows.map((row) => (
        <TableRow
          key={row.correction.id}
          label={describeCorrection(row.correction, t)}
          row={row}
          headings={headings}
        />
      ))}
      {model.correctionRows.length > 0 && (
        <TableRow
          label={t(`balance.resultKind.${model.kind}`)}
          row={model.resultRow}
          headings={headings}
          isTotal
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { paddingVertical: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: spacing.sm,
  },
  totalRow: { borderTopWidth: 1 },
  label: { flexGrow: 1, flexBasis: 76 },
  figures: { flexDirection: 'row', flexGrow: 1, maxWidth: '100%' },
  // A cell never shrinks below its figure, so that no number wraps in the middle.
  weight: { minWidth: '29%' },
  arm: { minWidth: '27%' },
  moment: { flexGrow: 1 },
  totalFigure: { fontFamily: fontFamilies.semibold },
});
