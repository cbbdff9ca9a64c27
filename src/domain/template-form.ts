import { resolveText, type Language, type LocalizedText } from './language';
import type { Template } from './template';
import { inheritCitation } from './template-citation';
import { convertTemplate } from './template-conversion';
import { createGearPoints, type StandardLabels } from './template-points';
import type { TemplateFormValues, ValidTemplateForm } from './template-validation';
import type { UnitSystem } from './units';

export function createBlankFormValues(
  brandId: string | null,
  unitSystem: UnitSystem,
  labels: StandardLabels,
): TemplateFormValues {
  return {
    brandId,
    model: '',
    unitSystem,
    gearType: 'tricycle',
    datumNote: '',
    levellingNote: '',
    points: createGearPoints('tricycle', labels),
    lemac: null,
    macLength: null,
    fwdLimit: null,
    aftLimit: null,
    limitBasis: 'emptyWeight',
    limitNote: '',
    maxTakeoffWeight: null,
    usableFuelVolume: null,
    usableFuelArm: null,
    unusableFuelWeight: null,
    unusableFuelArm: null,
  };
}

export function createFormValues(template: Template, language: Language): TemplateFormValues {
  return {
    brandId: template.brandId,
    model: resolveText(template.model, language),
    unitSystem: template.unitSystem,
    gearType: template.gearType,
    datumNote: resolveText(template.datumNote, language),
    levellingNote: resolveText(template.levellingNote, language),
    points: template.points.map(({ label, position, arm }) => ({
      label: resolveText(label, language),
      position,
      arm,
    })),
    lemac: template.lemac,
    macLength: template.macLength,
    fwdLimit: template.fwdLimit,
    aftLimit: template.aftLimit,
    limitBasis: template.limitBasis,
    limitNote: resolveText(template.limitNote, language),
    maxTakeoffWeight: template.maxTakeoffWeight,
    usableFuelVolume: template.usableFuelVolume,
    usableFuelArm: template.usableFuelArm,
    unusableFuelWeight: template.unusableFuelWeight,
    unusableFuelArm: template.unusableFuelArm,
  };
}

interface BuildContext {
  templateId: string;
  /** The template that was edited, if it has `templateId`, or else the one that was duplicated. */
  original: Template | null;
  /** The form keeps its figures in the units that it opened with, whichever units it shows. */
  storedUnitSystem: UnitSystem;
  language: Language;
  standardLabels: readonly LocalizedText[];
  createId: () => string;
  now: number;
}

export function buildUserTemplate(values: ValidTemplateForm, context: BuildContext): Template {
  const { templateId, original, language, now } = context;
  const edited = original?.id === templateId ? original : null;
  const knownLabels = [
    ...(original?.points.map(({ label }) => label) ?? []),
    ...context.standardLabels,
  ];

  /** Text that the user left as it was keeps its translations, for reports in other languages. */
  function restoreTranslations(text: string, candidates: readonly LocalizedText[]): LocalizedText {
    return candidates.find((candidate) => resolveText(candidate, language) === text) ?? text;
  }

  const template: Template = {
    ...values,
    id: templateId,
    key: null,
    isPredefined: false,
    isHidden: edited?.isHidden ?? false,
    unitSystem: context.storedUnitSystem,
    datumNote: restoreTranslations(values.datumNote, [original?.datumNote ?? '']),
    levellingNote: restoreTranslations(values.levellingNote, [original?.levellingNote ?? '']),
    limitNote: restoreTranslations(values.limitNote, [original?.limitNote ?? '']),
    points: values.points.map((point) => ({
      ...point,
      id: context.createId(),
      label: restoreTranslations(point.label, knownLabels),
    })),
    armBasis: null,
    sources: [],
    createdAt: edited?.createdAt ?? now,
    updatedAt: now,
  };
  return convertTemplate(
    original ? inheritCitation(template, original) : template,
    values.unitSystem,
  );
}
