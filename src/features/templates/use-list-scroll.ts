import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';

import type { BrandGroup } from '@/domain/template-search';

import type { ListItem } from './list-items';

function listIds(index: readonly BrandGroup[]): string[] {
  return index.flatMap(({ brand, templates }) => [brand.id, ...templates.map(({ id }) => id)]);
}

/** Scrolls to the top when `filterKey` changes, and to a brand or template when it is added. */
export function useListScroll(
  index: readonly BrandGroup[],
  items: readonly ListItem[],
  filterKey: string,
): RefObject<FlashListRef<ListItem> | null> {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const previousIndex = useRef(index);

  const scrollToAddedItem = useEffectEvent((knownIds: ReadonlySet<string>) => {
    const item = items.findLast(({ type, key }) => type !== 'emptyBrand' && !knownIds.has(key));
    if (item) listRef.current?.scrollToItem({ item, viewPosition: 0.5 });
  });

  useEffect(() => {
    scrollToAddedItem(new Set(listIds(previousIndex.current)));
    previousIndex.current = index;
  }, [index]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0 });
  }, [filterKey]);

  return listRef;
}
