import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { fontFamilies, typography, useTheme } from '@/theme';

import { DIAGRAM_FONT_SIZE, type DiagramLabel } from '../diagram-layout';

const LINE_HEIGHT = typography.caption.style.lineHeight;

interface DiagramLabelsProps {
  labels: readonly DiagramLabel[];
  /** The edge that touches the drawing, from which the rows of labels stack. */
  edge: 'top' | 'bottom';
}

export function DiagramLabels({ labels, edge }: DiagramLabelsProps): ReactElement {
  const { colors } = useTheme();
  const rowHeight = (labels[0]?.lines.length ?? 0) * LINE_HEIGHT;
  const rowCount = Math.max(0, ...labels.map(({ rowIndex }) => rowIndex)) + 1;
  return (
    <View style={{ height: rowCount * rowHeight }}>
      {labels.map(({ x, rowIndex }, index) => (
        <View
          key={index}
          style={[
            styles.leader,
            { [edge]: 0, left: x, height: rowIndex * rowHeight },
            { backgroundColor: colors.textTertiary },
          ]}
        />
      ))}
      {labels.map(({ left, width, rowIndex, lines, tone }, index) => (
        <View
          key={index}
          style={[
            styles.label,
            { [edge]: rowIndex * rowHeight, left, width, backgroundColor: colors.card },
          ]}
        >
          {lines.map((line, lineIndex) => (
            <Text
              key={lineIndex}
              allowFontScaling={false}
              numberOfLines={1}
              variant="caption"
              tone={lineIndex === 0 ? tone : 'tertiary'}
              align="center"
              style={[styles.text, lineIndex > 0 && styles.name]}
            >
              {line}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  leader: { position: 'absolute', width: 1, marginLeft: -0.5 },
  label: { position: 'absolute' },
  text: { fontSize: DIAGRAM_FONT_SIZE },
  name: { fontFamily: fontFamilies.regular },
});
