import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { FormTextField, RowBlock, RowGroup, Section } from '@/components/ui';
import { useUpdateWeighing } from '@/db/use-weighing';
import { replaceTemplate } from '@/domain/create-weighing';
import type { TemplateSnapshot } from '@/domain/template';
import type { Weighing } from '@/domain/weighing';
import { hasEnteredFigures, type Details } from '@/domain/weighing-details';
import { useTranslation } from '@/i18n/use-translation';
import { useServices } from '@/services/services-context';
import { confirmAction } from '@/store/dialog';

import { TemplateField } from './template-field';

interface AircraftSectionProps {
  weighing: Weighing;
  control: Control<Details>;
}

export function AircraftSection({ weighing, control }: AircraftSectionProps): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { mutate: updateWeighing } = useUpdateWeighing(weighing.id);

  async function changeTemplate(template: TemplateSnapshot): Promise<void> {
    const { id, updatedAt } = weighing.templateSnapshot;
    if (template.id === id && template.updatedAt === updatedAt) return;

    const canReplace =
      !hasEnteredFigures(weighing) ||
      (await confirmAction({
        title: t('weighing.details.changeTemplate.title'),
        message: t('weighing.details.changeTemplate.message'),
        confirmLabel: t('weighing.details.changeTemplate.confirm'),
        isDestructive: true,
      }));
    if (canReplace) updateWeighing((stored) => replaceTemplate(stored, template, createId));
  }

  return (
    <Section label={t('weighing.details.aircraft')}>
      <RowGroup>
        <RowBlock>
          <TemplateField
            template={weighing.templateSnapshot}
            onChange={(template) => void changeTemplate(template)}
          />
          <FormTextField
            control={control}
            name="registration"
            label={t('weighing.details.registration')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name="serial"
            label={t('weighing.details.serial')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name="operator"
            label={t('weighing.details.operator')}
            autoCapitalize="words"
          />
        </RowBlock>
      </RowGroup>
    </Section>
  );
}
