import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, Row, RowGroup, Section, StackScreen } from '@/components/ui';
import { isCalibrationOverdue } from '@/domain/calibration';
import { toLocalDate } from '@/domain/local-date';
import { getScaleAddress, type Scale } from '@/domain/scale';
import { joinDetails, preventLineBreaks } from '@/domain/text';
import { formatDate } from '@/i18n/format-date';
import { useTranslation } from '@/i18n/use-translation';

import { AddByAddressRow, AddWithoutAddressRow } from './components/add-scale-rows';
import { getAddressText, listKnownScales } from './known-scales';
import { getAddScaleRoute, getScaleDetailsRoute } from './scale-routes';
import { useCurrentTime } from './use-current-time';
import { useRememberedScales } from './use-remembered-scales';

function ScaleRow({ scale, today }: { scale: Scale; today: string }): ReactElement {
  const { t, language } = useTranslation();
  const { calibrationDueOn } = scale;
  const isOverdue = isCalibrationOverdue(calibrationDueOn, today);
  const calibration =
    calibrationDueOn === null
      ? t('scales.list.noCalibration')
      : t(isOverdue ? 'scales.list.calibrationExpired' : 'scales.list.calibrationDue', {
          date: preventLineBreaks(formatDate(parseISO(calibrationDueOn), 'shortDate', language)),
        });
  const icon = getScaleAddress(scale) ? 'wifi' : 'eye-outline';
  const identity = joinDetails(scale.serialNumber, getAddressText(scale) ?? t('scales.readByEye'));
  return (
    <Row
      icon={isOverdue ? 'warning' : icon}
      iconTone={isOverdue ? 'warning' : 'accent'}
      title={scale.name}
      subtitle={`${identity}\n${calibration}`}
      onPress={() => router.push(getScaleDetailsRoute(scale.id))}
    />
  );
}

export function ScaleListScreen(): ReactElement {
  const { t } = useTranslation();
  const scales = listKnownScales(useRememberedScales());
  const today = toLocalDate(useCurrentTime());

  return (
    <StackScreen title={t('scales.title')}>
      {scales.length === 0 ? (
        <EmptyState
          icon="scale-outline"
          title={t('scales.list.emptyTitle')}
          message={t('scales.list.emptyMessage')}
          action={{
            label: t('scales.addByAddress'),
            icon: 'add',
            onPress: () => router.push(getAddScaleRoute()),
          }}
          secondaryAction={{
            label: t('scales.listWithoutAddress'),
            onPress: () => router.push(getScaleDetailsRoute()),
          }}
        />
      ) : (
        <>
          <Section label={t('scales.list.heading')} footnote={t('scales.list.footnote')}>
            <RowGroup>
              {scales.map((scale) => (
                <ScaleRow key={scale.id} scale={scale} today={today} />
              ))}
            </RowGroup>
          </Section>
          <RowGroup>
            <AddByAddressRow />
            <AddWithoutAddressRow />
          </RowGroup>
        </>
      )}
    </StackScreen>
  );
}
