import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

interface TypeStyle {
  style: TextStyle & { fontSize: number; lineHeight: number };
  /** Text that is already large grows less with the system's text size. */
  maxFontScale: number;
}

function defineType(
  weight: keyof typeof fontFamilies,
  fontSize: number,
  lineHeight: number,
  maxFontScale: number,
  extraStyle?: TextStyle,
): TypeStyle {
  return {
    style: { ...extraStyle, fontFamily: fontFamilies[weight], fontSize, lineHeight },
    maxFontScale,
  };
}

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
  headlineFigure: defineType('bold', 44, 52, 1.2, { ...TABULAR, letterSpacing: -1 }),
  tileFigure: defineType('bold', 32, 40, 1.3, { ...TABULAR, letterSpacing: -0.6 }),
  figure: defineType('bold', 20, 26, 1.6, TABULAR),
  rowFigure: defineType('semibold', 15, 20, 2, TABULAR),
  tableFigure: defineType('regular', 13, 18, 1.5, TABULAR),
  title: defineType('bold', 28, 34, 1.4, { letterSpacing: -0.6 }),
  heading: defineType('semibold', 20, 26, 1.6, { letterSpacing: -0.2 }),
  subheading: defineType('semibold', 17, 22, 1.6),
  button: defineType('semibold', 16, 20, 1.6),
  body: defineType('regular', 15, 21, 2),
  bodyStrong: defineType('semibold', 15, 20, 2),
  secondary: defineType('regular', 13, 18, 2),
  secondaryStrong: defineType('semibold', 13, 18, 2),
  caption: defineType('semibold', 12, 16, 1.6),
  label: defineType('semibold', 11, 16, 1.8, { letterSpacing: 0.9 }),
};

export type TextVariant = keyof typeof typography;
