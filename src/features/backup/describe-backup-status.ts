import type { BackupStatus } from '@/db/repositories/backups';
import type { Language } from '@/domain/language';
import { getCountParameters } from '@/i18n/count-parameters';
import { getTranslator } from '@/i18n/translate';

interface StatusDescription {
  text: string;
  tone: 'warning' | 'success' | 'accent';
  icon: 'shield-checkmark' | 'shield-half';
}

export function describeBackupStatus(
  { lastBackupAt, newerReportCount }: BackupStatus,
  language: Language,
): StatusDescription {
  const t = getTranslator(language);
  const hasBackup = lastBackupAt !== null;
  if (newerReportCount > 0) {
    const key = hasBackup ? 'backup.status.newerReports' : 'backup.status.unprotectedReports';
    return {
      text: t(key, getCountParameters(newerReportCount, language)),
      tone: 'warning',
      icon: 'shield-half',
    };
  }
  return hasBackup
    ? { text: t('backup.status.upToDate'), tone: 'success', icon: 'shield-checkmark' }
    : { text: t('backup.status.noReports'), tone: 'accent', icon: 'shield-half' };
}
