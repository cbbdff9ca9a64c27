import { getGroupPosition, type GroupPosition } from '@/components/ui';
import type { BrandGroup, TemplateEntry } from '@/domain/template-search';

export type ListItem =
  | { type: 'brand'; key: string; group: BrandGroup }
  | { type: 'emptyBrand'; key: string; brandId: string }
  | { type: 'template'; key: string; template: TemplateEntry; position: GroupPosition };

/** The key of a brand or a template is its id. */
export function buildListItems(groups: readonly BrandGroup[]): ListItem[] {
  const items: ListItem[] = [];
  for (const group of groups) {
    const { brand, templates } = group;
    items.push({ type: 'brand', key: brand.id, group });
    if (templates.length === 0) {
      items.push({ type: 'emptyBrand', key: `empty:${brand.id}`, brandId: brand.id });
    }
    templates.forEach((template, index) => {
      const position = getGroupPosition(index, templates.length);
      items.push({ type: 'template', key: template.id, template, position });
    });
  }
  return items;
}
