import { useState, type ReactElement } from 'react';

import { PickerField } from '@/components/ui';
import { getAircraftName, type TemplateSnapshot } from '@/domain/template';
import { TemplatePicker } from '@/features/templates/components/template-picker';
import { useTranslation } from '@/i18n/use-translation';

interface TemplateFieldProps {
  template: TemplateSnapshot | null;
  onChange: (template: TemplateSnapshot) => void;
  error?: string;
}

export function TemplateField({ template, onChange, error }: TemplateFieldProps): ReactElement {
  const { t, language } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('weighing.details.template')}
        valueText={template && getAircraftName(template, language)}
        placeholder={t('weighing.details.chooseTemplate')}
        icon="chevron-down"
        error={error}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TemplatePicker
          selectedId={template?.id ?? null}
          onClose={() => setIsPickerOpen(false)}
          onSelect={onChange}
        />
      )}
    </>
  );
}
