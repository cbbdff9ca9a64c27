import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n/use-translation';
import { spacing, useTheme } from '@/theme';

import { IconButton } from './icon-button';
import { ModalLayer } from './modal-layer';
import { ScreenHeader } from './screen-header';
import { SearchField } from './search-field';

interface SearchModalProps {
  title: string;
  searchPlaceholder: string;
  query: string;
  onQueryChange: (query: string) => void;
  onClose: () => void;
  /** The list of results, which adds its own bottom inset. */
  children: ReactNode;
}

/** A full-screen modal with a search field, open while it is mounted. */
export function SearchModal({
  title,
  searchPlaceholder,
  query,
  onQueryChange,
  onClose,
  children,
}: SearchModalProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer backgroundColor={colors.background} onClose={onClose}>
      <View style={{ paddingTop: insets.top }}>
        <ScreenHeader
          title={title}
          leading={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
        />
        <View style={styles.search}>
          <SearchField placeholder={searchPlaceholder} value={query} onChange={onQueryChange} />
        </View>
      </View>
      {children}
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
