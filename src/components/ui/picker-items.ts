import { createSearchKey } from '@/domain/text';
import type { PickerOption } from '@/store/dialog';

import type { GroupPosition } from './row-group';

export type PickerItem =
  | { type: 'header'; key: string; label: string | undefined }
  | { type: 'option'; key: string; option: PickerOption; position: GroupPosition };

/** Every word of `query` must occur in the option's group or label, without case or accents. */
function filterOptions(options: readonly PickerOption[], query: string): PickerOption[] {
  const words = createSearchKey(query).split(' ');
  return options.filter((option) => {
    const searchKey = createSearchKey(`${option.group ?? ''} ${option.label}`);
    return option.isPinned || words.every((word) => searchKey.includes(word));
  });
}

export function buildPickerItems(options: readonly PickerOption[], query: string): PickerItem[] {
  const matches = filterOptions(options, query);
  return matches.flatMap((option, index): PickerItem[] => {
    const isFirst = index === 0 || matches[index - 1]?.group !== option.group;
    const isLast = index === matches.length - 1 || matches[index + 1]?.group !== option.group;
    const key = `option:${option.group}:${option.value}`;
    if (!isFirst) return [{ type: 'option', key, option, position: isLast ? 'last' : 'middle' }];
    return [
      { type: 'header', key: `header:${key}`, label: option.group },
      { type: 'option', key, option, position: isLast ? 'only' : 'first' },
    ];
  });
}
