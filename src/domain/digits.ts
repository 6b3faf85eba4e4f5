import type { Locale } from '../types/locale';

const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

/** Direction marks and zero-width characters, which come along unseen with pasted text. */
export const INVISIBLE_MARKS = /[\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

export function toWesternDigits(text: string): string {
  // The Arabic-Indic and the Persian digits each start at a multiple of 16.
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** A code, a number or an address as the user meant it, whichever keyboard it came from. */
export const cleanTyped = (text: string): string => toWesternDigits(text.replace(INVISIBLE_MARKS, '')).trim();

export function localiseDigits(text: string, locale: Locale): string {
  return locale === 'ar' ? text.replace(/\d/g, (digit) => ARABIC_DIGITS.charAt(Number(digit))) : text;
}

/** Groups the thousands of a plain decimal such as `-1234.5`, and writes it in the locale's digits. */
export function localiseDecimal(plain: string, locale: Locale): string {
  const grouped = plain.replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ',')).replace('-', '−');
  return locale === 'ar' ? localiseDigits(grouped, locale).replaceAll(',', '٬').replace('.', '٫') : grouped;
}

/** One left-to-right run, so that a sign or a unit stays where it is in any sentence. */
export const isolateFigure = (text: string): string => `\u2066${text}\u2069`;

/** Lets someone's own words keep their direction inside a sentence of the other language. */
export const isolateText = (text: string): string => `\u2068${text}\u2069`;
