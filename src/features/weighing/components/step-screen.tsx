import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { StackScreen, UnitSwitch } from '@/components/ui';
import { useUpdateWeighing } from '@/db/use-weighing';
import type { Weighing, WeighingStep } from '@/domain/weighing';

import { getStepRoute } from '../weighing-routes';

export const STEP_COUNT = 4;

const STEPS: Record<WeighingStep, { number: number; previous?: WeighingStep }> = {
  details: { number: 1 },
  scales: { number: 2, previous: 'details' },
  live: { number: 3, previous: 'scales' },
  edit: { number: 3 },
  result: { number: 4, previous: 'live' },
};

interface StepScreenProps extends Omit<
  ComponentProps<typeof StackScreen>,
  'step' | 'headerAction'
> {
  weighing: Weighing;
  step: WeighingStep;
}

/** A step of a weighing, with the progress bar and the unit switch. */
export function StepScreen({ weighing, step, ...screenProps }: StepScreenProps): ReactElement {
  const { mutate: updateWeighing } = useUpdateWeighing(weighing.id);
  const { number, previous } = STEPS[step];
  return (
    <StackScreen
      step={{ current: number, total: STEP_COUNT }}
      // After Resume the previous step is not on the stack, and `dismissTo` replaces this one.
      onBack={previous && (() => router.dismissTo(getStepRoute(weighing.id, previous)))}
      headerAction={
        <UnitSwitch
          value={weighing.unitSystem}
          onChange={(unitSystem) => updateWeighing((stored) => ({ ...stored, unitSystem }))}
        />
      }
      {...screenProps}
    />
  );
}
