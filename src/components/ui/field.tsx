import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, sizes, spacing, useTheme } from '@/theme';

import { Icon } from './icon';
import { Text } from './text';

export interface FieldProps {
  label: string;
  /** Leaves `label` to screen readers, where a heading or a tile already shows it. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <View style={styles.errorIcon}>
        <Icon name="alert-circle" size={14} tone="danger" />
      </View>
      <Text variant="secondary" tone="danger" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="secondaryStrong" tone="secondary">
          {label}
        </Text>
      )}
      {children}
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? (
        <Text variant="secondary" tone="tertiary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface FieldBoxProps {
  hasError?: boolean;
  isFocused?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The filled box around an input and its accessories. */
export function FieldBox({ hasError, isFocused, style, children }: FieldBoxProps): ReactElement {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.accent : 'transparent';
  const borderColor = hasError ? colors.danger : validBorderColor;
  return (
    <View style={[styles.box, { backgroundColor: colors.control, borderColor }, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorIcon: { paddingTop: 2 },
  errorText: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.field,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
