import { useEffect, useState } from 'react';
import { useForm, useFormState, useWatch, type Control, type UseFormReturn } from 'react-hook-form';

import { createFormResolver } from '@/components/ui';
import type { FigureFormat } from '@/domain/format-quantity';
import {
  createTemplateFormSchema,
  type TemplateFormValues,
  type ValidTemplateForm,
} from '@/domain/template-validation';
import { useFigureFormat } from '@/store/use-figure-format';

import { useTemplateSummaries } from '../use-templates';

export type TemplateForm = UseFormReturn<TemplateFormValues, unknown, ValidTemplateForm>;
export type TemplateControl = Control<TemplateFormValues, unknown, ValidTemplateForm>;

interface TemplateFormState {
  form: TemplateForm;
  values: TemplateFormValues;
  /** Figures stay in the units that the form opened with, so a unit switch cannot drift. */
  format: FigureFormat;
}

export function useTemplateForm(
  templateId: string,
  defaultValues: TemplateFormValues,
): TemplateFormState {
  const templates = useTemplateSummaries();
  const [storedUnitSystem] = useState(defaultValues.unitSystem);
  const form = useForm({
    defaultValues,
    resolver: createFormResolver(createTemplateFormSchema(templates, templateId)),
    shouldFocusError: false,
  });
  const { control, trigger } = form;
  // With `compute`, the result keeps its identity until a value changes. Without it every
  // validation gives a new object, and the effect below would never stop.
  const values = useWatch({ control, compute: (formValues: TemplateFormValues) => formValues });
  const { isSubmitted } = useFormState({ control });

  // react-hook-form revalidates only the changed field, and some rules span two.
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [values, isSubmitted, trigger]);

  return { form, values, format: useFigureFormat(storedUnitSystem, values.unitSystem) };
}
