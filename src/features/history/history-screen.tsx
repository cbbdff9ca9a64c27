import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, IconButton, ProgressBar, TabScreen } from '@/components/ui';
import {
  EMPTY_REPORT_FILTER,
  listRecentReports,
  type ReportFilter,
} from '@/db/repositories/report-list';
import { useDatabaseQuery } from '@/db/use-database-query';
import { useTranslation } from '@/i18n/use-translation';
import { spacing } from '@/theme';

import { HistoryFilters } from './components/history-filters';
import { MonthHeader } from './components/month-header';
import { ReportCard } from './components/report-card';
import { buildHistoryItems, type HistoryItem } from './history-items';
import { useCsvExport } from './use-csv-export';
import { useReportPages } from './use-report-pages';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const hasReports = useDatabaseQuery(
    ['reports', 'exists'],
    (database) => listRecentReports(database, 1).length > 0,
  );
  if (hasReports) return <ReportHistory />;
  return (
    <TabScreen title={t('ui.tabs.history')}>
      <EmptyState
        icon="document-text-outline"
        title={t('history.empty.title')}
        message={t('history.empty.message')}
        action={{
          label: t('home.newWeighing'),
          icon: 'add',
          onPress: () => router.push('/weighing/new'),
        }}
      />
    </TabScreen>
  );
}

function ReportHistory(): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  const [filter, setFilter] = useState(EMPTY_REPORT_FILTER);
  const [hasDateFields, setHasDateFields] = useState(false);
  const { pages, loadNextPage } = useReportPages(filter);
  const { exportCsv, progress } = useCsvExport();
  const items = buildHistoryItems(pages);

  function changeFilter(changes: Partial<ReportFilter>): void {
    setFilter((currentFilter) => ({ ...currentFilter, ...changes }));
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function clearFilters(): void {
    setHasDateFields(false);
    changeFilter(EMPTY_REPORT_FILTER);
  }

  return (
    <TabScreen
      title={t('ui.tabs.history')}
      isScrollable={false}
      headerAction={
        <IconButton
          icon="share-outline"
          tone="accent"
          label={t('history.csv.export')}
          isDisabled={items.length === 0 || progress !== null}
          onPress={() => exportCsv(filter)}
        />
      }
    >
      <HistoryFilters
        filter={filter}
        onChange={changeFilter}
        hasDateFields={hasDateFields}
        onDateFieldsToggle={setHasDateFields}
      />
      {progress !== null && (
        <View style={styles.progress}>
          <ProgressBar label={t('history.csv.progress')} progress={progress} />
        </View>
      )}
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            tone="neutral"
            title={t('history.noMatches.title')}
            message={t('history.noMatches.message')}
            action={{ label: t('history.noMatches.clear'), onPress: clearFilters }}
          />
        }
      />
    </TabScreen>
  );
}

function renderItem({ item }: { item: HistoryItem }): ReactElement {
  if (item.type === 'report') return <ReportCard summary={item.summary} />;
  return <MonthHeader startTime={item.startTime} reportCount={item.reportCount} />;
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
