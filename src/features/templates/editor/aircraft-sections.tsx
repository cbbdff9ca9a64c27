import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { FormTextField, SegmentedControl } from '@/components/ui';
import { GEAR_TYPES, type GearType } from '@/domain/template';
import { MAX_MODEL_LENGTH } from '@/domain/text';
import { UNIT_SYSTEMS } from '@/domain/units';
import { useTranslation } from '@/i18n/use-translation';

import { BrandField } from './brand-field';
import { FormSection } from './form-section';
import type { RegisterAnchor } from './use-error-scroll';
import type { TemplateControl } from './use-template-form';

interface AircraftSectionsProps {
  control: TemplateControl;
  registerAnchor: RegisterAnchor;
  onGearTypeChange: (gearType: GearType) => void;
}

export function AircraftSections({
  control,
  registerAnchor,
  onGearTypeChange,
}: AircraftSectionsProps): ReactElement {
  const { t } = useTranslation();
  const { field: unitSystem } = useController({ control, name: 'unitSystem' });
  const { field: gearType } = useController({ control, name: 'gearType' });
  return (
    <>
      <FormSection
        ref={registerAnchor('brandId', 'model')}
        label={t('templates.sections.aircraft')}
      >
        <BrandField control={control} />
        <FormTextField
          control={control}
          name="model"
          label={t('templates.fields.model')}
          errorParameters={{ max: MAX_MODEL_LENGTH }}
          autoCapitalize="words"
        />
        <SegmentedControl
          label={t('templates.fields.unitSystem')}
          options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`common.unitSystem.${value}`) }))}
          value={unitSystem.value}
          onChange={unitSystem.onChange}
        />
        <SegmentedControl
          label={t('templates.fields.gearType')}
          options={GEAR_TYPES.map((value) => ({ value, label: t(`templates.gearType.${value}`) }))}
          value={gearType.value}
          onChange={(value) => {
            gearType.onChange(value);
            onGearTypeChange(value);
          }}
        />
      </FormSection>
      <FormSection
        ref={registerAnchor('datumNote', 'levellingNote')}
        isOptional
        label={t('templates.sections.reference')}
      >
        <FormTextField
          control={control}
          name="datumNote"
          multiline
          label={t('templates.fields.datumNote')}
          placeholder={t('templates.editor.datumPlaceholder')}
        />
        <FormTextField
          control={control}
          name="levellingNote"
          multiline
          label={t('templates.fields.levellingNote')}
        />
      </FormSection>
    </>
  );
}
