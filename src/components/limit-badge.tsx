import type { ReactElement } from 'react';

import type { LimitStatus } from '@/domain/limits';
import type { LimitBasis } from '@/domain/template';
import { describeLimitStatus } from '@/i18n/describe-balance';
import { useTranslation } from '@/i18n/use-translation';
import type { Tone } from '@/theme';

import { Badge } from './ui';

const STATUS_TONES: Record<LimitStatus, Tone> = {
  within: 'success',
  forward: 'danger',
  aft: 'danger',
  unknown: 'neutral',
};

interface LimitBadgeProps {
  status: LimitStatus;
  basis: LimitBasis;
}

export function LimitBadge({ status, basis }: LimitBadgeProps): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={describeLimitStatus(status, basis, t)} />;
}
