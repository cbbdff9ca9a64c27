import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ChoiceChips, FormQuantityField, FormTextField } from '@/components/ui';
import type { FigureFormat } from '@/domain/format-quantity';
import { FIGURE_QUANTITIES, LIMIT_BASES, type FigureName } from '@/domain/template';
import { useTranslation } from '@/i18n/use-translation';

import { FieldPair } from './field-pair';
import { FormSection } from './form-section';
import type { RegisterAnchor } from './use-error-scroll';
import type { TemplateControl } from './use-template-form';

interface FigureProps {
  control: TemplateControl;
  format: FigureFormat;
}

function FigureField(props: FigureProps & { name: FigureName; isSigned?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormQuantityField
      {...props}
      label={t(`templates.fields.${props.name}`)}
      quantity={FIGURE_QUANTITIES[props.name]}
    />
  );
}

export function FigureSections({
  registerAnchor,
  ...props
}: FigureProps & { registerAnchor: RegisterAnchor }): ReactElement {
  const { t } = useTranslation();
  const { control } = props;
  const { field: limitBasis } = useController({ control, name: 'limitBasis' });
  return (
    <>
      <FormSection
        ref={registerAnchor('lemac', 'macLength')}
        isOptional
        label={t('templates.sections.chord')}
        footnote={t('templates.editor.chordHint')}
      >
        <FieldPair>
          <FigureField {...props} name="lemac" isSigned />
          <FigureField {...props} name="macLength" />
        </FieldPair>
      </FormSection>
      <FormSection
        ref={registerAnchor('fwdLimit', 'aftLimit', 'limitNote')}
        isOptional
        label={t('templates.sections.limits')}
        footnote={t('templates.editor.limitsHint')}
      >
        <FieldPair>
          <FigureField {...props} name="fwdLimit" isSigned />
          <FigureField {...props} name="aftLimit" isSigned />
        </FieldPair>
        <ChoiceChips
          label={t('templates.fields.limitBasis')}
          hint={t(`templates.editor.limitBasisHint.${limitBasis.value}`)}
          options={LIMIT_BASES.map((value) => ({ value, label: t(`balance.limitRange.${value}`) }))}
          value={limitBasis.value}
          onChange={limitBasis.onChange}
        />
        <FormTextField
          control={control}
          name="limitNote"
          multiline
          label={t('templates.fields.limitNote')}
        />
      </FormSection>
      <FormSection
        ref={registerAnchor(
          'maxTakeoffWeight',
          'usableFuelVolume',
          'usableFuelArm',
          'unusableFuelWeight',
          'unusableFuelArm',
        )}
        isOptional
        label={t('templates.sections.loading')}
        footnote={t('templates.editor.loadingHint')}
      >
        <FigureField {...props} name="maxTakeoffWeight" />
        <FigureField {...props} name="usableFuelVolume" />
        <FigureField {...props} name="usableFuelArm" isSigned />
        <FigureField {...props} name="unusableFuelWeight" />
        <FigureField {...props} name="unusableFuelArm" isSigned />
      </FormSection>
    </>
  );
}
