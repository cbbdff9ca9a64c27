import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { createFormResolver } from '@/components/ui';
import { useUpdateWeighing } from '@/db/use-weighing';
import type { Weighing } from '@/domain/weighing';
import { detailsSchema, getDetails, setDetails, type Details } from '@/domain/weighing-details';

/** The text fields of Aircraft details. Every keystroke is stored. */
export function useDetailsForm(weighing: Weighing): UseFormReturn<Details> {
  const { mutate: updateWeighing } = useUpdateWeighing(weighing.id);
  const isFocused = useIsFocused();
  const form = useForm({
    mode: 'onChange',
    resolver: createFormResolver(detailsSchema),
    defaultValues: getDetails(weighing),
    // Result can open a second form above this one, which then only follows the stored text.
    values: isFocused ? undefined : getDetails(weighing),
  });
  const { subscribe } = form;

  useEffect(() => {
    if (!isFocused) return;
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => updateWeighing((stored) => setDetails(stored, values)),
    });
  }, [isFocused, subscribe, updateWeighing]);
  return form;
}
