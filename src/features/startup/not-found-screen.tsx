import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui';
import { useTranslation } from '@/i18n/use-translation';

import { MessageScreen } from './components/message-screen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageScreen>
      <EmptyState
        icon="compass-outline"
        title={t('startup.notFoundTitle')}
        action={{ label: t('startup.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </MessageScreen>
  );
}
