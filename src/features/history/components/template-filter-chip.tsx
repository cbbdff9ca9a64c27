import type { ReactElement } from 'react';

import { FilterChip } from '@/components/ui';
import { useDatabase } from '@/db/database-context';
import { listReportTemplates } from '@/db/repositories/report-list';
import { findTemplate } from '@/db/repositories/templates';
import { useDatabaseQuery } from '@/db/use-database-query';
import { resolveText } from '@/domain/language';
import { getAircraftName } from '@/domain/template';
import { sortByName } from '@/domain/template-search';
import { useTranslation } from '@/i18n/use-translation';
import { pickOption } from '@/store/dialog';

interface TemplateFilterChipProps {
  templateId: string | null;
  onChange: (templateId: string | null) => void;
}

export function TemplateFilterChip({
  templateId,
  onChange,
}: TemplateFilterChipProps): ReactElement {
  const { t, language } = useTranslation();
  const database = useDatabase();
  const template = useDatabaseQuery(['templates', 'historyFilter', templateId], () =>
    templateId === null ? null : findTemplate(database, templateId),
  );

  async function pickTemplate(): Promise<void> {
    const options = sortByName(
      listReportTemplates(database).map(({ id, brandName, model, isHidden }) => {
        const label = resolveText(model, language);
        const description = isHidden ? t('history.template.hidden') : undefined;
        // The header would capitalise in the app's language, which gives DİAMOND in Turkish.
        const group = brandName.toUpperCase();
        return { value: id, name: `${brandName} ${label}`, group, label, description };
      }),
    );
    const title = t('templates.template');
    const pickedId = await pickOption({ title, options, value: templateId });
    if (pickedId !== null) onChange(pickedId);
  }

  // The chosen template can be deleted once its last report is gone.
  const fallbackLabel = t(templateId === null ? 'history.template.all' : 'templates.template');
  return (
    <FilterChip
      label={template ? getAircraftName(template, language) : fallbackLabel}
      isActive={templateId !== null}
      onPress={pickTemplate}
      onClear={() => onChange(null)}
    />
  );
}
