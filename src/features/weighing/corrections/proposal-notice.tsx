import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice, type Action } from '@/components/ui';
import { useUpdateWeighing } from '@/db/use-weighing';
import { applyProposal, completeProposal } from '@/domain/complete-proposal';
import type { CorrectionProposal } from '@/domain/corrections';
import {
  formatFactor,
  formatQuantity,
  joinFigure,
  type FigureFormat,
} from '@/domain/format-quantity';
import { MAX_CORRECTION_COUNT, type Correction, type Weighing } from '@/domain/weighing';
import type { Translate } from '@/i18n/translate';
import { useTranslation } from '@/i18n/use-translation';
import { useServices } from '@/services/services-context';

import { useWeighingFormat } from '../use-weighing-format';
import { getCorrectionFormRoute } from '../weighing-routes';

type Candidate = Omit<Correction, 'id'>;

function describeCandidate({ amount, arm }: Candidate, format: FigureFormat, t: Translate): string {
  const figure =
    amount.type === 'weight'
      ? formatQuantity(amount.weight, 'weight', format)
      : formatFactor(amount.volume, 'volume', format);
  return t(
    amount.type === 'weight' ? 'corrections.proposal.byWeight' : 'corrections.proposal.byVolume',
    {
      amount: joinFigure(figure),
      arm: joinFigure(formatQuantity(arm, 'length', format)),
    },
  );
}

interface ProposalNoticeProps {
  weighing: Weighing;
  proposal: CorrectionProposal;
}

/** Offers a missing correction: in one tap when the template has all its figures. */
export function ProposalNotice({ weighing, proposal }: ProposalNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const format = useWeighingFormat(weighing);
  const { mutateAsync: updateWeighing } = useUpdateWeighing(weighing.id);
  const { kind } = proposal;
  const candidates =
    weighing.corrections.length < MAX_CORRECTION_COUNT ? completeProposal(proposal, weighing) : [];
  const [firstCandidate] = candidates;

  function createAction(candidate: Candidate): Action {
    return {
      label: candidate.fuelType
        ? t(`balance.fuelType.${candidate.fuelType}`)
        : t('corrections.proposal.apply'),
      onPress: () =>
        updateWeighing((stored) => applyProposal(stored, { ...candidate, id: createId() })),
    };
  }

  const formAction = {
    label: t(firstCandidate ? 'corrections.proposal.adjust' : 'corrections.proposal.enter'),
    onPress: () => router.push(getCorrectionFormRoute(weighing.id, { kind })),
  };

  return (
    <Notice
      tone="warning"
      icon="water"
      title={t(`corrections.proposal.title.${kind}`)}
      message={
        firstCandidate
          ? describeCandidate(firstCandidate, format, t)
          : t(`balance.mismatch.${kind}`)
      }
      actions={[...candidates.map(createAction), formAction]}
    />
  );
}
