import type { ReportSummary } from '@/db/repositories/report-list';
import { formatKeyFigures, type KeyFigures } from '@/domain/report-model';
import { useFigureFormat } from '@/store/use-figure-format';

/** In the units of Settings, whatever units the report was issued in. */
export function useKeyFigures({ weighing, result }: ReportSummary): KeyFigures {
  const format = useFigureFormat(weighing.templateSnapshot.unitSystem);
  return formatKeyFigures(result, weighing.templateSnapshot, format);
}
