import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/i18n/use-translation';
import { sizes, spacing } from '@/theme';

import { Field, FieldBox, type FieldProps } from './field';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { Touchable, type PressHandler } from './touchable';

interface PickerFieldProps extends FieldProps {
  valueText: string | null;
  placeholder: string;
  icon: IconName;
  onPress: PressHandler;
  onClear?: PressHandler;
}

/** A field whose value is chosen in a picker. */
export function PickerField({
  valueText,
  placeholder,
  icon,
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const clearValue = valueText === null ? undefined : onClear;
  return (
    <Field {...fieldProps}>
      <FieldBox hasError={Boolean(fieldProps.error)}>
        <Touchable
          aria-label={fieldProps.label}
          aria-valuetext={valueText ?? placeholder}
          onPress={onPress}
          style={styles.target}
        >
          <Text tone={valueText === null ? 'tertiary' : 'primary'} style={styles.value}>
            {valueText ?? placeholder}
          </Text>
          {!clearValue && <Icon name={icon} size={18} tone="tertiary" />}
        </Touchable>
        {clearValue && (
          <IconButton
            icon="close-circle"
            iconSize={18}
            tone="tertiary"
            label={t('ui.clear', { label: fieldProps.label })}
            onPress={clearValue}
          />
        )}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1 },
});
