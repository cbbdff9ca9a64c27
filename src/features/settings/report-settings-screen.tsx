import type { ReactElement } from 'react';

import { Button, navigateBack, StackScreen } from '@/components/ui';
import { useTranslation } from '@/i18n/use-translation';

import { ReportSections } from './components/report-sections';

/** The settings that a report prints, reachable from Result without leaving the weighing. */
export function ReportSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen
      title={t('ui.tabs.settings')}
      footer={<Button label={t('common.done')} onPress={navigateBack} />}
    >
      <ReportSections />
    </StackScreen>
  );
}
