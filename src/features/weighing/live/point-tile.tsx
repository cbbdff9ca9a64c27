import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge, Figure } from '@/components/ui';
import { useUpdateWeighing } from '@/db/use-weighing';
import { resolveText } from '@/domain/language';
import { setReadingSource, updateReading, type ReadingChange } from '@/domain/weighing-transitions';
import { useTranslation } from '@/i18n/use-translation';

import { useConfirmRecapture } from '../use-confirm-recapture';
import { getStepRoute } from '../weighing-routes';
import { ScaleTile } from './scale-tile';
import { Tile } from './tile';
import { TypedTile, type PointTileProps } from './typed-tile';

/** The tile of a point on Live weighing, by where its weight comes from. */
export function PointTile({
  weighingId,
  reading,
  format,
}: Omit<PointTileProps, 'onChange'> & { weighingId: string }): ReactElement {
  const { t, language } = useTranslation();
  const { mutate: updateWeighing } = useUpdateWeighing(weighingId);
  const confirmRecapture = useConfirmRecapture(weighingId);
  const onChange = (change: ReadingChange): void =>
    updateWeighing((stored) => updateReading(stored, reading.id, change));

  async function switchToTyping(): Promise<void> {
    if (!(await confirmRecapture())) return;
    updateWeighing((stored) => setReadingSource(stored, reading.id, 'manual'));
  }

  if (reading.source === 'manual')
    return <TypedTile reading={reading} format={format} onChange={onChange} />;
  if (reading.scaleId !== null) {
    return (
      <ScaleTile
        scaleId={reading.scaleId}
        reading={reading}
        format={format}
        onChange={onChange}
        confirmChange={confirmRecapture}
        onSwitchToTyping={switchToTyping}
      />
    );
  }
  return (
    <Tile
      label={resolveText(reading.pointLabel, language)}
      actions={[
        {
          label: t('scales.connection.assign'),
          onPress: () => router.dismissTo(getStepRoute(weighingId, 'scales')),
        },
        { label: t('weighing.tile.typeIt'), onPress: switchToTyping },
      ]}
    >
      <Figure size="tile" value={null} />
      <Badge icon="help-circle" label={t('weighing.status.unassigned')} />
    </Tile>
  );
}
