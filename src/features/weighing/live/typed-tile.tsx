import { useState, type ReactElement } from 'react';

import { QuantityField, Text } from '@/components/ui';
import type { FigureFormat } from '@/domain/format-quantity';
import { resolveText } from '@/domain/language';
import { getTypedPointState } from '@/domain/point-status';
import type { Reading } from '@/domain/weighing';
import type { ReadingChange } from '@/domain/weighing-transitions';
import { useTranslation } from '@/i18n/use-translation';

import { describeTare, describeWeightError, formatWeightText } from './describe-point';
import { TareDialog } from './tare-dialog';
import { Tile } from './tile';

export interface PointTileProps {
  reading: Reading;
  format: FigureFormat;
  onChange: (change: ReadingChange) => void;
}

export function TypedTile({ reading, format, onChange }: PointTileProps): ReactElement {
  const { t, language } = useTranslation();
  const [isTareDialogOpen, setIsTareDialogOpen] = useState(false);
  const point = resolveText(reading.pointLabel, language);
  const state = getTypedPointState(reading, format.storedUnitSystem);
  const hasDistinctNet = state.status === 'typed' && reading.tare !== 0;

  return (
    <Tile
      label={point}
      tareText={describeTare(reading.tare, format, t)}
      actions={[{ label: t('weighing.tile.setTare'), onPress: () => setIsTareDialogOpen(true) }]}
    >
      <QuantityField
        variant="tile"
        label={t('weighing.tile.weightOf', { point })}
        quantity="weight"
        format={format}
        value={reading.gross}
        error={describeWeightError(state, format, t)}
        onChange={(gross) => onChange({ gross })}
      />
      <Text variant="secondary" tone="tertiary">
        {hasDistinctNet
          ? t('weighing.tile.net', { weight: formatWeightText(state.net, format) })
          : t('weighing.tile.typeGross')}
      </Text>
      {isTareDialogOpen && (
        <TareDialog
          reading={reading}
          format={format}
          onChange={onChange}
          onClose={() => setIsTareDialogOpen(false)}
        />
      )}
    </Tile>
  );
}
