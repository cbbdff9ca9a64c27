import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { SelectField, translateFieldError } from '@/components/ui';
import { sortByName } from '@/domain/template-search';
import { useTranslation } from '@/i18n/use-translation';

import { useBrandActions } from '../use-brand-actions';
import { useBrands } from '../use-templates';
import type { TemplateControl } from './use-template-form';

const ADD_BRAND_VALUE = 'add-brand';

export function BrandField({ control }: { control: TemplateControl }): ReactElement {
  const { t } = useTranslation();
  const brands = sortByName(useBrands());
  const { addBrand } = useBrandActions();
  const { field, fieldState } = useController({ control, name: 'brandId' });

  async function selectBrand(value: string): Promise<void> {
    const brandId = value === ADD_BRAND_VALUE ? await addBrand() : value;
    if (brandId !== null) field.onChange(brandId);
  }

  return (
    <SelectField
      label={t('templates.fields.brand')}
      options={[
        { value: ADD_BRAND_VALUE, label: t('templates.brand.add'), icon: 'add', isPinned: true },
        ...brands.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={field.value}
      onChange={selectBrand}
      error={translateFieldError(fieldState.error, t)}
    />
  );
}
