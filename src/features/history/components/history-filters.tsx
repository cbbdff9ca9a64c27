import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow, DateField, SearchField } from '@/components/ui';
import type { DateRange, ReportFilter } from '@/db/repositories/report-list';
import { useTranslation } from '@/i18n/use-translation';
import { spacing } from '@/theme';

import { DateFilterChip } from './date-filter-chip';
import { TemplateFilterChip } from './template-filter-chip';

interface HistoryFiltersProps {
  filter: ReportFilter;
  onChange: (changes: Partial<ReportFilter>) => void;
}

export function HistoryFilters({ filter, onChange }: HistoryFiltersProps): ReactElement {
  const { t } = useTranslation();
  const [hasDateFields, setHasDateFields] = useState(false);
  const { from, to } = filter.dateRange;

  function changeDateRange(dateRange: DateRange, isCustom = true): void {
    setHasDateFields(isCustom);
    onChange({ dateRange });
  }

  return (
    <View style={styles.filters}>
      <SearchField
        placeholder={t('history.registration')}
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
          isCustom={hasDateFields}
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
            onChange={(day) => changeDateRange({ from: day, to: to && Math.max(to, day) })}
            style={styles.dateField}
          />
          <DateField
            mode="date"
            label={t('history.dates.to')}
            placeholder={t('ui.choose')}
            value={to}
            onChange={(day) => changeDateRange({ from: from && Math.min(from, day), to: day })}
            style={styles.dateField}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  dateFields: { flexDirection: 'row', gap: spacing.sm },
  dateField: { flex: 1 },
});
