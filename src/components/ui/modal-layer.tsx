import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/theme';

import { TouchBlocker } from './touch-blocker';

interface ModalLayerProps {
  backgroundColor: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open while mounted. It has no native transition, so that another modal can follow it. */
export function ModalLayer({ backgroundColor, onClose, children }: ModalLayerProps): ReactElement {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withTiming(1, { duration: ANIMATION_DURATION_MS }));
  }, [opacity]);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.layer, { backgroundColor }, fadeStyle]}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.layer}>
          {children}
        </KeyboardAvoidingView>
      </Animated.View>
      <TouchBlocker />
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
