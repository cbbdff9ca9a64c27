import { useRecyclingState } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, Text, Touchable } from '@/components/ui';
import { useTranslation } from '@/i18n/use-translation';
import { spacing, useTheme } from '@/theme';

interface SwipeToDeleteProps {
  /** The list recycles rows, so an open row closes when this changes. */
  itemId: string;
  accessibilityLabel: string;
  onDelete: () => Promise<void>;
  /** `isRevealed` is true from the start of a swipe, whose end must not count as a press. */
  children: (isRevealed: boolean) => ReactNode;
}

export function SwipeToDelete({
  itemId,
  accessibilityLabel,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [itemId]);
  useLayoutEffect(() => swipeableRef.current?.reset(), [itemId]);

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={() => (
        <Touchable
          aria-hidden={!isRevealed}
          aria-label={accessibilityLabel}
          onPress={() => {
            swipeableRef.current?.close();
            return onDelete();
          }}
          style={[styles.action, { backgroundColor: colors.danger }]}
        >
          <Icon name="trash" tone="onAccent" />
          <Text variant="caption" tone="onAccent">
            {t('common.delete')}
          </Text>
        </Touchable>
      )}
    >
      {children(isRevealed)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
});
