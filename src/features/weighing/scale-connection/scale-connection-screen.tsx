import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button, RowGroup, Section, SwitchRow } from '@/components/ui';
import { resolveText } from '@/domain/language';
import { getScaleAddress } from '@/domain/scale';
import {
  disableManualEntry,
  enableManualEntry,
  findReadingScale,
  findUnassignedReadings,
  proposeAssignments,
} from '@/domain/scale-assignment';
import type { Weighing } from '@/domain/weighing';
import { setStep } from '@/domain/weighing-transitions';
import { PermissionNotice } from '@/features/scales/components/permission-notice';
import { listKnownScales } from '@/features/scales/known-scales';
import { useRememberedScales } from '@/features/scales/use-remembered-scales';
import { useScaleConnections } from '@/features/scales/use-scale-connections';
import { useScaleDiscovery } from '@/features/scales/use-scale-discovery';
import { useTranslation } from '@/i18n/use-translation';

import { StepScreen } from '../components/step-screen';
import { WeighingLoader, type WeighingProps } from '../components/weighing-loader';
import { useKeepAwakeWhileFocused } from '../use-keep-awake-while-focused';
import { useWeighingFormat } from '../use-weighing-format';
import { getStepRoute } from '../weighing-routes';
import { AssignmentDialog } from './assignment-dialog';
import { CalibrationNotices } from './calibration-notices';
import { NoScalesNotice } from './no-scales-notice';
import { OtherScalesSection } from './other-scales-section';
import { PointRow } from './point-row';
import { useChangeAssignment } from './use-change-assignment';

export function ScaleConnectionScreen(): ReactElement {
  return <WeighingLoader content={ScaleConnection} />;
}

function ScaleConnection({ weighing: storedWeighing }: WeighingProps): ReactElement {
  const { t, language } = useTranslation();
  const { foundScales, announcedIds, isPermissionDenied } = useScaleDiscovery();
  const scales = listKnownScales(useRememberedScales(), foundScales);
  const changeAssignment = useChangeAssignment(storedWeighing.id, scales);
  const format = useWeighingFormat(storedWeighing);
  const [openReadingId, setOpenReadingId] = useState<string | null>(null);

  // The fallback is stored only by Start weighing, so that granting the permission undoes it.
  const applyFallback = (draft: Weighing): Weighing =>
    isPermissionDenied ? enableManualEntry(draft) : draft;
  const weighing = applyFallback(proposeAssignments(storedWeighing, scales));
  const { readings } = weighing;
  const isManualEntry = readings.every(({ source }) => source === 'manual');
  const unassignedReadings = findUnassignedReadings(weighing, scales);
  const [nextReading] = unassignedReadings;
  const openReading = readings.find(({ id }) => id === openReadingId);

  const wifiScaleIds = isManualEntry ? [] : scales.filter(getScaleAddress).map(({ id }) => id);
  // Scales connect one at a time, so those that are probably switched off go last.
  const expectedIds = [...readings.map(({ scaleId }) => scaleId), ...announcedIds];
  useScaleConnections([
    ...wifiScaleIds.filter((id) => expectedIds.includes(id)),
    ...wifiScaleIds.filter((id) => !expectedIds.includes(id)),
  ]);

  useKeepAwakeWhileFocused();

  async function startWeighing(): Promise<void> {
    await changeAssignment((draft) => setStep(applyFallback(draft), 'live'));
    router.push(getStepRoute(weighing.id, 'live'));
  }

  return (
    <StepScreen
      weighing={weighing}
      step="scales"
      title={t('scales.title')}
      footerHint={
        nextReading &&
        t('scales.connection.startHint', { point: resolveText(nextReading.pointLabel, language) })
      }
      footer={
        <Button
          label={t('scales.connection.start')}
          isDisabled={nextReading !== undefined}
          onPress={startWeighing}
        />
      }
    >
      {isPermissionDenied && <PermissionNotice />}
      {!isManualEntry && (
        <NoScalesNotice
          scaleIds={wifiScaleIds}
          hasUnidentifiedScale={scales.some(
            ({ id, protocol }) => protocol === null && announcedIds.includes(id),
          )}
          onEnterManually={() => changeAssignment(enableManualEntry)}
        />
      )}
      <Section
        label={t('templates.sections.points')}
        trailingText={
          isManualEntry
            ? undefined
            : t('scales.connection.assignedCount', {
                assigned: readings.length - unassignedReadings.length,
                total: readings.length,
              })
        }
        footnote={isManualEntry ? t('scales.connection.manualFootnote') : undefined}
      >
        <RowGroup>
          {readings.map((reading) => (
            <PointRow
              key={reading.id}
              reading={reading}
              scale={findReadingScale(reading, scales)}
              format={format}
              onPress={() => setOpenReadingId(reading.id)}
            />
          ))}
        </RowGroup>
        <CalibrationNotices weighing={weighing} scales={scales} />
      </Section>
      {!isManualEntry && (
        <OtherScalesSection
          weighing={weighing}
          scales={scales}
          announcedIds={announcedIds}
          onChange={changeAssignment}
        />
      )}
      <RowGroup>
        <SwitchRow
          title={t('scales.connection.manualEntry')}
          subtitle={t('scales.connection.manualEntryHint')}
          value={isManualEntry}
          isDisabled={isPermissionDenied}
          onChange={(isOn) => changeAssignment(isOn ? enableManualEntry : disableManualEntry)}
        />
      </RowGroup>
      {openReading && (
        <AssignmentDialog
          weighing={weighing}
          reading={openReading}
          scales={scales}
          canUseWifi={!isManualEntry}
          onChange={changeAssignment}
          onClose={() => setOpenReadingId(null)}
        />
      )}
    </StepScreen>
  );
}
