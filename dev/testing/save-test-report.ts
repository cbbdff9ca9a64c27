import { findReport } from '@/db/repositories/reports';
import type { SavedReport } from '@/domain/report';
import type { Settings } from '@/domain/settings';
import type { Weighing } from '@/domain/weighing';
import type { ReportContext } from '@/features/reports/report-context';
import { saveReport } from '@/features/reports/save-report';

import { createTestDatabase } from './create-test-database';
import { createTestServices, type TestServices } from './create-test-services';
import { buildSettings, storeWeighing } from './report-builders';
import { buildCapturedWeighing } from './weighing-builders';

export interface TestReportContext extends ReportContext {
  services: TestServices;
}

type StorageContext = Omit<TestReportContext, 'settings'>;

export async function createReportContext(): Promise<TestReportContext> {
  const services = await createTestServices();
  return { services, database: await createTestDatabase(services), settings: buildSettings() };
}

/** Inserts a weighing with its template, and writes a file for each of its photos. */
export function insertTestWeighing(
  { database, services }: StorageContext,
  overrides: Partial<Weighing> = {},
): Weighing {
  const weighing = buildCapturedWeighing(overrides.templateSnapshot, undefined, overrides);
  storeWeighing(database, weighing);
  for (const { id, fileUri } of weighing.photos) services.files.putFile(fileUri, Buffer.from(id));
  return weighing;
}

/** Saves a report as the app does, PDF included. By default it is 1,000 kg at 820 mm. */
export async function saveTestReport(
  context: StorageContext,
  overrides: Partial<Weighing> = {},
  settings: Partial<Settings> = {},
): Promise<SavedReport> {
  const { id } = insertTestWeighing(context, overrides);
  const reportId = await saveReport({ ...context, settings: buildSettings(settings) }, id);
  const savedReport = findReport(context.database, reportId);
  if (savedReport === null) throw new Error(`Report ${reportId} was not stored`);
  return savedReport;
}
