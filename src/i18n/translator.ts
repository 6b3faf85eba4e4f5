import 'intl-pluralrules';
import { createInstance, type FormatterModule, type TFunction } from 'i18next';
import { isolateText } from '../domain/digits';
import { ar } from '../locales/ar';
import { en } from '../locales/en';
import type { Locale } from '../types/locale';
import { createFormat, type Format } from './format';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** What it takes to put anything into the user's words. */
export type Wording = { t: TFunction; format: Format };

/** Every number in a text follows the locale's digits. `{{name, own}}` marks someone's own words. */
const formatter: FormatterModule = {
  type: 'formatter',
  init: () => undefined,
  add: () => undefined,
  addCached: () => undefined,
  format(value: unknown, style, locale) {
    if (typeof value === 'number') return createFormat(locale as Locale).number(value);
    return style === 'own' ? isolateText(String(value)) : String(value);
  },
};

/** Looks each plain text up once, however many rows of a list show it. */
export function remembering(t: TFunction): TFunction {
  const lookUp = t as (key: string, values?: object) => string;
  const known: Record<string, string> = {};
  return ((key: string, values?: object) => (values ? lookUp(key, values) : (known[key] ??= lookUp(key)))) as TFunction;
}

export function createTranslator(locale: Locale) {
  const translator = createInstance().use(formatter);
  void translator.init({
    lng: locale,
    fallbackLng: false,
    resources: locale === 'en' ? { en: { translation: en } } : { ar: { translation: ar } },
    initAsync: false,
    // React Native draws text as text. The pages for print escape theirs.
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
  return translator;
}
