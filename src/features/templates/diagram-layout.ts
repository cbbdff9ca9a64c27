import {
  createAxis,
  estimateTextWidth,
  groupPointsByArm,
  placeLabels,
  type LabelBox,
  type LabelPlacement,
} from '@/domain/balance-diagram';
import { formatQuantity, type FigureFormat } from '@/domain/format-quantity';
import { isFiniteNumber } from '@/domain/parse-decimal';
import type { PointPosition, Template } from '@/domain/template';
import { describeLimits } from '@/i18n/describe-balance';
import type { Translate } from '@/i18n/translate';

export const DIAGRAM_FONT_SIZE = 12;
const AXIS_PADDING = 12;
/** Semibold digits are a little wider than the estimate, and no digit may be cut off. */
const LABEL_PADDING = 10;
const MAX_NAME_LENGTH = 14;

/** While the user types, any figure can be null (blank) or NaN (unparseable). */
export interface DiagramFigures extends Pick<
  Template,
  'lemac' | 'macLength' | 'fwdLimit' | 'aftLimit'
> {
  points: readonly { label: string; position: PointPosition; arm: number | null }[];
}

interface Label extends LabelBox {
  lines: string[];
  tone: 'primary' | 'secondary' | 'accent' | 'success';
}

export type DiagramLabel = Label & LabelPlacement;

export interface DiagramSpan {
  left: number;
  width: number;
}

export interface DiagramLayout {
  isEmpty: boolean;
  datumX: number;
  /** `hasLabel` is false when the chord is too short for its name, which then goes above it. */
  chord: (DiagramSpan & { hasLabel: boolean }) | null;
  limitRange: DiagramSpan | null;
  limitXs: number[];
  upperLabels: DiagramLabel[];
  /** One per distinct arm, forward to aft. */
  pointLabels: DiagramLabel[];
}

function createLabel(x: number, lines: string[], tone: Label['tone']): Label {
  const textWidth = Math.max(...lines.map((line) => estimateTextWidth(line, DIAGRAM_FONT_SIZE)));
  return { x, width: textWidth + LABEL_PADDING, lines, tone };
}

function formatPointNames(points: DiagramFigures['points'], t: Translate): string {
  const names = points.map(({ label, position }) =>
    position === 'other' && label !== '' ? label : t(`templates.position.${position}`),
  );
  const text = [...new Set(names)].join(', ');
  return text.length > MAX_NAME_LENGTH ? `${text.slice(0, MAX_NAME_LENGTH - 1)}…` : text;
}

/** Labels that do not fit in one row show their arm alone, so that each stays under its point. */
function placePointLabels(
  marks: readonly Pick<Label, 'x' | 'lines'>[],
  width: number,
): DiagramLabel[] {
  const labels = placeLabels(
    marks.map(({ x, lines }) => createLabel(x, lines, 'primary')),
    width,
  );
  if (labels.every(({ rowIndex }) => rowIndex === 0)) return labels;
  return placeLabels(
    marks.map(({ x, lines }) => createLabel(x, lines.slice(0, 1), 'primary')),
    width,
  );
}

export function buildDiagramLayout(
  figures: DiagramFigures,
  width: number,
  format: FigureFormat,
  t: Translate,
): DiagramLayout {
  const { lemac, macLength, fwdLimit, aftLimit } = figures;
  const points = figures.points.flatMap(({ arm, ...point }) =>
    isFiniteNumber(arm) ? [{ ...point, arm }] : [],
  );
  const hasChord = isFiniteNumber(lemac) && isFiniteNumber(macLength) && macLength > 0;
  const limits = describeLimits(figures, format, t);
  const arms = [
    ...[...points, ...limits].map(({ arm }) => arm),
    ...(hasChord ? [lemac, lemac + macLength] : []),
  ];
  const getX = createAxis([0, ...arms], width, AXIS_PADDING);
  const formatArm = (arm: number): string => formatQuantity(arm, 'length', format).value;
  const getSpan = (from: number, to: number): DiagramSpan => ({
    left: getX(from),
    width: getX(to) - getX(from),
  });

  const upperLabels = [createLabel(getX(0), [t('balance.datum')], 'secondary')];
  const hasRange = isFiniteNumber(fwdLimit) && isFiniteNumber(aftLimit) && fwdLimit < aftLimit;
  if (hasRange) {
    const text = t('templates.diagram.range', {
      from: formatArm(fwdLimit),
      to: formatArm(aftLimit),
    });
    upperLabels.push(createLabel(getX((fwdLimit + aftLimit) / 2), [text], 'success'));
  } else {
    for (const { arm, text } of limits) upperLabels.push(createLabel(getX(arm), [text], 'success'));
  }

  let chord: DiagramLayout['chord'] = null;
  if (hasChord) {
    const span = getSpan(lemac, lemac + macLength);
    const label = createLabel(span.left + span.width / 2, [t('templates.diagram.chord')], 'accent');
    chord = { ...span, hasLabel: span.width >= 1.5 * label.width };
    if (!chord.hasLabel) upperLabels.push(label);
  }

  const pointMarks = groupPointsByArm(points).map((group) => ({
    x: getX(group.arm),
    lines: [formatArm(group.arm), formatPointNames(group.points, t)],
  }));
  return {
    isEmpty: arms.length === 0,
    datumX: getX(0),
    chord,
    limitRange: hasRange ? getSpan(fwdLimit, aftLimit) : null,
    limitXs: limits.map(({ arm }) => getX(arm)),
    upperLabels: placeLabels(upperLabels, width),
    pointLabels: placePointLabels(pointMarks, width),
  };
}
