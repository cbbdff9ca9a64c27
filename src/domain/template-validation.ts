import { z } from 'zod';

import {
  GEAR_TYPES,
  LIMIT_BASES,
  MAX_POINT_COUNT,
  MIN_POINT_COUNT,
  POINT_POSITIONS,
  type TemplateSummary,
} from './template';
import { findTemplateByModel } from './template-names';
import {
  createNameSchema,
  createSearchKey,
  MAX_LINE_LENGTH,
  MAX_MODEL_LENGTH,
  MAX_NOTE_LENGTH,
} from './text';
import { UNIT_SYSTEMS } from './units';

// Messages are translation keys. A blank number is null, and unparseable text is NaN.

/** zod skips a rule across fields once a field is invalid; the form shows all errors at once. */
const RUN_ON_INVALID_FIELDS = { when: (): boolean => true };

const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH, 'common.tooLong');
const signedSchema = z.number().nullable();
const positiveSchema = z.number().positive('templates.errors.notPositive').nullable();

const pointSchema = z.object({
  label: createNameSchema(MAX_LINE_LENGTH),
  position: z.enum(POINT_POSITIONS),
  arm: signedSchema.pipe(z.number('templates.errors.armRequired')),
});

const pointsSchema = z
  .array(pointSchema)
  .min(MIN_POINT_COUNT)
  .max(MAX_POINT_COUNT)
  .superRefine((points, context) => {
    const labelKeys = points.map(({ label }) => createSearchKey(label));
    labelKeys.forEach((labelKey, index) => {
      if (labelKey === '' || labelKeys.indexOf(labelKey) === index) return;
      const message = 'templates.errors.labelExists';
      context.addIssue({ code: 'custom', path: [index, 'label'], message });
    });
  }, RUN_ON_INVALID_FIELDS);

const templateFormSchema = z
  .object({
    brandId: z.string().nullable().pipe(z.string('templates.errors.brandRequired')),
    model: createNameSchema(MAX_MODEL_LENGTH),
    unitSystem: z.enum(UNIT_SYSTEMS),
    gearType: z.enum(GEAR_TYPES),
    datumNote: noteSchema,
    levellingNote: noteSchema,
    points: pointsSchema,
    lemac: signedSchema,
    macLength: positiveSchema,
    fwdLimit: signedSchema,
    aftLimit: signedSchema,
    limitBasis: z.enum(LIMIT_BASES),
    limitNote: noteSchema,
    maxTakeoffWeight: positiveSchema,
    usableFuelVolume: positiveSchema,
    usableFuelArm: signedSchema,
    unusableFuelWeight: positiveSchema,
    unusableFuelArm: signedSchema,
  })
  .superRefine(({ fwdLimit, aftLimit }, context) => {
    if (fwdLimit !== null && aftLimit !== null && fwdLimit >= aftLimit) {
      const message = 'templates.errors.limitOrder';
      context.addIssue({ code: 'custom', path: ['fwdLimit'], message });
    }
  }, RUN_ON_INVALID_FIELDS);

export type TemplateFormValues = z.input<typeof templateFormSchema>;
export type ValidTemplateForm = z.output<typeof templateFormSchema>;
export type PointFormValues = TemplateFormValues['points'][number];

/** `templates` are all stored templates, and `templateId` is the one being saved. */
export function createTemplateFormSchema(
  templates: readonly TemplateSummary[],
  templateId: string,
): typeof templateFormSchema {
  const ownTemplates = templates.filter(({ id }) => id === templateId);
  return templateFormSchema.superRefine((values, context) => {
    // A template keeps its name even if a later catalogue has a model with the same one.
    if (findTemplateByModel(ownTemplates, values)) return;
    const existing = findTemplateByModel(templates, values);
    if (existing === undefined) return;
    const message = `templates.errors.${existing.isHidden ? 'hiddenModelExists' : 'modelExists'}`;
    context.addIssue({ code: 'custom', path: ['model'], message });
  }, RUN_ON_INVALID_FIELDS);
}
