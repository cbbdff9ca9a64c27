/** Geometry shared by the to-scale drawings. `x`, `left` and `width` are in drawing units. */

export interface LabelBox {
  /** The x coordinate of the mark that the label names. */
  x: number;
  width: number;
}

export interface LabelPlacement {
  left: number;
  /** 0 is the row nearest to the axis. */
  rowIndex: number;
}

const LABEL_GAP = 6;
/** An upper bound on the mean glyph width of a sans-serif font, in em. */
const GLYPH_WIDTH_EM = 0.6;

/** Returns the linear map from an arm to x that fits all `arms` between the paddings. */
export function createAxis(
  arms: readonly number[],
  width: number,
  padding: number,
): (arm: number) => number {
  const minArm = Math.min(...arms);
  const span = Math.max(...arms) - minArm;
  return (arm) =>
    span > 0 ? padding + ((arm - minArm) / span) * (width - 2 * padding) : width / 2;
}

/** Points at one arm, such as the two main wheels, share a mark. Sorted forward to aft. */
export function groupPointsByArm<Point extends { arm: number }>(
  points: readonly Point[],
): { arm: number; points: Point[] }[] {
  const arms = [...new Set(points.map(({ arm }) => arm))].sort((first, second) => first - second);
  return arms.map((arm) => ({ arm, points: points.filter((point) => point.arm === arm) }));
}

export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * GLYPH_WIDTH_EM;
}

/** Centres each label on its mark, inside the drawing, in the first row where it overlaps none. */
export function placeLabels<Label extends LabelBox>(
  labels: readonly Label[],
  drawingWidth: number,
): (Label & LabelPlacement)[] {
  const placedLabels: (Label & LabelPlacement)[] = [];
  for (const label of labels) {
    const left = Math.max(0, Math.min(label.x - label.width / 2, drawingWidth - label.width));
    const occupiedRows = placedLabels
      .filter(
        (other) =>
          left < other.left + other.width + LABEL_GAP &&
          other.left < left + label.width + LABEL_GAP,
      )
      .map(({ rowIndex }) => rowIndex);
    let rowIndex = 0;
    while (occupiedRows.includes(rowIndex)) rowIndex += 1;
    placedLabels.push({ ...label, left, rowIndex });
  }
  return placedLabels;
}
