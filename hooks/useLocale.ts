import { useLocales } from 'expo-localization';

import { resolveLocale, type Locale } from '@/lib/i18n';
import { usePreferences } from '@/stores/preferences';

/** The language chosen in Account, or else the phone's. */
export function useLocale(): Locale {
  const language = usePreferences((preferences) => preferences.language);
  const languageCodes = useLocales().map((locale) => locale.languageCode);
  return language === 'system' ? resolveLocale(languageCodes) : language;
}
