import { prepareDatabase } from '@/db/prepare-database';
import { insertReport } from '@/db/repositories/reports';
import { saveScale } from '@/db/repositories/scales';
import { insertWeighing } from '@/db/repositories/weighings';
import type { SavedReport } from '@/domain/report';
import type { Scale } from '@/domain/scale';
import type { Weighing } from '@/domain/weighing';

import type { FakeScale } from '../fake-scales';
import { insertSampleData } from '../sample-data/insert-sample-data';
import type { PreviewHandle } from './preview-handle';

/** The state that a Playwright page starts in. */
export interface Scenario {
  /** Inserts the sample templates and scales, with this many reports. */
  sampleReportCount?: number;
  rememberedScales?: readonly Scale[];
  /** The template of each weighing and report must be predefined, or a sample template. */
  weighings?: readonly Weighing[];
  reports?: readonly SavedReport[];
  /** Replaces the scales on the network. */
  networkScales?: readonly FakeScale[];
  /** Runs last, for a state that the app cannot write. */
  sql?: string;
}

export async function applyScenario(preview: PreviewHandle, scenario: Scenario): Promise<void> {
  const { sampleReportCount, rememberedScales = [], weighings = [], reports = [] } = scenario;
  const database = await prepareDatabase(preview.sqliteClient.asSqliteDatabase());
  if (sampleReportCount !== undefined) {
    insertSampleData(database, { reportCount: sampleReportCount });
  }
  for (const scale of rememberedScales) saveScale(database, scale);
  for (const weighing of weighings) insertWeighing(database, weighing);
  for (const report of reports) insertReport(database, report);
  if (scenario.networkScales) preview.scaleLink.setScales(scenario.networkScales);
  if (scenario.sql) preview.sqliteClient.execSync(scenario.sql);
}
