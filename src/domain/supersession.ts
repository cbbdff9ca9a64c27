import type { Result, ResultChange, SavedReport } from './report';
import { hasSameDatum, type TemplateSnapshot } from './template';
import { convertQuantity } from './units';

/** Returns null unless both results share a datum and a kind, and so can be compared. */
export function calculateResultChange(
  result: Result,
  template: TemplateSnapshot,
  previous: SavedReport,
): ResultChange | null {
  const previousTemplate = previous.weighing.templateSnapshot;
  if (result.kind !== previous.result.kind || !hasSameDatum(template, previousTemplate)) {
    return null;
  }
  const from = previousTemplate.unitSystem;
  const to = template.unitSystem;
  return {
    weight: result.totalWeight - convertQuantity(previous.result.totalWeight, 'weight', from, to),
    cgLength: result.cgLength - convertQuantity(previous.result.cgLength, 'length', from, to),
  };
}
