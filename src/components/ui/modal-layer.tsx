import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';

import { durations } from '@/theme';

interface ModalLayerProps {
  backgroundColor: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open while mounted. It has no native transition, so that another modal can follow it. */
export function ModalLayer({ backgroundColor, onClose, children }: ModalLayerProps): ReactElement {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <Animated.View
        entering={FadeIn.duration(durations.normal)}
        onAccessibilityEscape={onClose}
        style={[styles.layer, { backgroundColor }]}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.layer}>
          {children}
        </KeyboardAvoidingView>
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
