import { createScale, formatScaleAddress, getScaleAddress, type Scale } from '@/domain/scale';
import { createSearchKey } from '@/domain/text';
import type { FoundScale } from '@/services/scale-link';

/** The network knows the address; the name, serial number and calibration are the user's. */
export function mergeFoundScale(rememberedScales: readonly Scale[], found: FoundScale): Scale {
  const scale = rememberedScales.find(({ id }) => id === found.id) ?? createScale(found.id);
  return {
    ...scale,
    name: scale.name || found.name,
    serialNumber: scale.serialNumber || (found.serialNumber ?? ''),
    lastHost: found.host,
    lastPort: found.port,
    protocol: found.protocol ?? scale.protocol,
  };
}

/** The id breaks ties, so that a repeated announcement does not reorder the list. */
function sortScales(scales: Scale[]): Scale[] {
  const getSortKey = ({ name, id }: Scale): string => `${createSearchKey(name)} ${id}`;
  return scales.sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

/** The scales that were found, then the other remembered ones. */
export function listKnownScales(
  rememberedScales: readonly Scale[],
  foundScales: readonly FoundScale[] = [],
): Scale[] {
  return [
    ...sortScales(foundScales.map((found) => mergeFoundScale(rememberedScales, found))),
    ...sortScales(
      rememberedScales.filter(({ id }) => !foundScales.some((found) => found.id === id)),
    ),
  ];
}

export function getAddressText(scale: Scale): string | null {
  const address = getScaleAddress(scale);
  return address && formatScaleAddress(address);
}
