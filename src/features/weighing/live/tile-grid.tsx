import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Reading } from '@/domain/weighing';
import { spacing } from '@/theme';

import { arrangeTiles } from './arrange-tiles';

/** The narrowest tile that holds its texts, at the normal text size. */
const MIN_TILE_WIDTH = 128;

interface TileGridProps {
  readings: readonly Reading[];
  renderTile: (reading: Reading) => ReactElement;
}

/** Two tiles a row, or one when large text leaves no room for two. */
export function TileGrid({ readings, renderTile }: TileGridProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = width - 2 * spacing.lg;
  const halfWidth = Math.floor((contentWidth - spacing.sm) / 2);
  const tileWidth = halfWidth >= MIN_TILE_WIDTH * fontScale ? halfWidth : contentWidth;
  return (
    <View style={styles.grid}>
      {arrangeTiles(readings).map((row) => (
        <View key={row[0]?.id} style={styles.row}>
          {row.map((reading) => (
            <View key={reading.id} style={{ width: tileWidth }}>
              {renderTile(reading)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
