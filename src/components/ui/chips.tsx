import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTranslation } from '@/i18n/use-translation';
import { getToneColors, sizes, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from './icon';
import { RadioGroup, type ChoiceProps } from './radio-group';
import { Text } from './text';
import { Touchable, type PressHandler } from './touchable';

interface PillProps {
  label: string;
  isActive: boolean;
  /** The fill while inactive. */
  surface: 'card' | 'control';
  leadingIcon?: IconName;
  trailingIcon?: IconName;
}

function Pill({ label, isActive, surface, leadingIcon, trailingIcon }: PillProps): ReactElement {
  const { colors } = useTheme();
  const tone = isActive ? 'accent' : 'secondary';
  const pillColors = isActive
    ? { backgroundColor: getToneColors(colors, 'accent').tint, borderColor: colors.accent }
    : { backgroundColor: colors[surface], borderColor: colors.border };
  return (
    <View style={[styles.pill, pillColors]}>
      {leadingIcon && <Icon name={leadingIcon} size={14} tone={tone} />}
      <Text variant="secondaryStrong" tone={tone} align="center" style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} tone={tone} />}
    </View>
  );
}

/** A wrapping line of chips. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

/** Gives two equal columns on a phone, so that no choice wraps alone or moves with its tick. */
const MIN_CHOICE_WIDTH = 120;

export function ChoiceChips<Value extends string | number>(
  props: ChoiceProps<Value>,
): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <RadioGroup
      {...props}
      groupStyle={styles.row}
      optionStyle={[styles.target, { flexGrow: 1, flexBasis: MIN_CHOICE_WIDTH * fontScale }]}
      renderOption={(label, isSelected) => (
        <Pill
          label={label}
          isActive={isSelected}
          surface="control"
          leadingIcon={isSelected ? 'checkmark' : undefined}
        />
      )}
    />
  );
}

interface FilterChipProps {
  label: string;
  isActive: boolean;
  onPress: PressHandler;
  /** Adds a × to the chip while it is active. */
  onClear?: PressHandler;
}

export function FilterChip({ label, isActive, onPress, onClear }: FilterChipProps): ReactElement {
  const { t } = useTranslation();
  const clearFilter = isActive ? onClear : undefined;
  return (
    <View style={styles.filter}>
      <Touchable
        aria-label={label}
        aria-selected={isActive}
        onPress={onPress}
        style={styles.target}
      >
        <Pill
          label={label}
          isActive={isActive}
          surface="card"
          trailingIcon={clearFilter ? 'close' : 'chevron-down'}
        />
      </Touchable>
      {clearFilter && (
        <Touchable
          aria-label={t('ui.clear', { label })}
          onPress={clearFilter}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const PILL_HEIGHT = 36;
const TARGET_PADDING = (sizes.touchTarget - PILL_HEIGHT) / 2;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -TARGET_PADDING,
  },
  target: { minWidth: sizes.touchTarget, maxWidth: '100%', paddingVertical: TARGET_PADDING },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: PILL_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: PILL_HEIGHT / 2,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  filter: { maxWidth: '100%' },
  clear: { position: 'absolute', top: 0, right: 0, bottom: 0, width: sizes.touchTarget },
});
