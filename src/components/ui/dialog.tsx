import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n/use-translation';
import { radius, spacing, useTheme } from '@/theme';

import { Button, ButtonRow } from './button';
import { ModalLayer } from './modal-layer';
import { Text } from './text';
import type { PressHandler } from './touchable';

interface DialogProps {
  title: string;
  message?: string;
  onClose: () => void;
  /** Pass false when the dialog holds typed text, which a stray tap must not discard. */
  closesOnBackdropPress?: boolean;
  /** The buttons, which stay in view while the content scrolls. */
  footer: ReactNode;
  children?: ReactNode;
}

/**
 * A dialog with custom content, open while it is mounted. iOS shows one modal at a time, so unmount
 * it before opening another dialog or a date picker.
 */
export function Dialog({
  title,
  message,
  onClose,
  closesOnBackdropPress = true,
  footer,
  children,
}: DialogProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // The divider shows that content continues under the buttons. Heights can differ by rounding.
  const dividerColor = contentHeight - viewportHeight > 1 ? colors.border : 'transparent';
  const safeArea = {
    paddingTop: insets.top + spacing.sm,
    paddingBottom: Math.max(insets.bottom, spacing.lg),
  };
  return (
    <ModalLayer backgroundColor={colors.scrim} onClose={onClose}>
      <View style={[styles.frame, safeArea]}>
        {closesOnBackdropPress && (
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        )}
        <View style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }]}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
            onContentSizeChange={(_, height) => setContentHeight(height)}
          >
            <View style={styles.titles}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {message ? <Text tone="secondary">{message}</Text> : null}
            </View>
            {children}
          </ScrollView>
          <View style={[styles.footer, { borderTopColor: dividerColor }]}>{footer}</View>
        </View>
      </View>
    </ModalLayer>
  );
}

interface DialogButtonsProps {
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: PressHandler;
  onCancel: PressHandler;
}

export function DialogButtons({
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}: DialogButtonsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ButtonRow>
      <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        onPress={onConfirm}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  // Dialogs sit at the bottom, within reach of one thumb.
  frame: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
  },
  card: {
    width: '100%',
    maxWidth: 440,
    flexShrink: 1,
    borderRadius: radius.dialog,
    borderWidth: 1,
    overflow: 'hidden',
  },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: 20, paddingBottom: spacing.sm },
  titles: { gap: spacing.sm },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md, borderTopWidth: 1 },
});
