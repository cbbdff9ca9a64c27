import type { ReactElement } from 'react';

import {
  Button,
  getErrorMessage,
  Notice,
  RowGroup,
  Section,
  StackScreen,
  SwitchRow,
  Text,
} from '@/components/ui';
import { getCountParameters } from '@/i18n/count-parameters';
import { formatDate } from '@/i18n/format-date';
import { useTranslation } from '@/i18n/use-translation';

import type { InspectedBackup } from '../use-restore';
import { CountRow } from './count-row';
import { HeadlineCard } from './headline-card';

interface SummaryScreenProps {
  backup: InspectedBackup;
  includesSettings: boolean;
  onIncludesSettingsChange: (includesSettings: boolean) => void;
  onRestore: () => Promise<void>;
  onPickAnother: () => Promise<void>;
}

export function SummaryScreen({
  backup,
  includesSettings,
  onIncludesSettingsChange,
  onRestore,
  onPickAnother,
}: SummaryScreenProps): ReactElement {
  const { t, language } = useTranslation();
  const { fileName, summary, error } = backup;
  const { partNumber, partCount, reportCount, newReportCount, missingFileCount } = summary;
  const newReportsText =
    newReportCount === 0
      ? t('backup.summary.noNewReports')
      : t('backup.summary.newReports', getCountParameters(newReportCount, language));
  return (
    <StackScreen
      title={t('backup.restore.title')}
      footerHint={error === null ? t('backup.summary.safety') : getErrorMessage(error, t)}
      footerHintTone={error === null ? 'tertiary' : 'danger'}
      footer={
        <Button icon="download-outline" label={t('backup.summary.restore')} onPress={onRestore} />
      }
    >
      <HeadlineCard
        icon="archive"
        label={t('backup.summary.label')}
        headline={formatDate(summary.createdAt, 'shortDateTime', language)}
      >
        <Text variant="secondary" tone="secondary">
          {[summary.companyName, fileName].filter(Boolean).join('\n')}
        </Text>
      </HeadlineCard>
      <RowGroup>
        <SwitchRow
          title={t('backup.summary.settings')}
          subtitle={t('backup.summary.settingsHint')}
          value={includesSettings}
          onChange={onIncludesSettingsChange}
        />
      </RowGroup>
      {partCount > 1 && (
        <Notice
          title={t('backup.parts.part', { partNumber, partCount })}
          message={t('backup.summary.otherParts')}
        />
      )}
      {missingFileCount > 0 && (
        <Notice
          tone="warning"
          message={t('backup.missingFiles', getCountParameters(missingFileCount, language))}
        />
      )}
      <Section
        label={t('backup.summary.contents')}
        action={{ label: t('backup.summary.changeFile'), onPress: onPickAnother }}
      >
        <RowGroup>
          <CountRow
            kind="reports"
            count={reportCount}
            subtitle={reportCount === 0 ? undefined : newReportsText}
          />
          <CountRow kind="unfinishedWeighings" count={summary.unfinishedWeighingCount} />
          <CountRow kind="templates" count={summary.userTemplateCount} />
          <CountRow kind="scales" count={summary.scaleCount} />
          <CountRow kind="files" count={summary.fileCount} />
        </RowGroup>
      </Section>
    </StackScreen>
  );
}
