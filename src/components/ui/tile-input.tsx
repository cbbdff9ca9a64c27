import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { fontFamilies, spacing, typography } from '@/theme';

import { Input } from './input';
import { fitFontSize } from './text-metrics';

const MIN_FONT_SIZE = 13;

/** An input in the type of a tile's figure. It shrinks, so that no digit scrolls out of view. */
export function TileInput({ style, ...inputProps }: ComponentProps<typeof Input>): ReactElement {
  const [width, setWidth] = useState<number | null>(null);
  const fontSize = fitFontSize(inputProps.value ?? '', typography.tileFigure.style.fontSize, width);
  return (
    <Input
      {...inputProps}
      allowFontScaling={false}
      onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width - spacing.sm - spacing.xs)}
      style={[style, styles.input, { fontSize: Math.max(fontSize, MIN_FONT_SIZE) }]}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fontFamilies.bold, paddingLeft: spacing.sm, letterSpacing: -0.6 },
});
