import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui';
import { NewerDatabaseError } from '@/db/prepare-database';
import { StorageFullError } from '@/domain/errors';
import type { MessageKey } from '@/i18n/translate';
import { useTranslation } from '@/i18n/use-translation';

import { MessageScreen } from './message-screen';

interface StartupErrorScreenProps {
  error: unknown;
  onRetry: () => Promise<void>;
}

function getMessageKey(error: unknown): MessageKey {
  if (error instanceof NewerDatabaseError) return 'startup.newerDatabase';
  return error instanceof StorageFullError ? 'common.storageFull' : 'startup.failedMessage';
}

export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageScreen>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('startup.failedTitle')}
        message={t(getMessageKey(error))}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </MessageScreen>
  );
}
