import type { PointPosition } from '@/domain/template';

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
    ...splitIntoPairs(selectPoints('nose')),
    ...mainRows,
    ...splitIntoPairs(selectPoints('other')),
    ...splitIntoPairs(selectPoints('tail')),
  ];
}

function splitIntoPairs<Point>(points: readonly Point[]): Point[][] {
  return Array.from({ length: Math.ceil(points.length / 2) }, (_, index) =>
    points.slice(2 * index, 2 * index + 2),
  );
}
