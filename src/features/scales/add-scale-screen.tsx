import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button, StackScreen, Text } from '@/components/ui';
import { isScaleResponding } from '@/domain/live-scale';
import { formatScaleAddress, type ScaleAddress } from '@/domain/scale';
import { useTranslation } from '@/i18n/use-translation';
import type { FoundScale } from '@/services/scale-link';
import { useServices } from '@/services/services-context';

import { AddressForm } from './components/address-form';
import { PermissionNotice } from './components/permission-notice';
import { ScaleProbe } from './components/scale-probe';
import { mergeFoundScale } from './known-scales';
import { useLiveScales } from './live-scales';
import { getScaleDetailsRoute } from './scale-routes';
import { useRememberedScales } from './use-remembered-scales';
import { useSaveScale } from './use-save-scale';
import { useScaleCommands } from './use-scale-commands';
import { useScaleConnections } from './use-scale-connections';
import { useScaleDiscovery } from './use-scale-discovery';

/** A device that gives its serial number is found under that id instead of its address. */
function identifyScale(typed: FoundScale, foundScales: readonly FoundScale[]): FoundScale {
  const found = foundScales.find(
    (scale) => formatScaleAddress(scale) === formatScaleAddress(typed),
  );
  return found ? { ...found, protocol: typed.protocol ?? found.protocol } : typed;
}

export function AddScaleScreen(): ReactElement {
  const { t } = useTranslation();
  const { scaleLink } = useServices();
  const { reconnectScale } = useScaleCommands();
  const { foundScales, isPermissionDenied } = useScaleDiscovery();
  const rememberedScales = useRememberedScales();
  const saveScale = useSaveScale();
  const [typedScale, setTypedScale] = useState<FoundScale | null>(null);
  const scale = typedScale && identifyScale(typedScale, foundScales);
  useScaleConnections(scale ? [scale.id] : []);
  const isResponding = useLiveScales((liveScales) =>
    isScaleResponding(scale ? liveScales[scale.id] : undefined),
  );

  function probeAddress(address: ScaleAddress | null): void {
    if (address === null) return setTypedScale(null);
    const id = scaleLink.addScale(address);
    reconnectScale(id);
    const name = t('scales.add.defaultName', { number: rememberedScales.length + 1 });
    setTypedScale({ ...address, id, name, serialNumber: null });
  }

  async function keepScale(): Promise<void> {
    if (!scale) return;
    await saveScale({ ...mergeFoundScale(rememberedScales, scale), lastSeen: Date.now() });
    router.replace(getScaleDetailsRoute(scale.id));
  }

  return (
    <StackScreen
      title={t('scales.add.title')}
      footerHint={isResponding ? undefined : t('scales.add.keepHint')}
      footer={
        <Button label={t('scales.add.keep')} isDisabled={!isResponding} onPress={keepScale} />
      }
    >
      {isPermissionDenied ? (
        <PermissionNotice />
      ) : (
        <Text tone="secondary">{t('scales.add.introduction')}</Text>
      )}
      <AddressForm onAddress={probeAddress} isSubmitted={scale !== null} />
      {scale && (
        <ScaleProbe
          scaleId={scale.id}
          protocol={scale.protocol}
          onPickProtocol={(protocol) =>
            probeAddress({ host: scale.host, port: scale.port, protocol })
          }
        />
      )}
    </StackScreen>
  );
}
