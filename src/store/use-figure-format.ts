import type { FigureFormat } from '@/domain/format-quantity';
import type { UnitSystem } from '@/domain/units';

import { useSettings } from './settings';

/** `displayUnitSystem` defaults to the unit system in Settings. */
export function useFigureFormat(
  storedUnitSystem: UnitSystem,
  displayUnitSystem?: UnitSystem,
): FigureFormat {
  const language = useSettings((settings) => settings.language);
  const decimals = useSettings((settings) => settings.decimals);
  const defaultUnitSystem = useSettings((settings) => settings.unitSystem);
  return {
    language,
    decimals,
    storedUnitSystem,
    displayUnitSystem: displayUnitSystem ?? defaultUnitSystem,
  };
}
