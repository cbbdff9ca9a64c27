import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palettes, useTheme } from '@/theme';

export const CG_SYMBOL_SIZE = 24;

const QUARTER_COLORS = [
  palettes.light.card,
  palettes.light.text,
  palettes.light.text,
  palettes.light.card,
];

/** The quartered centre-of-gravity symbol, which is black and white in both appearances. */
export function CgSymbol(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.symbol, { borderColor: colors.text }]}>
      {QUARTER_COLORS.map((backgroundColor, index) => (
        <View key={index} style={[styles.quarter, { backgroundColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    width: CG_SYMBOL_SIZE,
    height: CG_SYMBOL_SIZE,
    borderRadius: CG_SYMBOL_SIZE / 2,
    borderWidth: 2,
    overflow: 'hidden',
  },
  quarter: { width: '50%', height: '50%' },
});
