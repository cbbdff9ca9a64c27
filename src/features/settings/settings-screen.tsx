import type { ReactElement } from 'react';

import { TabScreen } from '@/components/ui';
import { BackupSection } from '@/features/backup/components/backup-section';
import { useTranslation } from '@/i18n/use-translation';

import { AboutFooter } from './components/about-footer';
import { DisplaySection } from './components/display-section';
import { FiguresSection } from './components/figures-section';
import { ReportSections } from './components/report-sections';
import { ScalesSection } from './components/scales-section';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('ui.tabs.settings')}>
      <FiguresSection />
      <DisplaySection />
      <ScalesSection />
      <ReportSections />
      <BackupSection />
      <AboutFooter />
    </TabScreen>
  );
}
