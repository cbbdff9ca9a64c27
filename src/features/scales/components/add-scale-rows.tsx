import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui';
import { useTranslation } from '@/i18n/use-translation';

import { getAddScaleRoute, getScaleDetailsRoute } from '../scale-routes';

export function AddByAddressRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      icon="add"
      title={t('scales.addByAddress')}
      titleTone="accent"
      hasChevron={false}
      onPress={() => router.push(getAddScaleRoute())}
    />
  );
}

/** `onLeave` runs first, so that a dialog that holds the row can close. */
export function AddWithoutAddressRow({ onLeave }: { onLeave?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      icon="add"
      title={t('scales.listWithoutAddress')}
      titleTone="accent"
      hasChevron={false}
      onPress={() => {
        onLeave?.();
        router.push(getScaleDetailsRoute());
      }}
    />
  );
}
