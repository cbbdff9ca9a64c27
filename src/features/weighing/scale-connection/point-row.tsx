import type { ReactElement } from 'react';

import { Badge, Button, Row } from '@/components/ui';
import type { FigureFormat } from '@/domain/format-quantity';
import { resolveText } from '@/domain/language';
import type { Scale } from '@/domain/scale';
import { joinDetails } from '@/domain/text';
import type { Reading } from '@/domain/weighing';
import { ScaleStatus } from '@/features/scales/components/scale-status';
import { useTranslation } from '@/i18n/use-translation';

interface PointRowProps {
  reading: Reading;
  scale: Scale | undefined;
  format: FigureFormat;
  onPress: () => void;
}

/** A newly found scale is named after its serial number. */
function describeScale({ name, serialNumber }: Scale): string {
  return joinDetails(name, serialNumber !== name && serialNumber);
}

export function PointRow({ reading, scale, format, onPress }: PointRowProps): ReactElement {
  const { t, language } = useTranslation();
  const point = resolveText(reading.pointLabel, language);
  const isTyped = reading.source === 'manual';

  if (!scale && !isTyped) {
    return (
      <Row
        title={point}
        subtitle={t('scales.connection.noScale')}
        trailing={
          <Button
            variant="tinted"
            size="compact"
            label={t('scales.connection.assign')}
            accessibilityLabel={t('scales.connection.assignPoint', { point })}
            onPress={onPress}
          />
        }
      />
    );
  }
  return (
    <Row
      title={point}
      subtitle={scale ? describeScale(scale) : t('scales.connection.noScaleNamed')}
      trailing={
        scale && !isTyped ? (
          <ScaleStatus scaleId={scale.id} format={format} />
        ) : (
          <Badge icon="keypad" label={t('scales.connection.typed')} />
        )
      }
      onPress={onPress}
    />
  );
}
