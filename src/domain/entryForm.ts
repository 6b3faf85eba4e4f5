import { MAX_AMOUNT_DIGITS, MAX_ENTRY_LINES } from '../config/limits';
import type { EntryInput, LineInput } from '../types/journal';
import type { Locale } from '../types/locale';
import type { Currency } from '../types/session';
import type { EntryDraft, EntryForm, LineForm } from '../types/stored';
import type { Day } from '../types/wire';
import { parseAmount, type ParsedAmount } from './amountInput';
import { localiseDecimal } from './digits';
import { sumMinor, toPlainAmount, type Minor } from './money';
import { isBlank, isTooLong } from './text';

export type FormRules = { currency: Currency; isPostable?: (accountId: string) => boolean };

export type LineProblem = 'badAmount' | 'bothSides' | 'noAccount' | 'notPostable' | 'longDescription' | 'noAmount';
export type LineCheck = { debit: ParsedAmount; credit: ParsedAmount; problems: LineProblem[] };

/** The first thing that stands between a form and Submit. */
export type Obstacle =
  | { kind: LineProblem; line: number }
  | { kind: 'longMemo' | 'tooManyLines' | 'totalTooLarge' | 'tooFewLines' | 'unbalanced'; line?: undefined };

export type Totals = { debitMinor: bigint; creditMinor: bigint };

export type FormCheck = Totals & {
  /** False while some amount cannot be read, and the totals leave it out. */
  isReadable: boolean;
  obstacle: Obstacle | null;
  /** What the server can keep as a draft. Null where sending would lose something that was typed. */
  input: EntryInput | null;
};

export const emptyLine = (): LineForm => ({ accountId: '', description: '', debit: '', credit: '' });
export const emptyForm = (date: Day): EntryForm => ({ date, memo: '', lines: [emptyLine(), emptyLine()] });

const hasNoAmount = (line: LineForm): boolean => isBlank(line.debit + line.credit);
export const isEmptyLine = (line: LineForm): boolean =>
  !line.accountId && isBlank(line.description) && hasNoAmount(line);
export const isEmptyForm = (form: EntryForm): boolean => isBlank(form.memo) && form.lines.every(isEmptyLine);

/** Something of this draft was sent, and may or may not have arrived. */
export const isUnconfirmed = (draft: EntryDraft): boolean => draft.attempt !== null || draft.isSubmitUnconfirmed;

export function amountAsTyped(minor: Minor, currency: Currency, locale: Locale): string {
  return Number(minor) === 0 ? '' : localiseDecimal(toPlainAmount(minor, currency.currencyDecimals), locale);
}

export function formOf({ date, memo, lines }: EntryInput, currency: Currency, locale: Locale): EntryForm {
  const typed = lines.map(({ accountId, description, debitMinor, creditMinor }) => ({
    accountId,
    description,
    debit: amountAsTyped(debitMinor, currency, locale),
    credit: amountAsTyped(creditMinor, currency, locale),
  }));
  return { date, memo, lines: [...typed, ...emptyForm(date).lines.slice(typed.length)] };
}

export function totalsOf(lines: readonly LineInput[]): Totals {
  return {
    debitMinor: sumMinor(lines.map((line) => line.debitMinor)),
    creditMinor: sumMinor(lines.map((line) => line.creditMinor)),
  };
}

export function isBalanced(lines: readonly LineInput[]): boolean {
  const { debitMinor, creditMinor } = totalsOf(lines);
  const hasOneSide = (line: LineInput) =>
    Math.min(line.debitMinor, line.creditMinor) === 0 && Math.max(line.debitMinor, line.creditMinor) > 0;
  return lines.length >= 2 && debitMinor === creditMinor && lines.every(hasOneSide);
}

export function checkLine(line: LineForm, { currency, isPostable }: FormRules): LineCheck {
  const debit = parseAmount(line.debit, currency);
  const credit = parseAmount(line.credit, currency);
  const problems: LineProblem[] = [];
  if (isEmptyLine(line)) return { debit, credit, problems };

  if (debit.problem || credit.problem) problems.push('badAmount');
  if (debit.minor && credit.minor) problems.push('bothSides');
  if (!line.accountId) problems.push('noAccount');
  else if (isPostable?.(line.accountId) === false) problems.push('notPostable');
  if (isTooLong(line.description)) problems.push('longDescription');
  if (debit.minor === 0 && credit.minor === 0) problems.push('noAmount');
  return { debit, credit, problems };
}

export function checkForm(form: EntryForm, rules: FormRules): FormCheck {
  const lines: LineInput[] = [];
  let isReadable = true;
  let obstacle: Obstacle | null = isTooLong(form.memo) ? { kind: 'longMemo' } : null;

  for (const [index, line] of form.lines.entries()) {
    if (isEmptyLine(line)) continue;
    const { debit, credit, problems } = checkLine(line, rules);
    if (problems.includes('badAmount')) isReadable = false;
    if (problems[0]) obstacle ??= { kind: problems[0], line: index + 1 };
    lines.push({
      accountId: line.accountId,
      description: line.description.trim(),
      debitMinor: debit.minor ?? 0,
      creditMinor: credit.minor ?? 0,
    });
  }

  const totals = totalsOf(lines);
  if (lines.length > MAX_ENTRY_LINES) obstacle ??= { kind: 'tooManyLines' };
  if (Object.values(totals).some((total) => String(total).length > MAX_AMOUNT_DIGITS))
    obstacle ??= { kind: 'totalTooLarge' };
  if (lines.length < 2) obstacle ??= { kind: 'tooFewLines' };
  if (obstacle) return { ...totals, isReadable, obstacle, input: null };

  const input = { date: form.date, memo: form.memo.trim(), lines };
  return { ...totals, isReadable, input, obstacle: isBalanced(lines) ? null : { kind: 'unbalanced' } };
}

export type BalancingOffer = { index: number; side: 'debit' | 'credit'; amountMinor: bigint };

/** The amount that would balance the entry, for the last line that has none. */
export function balancingOffer(form: EntryForm, check: FormCheck): BalancingOffer | null {
  const index = form.lines.map(hasNoAmount).lastIndexOf(true);
  const gap = check.debitMinor - check.creditMinor;
  if (index < 0 || gap === 0n || !check.isReadable) return null;
  return gap > 0n ? { index, side: 'credit', amountMinor: gap } : { index, side: 'debit', amountMinor: -gap };
}
