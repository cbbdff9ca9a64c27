import type { ReactElement } from 'react';

import { RowGroup, Section, Stat, StatRow } from '@/components/ui';
import { formatPercentMac, formatQuantity } from '@/domain/format-quantity';
import { joinDetails } from '@/domain/text';
import { getUnitSymbol, UNIT_SYSTEMS } from '@/domain/units';
import { useTranslation } from '@/i18n/use-translation';
import { useFigureFormat } from '@/store/use-figure-format';

import { ChoiceSetting } from './choice-setting';

const LISTED_QUANTITIES = ['weight', 'length', 'volume'] as const;
const DECIMAL_PLACES = [0, 1, 2];
const METRIC_EXAMPLE = { weight: 752.36, cgLength: 968.4, percentMac: 20.78 };

export function FiguresSection(): ReactElement {
  const { t } = useTranslation();
  const format = useFigureFormat('metric');
  const unitSymbols = joinDetails(
    ...LISTED_QUANTITIES.map((quantity) => getUnitSymbol(quantity, format.displayUnitSystem)),
  );

  return (
    <Section label={t('settings.figures')}>
      <RowGroup>
        <ChoiceSetting
          name="unitSystem"
          icon="swap-horizontal"
          title={t('settings.units')}
          subtitle={unitSymbols}
          values={UNIT_SYSTEMS}
          getLabel={(unitSystem) => t(`common.unitSystem.${unitSystem}`)}
        />
        <ChoiceSetting
          name="decimals"
          icon="calculator-outline"
          title={t('settings.decimals.title')}
          subtitle={t('settings.decimals.subtitle')}
          values={DECIMAL_PLACES}
          getLabel={String}
        >
          <StatRow>
            <Stat
              label={t('balance.weight')}
              {...formatQuantity(METRIC_EXAMPLE.weight, 'weight', format)}
            />
            <Stat
              label={t('balance.cg')}
              {...formatQuantity(METRIC_EXAMPLE.cgLength, 'length', format)}
            />
            <Stat
              label={t('balance.percentMac')}
              value={formatPercentMac(METRIC_EXAMPLE.percentMac, format)}
            />
          </StatRow>
        </ChoiceSetting>
      </RowGroup>
    </Section>
  );
}
