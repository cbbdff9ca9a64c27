import { z } from 'zod';

import { LANGUAGES } from './language';
import { UNIT_SYSTEMS } from './units';

export const PAPER_SIZES = ['a4', 'letter'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const settingsSchema = z.object({
  unitSystem: z.enum(UNIT_SYSTEMS),
  language: z.enum(LANGUAGES),
  decimals: z.number().int().min(0).max(2),
  stabilitySeconds: z.number().int().min(1).max(5),
  appearance: z.enum(APPEARANCES),
  paperSize: z.enum(PAPER_SIZES),
  companyName: z.string(),
  /** Relative to the document directory. */
  logoUri: z.string().nullable(),
  signerName: z.string(),
  signerLicenceNumber: z.string(),
});
export type Settings = z.infer<typeof settingsSchema>;

interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
}

const IMPERIAL_REGIONS = ['US'];
const LETTER_PAPER_REGIONS = ['US', 'CA', 'MX', 'CL', 'CO', 'VE', 'PH', 'PR', 'CR', 'GT', 'PA'];

/** `locales` are in the user's order of preference. */
export function createDefaultSettings(locales: readonly DeviceLocale[]): Settings {
  const regionCode = locales[0]?.regionCode ?? '';
  const [language = 'en'] = locales.flatMap((locale) =>
    LANGUAGES.filter((candidate) => candidate === locale.languageCode),
  );
  return {
    unitSystem: IMPERIAL_REGIONS.includes(regionCode) ? 'imperial' : 'metric',
    language,
    decimals: 1,
    stabilitySeconds: 2,
    appearance: 'system',
    paperSize: LETTER_PAPER_REGIONS.includes(regionCode) ? 'letter' : 'a4',
    companyName: '',
    logoUri: null,
    signerName: '',
    signerLicenceNumber: '',
  };
}
