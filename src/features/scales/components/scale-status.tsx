import type { ReactElement } from 'react';

import { Badge, Figure, type IconName } from '@/components/ui';
import type { FigureFormat } from '@/domain/format-quantity';
import type { LiveScale } from '@/domain/live-scale';
import { useTranslation } from '@/i18n/use-translation';
import type { Tone } from '@/theme';

import { formatLiveWeight } from '../format-live-weight';
import { useLiveScale } from '../live-scales';

const BADGE_STYLES: Record<LiveScale['status'], { tone: Tone; icon?: IconName }> = {
  live: { tone: 'success', icon: 'wifi' },
  connecting: { tone: 'neutral' },
  lost: { tone: 'danger', icon: 'cloud-offline' },
  overload: { tone: 'danger' },
  underload: { tone: 'warning' },
};

export function ScaleStatusBadge({ status }: Pick<LiveScale, 'status'>): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`scales.status.${status}`)} {...BADGE_STYLES[status]} />;
}

interface ScaleStatusProps {
  scaleId: string;
  format: FigureFormat;
  /** Omits the "Connected" badge, where the moving weight says as much. */
  isCompact?: boolean;
}

/** The end of a row: the live weight above the connection state. */
export function ScaleStatus({ scaleId, format, isCompact }: ScaleStatusProps): ReactElement {
  const liveScale = useLiveScale(scaleId);
  const figure = formatLiveWeight(liveScale, format);
  return (
    <>
      {figure && <Figure {...figure} size="small" />}
      {!(figure && isCompact) && <ScaleStatusBadge status={liveScale.status} />}
    </>
  );
}
