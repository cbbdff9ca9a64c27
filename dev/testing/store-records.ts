import { randomUUID } from 'node:crypto';

import type { Database } from '@/db/database';
import { saveBrand } from '@/db/repositories/brands';
import { findReport, insertReport } from '@/db/repositories/reports';
import { findTemplate, saveTemplate } from '@/db/repositories/templates';
import { insertWeighing } from '@/db/repositories/weighings';
import { formatReportNumber, type SavedReport } from '@/domain/report';
import type { Settings } from '@/domain/settings';
import type { TemplateSnapshot } from '@/domain/template';
import type { Weighing } from '@/domain/weighing';
import { listReportPaths } from '@/features/backup/stored-paths';
import { saveReport } from '@/features/reports/save-report';

import { createSampleReport } from '../sample-data/sample-report';
import { encodeText } from './encode-text';
import type { Installation } from './installation';
import { buildSavedReport, buildSettings } from './report-builders';
import { buildCapturedWeighing, buildTemplate } from './weighing-builders';

type StorageContext = Pick<Installation, 'database' | 'services'>;

interface TestReportOptions extends Partial<Weighing> {
  template?: TemplateSnapshot;
  grossWeights?: readonly number[];
  number?: string;
  savedAt?: number;
  supersedes?: SavedReport;
}

let reportCount = 0;

/** Stores a built template with its brand, unless it is stored already. */
export function storeTemplate(database: Database, template: TemplateSnapshot): void {
  const { id, brandId, brandName } = template;
  if (findTemplate(database, id) !== null) return;
  saveBrand(database, { id: brandId, name: brandName, isPredefined: false, updatedAt: 0 });
  saveTemplate(database, template);
}

/** Stores a report and its template, with no PDF. By default it is 1,000 kg at 820 mm. */
export function storeReportRows(database: Database, options: TestReportOptions = {}): SavedReport {
  reportCount += 1;
  const {
    template = buildTemplate(),
    grossWeights,
    number = formatReportNumber(2027, reportCount),
    savedAt,
    supersedes = null,
    ...overrides
  } = options;
  const weighing = buildCapturedWeighing(template, grossWeights, overrides);
  const context = { id: randomUUID(), number, scales: [], previousReport: supersedes };
  const savedReport = createSampleReport(weighing, context);
  savedReport.report.createdAt = savedAt ?? savedReport.report.createdAt;
  storeTemplate(database, template);
  insertReport(database, savedReport);
  return savedReport;
}

export function storeWeighing(database: Database, weighing = buildCapturedWeighing()): Weighing {
  storeTemplate(database, weighing.templateSnapshot);
  insertWeighing(database, weighing);
  return weighing;
}

/** Stores a report with its template, and with each of its files. */
export function storeReport(
  { database, services }: StorageContext,
  savedReport = buildSavedReport(),
): SavedReport {
  storeTemplate(database, savedReport.weighing.templateSnapshot);
  insertReport(database, savedReport);
  for (const path of listReportPaths(savedReport)) {
    services.files.putFile(path, encodeText(`${path.endsWith('.pdf') ? '%PDF ' : ''}${path}`));
  }
  return savedReport;
}

/** Stores a captured weighing with its template, and writes a file for each of its photos. */
export function storeCapturedWeighing(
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
  const { id } = storeCapturedWeighing(context, overrides);
  const reportId = await saveReport({ ...context, settings: buildSettings(settings) }, id);
  const savedReport = findReport(context.database, reportId);
  if (savedReport === null) throw new Error(`Report ${reportId} was not stored`);
  return savedReport;
}
