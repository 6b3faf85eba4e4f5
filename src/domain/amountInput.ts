import { MAX_AMOUNT_DIGITS } from '../config/limits';
import type { Currency } from '../types/session';
import { cleanTyped } from './digits';

export type AmountProblem =
  | { kind: 'negative' | 'notANumber' | 'separators' | 'decimals' | 'tooLarge' }
  | { kind: 'otherCurrency'; typed: string }
  | { kind: 'ambiguous'; asDecimal: string; asWhole: string };

export type ParsedAmount = { minor: number; problem?: undefined } | { minor?: undefined; problem: AmountProblem };

/** Longer than any amount, however it is padded. */
const MAX_TYPED_LENGTH = 100;

/** What people write in place of a currency's code. */
const CURRENCY_SIGNS: Partial<Record<string, string>> = {
  SAR: 'SR|ر\\. ?س\\.?|ريال(?: سعودي)?|﷼|\u20C1',
  KWD: 'KD|د\\. ?ك\\.?|دينار(?: كويتي)?',
  AED: 'د\\. ?[إا]\\.?|درهم',
  BHD: 'BD|د\\. ?ب\\.?|دينار',
  QAR: 'QR|ر\\. ?ق\\.?|ريال',
  OMR: 'RO|ر\\. ?ع\\.?|ريال',
  JOD: 'JD|د\\. ?[أا]\\.?|دينار',
  IQD: 'د\\. ?ع\\.?|دينار',
  EGP: 'LE|ج\\. ?م\\.?|جنيه',
  USD: '\\$',
  EUR: '€',
  GBP: '£',
};

/** Thousands, or the lakhs and crores of South Asia. */
const GROUPED = /^[1-9]\d{0,2}(_\d{3})+$|^[1-9]\d?(_\d\d)+_\d{3}$/;

/** Reads typed text straight to minor units. It never rounds and never guesses. Empty text is zero. */
export function parseAmount(typed: string, currency: Currency): ParsedAmount {
  if (typed.length > MAX_TYPED_LENGTH) return { problem: { kind: 'tooLarge' } };
  const visible = cleanTyped(typed);
  if (visible === '') return { minor: 0 };

  const text = /^[\d.,]+$/.test(visible) ? visible : dropOwnCurrency(visible, currency.currencyCode);
  const foreign = /^([A-Z]{3}|[$€£¥])\s*[\d.]|\d\s*([A-Z]{3}|[$€£¥])$/i.exec(text);
  if (foreign) return { problem: { kind: 'otherCurrency', typed: (foreign[1] ?? foreign[2] ?? '').toUpperCase() } };
  if (/^[-−–]|[-−–]$|^\(.*\)$/.test(text)) return { problem: { kind: 'negative' } };

  // Two cells of a spreadsheet are not one amount.
  if (/[\t\n\r]/.test(text)) return { problem: { kind: 'separators' } };
  const marked = text.replace(/^\+\s*/, '').replaceAll('،', ',');
  if (!/^[\d.,٫٬'’\s]+$/.test(marked) || !/\d/.test(marked)) return { problem: { kind: 'notANumber' } };
  return readNumber(marked.replace(/[٬'’]|\s+/g, '_'), currency.currencyDecimals);
}

function dropOwnCurrency(text: string, code: string): string {
  const signs = [code, CURRENCY_SIGNS[code]].filter(Boolean).join('|');
  return text.replace(new RegExp(`^(?:${signs})|(?:${signs})$`, 'i'), '').trim();
}

/** In `text`, `_` stands for every mark that can only group digits. */
function readNumber(text: string, decimals: number): ParsedAmount {
  const couldBeThousands = /^[1-9]\d{0,2}[.,٫]\d{3}$/.test(text);
  const isCommaThousands = couldBeThousands && text.includes(',');
  if (isCommaThousands && decimals >= 3) {
    return { problem: { kind: 'ambiguous', asDecimal: text.replace(',', '.'), asWhole: text.replace(',', '') } };
  }

  // The last mark is the decimal one, unless it is used more than once.
  const last = text.search(/[.,٫][^.,٫]*$/);
  const hasPoint = last >= 0 && text.indexOf(text.charAt(last)) === last && !isCommaThousands;
  const typedWhole = hasPoint ? text.slice(0, last) : text;
  const fraction = hasPoint ? text.slice(last + 1) : '';

  const whole = typedWhole.replaceAll(/[.,_]/.exec(typedWhole)?.[0] ?? '_', '_');
  if (!/^\d*$/.test(fraction) || !(/^\d*$/.test(whole) || GROUPED.test(whole)))
    return { problem: { kind: 'separators' } };

  const surplus = fraction.slice(decimals);
  if (/[1-9]/.test(surplus) || (surplus !== '' && couldBeThousands)) return { problem: { kind: 'decimals' } };

  const digits = (whole.replaceAll('_', '') + fraction.slice(0, decimals).padEnd(decimals, '0')).replace(/^0+/, '');
  return digits.length > MAX_AMOUNT_DIGITS ? { problem: { kind: 'tooLarge' } } : { minor: Number(digits) };
}
