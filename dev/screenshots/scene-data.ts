import catalogue from '@/db/predefined-templates.json';
import type { TemplateSnapshot } from '@/domain/template';
import type { Weighing } from '@/domain/weighing';
import { captureWeighing } from '@/domain/weighing-transitions';

import { createFakeScale } from '../fake-scales';
import type { Scenario } from '../preview/scenario';
import { SAMPLE_TEMPLATES } from '../sample-data/sample-templates';
import { buildDraft, buildTemplate } from '../testing/weighing-builders';

export const WEIGHING_URL = '/weighing/scene';

function getPredefinedTemplate(key: string): TemplateSnapshot {
  const template = catalogue.templates.find((candidate) => candidate.key === key);
  const brand = catalogue.brands.find(({ id }) => id === template?.brandId);
  if (brand === undefined) throw new Error(`No predefined template has the key "${key}"`);
  const fields = template as Partial<TemplateSnapshot>;
  return buildTemplate({ ...fields, brandName: brand.name, isPredefined: true });
}

function getSampleTemplate(pointCount: number): TemplateSnapshot {
  const template = SAMPLE_TEMPLATES.find(({ points }) => points.length === pointCount);
  if (template === undefined) throw new Error(`No sample template has ${pointCount} points`);
  return template;
}

export const CESSNA = getPredefinedTemplate('cessna-172s-skyhawk-sp');
/** Its arms must be measured. */
export const ROBIN = getPredefinedTemplate('robin-dr400-120');
export const TWO_POINT_TEMPLATE = getSampleTemplate(2);
export const SIX_POINT_TEMPLATE = getSampleTemplate(6);

/** A weighing at `WEIGHING_URL`, with a scale under each point that reads its entry of `loads`. */
export function createLiveScenario(
  template: TemplateSnapshot,
  loads: readonly number[],
  overrides: Partial<Weighing> = {},
): Scenario & { weighings: [Weighing] } {
  const unit = template.unitSystem === 'metric' ? 'kg' : 'lb';
  const networkScales = loads.map((load, index) => createFakeScale(index, { load, unit }));
  const draft = buildDraft(template, { id: 'scene', step: 'live', unitSystem: 'metric' });
  const readings = draft.readings.map((reading, index) => {
    return { ...reading, scaleId: networkScales[index]?.id ?? null };
  });
  const times = { performedAt: Date.now(), createdAt: Date.now() };
  const weighing = { ...draft, ...times, readings, ...overrides };
  return { sampleReportCount: 0, networkScales, weighings: [weighing] };
}

export function createCapturedScenario(...args: Parameters<typeof createLiveScenario>): Scenario {
  const scenario = createLiveScenario(...args);
  return { ...scenario, weighings: [captureWeighing(scenario.weighings[0], args[1])] };
}

export const CESSNA_LOADS = [512, 573, 574.5];
export const SIX_POINT_LOADS = [880, 885, 620, 615, 230, 228];
