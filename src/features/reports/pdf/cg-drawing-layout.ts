import { canDeriveArms } from '@/domain/arms';
import {
  createAxis,
  estimateTextWidth,
  groupPointsByArm,
  placeLabels,
  type LabelBox,
  type LabelPlacement,
} from '@/domain/balance-diagram';
import { formatQuantity } from '@/domain/format-quantity';
import { resolveText } from '@/domain/language';
import { getPointLoads } from '@/domain/weighing-result';
import { describeLimits } from '@/i18n/describe-balance';

import type { ReportDocument } from './report-document';

export const LABEL_FONT_SIZE = 7.5;
const AXIS_PADDING = 40;
const LIMIT_LABEL_GAP = 7;
const MAX_POINT_NAME_WIDTH = 110;

interface Label extends LabelBox {
  kind: 'cg' | 'datum' | 'limit' | 'point';
  /** A user's point name, cut short where it is wider than its box. `text` is never cut. */
  name: string;
  text: string;
  /** Differs from `x` where the label stands beside its mark. */
  markX: number;
}
export type PlacedLabel = Label & LabelPlacement;

/** Every x coordinate of the drawing, in points. Each mark has one label. */
interface CgDrawingLayout {
  labelsAbove: PlacedLabel[];
  labelsBelow: PlacedLabel[];
}

export function layOutCgDrawing(document: ReportDocument, width: number): CgDrawingLayout {
  const { weighing, result, format, t } = document;

  const formatArm = (arm: number): string => formatQuantity(arm, 'length', format).value;
  const limits = describeLimits(weighing.templateSnapshot, format, t);
  const points = listPointMarks(document);

  const arms = [0, result.cgLength, ...[...limits, ...points].map(({ arm }) => arm)];
  const getX = createAxis(arms, width, AXIS_PADDING);
  const createLabel = (kind: Label['kind'], arm: number, text: string, name = ''): Label => {
    const nameWidth = Math.min(estimateTextWidth(name, LABEL_FONT_SIZE), MAX_POINT_NAME_WIDTH);
    const textWidth = estimateTextWidth(` ${text}`, LABEL_FONT_SIZE);
    return { kind, name, text, x: getX(arm), markX: getX(arm), width: nameWidth + textWidth };
  };

  const labelsAbove = [
    createLabel('cg', result.cgLength, `${t('balance.cg')} ${formatArm(result.cgLength)}`),
    createLabel('datum', 0, t('balance.datum')),
  ];
  const labelsBelow = [
    ...separateLimitLabels(limits.map(({ arm, text }) => createLabel('limit', arm, text))),
    ...points.map(({ arm, name }) => createLabel('point', arm, formatArm(arm), name)),
  ];
  return {
    labelsAbove: placeLabels(labelsAbove, width),
    labelsBelow: placeLabels(labelsBelow, width),
  };
}

/** Moves the two labels of a narrow range apart, so that they share the first row. */
function separateLimitLabels(labels: Label[]): Label[] {
  const [forward, aft] = labels;
  if (forward === undefined || aft === undefined) return labels;
  const middleX = (forward.x + aft.x) / 2;
  return [
    { ...forward, x: Math.min(forward.x, middleX - (forward.width + LIMIT_LABEL_GAP) / 2) },
    { ...aft, x: Math.max(aft.x, middleX + (aft.width + LIMIT_LABEL_GAP) / 2) },
  ];
}

function listPointMarks({ weighing, format, t }: ReportDocument): { arm: number; name: string }[] {
  const hasOneMainPair = canDeriveArms(weighing.readings.map(({ position }) => position));
  return groupPointsByArm(getPointLoads(weighing) ?? []).map(({ arm, points }) => {
    const readings = points.map(({ reading }) => reading);
    const isMainPair =
      hasOneMainPair &&
      readings.length === 2 &&
      readings.every(({ position }) => position === 'left' || position === 'right');
    const labels = readings.map(({ pointLabel }) => resolveText(pointLabel, format.language));
    return { arm, name: isMainPair ? t('pdf.mains') : labels.join(', ') };
  });
}
