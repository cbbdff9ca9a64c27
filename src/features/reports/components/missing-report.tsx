import type { ReactElement } from 'react';

import { EmptyState, navigateBack, StackScreen } from '@/components/ui';
import { useTranslation } from '@/i18n/use-translation';

export function MissingReport(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('reports.title')}>
      <EmptyState
        icon="document-outline"
        title={t('reports.missing.title')}
        message={t('reports.missing.message')}
        action={{ label: t('common.close'), onPress: navigateBack }}
      />
    </StackScreen>
  );
}
