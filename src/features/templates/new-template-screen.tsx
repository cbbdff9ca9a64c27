import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { createBlankFormValues, createFormValues } from '@/domain/template-form';
import { createCopyModel } from '@/domain/template-names';
import type { TemplateFormValues } from '@/domain/template-validation';
import { useTranslation } from '@/i18n/use-translation';
import { useServices } from '@/services/services-context';
import { useSettings } from '@/store/settings';

import { TemplateEditor } from './editor/template-editor';
import type { NewTemplateParameters } from './template-routes';
import { getStandardLabels } from './template-text';
import { useBrands, useTemplate, useTemplateSummaries } from './use-templates';

export function NewTemplateScreen(): ReactElement {
  const { t, language } = useTranslation();
  const { createId } = useServices();
  const { sourceId, brandId } = useLocalSearchParams<NewTemplateParameters>();
  const unitSystem = useSettings((settings) => settings.unitSystem);
  const source = useTemplate(sourceId);
  const templates = useTemplateSummaries();
  const brand = useBrands().find(({ id }) => id === brandId);
  // The id is fixed before the first save, so that a repeated save cannot add a second template.
  const [templateId] = useState(() => createId());
  const [defaultValues] = useState((): TemplateFormValues => {
    if (source === null) {
      return createBlankFormValues(brand?.id ?? null, unitSystem, getStandardLabels(t));
    }
    const values = createFormValues(source, language);
    const original = { brandId: source.brandId, model: values.model };
    return { ...values, model: createCopyModel(templates, original, t('templates.copyWord')) };
  });

  return (
    <TemplateEditor
      title={t('templates.newTemplate')}
      templateId={templateId}
      original={source}
      defaultValues={defaultValues}
    />
  );
}
