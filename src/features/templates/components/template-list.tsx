import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, IconButton, Row, RowGroup, SectionHeader } from '@/components/ui';
import { searchTemplates, type BrandGroup, type TemplateEntry } from '@/domain/template-search';
import { useTranslation } from '@/i18n/use-translation';
import { spacing } from '@/theme';

import { buildListItems, type ListItem } from '../list-items';
import { getNewTemplateRoute } from '../template-routes';
import { useListScroll } from '../use-list-scroll';

interface TemplateListProps {
  index: readonly BrandGroup[];
  query: string;
  visibility: 'visible' | 'hidden';
  renderRow: (template: TemplateEntry) => ReactElement;
  /** Adds a menu to the header of each user brand. */
  onOpenBrandMenu?: (group: BrandGroup) => Promise<void>;
  bottomInset?: number;
}

export function TemplateList({
  index,
  query,
  visibility,
  renderRow,
  onOpenBrandMenu,
  bottomInset = 0,
}: TemplateListProps): ReactElement {
  const { t } = useTranslation();
  const items = buildListItems(searchTemplates(index, query, visibility));
  const listRef = useListScroll(index, items, `${visibility}:${query}`);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    switch (item.type) {
      case 'template':
        return <RowGroup position={item.position}>{renderRow(item.template)}</RowGroup>;
      case 'emptyBrand':
        return (
          <RowGroup>
            <Row
              icon="add"
              title={t('templates.list.firstTemplate')}
              titleTone="accent"
              onPress={() => router.push(getNewTemplateRoute({ brandId: item.brandId }))}
            />
          </RowGroup>
        );
      case 'brand': {
        const { brand, templates } = item.group;
        return (
          <View style={styles.header}>
            <View style={styles.headerText}>
              <SectionHeader
                // A maker's name keeps its own capitals: Turkish rules would give "PİPER".
                label={brand.isPredefined ? brand.name.toUpperCase() : brand.name}
                trailingText={String(templates.length)}
              />
            </View>
            {onOpenBrandMenu && !brand.isPredefined && (
              <IconButton
                icon="ellipsis-horizontal"
                iconSize={18}
                tone="accent"
                label={t('templates.actions.more', { name: brand.name })}
                onPress={() => onOpenBrandMenu(item.group)}
              />
            )}
          </View>
        );
      }
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) =>
        item.type === 'template' && !item.template.isPredefined ? 'userTemplate' : item.type
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingBottom: bottomInset + spacing.xl,
      }}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          tone="neutral"
          title={t('templates.list.noMatches')}
          message={t('templates.list.noMatchesMessage')}
          action={{
            label: t('templates.newTemplate'),
            icon: 'add',
            onPress: () => router.push(getNewTemplateRoute()),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingTop: spacing.sm },
  headerText: { flex: 1 },
});
