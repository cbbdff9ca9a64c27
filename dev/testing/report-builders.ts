import type { SavedReport } from '@/domain/report';
import { createDefaultSettings, type Settings } from '@/domain/settings';
import { createSavedReport, type ReportInputs } from '@/features/reports/create-saved-report';

import { buildCapturedWeighing } from './weighing-builders';

/** English, metric and A4 by default. */
export function buildSettings(overrides: Partial<Settings> = {}): Settings {
  return { ...createDefaultSettings([]), ...overrides };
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
