import type { ReactElement } from 'react';

import { FilterChip } from '@/components/ui';
import { EMPTY_REPORT_FILTER, type DateRange } from '@/db/repositories/report-list';
import { useTranslation } from '@/i18n/use-translation';
import { chooseAction } from '@/store/dialog';

import { DATE_PRESETS, describeDateRange, getPresetRange } from '../date-ranges';

interface DateFilterChipProps {
  range: DateRange;
  isEditing: boolean;
  onChange: (range: DateRange, isEditing: boolean) => void;
}

export function DateFilterChip({ range, isEditing, onChange }: DateFilterChipProps): ReactElement {
  const { t, language } = useTranslation();
  const rangeText = describeDateRange(range, language);

  async function chooseRange(): Promise<void> {
    const now = Date.now();
    const presetActions = DATE_PRESETS.map((preset) => ({
      value: preset,
      label: t(`history.dates.${preset}`),
      description: describeDateRange(getPresetRange(preset, now), language) ?? undefined,
      icon: 'calendar-clear-outline' as const,
    }));
    const choice = await chooseAction({
      title: t('history.dates.title'),
      actions: [
        ...presetActions,
        { value: 'custom', label: t('history.dates.custom'), icon: 'calendar-outline' },
      ],
    });
    if (choice === 'custom') onChange(range, true);
    else if (choice !== null) onChange(getPresetRange(choice, now), false);
  }

  return (
    <FilterChip
      label={rangeText ?? t(isEditing ? 'history.dates.custom' : 'history.dates.all')}
      isActive={isEditing || rangeText !== null}
      onPress={chooseRange}
      onClear={() => onChange(EMPTY_REPORT_FILTER.dateRange, false)}
    />
  );
}
