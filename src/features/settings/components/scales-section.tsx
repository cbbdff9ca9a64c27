import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row, RowGroup, Section } from '@/components/ui';
import { useTranslation } from '@/i18n/use-translation';

import { ChoiceSetting } from './choice-setting';

const STABILITY_SECONDS = [1, 2, 3, 4, 5];

export function ScalesSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section label={t('settings.weighing')}>
      <RowGroup>
        <Row
          icon="scale-outline"
          title={t('scales.title')}
          subtitle={t('scales.settingsHint')}
          onPress={() => router.push('/settings/scales')}
        />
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
