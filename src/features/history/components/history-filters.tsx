import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ChipRow, DateField, SearchField } from '@/components/ui';
import type { DateRange, ReportFilter } from '@/db/repositories/report-list';
import { useTranslation } from '@/i18n/use-translation';
import { spacing } from '@/theme';

import { DateFilterChip } from './date-filter-chip';
import { TemplateFilterChip } from './template-filter-chip';

const MIN_DATE_FIELD_WIDTH = 136;

interface HistoryFiltersProps {
  filter: ReportFilter;
  onChange: (changes: Partial<ReportFilter>) => void;
  hasDateFields: boolean;
  onDateFieldsToggle: (hasDateFields: boolean) => void;
}

export function HistoryFilters({
  filter,
  onChange,
  hasDateFields,
  onDateFieldsToggle,
}: HistoryFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const dateFieldStyle = { flexGrow: 1, flexBasis: MIN_DATE_FIELD_WIDTH * fontScale };
  const { from, to } = filter.dateRange;

  function changeDateRange(dateRange: DateRange, isEditing: boolean): void {
    onDateFieldsToggle(isEditing);
    onChange({ dateRange });
  }

  // One end pushes the other along, so the range is never inverted.
  function changeStart(day: number): void {
    changeDateRange({ from: day, to: to === null ? null : Math.max(to, day) }, true);
  }

  /** A complete range closes the fields, and gives their space back to the list. */
  function changeEnd(day: number): void {
    changeDateRange({ from: from === null ? null : Math.min(from, day), to: day }, from === null);
  }

  return (
    <View style={styles.filters}>
      <SearchField
        placeholder={t('weighing.details.registration')}
        value={filter.registration}
        onChange={(registration) => onChange({ registration })}
      />
      <ChipRow>
        <TemplateFilterChip
          templateId={filter.templateId}
          onChange={(templateId) => onChange({ templateId })}
        />
        <DateFilterChip
          range={filter.dateRange}
          isEditing={hasDateFields}
          onChange={changeDateRange}
        />
      </ChipRow>
      {/* The fields are inline because the native date picker cannot open above a dialog. */}
      {hasDateFields && (
        <View style={styles.dateFields}>
          <DateField
            mode="date"
            label={t('history.dates.from')}
            placeholder={t('ui.choose')}
            value={from}
            onChange={changeStart}
            style={dateFieldStyle}
          />
          <DateField
            mode="date"
            label={t('history.dates.to')}
            placeholder={t('ui.choose')}
            value={to}
            onChange={changeEnd}
            style={dateFieldStyle}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  dateFields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
