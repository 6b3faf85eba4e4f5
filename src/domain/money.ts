import type { Locale } from '../types/locale';
import type { Currency } from '../types/session';
import { isolateFigure, localiseDecimal } from './digits';

/** Minor units. Sums are bigints, since amounts that are each exact can add up to one that a number is not. */
export type Minor = number | bigint;

export type AmountStyle = { withCode?: boolean; withPlus?: boolean };

export function sumMinor(amounts: readonly Minor[]): bigint {
  return amounts.reduce<bigint>((sum, amount) => sum + BigInt(amount), 0n);
}

export const subtractMinor = (from: Minor, amount: Minor): bigint => BigInt(from) - BigInt(amount);
export const absMinor = (amount: Minor): Minor => (amount < 0 ? -amount : amount);

/** `-1234.50`: no groups, no code, Western digits. */
export function toPlainAmount(amount: Minor, decimals: number): string {
  const digits = String(absMinor(amount)).padStart(decimals + 1, '0');
  const unsigned = decimals === 0 ? digits : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
  return amount < 0 ? `-${unsigned}` : unsigned;
}

/**
 * An amount's text up to its Arabic decimal sign, and from there on. That sign and the thousands sign look
 * much alike, so the second part is drawn smaller. Otherwise three decimals would read as a thousand times more.
 */
export const splitAtArabicDecimals = (text: string): string[] => text.split(/(?=٫)/);

export function formatAmount(
  amount: Minor,
  currency: Currency,
  locale: Locale,
  { withCode = true, withPlus = false }: AmountStyle = {},
): string {
  const code = withCode ? `${currency.currencyCode}\u00A0` : '';
  const plus = withPlus && amount > 0 ? '+' : '';
  return isolateFigure(code + plus + localiseDecimal(toPlainAmount(amount, currency.currencyDecimals), locale));
}
