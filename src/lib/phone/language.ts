import { getLocales } from 'expo-localization';
import type { Language } from '../../types/locale';

/** The first of the phone's preferred languages that the app speaks. */
export function systemLanguage(): Language {
  const preferred = getLocales().map(({ languageCode }) => languageCode);
  return preferred.find((code) => code === 'ar' || code === 'en') ?? 'en';
}
