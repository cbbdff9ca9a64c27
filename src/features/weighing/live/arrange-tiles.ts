import { splitIntoChunks } from '@/domain/split-into-chunks';
import type { PointPosition } from '@/domain/template';
import type { Reading } from '@/domain/weighing';

type TilePoint = Pick<Reading, 'position' | 'arm'>;

const TILES_PER_ROW = 2;
/** Two `other` points share a row when their arms differ by at most this ratio of the arm range. */
const SAME_ROW_ARM_RATIO = 0.05;

function getArm(point: TilePoint | undefined): number {
  return point?.arm ?? 0;
}

function pairByArm<Point extends TilePoint>(points: Point[], tolerance: number): Point[][] {
  const rows: Point[][] = [];
  for (const point of points) {
    const matchingRow = rows.find(
      (row) => row.length < TILES_PER_ROW && Math.abs(getArm(row[0]) - getArm(point)) <= tolerance,
    );
    if (matchingRow) matchingRow.push(point);
    else rows.push([point]);
  }
  return rows;
}

/** Rows of one or two points, as the aircraft is seen from above with its nose at the top. */
export function arrangeTiles<Point extends TilePoint>(points: readonly Point[]): Point[][] {
  const selectPoints = (position: PointPosition): Point[] =>
    points.filter((point) => point.position === position);
  const compareArms = (a?: Point, b?: Point): number => getArm(a) - getArm(b);
  const leftPoints = selectPoints('left').sort(compareArms);
  const rightPoints = selectPoints('right').sort(compareArms);
  const mainRows = Array.from(
    { length: Math.max(leftPoints.length, rightPoints.length) },
    (_, index) => [leftPoints[index], rightPoints[index]].filter((point) => point !== undefined),
  );
  const arms = points.map(getArm);
  const tolerance = (Math.max(...arms) - Math.min(...arms)) * SAME_ROW_ARM_RATIO;
  return [
    ...splitIntoChunks(selectPoints('nose'), TILES_PER_ROW),
    ...mainRows,
    ...pairByArm(selectPoints('other'), tolerance),
    ...splitIntoChunks(selectPoints('tail'), TILES_PER_ROW),
  ].sort((a, b) => compareArms(a[0], b[0]));
}
