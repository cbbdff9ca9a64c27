import { randomUUID } from 'node:crypto';

import type { Database } from '@/db/database';
import { saveBrand } from '@/db/repositories/brands';
import { insertReport } from '@/db/repositories/reports';
import { saveTemplate } from '@/db/repositories/templates';
import { formatReportNumber, type SavedReport } from '@/domain/report';
import type { TemplateSnapshot } from '@/domain/template';
import type { Weighing } from '@/domain/weighing';

import { createSampleReport } from '../sample-data/sample-report';
import { buildCapturedWeighing, buildTemplate } from './weighing-builders';

interface TestReportOptions extends Partial<Weighing> {
  template?: TemplateSnapshot;
  grossWeights?: readonly number[];
  number?: string;
  savedAt?: number;
  supersedes?: SavedReport;
}

let reportCount = 0;

export function insertTestTemplate(database: Database, snapshot: TemplateSnapshot): void {
  const { brandName: name, ...template } = snapshot;
  saveBrand(database, { id: template.brandId, name, isPredefined: false, updatedAt: 0 });
  saveTemplate(database, template);
}

/** Inserts a report and its template, with no PDF. By default it is 1,000 kg at 820 mm. */
export function insertTestReport(database: Database, options: TestReportOptions = {}): SavedReport {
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
  insertTestTemplate(database, template);
  insertReport(database, savedReport);
  return savedReport;
}
