import type { Language } from '@/domain/language';
import { useSettings } from '@/store/settings';

import { getTranslator, type Translate } from './translate';

export function useTranslation(): { t: Translate; language: Language } {
  const language = useSettings((settings) => settings.language);
  return { t: getTranslator(language), language };
}
