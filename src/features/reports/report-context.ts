import type { Database } from '@/db/database';
import type { Settings } from '@/domain/settings';
import type { Services } from '@/services/services';

export interface ReportContext {
  database: Database;
  services: Services;
  settings: Settings;
}
