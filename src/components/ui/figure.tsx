import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { fontFamilies, typography } from '@/theme';

import { Text, type TextTone } from './text';
import { estimateFigureWidth, fitFontSize } from './text-metrics';

const SIZES = {
  headline: { variant: 'headlineFigure', unitFontSize: 18, isLarge: true },
  tile: { variant: 'tileFigure', unitFontSize: 13, isLarge: true },
  medium: { variant: 'figure', unitFontSize: 13, isLarge: false },
  small: { variant: 'rowFigure', unitFontSize: 13, isLarge: false },
} as const;

export interface FigureProps {
  /** Formatted text. Null draws dashes and no unit. */
  value: string | null;
  unit?: string;
  size?: keyof typeof SIZES;
  tone?: TextTone;
}

/** A value with its muted unit. A large value shrinks to fit, so that no digit is cut off. */
export function Figure({ value, unit, size = 'medium', tone }: FigureProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  // Null while the parent grants the figure its natural width.
  const [widthLimit, setWidthLimit] = useState<number | null>(null);
  const { variant, unitFontSize, isLarge } = SIZES[size];
  const { style, maxFontScale } = typography[variant];
  const textScale = Math.min(fontScale, maxFontScale);

  const unitText = value === null ? '' : (unit ?? '');
  const valueText = (value ?? (isLarge ? '– – –' : '–')) + (unitText && '\u00A0');
  const unitWidth = estimateFigureWidth(unitText, unitFontSize);
  const naturalWidth = Math.ceil(
    (estimateFigureWidth(valueText, style.fontSize) + unitWidth) * textScale,
  );
  const valueWidth = widthLimit === null ? null : widthLimit / textScale - unitWidth;

  const text = (
    <Text
      variant={variant}
      tone={tone ?? (value === null ? 'tertiary' : 'primary')}
      style={{ fontSize: fitFontSize(valueText, style.fontSize, valueWidth) }}
    >
      {valueText}
      {unitText !== '' && (
        <Text variant={variant} tone="tertiary" style={[styles.unit, { fontSize: unitFontSize }]}>
          {unitText}
        </Text>
      )}
    </Text>
  );
  if (!isLarge) return text;

  // The height is fixed because the nested unit can enlarge the line, which dashes do not.
  return (
    <View
      style={[styles.frame, { width: naturalWidth, height: style.lineHeight * textScale }]}
      onLayout={({ nativeEvent: { layout } }) =>
        setWidthLimit(layout.width < naturalWidth - 1 ? layout.width : null)
      }
    >
      {text}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%', flexShrink: 1 },
  unit: {
    fontFamily: fontFamilies.semibold,
    lineHeight: undefined,
    letterSpacing: 0,
    fontVariant: [],
  },
});
