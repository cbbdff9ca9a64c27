import type { ReactElement } from 'react';

import { RowGroup, Section } from '@/components/ui';
import { useTranslation } from '@/i18n/use-translation';

import { ChoiceSetting } from './choice-setting';

const STABILITY_SECONDS = [1, 2, 3, 4, 5];

export function ScalesSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section label={t('settings.weighing')}>
      <RowGroup>
        <ChoiceSetting
          name="stabilitySeconds"
          icon="pulse"
          title={t('settings.stability.title')}
          subtitle={t('settings.stability.subtitle')}
          values={STABILITY_SECONDS}
          getLabel={(seconds) => t('settings.stability.seconds', { seconds })}
        />
      </RowGroup>
    </Section>
  );
}
