import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row, RowGroup, Section } from '@/components/ui';
import { formatDate } from '@/i18n/format-date';
import { useTranslation } from '@/i18n/use-translation';

import { describeBackupStatus } from '../describe-backup-status';
import { useBackupStatus } from '../use-backup';

/** The backup's row on the Settings screen. */
export function BackupSection(): ReactElement {
  const { t, language } = useTranslation();
  const status = useBackupStatus();
  const { text, tone, icon } = describeBackupStatus(status, language);
  const dateText =
    status.lastBackupAt === null
      ? t('backup.status.none')
      : t('backup.status.lastOn', { date: formatDate(status.lastBackupAt, 'shortDate', language) });
  return (
    <Section label={t('backup.section')}>
      <RowGroup>
        <Row
          icon={icon}
          iconTone={tone}
          title={t('backup.title')}
          subtitle={`${dateText}\n${text}`}
          onPress={() => router.push('/settings/backup')}
        />
      </RowGroup>
    </Section>
  );
}
