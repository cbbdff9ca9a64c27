import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Text } from '@/components/ui';
import { formatDate } from '@/i18n/format-date';
import { useTranslation } from '@/i18n/use-translation';

import { describeBackupStatus } from '../describe-backup-status';
import { useBackupStatus } from '../use-backup';
import { HeadlineCard } from './headline-card';

export function StatusCard(): ReactElement {
  const { t, language } = useTranslation();
  const status = useBackupStatus();
  const { text, tone, icon } = describeBackupStatus(status, language);
  const headline =
    status.lastBackupAt === null
      ? t('backup.status.none')
      : formatDate(status.lastBackupAt, 'shortDateTime', language);
  return (
    <HeadlineCard icon={icon} tone={tone} label={t('backup.status.label')} headline={headline}>
      <Badge label={text} tone={tone} style={styles.badge} />
      <Text variant="secondary" tone="secondary">
        {t('backup.status.advice')}
      </Text>
    </HeadlineCard>
  );
}

const styles = StyleSheet.create({ badge: { alignSelf: 'flex-start' } });
