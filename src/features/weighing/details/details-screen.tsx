import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { Button } from '@/components/ui';
import { useUpdateWeighing } from '@/db/use-weighing';
import { hasCompleteDetails, setDetails, type Details } from '@/domain/weighing-details';
import { hasCapturedValues, setStep } from '@/domain/weighing-transitions';
import { useTranslation } from '@/i18n/use-translation';

import { StepScreen } from '../components/step-screen';
import { WeighingLoader, type WeighingProps } from '../components/weighing-loader';
import { getResumeRoute } from '../weighing-routes';
import { AircraftSection } from './aircraft-section';
import { ArmsSection } from './arms-section';
import { ConditionsSection } from './conditions-section';
import { useConfirmReusedArms } from './use-confirm-reused-arms';
import { useDetailsForm } from './use-details-form';
import { useDiscardBlankWeighing } from './use-discard-blank-weighing';

export function DetailsScreen(): ReactElement {
  return <WeighingLoader content={DetailsForm} />;
}

function DetailsForm({ weighing }: WeighingProps): ReactElement {
  const { t } = useTranslation();
  const { mutateAsync: updateWeighing } = useUpdateWeighing(weighing.id);
  const { control, handleSubmit } = useDetailsForm(weighing);
  const { isSubmitted } = useFormState({ control });
  const missingArmRef = useRef<{ focus: () => void }>(null);
  const confirmReusedArms = useConfirmReusedArms(weighing);
  useDiscardBlankWeighing(weighing.id);

  async function continueWeighing(details: Details): Promise<void> {
    if (!(await confirmReusedArms(details.registration))) return;
    const updated = await updateWeighing((stored) => {
      const detailed = setDetails(stored, details);
      return hasCompleteDetails(detailed) ? setStep(detailed, 'scales') : detailed;
    });
    if (!hasCompleteDetails(updated)) missingArmRef.current?.focus();
    else if (hasCapturedValues(updated)) router.dismissTo(getResumeRoute(updated));
    else router.push(getResumeRoute(updated));
  }

  return (
    <StepScreen
      weighing={weighing}
      step="details"
      title={t('weighing.details.title')}
      footer={
        <Button label={t('common.continue')} onPress={() => handleSubmit(continueWeighing)()} />
      }
    >
      <AircraftSection weighing={weighing} control={control} />
      <ConditionsSection weighing={weighing} control={control} />
      <ArmsSection weighing={weighing} isValidated={isSubmitted} missingArmRef={missingArmRef} />
    </StepScreen>
  );
}
