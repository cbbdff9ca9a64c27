import type { ReactElement } from 'react';

import { Row, RowGroup, Section } from '@/components/ui';
import { useTranslation } from '@/i18n/use-translation';

const STEPS = [
  { name: 'scales', icon: 'wifi' },
  { name: 'live', icon: 'pulse' },
  { name: 'result', icon: 'document-text-outline' },
] as const;

/** Introduces the flow, where there is no recent aircraft to offer. */
export function NextStepsSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section label={t('weighing.nextSteps.label')}>
      <RowGroup>
        {STEPS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            iconTone="neutral"
            title={t(`weighing.nextSteps.${name}.title`)}
            subtitle={t(`weighing.nextSteps.${name}.note`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
