import type { Day } from '../../src/types/wire';
import { addTo, sumOf } from '../../test/fake/balances';
import type { Bilingual, Books } from '../../test/fake/world';
import { accountIdOf } from './chart';
import { toMinor, type Country } from './countries';
import type { PastEntry } from './history';
import { createRandom } from './random';

/** Debits are positive. The one line that has no amount takes whatever balances the entry. */
export type Posting = [code: string, minor?: number];

type Details = Partial<Pick<PastEntry, 'status' | 'writtenOn' | 'author' | 'rejectReason'>>;

export type Daybook = ReturnType<typeof createDaybook>;

/** Collects a demo company's entries, written as a bookkeeper would jot them down. */
export function createDaybook(books: Books, country: Country, seed: number) {
  const random = createRandom(seed);
  const accountByCode = new Map(books.accounts.map((account) => [account.code, account]));
  const postedByCode = new Map<string, number>();
  const entries: PastEntry[] = [];
  const exactly = (riyals: number) => toMinor(riyals, country, books.company);

  function write(date: Day, wording: string | Bilingual, postings: Posting[], details: Details = {}): void {
    const { status = 'posted' } = details;
    const memo = typeof wording === 'string' ? wording : wording[country.writesArabic ? 'ar' : 'en'];
    const nameField = typeof wording !== 'string' && country.writesArabic ? 'nameAr' : 'name';
    const remainder = -sumOf(postings, ([, minor = 0]) => minor);

    const lines = postings.flatMap(([code, minor = remainder]) => {
      // Such as VAT, in a country that has none.
      if (minor === 0) return [];
      if (status === 'posted') addTo(postedByCode, code, minor);
      return {
        accountId: accountIdOf(books.company.id, code),
        description: accountByCode.get(code)?.[nameField] ?? '',
        debitMinor: Math.max(minor, 0),
        creditMinor: Math.max(-minor, 0),
      };
    });
    if (lines.length > 0) entries.push({ ...details, date, memo, lines, status });
  }

  const vatOn = (minor: number) => Math.round(minor * country.vatRate);

  return {
    books,
    country,
    entries,
    write,
    exactly,
    vatOn,
    /** Within 15% either way. */
    about: (riyals: number) => exactly(riyals * random.between(0.85, 1.15)),
    /** A purchase with its VAT, from the bank unless another account is named. */
    purchase: (code: string, minor: number, paidFrom = '1102'): Posting[] => [
      [code, minor],
      ['1123', vatOn(minor)],
      [paidFrom],
    ],
    /** Of everything posted so far. Debits are positive. */
    balanceOf: (code: string) => postedByCode.get(code) ?? 0,
  };
}
