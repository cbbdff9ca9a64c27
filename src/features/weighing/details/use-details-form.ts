import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { createFormResolver } from '@/components/ui';
import { useUpdateWeighing } from '@/db/use-weighing';
import type { Weighing } from '@/domain/weighing';
import { detailsSchema, getDetails, setDetails, type Details } from '@/domain/weighing-details';

/** The text fields of Aircraft details. Every keystroke is stored. */
export function useDetailsForm(weighing: Weighing): UseFormReturn<Details> {
  const { mutate: updateWeighing } = useUpdateWeighing(weighing.id);
  const form = useForm({
    mode: 'onChange',
    resolver: createFormResolver(detailsSchema),
    defaultValues: getDetails(weighing),
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => updateWeighing((stored) => setDetails(stored, values)),
      }),
    [subscribe, updateWeighing],
  );
  return form;
}
