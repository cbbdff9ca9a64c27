import { splitIntoChunks } from '@/domain/split-into-chunks';
import type { PointPosition } from '@/domain/template';

const TILES_PER_ROW = 2;

/** Rows of one or two points, as the aircraft is seen from above with its nose at the top. */
export function arrangeTiles<Point extends { position: PointPosition }>(
  points: readonly Point[],
): Point[][] {
  const selectPoints = (position: PointPosition): Point[] =>
    points.filter((point) => point.position === position);
  const leftPoints = selectPoints('left');
  const rightPoints = selectPoints('right');
  const mainRows = Array.from(
    { length: Math.max(leftPoints.length, rightPoints.length) },
    (_, index) => [leftPoints[index], rightPoints[index]].filter((point) => point !== undefined),
  );
  return [
    ...splitIntoChunks(selectPoints('nose'), TILES_PER_ROW),
    ...mainRows,
    ...splitIntoChunks(selectPoints('other'), TILES_PER_ROW),
    ...splitIntoChunks(selectPoints('tail'), TILES_PER_ROW),
  ];
}
