import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { fontFamilies, typography } from '@/theme';

import { Text, type TextTone } from './text';

const SIZES = {
  headline: { variant: 'headlineFigure', unitFontSize: 18, missingText: '– – –' },
  tile: { variant: 'tileFigure', unitFontSize: 13, missingText: '– – –' },
  medium: { variant: 'figure', unitFontSize: 13, missingText: '–' },
  small: { variant: 'rowFigure', unitFontSize: 13, missingText: '–' },
} as const;

/** Upper bounds of Inter's advance widths, in em. */
const GLYPH_WIDTH = 0.65;
const SEPARATOR_WIDTH = 0.3;

export interface FigureProps {
  /** Formatted text. Null draws dashes and no unit. */
  value: string | null;
  unit?: string;
  size?: keyof typeof SIZES;
  tone?: TextTone;
}

function estimateTextWidth(text: string, fontSize: number): number {
  const separatorCount = text.replace(/[^.,\s]/g, '').length;
  const glyphCount = text.length - separatorCount;
  return (glyphCount * GLYPH_WIDTH + separatorCount * SEPARATOR_WIDTH) * fontSize;
}

/** A value with its muted unit. The two large sizes shrink to fit, so no digit is ever cut off. */
export function Figure({ value, unit, size = 'medium', tone }: FigureProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [layout, setLayout] = useState({ naturalWidth: 0, width: 0 });
  const { variant, unitFontSize, missingText } = SIZES[size];
  const { style, maxFontScale } = typography[variant];
  const isLarge = size === 'headline' || size === 'tile';
  const valueText = value ?? missingText;
  const unitText = value !== null && unit ? `\u00A0${unit}` : '';

  const naturalWidth = Math.ceil(
    (estimateTextWidth(valueText, style.fontSize) + estimateTextWidth(unitText, unitFontSize) + 8) *
      Math.min(fontScale, maxFontScale),
  );
  const isConstrained = layout.width > 0 && layout.width < layout.naturalWidth - 1;
  const scale = isConstrained ? Math.min(layout.width / naturalWidth, 1) : 1;

  const text = (
    <Text
      variant={variant}
      tone={tone ?? (value === null ? 'tertiary' : 'primary')}
      style={{ fontSize: style.fontSize * scale }}
    >
      {valueText}
      {unitText !== '' && (
        <Text
          variant={variant}
          tone="tertiary"
          style={[styles.unit, { fontSize: unitFontSize * scale }]}
        >
          {unitText}
        </Text>
      )}
    </Text>
  );
  if (!isLarge) return text;

  return (
    <View
      style={[styles.frame, { width: naturalWidth }]}
      onLayout={(event) => setLayout({ naturalWidth, width: event.nativeEvent.layout.width })}
    >
      {text}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%', flexShrink: 1 },
  unit: { fontFamily: fontFamilies.semibold, letterSpacing: 0, fontVariant: [] },
});
