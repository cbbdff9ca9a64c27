import type { ReactElement } from 'react';

import { Notice, Row, RowGroup, Section } from '@/components/ui';
import { joinDetails } from '@/domain/text';
import { getCountParameters } from '@/i18n/count-parameters';
import { useTranslation } from '@/i18n/use-translation';

import { PART_LIMITS } from '../backup-limits';
import { formatByteCount } from '../format-byte-count';
import type { BackupInProgress } from '../use-backup';

interface PartListProps {
  backup: BackupInProgress;
  onShare: (partIndex: number) => Promise<void>;
}

/** The share sheet closes alike on send and on cancel, so this never claims that a file was sent. */
export function PartList({ backup: { plan, sharedFiles }, onShare }: PartListProps): ReactElement {
  const { t, language } = useTranslation();
  const partCount = plan.parts.length;
  const missingFileCount = sharedFiles.reduce(
    (total, file) => total + (file?.missingFileCount ?? 0),
    0,
  );
  return (
    <Section label={t('backup.parts.label')}>
      {sharedFiles.includes(null) ? (
        <Notice
          title={t('backup.parts.splitTitle', { partCount })}
          message={t('backup.parts.splitMessage', {
            size: formatByteCount(PART_LIMITS.maxBytes, language),
          })}
        />
      ) : (
        <Notice
          tone="success"
          title={t('backup.parts.madeTitle')}
          message={t('backup.parts.madeMessage')}
        />
      )}
      {missingFileCount > 0 && (
        <Notice
          tone="warning"
          message={t('backup.missingFiles', getCountParameters(missingFileCount, language))}
        />
      )}
      <RowGroup>
        {plan.parts.map((part, index) => {
          const file = sharedFiles[index];
          const size = formatByteCount((file ?? part).byteCount, language);
          return (
            <Row
              key={index}
              icon={file ? 'checkmark' : 'archive'}
              iconTone={file ? 'success' : 'accent'}
              title={
                partCount === 1
                  ? t('backup.parts.single')
                  : t('backup.parts.part', { partNumber: index + 1, partCount })
              }
              subtitle={joinDetails(
                size,
                t(file ? 'backup.parts.shareAgain' : 'backup.parts.notShared'),
              )}
              onPress={() => onShare(index)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
