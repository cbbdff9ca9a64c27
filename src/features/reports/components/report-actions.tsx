import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row, RowGroup } from '@/components/ui';
import { findTemplate } from '@/db/repositories/templates';
import { insertWeighing } from '@/db/repositories/weighings';
import { useDatabaseMutation } from '@/db/use-database-mutation';
import { duplicateWeighing } from '@/domain/create-weighing';
import type { SavedReport } from '@/domain/report';
import type { UnitSystem } from '@/domain/units';
import { useTranslation } from '@/i18n/use-translation';
import { useServices } from '@/services/services-context';
import { useSettings } from '@/store/settings';

import { IssueCopyRow } from './issue-copy-row';

interface ReportActionsProps {
  savedReport: SavedReport;
  /** The units on screen, which a copy starts from. */
  unitSystem: UnitSystem;
  onDelete: () => Promise<void>;
}

export function ReportActions({
  savedReport,
  unitSystem,
  onDelete,
}: ReportActionsProps): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { weighing } = savedReport;
  const duplication = useDatabaseMutation(['weighings'], (database) => {
    const context = { createId, now: Date.now(), unitSystem: useSettings.getState().unitSystem };
    const draft = duplicateWeighing(weighing, findTemplate(database, weighing.templateId), context);
    insertWeighing(database, draft);
    return draft.id;
  });

  async function startDuplicate(): Promise<void> {
    const id = await duplication.mutateAsync();
    router.push({ pathname: '/weighing/[id]/details', params: { id } });
  }

  return (
    <RowGroup>
      <IssueCopyRow savedReport={savedReport} unitSystem={unitSystem} />
      <Row
        icon="copy-outline"
        title={t('reports.duplicate.title')}
        subtitle={t('reports.duplicate.subtitle')}
        onPress={startDuplicate}
      />
      <Row
        icon="trash-outline"
        iconTone="danger"
        title={t('reports.delete.action')}
        titleTone="danger"
        hasChevron={false}
        onPress={onDelete}
      />
    </RowGroup>
  );
}
