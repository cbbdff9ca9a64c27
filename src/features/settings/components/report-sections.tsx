import type { ReactElement } from 'react';

import { RowBlock, RowGroup, Section } from '@/components/ui';
import { PAPER_SIZES } from '@/domain/settings';
import { useTranslation } from '@/i18n/use-translation';

import { ChoiceSetting } from './choice-setting';
import { LogoSetting } from './logo-setting';
import { TextSetting } from './text-setting';

export function ReportSections(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Section label={t('settings.report')}>
        <RowGroup>
          <RowBlock>
            <TextSetting name="companyName" label={t('settings.companyName')} />
            <LogoSetting />
          </RowBlock>
          <ChoiceSetting
            name="paperSize"
            icon="document-outline"
            title={t('settings.paperSize.title')}
            values={PAPER_SIZES}
            getLabel={(paperSize) => t(`settings.paperSize.${paperSize}`)}
          />
        </RowGroup>
      </Section>
      <Section label={t('settings.signature')} footnote={t('settings.reportFootnote')}>
        <RowGroup>
          <RowBlock>
            <TextSetting name="signerName" label={t('settings.signerName')} />
            <TextSetting
              name="signerLicenceNumber"
              label={t('settings.licenceNumber')}
              autoCapitalize="characters"
            />
          </RowBlock>
        </RowGroup>
      </Section>
    </>
  );
}
