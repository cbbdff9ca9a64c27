import { router, useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n/use-translation';
import { spacing, typography, useTheme } from '@/theme';

import { IconButton } from './icon-button';
import { StepProgress, type StepProgressProps } from './progress-bar';
import { ScreenBody, type ScreenBodyProps } from './screen-body';
import { ScreenHeader } from './screen-header';
import { Text, type TextTone } from './text';
import { TouchBlocker } from './touch-blocker';
import type { PressHandler } from './touchable';

interface StackScreenProps extends ScreenBodyProps {
  title: string;
  /** Defaults to `navigateBack`. */
  onBack?: PressHandler;
  /** An `IconButton` or a `UnitSwitch`. */
  headerAction?: ReactNode;
  step?: StepProgressProps;
  /** A `Button` or a `ButtonRow`, fixed above the keyboard. */
  footer?: ReactNode;
  /** A line above the footer's buttons, such as why the action is disabled. */
  footerHint?: string;
  footerHintTone?: TextTone;
}

/** A screen that was opened by a link has nothing beneath it, and returns to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function StackScreen({
  title,
  onBack = navigateBack,
  headerAction,
  step,
  footer,
  footerHint,
  footerHintTone = 'tertiary',
  ...bodyProps
}: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = Math.max(insets.bottom, spacing.md);
  // The keyboard covers the home indicator, so the footer needs no inset above it.
  const keyboardOverlap = bottomInset - spacing.md;

  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      <ScreenHeader
        title={title}
        leading={<IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
        trailing={headerAction}
      />
      {step && <StepProgress {...step} />}
      <ScreenBody
        paddingTop={step ? spacing.xs : spacing.sm}
        paddingBottom={spacing.lg + (footer ? 0 : bottomInset)}
        footerHeight={footer ? footerHeight - keyboardOverlap : 0}
        {...bodyProps}
      />
      {footer ? (
        <KeyboardStickyView offset={{ opened: keyboardOverlap }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              {
                backgroundColor: colors.background,
                borderTopColor: colors.border,
                paddingBottom: bottomInset,
              },
            ]}
          >
            {footerHint ? (
              <Text
                aria-live="polite"
                maxFontSizeMultiplier={typography.caption.maxFontScale}
                variant="secondary"
                tone={footerHintTone}
                align="center"
              >
                {footerHint}
              </Text>
            ) : null}
            {footer}
            {isFocused && <TouchBlocker />}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
