import type { ReactElement } from 'react';

import {
  Button,
  navigateBack,
  Notice,
  RowGroup,
  Section,
  StackScreen,
  Text,
} from '@/components/ui';
import { getCountParameters } from '@/i18n/count-parameters';
import { useTranslation } from '@/i18n/use-translation';

import type { RestoredBackup } from '../use-restore';
import { CountRow } from './count-row';
import { HeadlineCard } from './headline-card';

interface OutcomeScreenProps {
  backup: RestoredBackup;
  onPickAnother: () => Promise<void>;
}

export function OutcomeScreen({ backup, onPickAnother }: OutcomeScreenProps): ReactElement {
  const { t, language } = useTranslation();
  const { summary, result, settingsOutcome } = backup;
  const { partNumber, partCount } = summary;
  const { sharedNumberCount, renamedTemplateCount } = result;
  const counts = [
    ['reports', result.reportCount],
    ['unfinishedWeighings', result.unfinishedWeighingCount],
    ['templates', result.templateCount],
    ['scales', result.scaleCount],
    ['files', result.fileCount],
  ] as const;
  const changedCounts = counts.filter(([, count]) => count > 0);
  const hasChanges = changedCounts.length > 0;
  return (
    <StackScreen
      title={t('backup.restore.title')}
      footer={<Button label={t('common.done')} onPress={navigateBack} />}
    >
      <HeadlineCard
        icon="checkmark-circle"
        tone="success"
        label={t('backup.outcome.label')}
        headline={t(hasChanges ? 'backup.outcome.restored' : 'backup.outcome.nothingNew')}
      >
        <Text
          aria-live="polite"
          variant="secondary"
          tone={settingsOutcome === 'failed' ? 'danger' : 'secondary'}
        >
          {t(`backup.outcome.settings.${settingsOutcome}`)}
        </Text>
      </HeadlineCard>
      {partCount > 1 && (
        <Notice
          title={t('backup.parts.part', { partNumber, partCount })}
          message={t('backup.summary.otherParts')}
          actions={[{ label: t('backup.outcome.nextPart'), onPress: onPickAnother }]}
        />
      )}
      {sharedNumberCount > 0 && (
        <Notice
          tone="warning"
          message={t(
            'backup.outcome.sharedNumbers',
            getCountParameters(sharedNumberCount, language),
          )}
        />
      )}
      {renamedTemplateCount > 0 && (
        <Notice
          message={t(
            'backup.outcome.renamedTemplates',
            getCountParameters(renamedTemplateCount, language),
          )}
        />
      )}
      {hasChanges && (
        <Section label={t('backup.outcome.changes')}>
          <RowGroup>
            {changedCounts.map(([kind, count]) => (
              <CountRow key={kind} kind={kind} count={count} />
            ))}
          </RowGroup>
        </Section>
      )}
    </StackScreen>
  );
}
