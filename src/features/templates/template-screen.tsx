import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, StackScreen } from '@/components/ui';
import { createFormValues } from '@/domain/template-form';
import { useTranslation } from '@/i18n/use-translation';

import { PredefinedSheet } from './components/predefined-sheet';
import { TemplateEditor } from './editor/template-editor';
import { useTemplate } from './use-templates';

export function TemplateScreen(): ReactElement {
  const { t, language } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const template = useTemplate(id);

  if (template === null) {
    return (
      <StackScreen title={t('templates.template')}>
        <EmptyState
          icon="airplane-outline"
          title={t('templates.notFound.title')}
          action={{
            label: t('templates.notFound.action'),
            onPress: () => router.dismissTo('/templates'),
          }}
        />
      </StackScreen>
    );
  }
  if (template.isPredefined) return <PredefinedSheet key={id} template={template} />;
  return (
    <TemplateEditor
      key={id}
      title={t('templates.editTemplate')}
      templateId={id}
      original={template}
      defaultValues={createFormValues(template, language)}
    />
  );
}
