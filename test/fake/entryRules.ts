import { MAX_AMOUNT_DIGITS, MAX_ENTRY_LINES } from '../../src/config/limits';
import type { EntryInput, LineInput } from '../../src/types/journal';
import { sumOf } from './balances';
import { checkDay, checkText, refuseUnless } from './refusal';
import { MESSAGES } from './wording';
import type { Books } from './world';

const totalsOf = (lines: LineInput[]) => ({
  debits: sumOf(lines, (line) => line.debitMinor),
  credits: sumOf(lines, (line) => line.creditMinor),
});

const isAmount = (minor: number) => Number.isInteger(minor) && minor >= 0;

/** A draft need not balance, and may hold a line with no amount yet. */
export function checkDraft({ accounts, closedThrough }: Books, { date, memo, lines }: EntryInput): void {
  checkDay(date);
  if (closedThrough) refuseUnless(date > closedThrough, 422, MESSAGES.closedPeriod(closedThrough));
  checkText(memo);
  refuseUnless(lines.length <= MAX_ENTRY_LINES, 422, MESSAGES.tooManyLines);

  const accountById = new Map(accounts.map((account) => [account.id, account]));
  for (const { accountId, description, debitMinor, creditMinor } of lines) {
    const account = accountById.get(accountId);
    refuseUnless(account, 422, MESSAGES.unknownAccount);
    refuseUnless(account.isPostable, 422, MESSAGES.notPostable(account.code));
    refuseUnless(isAmount(debitMinor) && isAmount(creditMinor), 422, MESSAGES.invalidAmount);
    refuseUnless(debitMinor === 0 || creditMinor === 0, 422, MESSAGES.oneSideOnly);
    checkText(description);
  }
  const { debits, credits } = totalsOf(lines);
  refuseUnless(Math.max(debits, credits) < 10 ** MAX_AMOUNT_DIGITS, 422, MESSAGES.amountTooLarge);
}

export function checkSubmission(books: Books, entry: EntryInput): void {
  checkDraft(books, entry);
  const { debits, credits } = totalsOf(entry.lines);
  const hasEveryAmount = entry.lines.every((line) => line.debitMinor + line.creditMinor > 0);
  refuseUnless(entry.lines.length >= 2, 422, MESSAGES.tooFewLines);
  refuseUnless(hasEveryAmount, 422, MESSAGES.oneSideOnly);
  refuseUnless(debits === credits, 422, MESSAGES.unbalanced);
}
