import { format as formatDate } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { dateOf, dayOf, firstDayOf, monthOf } from '../domain/days';
import { isolateFigure, isolateText, localiseDecimal, localiseDigits } from '../domain/digits';
import { formatAmount, type AmountStyle, type Minor } from '../domain/money';
import type { Language, Locale } from '../types/locale';
import type { Currency } from '../types/session';
import type { Day, DayRange, Month } from '../types/wire';

/** Stands where a figure does not exist, as in a ratio with nothing to divide by. */
export const NO_FIGURE = '—';

export const languageOf = (locale: Locale): Language => (locale === 'en' ? 'en' : 'ar');
export const directionOf = (locale: Locale): 'ltr' | 'rtl' => (locale === 'en' ? 'ltr' : 'rtl');

export type Format = ReturnType<typeof createFormat>;

/** Intl is left out: on phones it picks its own digits and calendar. */
export function createFormat(locale: Locale) {
  const isArabic = locale !== 'en';
  // Arabic month names are not abbreviated.
  const shortMonth = isArabic ? 'MMMM' : 'MMM';
  const dayPattern = `d ${shortMonth} yyyy`;

  const date = (value: Date, pattern: string) =>
    localiseDigits(formatDate(value, pattern, isArabic ? { locale: ar } : {}), locale);
  const inLanguage = (name: string, nameAr?: string | null) => (isArabic && nameAr?.trim() ? nameAr : name);
  const day = (value: Day) => date(dateOf(value), dayPattern);
  const moment = (value: Date) => date(value, `${dayPattern}${isArabic ? '،' : ','} h:mm a`);
  const number = (value: number, maxDecimals = 3) =>
    localiseDecimal(String(Number(value.toFixed(maxDecimals))), locale);

  return {
    locale,
    day,
    moment,
    number,
    digits: (text: string) => localiseDigits(text, locale),
    amount: (minor: Minor, currency: Currency, style?: AmountStyle) => formatAmount(minor, currency, locale, style),
    weekday: (value: Day) => date(dateOf(value), 'EEEE'),
    month: (value: Month) => date(dateOf(firstDayOf(value)), 'MMMM yyyy'),
    monthName: (value: Month) => date(dateOf(firstDayOf(value)), shortMonth),

    /** The time alone for today, and with its day otherwise. */
    recentMoment: (value: Date) => (dayOf(value) === dayOf(new Date()) ? date(value, 'h:mm a') : moment(value)),

    range({ from, to }: DayRange): string {
      if (from === to) return day(to);
      if (from.slice(0, 4) !== to.slice(0, 4)) return `${day(from)} – ${day(to)}`;
      return `${date(dateOf(from), monthOf(from) === monthOf(to) ? 'd' : `d ${shortMonth}`)} – ${day(to)}`;
    },

    percent(fraction: number | null, { withPlus = false, maxDecimals = 1 } = {}): string {
      if (fraction === null) return NO_FIGURE;
      return isolateFigure(
        `${withPlus && fraction > 0 ? '+' : ''}${number(fraction * 100, maxDecimals)}${isArabic ? '٪' : '%'}`,
      );
    },

    name: ({ name, nameAr }: { name: string; nameAr?: string | null }) => inLanguage(name, nameAr),
    label: ({ label, labelAr }: { label: string; labelAr?: string | null }) => inLanguage(label, labelAr),

    /** Short facts in a row. They run in the app's direction, and each keeps its own. */
    facts: (...parts: (string | null | undefined | false)[]) =>
      (isArabic ? '\u200F' : '\u200E') +
      parts.flatMap((part) => (part ? [isolateText(part)] : [])).join(isArabic ? ' | ' : ' · '),
  };
}
