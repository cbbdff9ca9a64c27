import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { ANIMATION_DURATION_MS, radius, spacing, useTheme } from '@/theme';

import { TONE_ICONS } from './badge';
import { Icon } from './icon';
import { Text } from './text';
import type { ToastTone } from './toast';

interface ToastMessageProps {
  message: string;
  tone: ToastTone;
}

function ToastMessage({ message, tone }: ToastMessageProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.toast, { backgroundColor: colors.card, borderColor: colors[tone] }]}>
      <Icon name={TONE_ICONS[tone]} tone={tone} />
      <Text variant="secondaryStrong" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  message: ({
    props: { message, tone },
    isVisible,
  }: ToastConfigParams<Partial<ToastMessageProps>>) => (
    <View aria-hidden={!isVisible} style={styles.frame}>
      {message !== undefined && tone && <ToastMessage message={message} tone={tone} />}
    </View>
  ),
};

/** Below the header, so that a toast does not cover Back. */
const HEADER_CLEARANCE = 56;

/** Mounted once, as the last child of the root. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  return (
    <Toast
      // Without a default type, the library mounts its own blank, focusable toast.
      type="message"
      config={TOAST_CONFIG}
      topOffset={insets.top + HEADER_CLEARANCE}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.lg, maxWidth: '100%' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  message: { flexShrink: 1 },
});
