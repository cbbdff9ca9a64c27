import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, ButtonRow, EmptyState, RowGroup, Section, TabScreen } from '@/components/ui';
import { listRecentReports } from '@/db/repositories/report-list';
import { listUnfinishedWeighings } from '@/db/repositories/weighings';
import { useDatabaseQuery } from '@/db/use-database-query';
import { useTranslation } from '@/i18n/use-translation';

import { RecentReportRow } from './components/recent-report-row';
import { UnfinishedWeighingCard } from './components/unfinished-weighing-card';

const RECENT_REPORT_COUNT = 5;

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const unfinishedWeighings = useDatabaseQuery(
    ['weighings', 'unfinished'],
    listUnfinishedWeighings,
  );
  const recentReports = useDatabaseQuery(['reports', 'recent'], (database) =>
    listRecentReports(database, RECENT_REPORT_COUNT),
  );
  return (
    <TabScreen title={t('ui.tabs.home')}>
      {unfinishedWeighings.map((weighing) => (
        <UnfinishedWeighingCard key={weighing.id} weighing={weighing} />
      ))}
      <ButtonRow>
        <Button
          icon="add"
          label={t('home.newWeighing')}
          onPress={() => router.push('/weighing/new')}
        />
        <Button
          variant="secondary"
          label={t('ui.tabs.templates')}
          onPress={() => router.navigate('/templates')}
        />
      </ButtonRow>
      {recentReports.length === 0 ? (
        <EmptyState
          icon="airplane-outline"
          title={t('home.empty.title')}
          message={t('home.empty.message')}
        />
      ) : (
        <Section
          label={t('home.recentReports')}
          action={{ label: t('home.seeAll'), onPress: () => router.navigate('/history') }}
        >
          <RowGroup>
            {recentReports.map((summary) => (
              <RecentReportRow key={summary.report.id} summary={summary} />
            ))}
          </RowGroup>
        </Section>
      )}
    </TabScreen>
  );
}
