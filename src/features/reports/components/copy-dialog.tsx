import { useState, type ReactElement } from 'react';

import { Button, ButtonRow, Dialog, SegmentedControl } from '@/components/ui';
import { LANGUAGE_NAMES, LANGUAGES } from '@/domain/language';
import { UNIT_SYSTEMS } from '@/domain/units';
import { useTranslation } from '@/i18n/use-translation';

import type { PdfDestination } from '../use-send-pdf';
import type { CopyPresentation } from '../write-report-copy';

interface CopyDialogProps {
  initialPresentation: CopyPresentation;
  onIssue: (presentation: CopyPresentation, destination: PdfDestination) => Promise<void>;
  onClose: () => void;
}

export function CopyDialog({
  initialPresentation,
  onIssue,
  onClose,
}: CopyDialogProps): ReactElement {
  const { t } = useTranslation();
  const [language, setLanguage] = useState(initialPresentation.language);
  const [unitSystem, setUnitSystem] = useState(initialPresentation.unitSystem);
  return (
    <Dialog
      title={t('reports.copy.title')}
      message={t('reports.copy.message')}
      onClose={onClose}
      footer={
        <>
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('reports.copy.print')}
              onPress={() => onIssue({ language, unitSystem }, 'print')}
            />
            <Button
              label={t('reports.copy.share')}
              onPress={() => onIssue({ language, unitSystem }, 'share')}
            />
          </ButtonRow>
          <Button variant="text" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <SegmentedControl
        label={t('settings.language.title')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={language}
        onChange={setLanguage}
      />
      <SegmentedControl
        label={t('reports.copy.units')}
        options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`common.unitSystem.${value}`) }))}
        value={unitSystem}
        onChange={setUnitSystem}
      />
    </Dialog>
  );
}
