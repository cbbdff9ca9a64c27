import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import type { FigureFormat } from '@/domain/format-quantity';
import { getUnitSymbol } from '@/domain/units';
import { useTranslation } from '@/i18n/use-translation';
import { fontFamilies, spacing } from '@/theme';

import { buildDiagramLayout, type DiagramFigures } from '../diagram-layout';
import { DiagramLabels } from './diagram-labels';
import { DiagramMarks } from './diagram-marks';

interface TemplateDiagramProps {
  figures: DiagramFigures;
  format: FigureFormat;
}

function Caption({ children }: { children: string }): ReactElement {
  return (
    <Text allowFontScaling={false} variant="caption" tone="tertiary" style={styles.caption}>
      {children}
    </Text>
  );
}

/** The datum, points, chord and limits to scale, so that a wrong sign or digit shows. */
export function TemplateDiagram({ figures, format }: TemplateDiagramProps): ReactElement {
  const { t } = useTranslation();
  const { width: windowWidth } = useWindowDimensions();
  const [width, setWidth] = useState<number | null>(null);
  const layout = buildDiagramLayout(figures, width ?? windowWidth, format, t);
  const unit = getUnitSymbol('length', format.displayUnitSystem);
  const marks = [...layout.upperLabels, ...layout.pointLabels]
    .sort((first, second) => first.x - second.x)
    .map(({ lines }) => lines.join(' '))
    .join('; ');

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={t('templates.diagram.description', { marks })}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.drawing}
      >
        <View style={styles.captions}>
          <Caption>{`← ${t('templates.diagram.forward')}`}</Caption>
          <Caption>{t('templates.diagram.title', { unit })}</Caption>
          <Caption>{`${t('templates.diagram.aft')} →`}</Caption>
        </View>
        {width !== null && (
          <>
            <DiagramLabels labels={layout.upperLabels} edge="bottom" />
            <DiagramMarks layout={layout} />
            <DiagramLabels labels={layout.pointLabels} edge="top" />
          </>
        )}
        {layout.isEmpty && (
          <View style={styles.emptyHint}>
            <Caption>{t('templates.diagram.empty')}</Caption>
          </View>
        )}
      </View>
    </Card>
  );
}

/** With one row of labels above and one below. */
const MIN_DRAWING_HEIGHT = 120;

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm + 2 },
  drawing: { minHeight: MIN_DRAWING_HEIGHT },
  captions: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.xs },
  caption: { fontFamily: fontFamilies.regular },
  emptyHint: { position: 'absolute', left: 0, right: 0, bottom: spacing.md, alignItems: 'center' },
});
