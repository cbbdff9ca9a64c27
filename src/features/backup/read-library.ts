import type { Database } from '@/db/database';
import { listReportCounters } from '@/db/repositories/backups';
import { listBrands } from '@/db/repositories/brands';
import { listScales } from '@/db/repositories/scales';
import { listTemplates } from '@/db/repositories/templates';
import type { Settings } from '@/domain/settings';

import type { Library } from './backup-format';

export function readLibrary(database: Database, settings: Settings): Library {
  return {
    settings,
    brands: listBrands(database),
    templates: listTemplates(database),
    scales: listScales(database),
    reportCounters: listReportCounters(database),
  };
}
