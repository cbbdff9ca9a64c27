import { resolveText, type Language } from './language';
import type { Brand, TemplateSummary } from './template';
import { createSearchKey } from './text';

export interface TemplateEntry extends TemplateSummary {
  /** The model in the user's language. */
  name: string;
  searchKey: string;
}

export interface BrandGroup {
  brand: Brand;
  searchKey: string;
  templates: TemplateEntry[];
  /** Counts hidden templates too, and is not changed by a search. */
  totalTemplateCount: number;
}

const PUNCTUATION = /[-\u2010-\u2015'’.,/()]/g;
const DIGIT_RUN = /\d+/g;
const SORT_NUMBER_WIDTH = 10;

/** Ignores punctuation too, so that "pa28" finds "PA-28" and "vans" finds "Van's". */
function createMatchKey(text: string): string {
  return createSearchKey(text).replace(PUNCTUATION, '');
}

/** Orders "RV-7" before "RV-10". Precomputed keys avoid a native collator call per comparison. */
export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({
      item,
      key: createSearchKey(item.name).replace(DIGIT_RUN, (digits) =>
        digits.padStart(SORT_NUMBER_WIDTH, '0'),
      ),
    }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}

/** Sorts and folds the text once, so that a search only compares substrings. */
export function buildTemplateIndex(
  brands: readonly Brand[],
  templates: readonly TemplateSummary[],
  language: Language,
): BrandGroup[] {
  const entriesByBrandId = new Map(brands.map(({ id }): [string, TemplateEntry[]] => [id, []]));
  for (const template of templates) {
    const name = resolveText(template.model, language);
    const entry = { ...template, name, searchKey: createMatchKey(name) };
    entriesByBrandId.get(template.brandId)?.push(entry);
  }
  return sortByName(brands).map((brand) => {
    const entries = sortByName(entriesByBrandId.get(brand.id) ?? []);
    const searchKey = createMatchKey(brand.name);
    return { brand, searchKey, templates: entries, totalTemplateCount: entries.length };
  });
}

/**
 * Keeps the visible or the hidden templates whose brand and model hold every word of `query`.
 * A user's brand with no visible template stays listed, so that it can be renamed or deleted.
 */
export function searchTemplates(
  index: readonly BrandGroup[],
  query: string,
  visibility: 'visible' | 'hidden',
): BrandGroup[] {
  const words = createMatchKey(query).split(' ');
  const isHidden = visibility === 'hidden';
  return index.flatMap((group) => {
    const modelWords = words.filter((word) => !group.searchKey.includes(word));
    const templates = group.templates.filter(
      (template) =>
        template.isHidden === isHidden &&
        modelWords.every((word) => template.searchKey.includes(word)),
    );
    const isListedEmpty = !isHidden && !group.brand.isPredefined && modelWords.length === 0;
    return templates.length > 0 || isListedEmpty ? [{ ...group, templates }] : [];
  });
}
