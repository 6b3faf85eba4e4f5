import type { Day as Weekday, Month as MonthIndex } from 'date-fns';
import { lightFormat } from 'date-fns/lightFormat';
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';
import { dayOf, monthOf, weekdayOf } from '../domain/days';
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
  const { localize } = isArabic ? ar : enUS;
  const digits = (text: string) => localiseDigits(text, locale);
  const inLanguage = (name: string, nameAr?: string | null) => (isArabic && nameAr?.trim() ? nameAr : name);

  const year = (value: Day | Month) => digits(value.slice(0, 4));
  // Arabic month names are not abbreviated.
  const monthName = (value: Day | Month, isWide = isArabic) =>
    localize.month((Number(value.slice(5, 7)) - 1) as MonthIndex, { width: isWide ? 'wide' : 'abbreviated' });
  const dayNumber = (value: Day) => digits(String(Number(value.slice(8))));
  const dayAndMonth = (value: Day) => `${dayNumber(value)} ${monthName(value)}`;
  const day = (value: Day) => `${dayAndMonth(value)} ${year(value)}`;
  const time = (value: Date) =>
    `${digits(lightFormat(value, 'h:mm'))} ${localize.dayPeriod(value.getHours() < 12 ? 'am' : 'pm', { width: 'abbreviated' })}`;
  const moment = (value: Date) => `${day(dayOf(value))}${isArabic ? '،' : ','} ${time(value)}`;
  const number = (value: number, maxDecimals = 3) =>
    localiseDecimal(String(Number(value.toFixed(maxDecimals))), locale);

  return {
    locale,
    day,
    moment,
    number,
    digits,
    year,
    monthName,
    amount: (minor: Minor, currency: Currency, style?: AmountStyle) => formatAmount(minor, currency, locale, style),
    weekday: (value: Day) => localize.day(weekdayOf(value) as Weekday, { width: 'wide' }),
    month: (value: Month) => `${monthName(value, true)} ${year(value)}`,

    /** The time alone for today, and with its day otherwise. */
    recentMoment: (value: Date) => (dayOf(value) === dayOf(new Date()) ? time(value) : moment(value)),

    range({ from, to }: DayRange): string {
      if (from === to) return day(to);
      if (from.slice(0, 4) !== to.slice(0, 4)) return `${day(from)} – ${day(to)}`;
      return `${monthOf(from) === monthOf(to) ? dayNumber(from) : dayAndMonth(from)} – ${day(to)}`;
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
