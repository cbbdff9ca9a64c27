import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Covers its parent briefly after mounting. When a dialog or a screen changes, the second press of
 * a double tap would otherwise land on whichever button has just appeared under the finger.
 */
export function TouchBlocker(): ReactElement | null {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return isBlocking ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
