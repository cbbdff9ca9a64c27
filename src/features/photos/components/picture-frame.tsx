import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '@/theme';

/** The sensor's own ratio, so that the viewfinder shows exactly what is captured. */
const ASPECT_RATIO = 3 / 4;

/** The largest 3:4 frame that fits the screen's body. */
export function PictureFrame({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth(Math.min(layout.width, layout.height * ASPECT_RATIO))
      }
      style={styles.area}
    >
      <View
        style={[
          styles.frame,
          { width, height: width / ASPECT_RATIO, backgroundColor: colors.card },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', margin: spacing.lg },
  frame: { position: 'absolute', borderRadius: radius.card, overflow: 'hidden' },
});
