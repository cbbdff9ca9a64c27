import type { Database } from '@/db/database';
import { saveBrand } from '@/db/repositories/brands';
import { findTemplate, saveTemplate } from '@/db/repositories/templates';
import { insertWeighing } from '@/db/repositories/weighings';
import type { SavedReport } from '@/domain/report';
import type { Scale } from '@/domain/scale';
import { createDefaultSettings, type Settings } from '@/domain/settings';
import type { Weighing } from '@/domain/weighing';
import { createSavedReport, type ReportInputs } from '@/features/reports/create-saved-report';

import { buildCapturedWeighing } from './weighing-builders';

/** English, metric and A4 by default. */
export function buildSettings(overrides: Partial<Settings> = {}): Settings {
  return { ...createDefaultSettings([]), ...overrides };
}

export function buildScale(overrides: Partial<Scale> = {}): Scale {
  return {
    id: '24-0117',
    name: 'Platform A',
    serialNumber: '24-0117',
    calibrationDueOn: '2027-06-14',
    lastHost: null,
    lastPort: null,
    protocol: null,
    lastSeen: null,
    lastPosition: null,
    lastPointIndex: null,
    updatedAt: 0,
    ...overrides,
  };
}

/** Names `scales[index]` in the reading of the same index. */
export function nameScales(weighing: Weighing, scales: readonly Scale[]): Weighing {
  const readings = weighing.readings.map((reading, index) => ({
    ...reading,
    scaleId: scales[index]?.id ?? null,
  }));
  return { ...weighing, readings };
}

export function buildSavedReport(
  weighing = buildCapturedWeighing(),
  inputs: Partial<ReportInputs> = {},
): SavedReport {
  return createSavedReport(weighing, {
    id: `report-${weighing.id}`,
    number: '2027-003',
    createdAt: weighing.performedAt,
    settings: buildSettings(),
    scales: [],
    previousReport: null,
    ...inputs,
  });
}

/** Stores the template of a built weighing, unless it is stored already. */
export function storeTemplateOf(database: Database, { templateSnapshot }: Weighing): void {
  const { id, brandId, brandName } = templateSnapshot;
  if (findTemplate(database, id) !== null) return;
  saveBrand(database, { id: brandId, name: brandName, isPredefined: false, updatedAt: 0 });
  saveTemplate(database, templateSnapshot);
}

export function storeWeighing(database: Database, weighing = buildCapturedWeighing()): Weighing {
  storeTemplateOf(database, weighing);
  insertWeighing(database, weighing);
  return weighing;
}
