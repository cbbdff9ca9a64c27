import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/i18n/use-translation';
import { sizes, spacing, useTheme } from '@/theme';

import { FieldBox } from './field';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input } from './input';

interface SearchFieldProps {
  /** Also the label for screen readers. */
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ placeholder, value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldBox isFocused={isFocused} style={[styles.box, { backgroundColor: colors.subtleControl }]}>
      <Icon name="search" size={18} tone="tertiary" />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={(text) => onChange(text)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={18}
          tone="tertiary"
          label={t('ui.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: sizes.touchTarget, paddingLeft: spacing.md },
  input: { paddingHorizontal: spacing.sm },
});
