import type { FigureFormat } from '@/domain/format-quantity';
import type { Weighing } from '@/domain/weighing';
import { useFigureFormat } from '@/store/use-figure-format';

export function useWeighingFormat(weighing: Weighing): FigureFormat {
  return useFigureFormat(weighing.templateSnapshot.unitSystem, weighing.unitSystem);
}
