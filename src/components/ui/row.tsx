import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityProps } from 'react-native';

import { spacing, useTheme, type Tone } from '@/theme';

import { Icon, IconSquare, type IconName } from './icon';
import { Text, type TextTone } from './text';
import { Touchable, type PressHandler } from './touchable';

const MIN_TITLES_WIDTH = 104;
/** In a narrower window, a row with trailing content gives the chevron's width to its titles. */
const MIN_WINDOW_WIDTH_FOR_CHEVRON = 360;

export interface RowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  titleTone?: TextTone;
  icon?: IconName;
  iconTone?: Tone;

  /** Stacked at the end of the row. A row with `onPress` must not hold another control. */
  trailing?: ReactNode;
  onPress?: PressHandler;
  /** Defaults to true for a row with `onPress`. */
  hasChevron?: boolean;
  isDisabled?: boolean;
}

/** Belongs in a `RowGroup`. */
export function Row({
  title,
  subtitle,
  titleTone,
  icon,
  iconTone,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  isDisabled = false,
  ...accessibilityProps
}: RowProps): ReactElement {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isChevronShown = hasChevron && (!trailing || width >= MIN_WINDOW_WIDTH_FOR_CHEVRON);
  const style = [styles.row, { backgroundColor: colors.card, borderTopColor: colors.border }];
  const content = (
    <>
      {icon && <IconSquare name={icon} tone={isDisabled ? 'neutral' : iconTone} />}
      <View style={styles.body}>
        <View style={[styles.titles, { flexBasis: MIN_TITLES_WIDTH * fontScale }]}>
          <Text variant="bodyStrong" tone={isDisabled ? 'tertiary' : titleTone}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" tone="tertiary">
              {subtitle}
            </Text>
          ) : null}
        </View>

        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {isChevronShown && <Icon name="chevron-forward" size={16} tone="tertiary" />}
    </>
  );

  if (!onPress) {
    return (
      <View style={style} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      style={style}
      pressedStyle={{ backgroundColor: colors.control }}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    borderTopWidth: 1,
  },
  // Trailing content wraps under the titles before they are squeezed below their minimum width.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  titles: { flexGrow: 1, flexShrink: 1, gap: 2 },

  trailing: { alignItems: 'flex-end', gap: 2, maxWidth: '100%' },
});
