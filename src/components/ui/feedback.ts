import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

export function playHaptic(type: 'impact' | 'success' | 'error'): void {
  if (type === 'impact') {
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    return;
  }
  const { Success, Error } = Haptics.NotificationFeedbackType;
  void Haptics.notificationAsync(type === 'success' ? Success : Error);
}

/** Speaks `message` when a screen reader is on. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
