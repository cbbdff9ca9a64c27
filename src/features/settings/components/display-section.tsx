import type { ReactElement } from 'react';

import { RowGroup, Section } from '@/components/ui';
import { LANGUAGE_NAMES, LANGUAGES } from '@/domain/language';
import { APPEARANCES } from '@/domain/settings';
import { useTranslation } from '@/i18n/use-translation';

import { ChoiceSetting } from './choice-setting';

export function DisplaySection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section label={t('settings.display')}>
      <RowGroup>
        <ChoiceSetting
          name="language"
          icon="language"
          title={t('settings.language.title')}
          subtitle={t('settings.language.subtitle')}
          values={LANGUAGES}
          getLabel={(language) => LANGUAGE_NAMES[language]}
        />
        <ChoiceSetting
          name="appearance"
          icon="contrast"
          title={t('settings.appearance.title')}
          values={APPEARANCES}
          getLabel={(appearance) => t(`settings.appearance.${appearance}`)}
        />
      </RowGroup>
    </Section>
  );
}
