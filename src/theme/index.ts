export { fontSources } from './fonts';
export { getToneColors, palettes, type Palette, type Tone } from './palettes';
export { ANIMATION_DURATION_MS, radius, sizes, spacing } from './tokens';
export { fontFamilies, typography, type TextVariant } from './typography';
export { useTheme } from './use-theme';
