import { useColorScheme } from 'react-native';

import { useSettings } from '@/store/settings';

import { palettes, type ColorScheme, type Palette } from './palettes';

export function useTheme(): { colors: Palette; colorScheme: ColorScheme } {
  const appearance = useSettings((settings) => settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  return { colors: palettes[colorScheme], colorScheme };
}
