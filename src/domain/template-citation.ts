import { LANGUAGES, resolveText } from './language';
import { FIGURE_NAMES, FIGURE_QUANTITIES, POINT_POSITIONS, type Template } from './template';
import { convertQuantity, type Quantity } from './units';

/** A unit conversion and its inverse differ by floating-point error only. */
const FIGURE_TOLERANCE = 1e-9;

/** Every figure in metric units, with the arms ordered by position and not by list order. */
function listFigures(template: Template): (number | null)[] {
  const convertToMetric = (value: number | null, quantity: Quantity): number | null =>
    value === null ? null : convertQuantity(value, quantity, template.unitSystem, 'metric');
  return [
    ...FIGURE_NAMES.map((name) => convertToMetric(template[name], FIGURE_QUANTITIES[name])),
    ...sortPoints(template).map(({ arm }) => convertToMetric(arm, 'length')),
  ];
}

function sortPoints({ points }: Template): Template['points'] {
  return [...points].sort(
    (first, second) =>
      POINT_POSITIONS.indexOf(first.position) - POINT_POSITIONS.indexOf(second.position) ||
      (first.arm ?? 0) - (second.arm ?? 0),
  );
}

/** What gives the figures their meaning: the datum, the kind of limits and the points' positions. */
function serializeContext(template: Template): string {
  return JSON.stringify([
    LANGUAGES.map((language) => resolveText(template.datumNote, language)),
    template.limitBasis,
    sortPoints(template).map(({ position }) => position),
  ]);
}

function hasSameFigures(template: Template, original: Template): boolean {
  const originalFigures = listFigures(original);
  return (
    serializeContext(template) === serializeContext(original) &&
    listFigures(template).every((figure, index) => {
      const originalFigure = originalFigures[index] ?? null;
      return figure === null || originalFigure === null
        ? figure === originalFigure
        : Math.abs(figure - originalFigure) <= FIGURE_TOLERANCE;
    })
  );
}

/** `template` cites the sources of `original` only while it has the figures that they give. */
export function inheritCitation(template: Template, original: Template): Template {
  return hasSameFigures(template, original)
    ? { ...template, sources: original.sources, armBasis: original.armBasis }
    : { ...template, sources: [], armBasis: null };
}
