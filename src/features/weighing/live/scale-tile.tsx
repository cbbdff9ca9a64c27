import { useState, type ReactElement } from 'react';

import { Badge, FieldError, Figure, type IconName } from '@/components/ui';
import { formatQuantity } from '@/domain/format-quantity';
import { resolveText } from '@/domain/language';
import { getPointState, type PointState } from '@/domain/point-status';
import { useLiveScale } from '@/features/scales/live-scales';
import { useScaleCommands } from '@/features/scales/use-scale-commands';
import { useTranslation } from '@/i18n/use-translation';
import { chooseAction } from '@/store/dialog';
import type { Tone } from '@/theme';

import { describeTare, describeWeightError } from './describe-point';
import { TareDialog } from './tare-dialog';
import { Tile } from './tile';
import type { PointTileProps } from './typed-tile';
import { useZeroTare } from './use-zero-tare';

const STATUS_BADGES = {
  stable: { tone: 'success', icon: 'checkmark-circle' },
  unstable: { tone: 'warning', icon: 'pulse' },
  connecting: { tone: 'neutral', icon: 'wifi' },
  lost: { tone: 'danger', icon: 'cloud-offline' },
  overload: { tone: 'danger', icon: 'arrow-up-circle' },
  underload: { tone: 'danger', icon: 'arrow-down-circle' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

function hasStatusBadge(status: PointState['status']): status is keyof typeof STATUS_BADGES {
  return status in STATUS_BADGES;
}

interface ScaleTileProps extends PointTileProps {
  scaleId: string;
  /** Precedes a zero or a tare, and resolves with false to cancel it. */
  confirmChange: () => Promise<boolean>;
  onSwitchToTyping: () => Promise<void>;
}

/** Subscribes to its own scale alone, so that a sample re-renders no other tile. */
export function ScaleTile({
  scaleId,
  confirmChange,
  onSwitchToTyping,
  ...tileProps
}: ScaleTileProps): ReactElement {
  const { reading, format } = tileProps;
  const { t, language } = useTranslation();
  const liveScale = useLiveScale(scaleId);
  const { reconnectScale } = useScaleCommands();
  const { zeroPoint, tareCurrentWeight, zeroFailure, clearZeroFailure } = useZeroTare(
    scaleId,
    tileProps,
  );
  const [isTareDialogOpen, setIsTareDialogOpen] = useState(false);

  const point = resolveText(reading.pointLabel, language);
  const state = getPointState(reading, liveScale, format.storedUnitSystem);
  const { status } = state;
  const net = 'net' in state ? formatQuantity(state.net, 'weight', format) : null;
  const weightError = describeWeightError(state, format, t);
  const isDisconnected = status === 'lost' || status === 'connecting';
  const hasFault = status === 'lost' || status === 'overload' || status === 'underload';

  async function openMenu(): Promise<void> {
    clearZeroFailure();
    const action = await chooseAction({
      title: point,
      actions: [
        {
          value: 'zero',
          icon: 'refresh',
          label: t('weighing.tare.zero'),
          description: t('weighing.tare.zeroNote'),
        },
        {
          value: 'current',
          icon: 'download-outline',
          label: t('weighing.tare.takeCurrent'),
          description: t('weighing.tare.takeCurrentNote'),
          isDisabled: net === null,
        },
        { value: 'type', icon: 'keypad-outline', label: t('weighing.tare.type') },
      ],
    });
    if (action === null || !(await confirmChange())) return;
    if (action === 'zero') await zeroPoint();
    if (action === 'current') await tareCurrentWeight();
    if (action === 'type') setIsTareDialogOpen(true);
  }

  const reconnectActions = [
    { label: t('weighing.tile.reconnect'), onPress: () => reconnectScale(scaleId) },
    { label: t('weighing.tile.typeIt'), onPress: onSwitchToTyping },
  ];

  return (
    <Tile
      label={point}
      hasFault={hasFault}
      tareText={isDisconnected ? undefined : describeTare(reading.tare, format, t)}
      actions={
        isDisconnected
          ? reconnectActions
          : [{ label: t('weighing.tile.zeroTare'), onPress: openMenu }]
      }
    >
      <Figure
        size="tile"
        value={net?.value ?? null}
        unit={net?.unit}
        tone={hasFault || weightError ? 'danger' : undefined}
      />
      {hasStatusBadge(status) && (
        <Badge label={t(`weighing.status.${status}`)} {...STATUS_BADGES[status]} />
      )}
      {weightError && <FieldError message={weightError} />}
      {liveScale.status === 'live' && liveScale.isNet && (
        <Badge tone="accent" icon="information-circle" label={t('weighing.status.netMode')} />
      )}
      {zeroFailure && <Badge tone="warning" label={t(`weighing.status.zero.${zeroFailure}`)} />}
      {isTareDialogOpen && <TareDialog {...tileProps} onClose={() => setIsTareDialogOpen(false)} />}
    </Tile>
  );
}
