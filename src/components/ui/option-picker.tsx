import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n/use-translation';
import type { CloseDialog, PickerRequest } from '@/store/dialog';
import { spacing } from '@/theme';

import { EmptyState } from './empty-state';
import { Icon } from './icon';
import { buildPickerItems, type PickerItem } from './picker-items';
import { Row } from './row';
import { RowGroup } from './row-group';
import { SearchModal } from './search-modal';
import { SectionHeader } from './section';

interface OptionPickerProps {
  request: PickerRequest;
  close: CloseDialog;
}

export function OptionPicker({ request, close }: OptionPickerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');

  function renderItem({ item }: { item: PickerItem }): ReactElement {
    if (item.type === 'header') {
      return (
        <View style={styles.groupHeader}>
          {item.label !== undefined && <SectionHeader label={item.label} />}
        </View>
      );
    }
    const { option, position } = item;
    const isSelected = option.value === request.value;
    return (
      <RowGroup position={position}>
        <Row
          aria-selected={isSelected}
          title={option.label}
          subtitle={option.description}
          icon={option.icon}
          trailing={isSelected && <Icon name="checkmark" tone="accent" />}
          hasChevron={false}
          onPress={() => close(option.value)}
        />
      </RowGroup>
    );
  }

  return (
    <SearchModal
      title={request.title}
      searchPlaceholder={t('ui.search')}
      query={query}
      onQueryChange={setQuery}
      onClose={() => close(null)}
    >
      <FlashList
        data={buildPickerItems(request.options, query)}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: spacing.lg,
          paddingBottom: insets.bottom + spacing.lg,
        }}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            tone="neutral"
            title={t('ui.noMatches')}
            action={query ? { label: t('ui.showAll'), onPress: () => setQuery('') } : undefined}
          />
        }
      />
    </SearchModal>
  );
}

const styles = StyleSheet.create({
  groupHeader: { paddingTop: spacing.md },
});
