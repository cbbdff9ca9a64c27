import type { z } from 'zod';

import { LANGUAGES, resolveText } from './language';
import type { Brand, TemplateSummary } from './template';
import { createNameSchema, createSearchKey, MAX_LINE_LENGTH, MAX_MODEL_LENGTH } from './text';

/** Names compare without case or accents. Messages are translation keys. */
export function createBrandNameSchema(otherBrands: readonly Brand[]): z.ZodString {
  const takenKeys = otherBrands.map(({ name }) => createSearchKey(name));
  return createNameSchema(MAX_LINE_LENGTH).refine(
    (name) => !takenKeys.includes(createSearchKey(name)),
    'templates.errors.brandExists',
  );
}

/** A predefined model is matched in every language. */
export function findTemplateByModel(
  templates: readonly TemplateSummary[],
  { brandId, model }: { brandId: string | null; model: string },
): TemplateSummary | undefined {
  const modelKey = createSearchKey(model);
  return templates.find(
    (template) =>
      template.brandId === brandId &&
      LANGUAGES.some(
        (language) => createSearchKey(resolveText(template.model, language)) === modelKey,
      ),
  );
}

/** The first free name of "Model (copy)", "Model (copy 2)" and so on, within the length limit. */
export function createCopyModel(
  templates: readonly TemplateSummary[],
  original: { brandId: string; model: string },
  copyWord: string,
): string {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? ` (${copyWord})` : ` (${copyWord} ${copyNumber})`;
    const model = appendNameSuffix(original.model, suffix);
    if (!findTemplateByModel(templates, { brandId: original.brandId, model })) return model;
  }
}

/** Shortens `name` where needed, so that the result is a valid model name. */
export function appendNameSuffix(name: string, suffix: string): string {
  return name.slice(0, MAX_MODEL_LENGTH - suffix.length).trimEnd() + suffix;
}
