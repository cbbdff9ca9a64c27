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
  children: ReactNode;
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
  useLayoutEffect(() => swipeableRef.current?.reset(), [itemId]);

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={() => (
        <Touchable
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
      {children}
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
