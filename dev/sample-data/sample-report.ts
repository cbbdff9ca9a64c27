import type { SavedReport } from '@/domain/report';
import { createDefaultSettings, type Settings } from '@/domain/settings';
import type { Weighing } from '@/domain/weighing';
import { createSavedReport, type ReportInputs } from '@/features/reports/create-saved-report';

const SAVE_DELAY_MS = 25 * 60_000;

export const SAMPLE_SETTINGS: Settings = {
  ...createDefaultSettings([]),
  companyName: 'Sample Maintenance',
  signerName: 'Certifying staff',
  signerLicenceNumber: 'SAMPLE-0001',
};

/** The record that saving a captured `weighing` leaves. Its PDF is not written. */
export function createSampleReport(
  weighing: Weighing,
  inputs: Omit<ReportInputs, 'createdAt' | 'settings'>,
): SavedReport {
  const createdAt = weighing.performedAt + SAVE_DELAY_MS;
  return createSavedReport(weighing, { ...inputs, createdAt, settings: SAMPLE_SETTINGS });
}
