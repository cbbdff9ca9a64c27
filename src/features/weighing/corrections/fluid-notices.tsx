import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { findFluidMismatches } from '@/domain/corrections';
import { describeUnexpectedCorrection } from '@/i18n/describe-balance';
import { useTranslation } from '@/i18n/use-translation';

import type { WeighingProps } from '../components/weighing-loader';
import { getCorrectionFormRoute } from '../weighing-routes';
import { ProposalNotice } from './proposal-notice';

/** Each way in which the corrections differ from the fuel and oil states, with its remedy. */
export function FluidNotices({ weighing }: WeighingProps): ReactElement {
  const { t } = useTranslation();
  const { missing, unexpected } = findFluidMismatches(weighing);
  return (
    <>
      {missing.map((proposal) => (
        <ProposalNotice key={proposal.kind} weighing={weighing} proposal={proposal} />
      ))}
      {unexpected.map((correction) => (
        <Notice
          key={correction.id}
          tone="warning"
          message={describeUnexpectedCorrection(correction, weighing, t)}
          actions={[
            {
              label: t('corrections.review'),
              onPress: () =>
                router.push(getCorrectionFormRoute(weighing.id, { correctionId: correction.id })),
            },
          ]}
        />
      ))}
    </>
  );
}
