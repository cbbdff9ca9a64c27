import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge, Row } from '@/components/ui';
import { joinFigure, type FigureFormat } from '@/domain/format-quantity';
import { LOSS_TIMEOUT_MS } from '@/domain/live-scale';
import { getScaleAddress, type Scale } from '@/domain/scale';
import { joinDetails } from '@/domain/text';
import { ScaleStatusBadge } from '@/features/scales/components/scale-status';
import { formatLiveWeight } from '@/features/scales/format-live-weight';
import { useLiveScale } from '@/features/scales/live-scales';
import { useScalePresence } from '@/features/scales/scale-presence';
import { getAddScaleRoute } from '@/features/scales/scale-routes';
import { useCurrentTime } from '@/features/scales/use-current-time';
import { formatTimeAgo } from '@/i18n/format-date';
import { useTranslation } from '@/i18n/use-translation';

interface OtherScaleRowProps {
  scale: Scale;
  isAnnounced: boolean;
  format: FigureFormat;
  onAssign: () => Promise<void>;
}

/** A wifi scale that serves no point. */
export function OtherScaleRow({
  scale,
  isAnnounced,
  format,
  onAssign,
}: OtherScaleRowProps): ReactElement {
  const { t, language } = useTranslation();
  const liveScale = useLiveScale(scale.id);
  const lastSeen = useScalePresence(scale.id).lastSeen ?? scale.lastSeen;
  const now = useCurrentTime();
  const figure = formatLiveWeight(liveScale, format);
  const { status } = liveScale;
  const needsProtocol = status === 'lost' && isAnnounced && scale.protocol === null;
  const isLost = status === 'lost' && !needsProtocol;
  const isFound = status === 'live' || needsProtocol || (status === 'connecting' && isAnnounced);

  function getSubtitle(): string {
    if (needsProtocol) return t('scales.connection.needsProtocol');
    if (!isLost || lastSeen === null) {
      return joinDetails(scale.serialNumber, figure && joinFigure(figure));
    }
    const time = formatTimeAgo(lastSeen, Math.max(now, lastSeen + LOSS_TIMEOUT_MS), language);
    return t('scales.connection.lastSeen', { time });
  }

  return (
    <Row
      icon="scale-outline"
      iconTone={isLost ? 'danger' : 'accent'}
      title={scale.name}
      subtitle={getSubtitle()}
      trailing={
        isFound ? <Badge label={t('scales.status.found')} /> : <ScaleStatusBadge status={status} />
      }
      hasChevron={false}
      onPress={
        needsProtocol ? () => router.push(getAddScaleRoute(getScaleAddress(scale))) : onAssign
      }
    />
  );
}
