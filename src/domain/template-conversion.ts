import { FIGURE_NAMES, FIGURE_QUANTITIES, type Template } from './template';
import { convertQuantity, type Quantity, type UnitSystem } from './units';

const TYPED_SIGNIFICANT_DIGITS = 10;
const RELATIVE_FLOATING_POINT_ERROR = 1e-14;

/** Turns 999.9999999999999 back into 1000, and leaves 39.37007874015748 unrounded. */
function removeFloatingPointError(value: number): number {
  const rounded = Number(value.toPrecision(TYPED_SIGNIFICANT_DIGITS));
  const isEqual = Math.abs(rounded - value) <= Math.abs(value) * RELATIVE_FLOATING_POINT_ERROR;
  return isEqual ? rounded : value;
}

/** Converting to the other unit system and back gives the typed values exactly. */
export function convertTemplate(template: Template, unitSystem: UnitSystem): Template {
  if (unitSystem === template.unitSystem) return template;

  function convertFigure(value: number | null, quantity: Quantity): number | null {
    if (value === null) return null;
    return removeFloatingPointError(
      convertQuantity(value, quantity, template.unitSystem, unitSystem),
    );
  }

  const points = template.points.map((point) => ({
    ...point,
    arm: convertFigure(point.arm, 'length'),
  }));
  const converted = { ...template, unitSystem, points };
  for (const name of FIGURE_NAMES) {
    converted[name] = convertFigure(template[name], FIGURE_QUANTITIES[name]);
  }
  return converted;
}
