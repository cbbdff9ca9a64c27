import type { ReactElement } from 'react';

import { Row, RowGroup, Section } from '@/components/ui';
import { listRecentAircraft } from '@/db/repositories/recent-aircraft';
import { useDatabaseQuery } from '@/db/use-database-query';
import { getAircraftName } from '@/domain/template';
import { joinDetails, preventLineBreaks } from '@/domain/text';
import type { Weighing } from '@/domain/weighing';
import { formatDate } from '@/i18n/format-date';
import { useTranslation } from '@/i18n/use-translation';

import { NextStepsSection } from './next-steps-section';

interface RecentAircraftSectionProps {
  /** Narrows the list as the user types. */
  registration: string;
  onSelect: (lastWeighing: Weighing) => unknown;
}

export function RecentAircraftSection({
  registration,
  onSelect,
}: RecentAircraftSectionProps): ReactElement {
  const { t, language } = useTranslation();
  const lastWeighings = useDatabaseQuery(['reports', 'recentAircraft', registration], (database) =>
    listRecentAircraft(database, registration),
  );
  if (lastWeighings.length === 0) return <NextStepsSection />;

  return (
    <Section
      label={t('weighing.details.recentAircraft')}
      footnote={t('weighing.details.recentAircraftNote')}
    >
      <RowGroup>
        {lastWeighings.map((weighing) => (
          <Row
            key={weighing.id}
            icon="airplane-outline"
            title={weighing.registration}
            subtitle={joinDetails(
              getAircraftName(weighing.templateSnapshot, language),
              preventLineBreaks(formatDate(weighing.performedAt, 'shortDate', language)),
            )}
            onPress={() => onSelect(weighing)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
