import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Card, Figure, Icon, Row, RowGroup, Section, Text } from '@/components/ui';
import { isScaleResponding } from '@/domain/live-scale';
import { SCALE_PROTOCOLS, type ScaleProtocolId } from '@/domain/scale';
import { useTranslation } from '@/i18n/use-translation';
import { useSettings } from '@/store/settings';
import { useFigureFormat } from '@/store/use-figure-format';
import { spacing } from '@/theme';

import { formatLiveWeight } from '../format-live-weight';
import { useLiveScale } from '../live-scales';
import { useScalePresence } from '../scale-presence';
import { ScaleStatusBadge } from './scale-status';

interface ScaleProbeProps {
  scaleId: string;
  protocol: ScaleProtocolId | null;
  onPickProtocol: (protocol: ScaleProtocolId) => void;
}

/** What an address answers, and the choice of protocol once listening has heard nothing. */
export function ScaleProbe({ scaleId, protocol, onPickProtocol }: ScaleProbeProps): ReactElement {
  const { t } = useTranslation();
  const format = useFigureFormat(useSettings((settings) => settings.unitSystem));
  const liveScale = useLiveScale(scaleId);
  const { hasConnected } = useScalePresence(scaleId);
  const figure = formatLiveWeight(liveScale, format);
  const isLost = liveScale.status === 'lost';
  const silenceKey = protocol === null ? 'silent' : 'wrongProtocol';
  const failureKey = hasConnected ? silenceKey : 'unreachable';
  const progressKey = isScaleResponding(liveScale) ? 'compare' : 'listening';

  return (
    <>
      <Card style={styles.card}>
        <Text variant="label">{t('scales.add.liveWeight')}</Text>
        <Figure size="tile" value={figure?.value ?? null} unit={figure?.unit} />
        {isLost ? (
          <Badge tone="warning" label={t('scales.add.noWeight')} />
        ) : (
          <ScaleStatusBadge status={liveScale.status} />
        )}
        <Text aria-live="polite" variant="secondary" tone="secondary">
          {t(`scales.add.probe.${isLost ? failureKey : progressKey}`)}
        </Text>
      </Card>
      {(protocol !== null || (isLost && hasConnected)) && (
        <Section label={t('scales.add.protocol')}>
          <Text variant="secondary" tone="warning">
            {t('scales.add.protocolWarning')}
          </Text>
          <RowGroup>
            {SCALE_PROTOCOLS.map((id) => (
              <Row
                key={id}
                role="radio"
                aria-checked={id === protocol}
                title={t(`scales.protocols.${id}.name`)}
                subtitle={t(`scales.protocols.${id}.makers`)}
                trailing={id === protocol && <Icon name="checkmark" tone="accent" />}
                hasChevron={false}
                onPress={() => onPickProtocol(id)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
