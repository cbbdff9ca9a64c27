import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { useTranslation } from '@/i18n/use-translation';
import { useServices } from '@/services/services-context';

export function PermissionNotice(): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  return (
    <Notice
      tone="warning"
      icon="lock-closed"
      title={t('scales.permission.title')}
      message={t('scales.permission.message')}
      actions={[{ label: t('common.openSettings'), onPress: openSystemSettings }]}
    />
  );
}
