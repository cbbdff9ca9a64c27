import type { LocalizedText } from '@/domain/language';
import type { PointPosition, TemplateSummary } from '@/domain/template';
import type { StandardLabels } from '@/domain/template-points';
import { joinDetails } from '@/domain/text';
import { formatUnitSymbols } from '@/domain/units';
import { getTranslator, type Translate } from '@/i18n/translate';

const WHEEL_POSITIONS = ['nose', 'tail', 'left', 'right'] satisfies PointPosition[];

export const LOCALIZED_STANDARD_LABELS: readonly LocalizedText[] = WHEEL_POSITIONS.map(
  (position) => ({
    en: getStandardLabels(getTranslator('en'))[position],
    fr: getStandardLabels(getTranslator('fr'))[position],
    tr: getStandardLabels(getTranslator('tr'))[position],
  }),
);

export function getStandardLabels(t: Translate): StandardLabels {
  return {
    nose: t('templates.standardLabel.nose'),
    tail: t('templates.standardLabel.tail'),
    left: t('templates.standardLabel.left'),
    right: t('templates.standardLabel.right'),
    other: '',
  };
}

/** For example "Tricycle · 3 points · lb, in". */
export function describeTemplate(
  template: Pick<TemplateSummary, 'gearType' | 'pointCount' | 'unitSystem'>,
  t: Translate,
): string {
  return joinDetails(
    t(`templates.gearType.${template.gearType}`),
    t('templates.pointCount', { count: template.pointCount }),
    formatUnitSymbols(template.unitSystem),
  );
}
