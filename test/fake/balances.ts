import type { AccountType } from '../../src/types/accounts';
import type { OpenRange } from '../../src/types/wire';
import { isWithin } from './paging';
import type { Books, StoredAccount, StoredEntry } from './world';

/** By account id. Debits are positive. */
export type Balances = Map<string, number>;

export function sumOf<Item>(items: readonly Item[], amountOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + amountOf(item), 0);
}

export function addTo(amounts: Map<string, number>, key: string, minor: number): void {
  amounts.set(key, (amounts.get(key) ?? 0) + minor);
}

/** Subtracting from 0 avoids the -0 that negation gives. */
export function inNaturalSign(type: AccountType, debitMinor: number): number {
  return type === 'asset' || type === 'expense' ? debitMinor : 0 - debitMinor;
}

export function postedIn({ entries }: Books, range: OpenRange): StoredEntry[] {
  return entries.filter(({ status, date }) => status === 'posted' && isWithin(date, range));
}

export function balancesOf(entries: readonly StoredEntry[]): Balances {
  const balances: Balances = new Map();
  for (const { lines } of entries) {
    for (const line of lines) addTo(balances, line.accountId, line.debitMinor - line.creditMinor);
  }
  return balances;
}

export const balancesIn = (books: Books, range: OpenRange): Balances => balancesOf(postedIn(books, range));

/** What was posted in a range, by kind of account, each in its natural sign. */
export function totalsIn(books: Books, range: OpenRange) {
  const balances = balancesIn(books, range);
  const totalOf = (type: AccountType, flag?: keyof Pick<StoredAccount, 'isCash' | 'isCurrent'>) => {
    const accounts = books.accounts.filter((account) => account.type === type && (!flag || account[flag]));
    return sumOf(accounts, ({ id }) => inNaturalSign(type, balances.get(id) ?? 0));
  };
  return {
    revenue: totalOf('revenue'),
    expenses: totalOf('expense'),
    assets: totalOf('asset'),
    currentAssets: totalOf('asset', 'isCurrent'),
    liabilities: totalOf('liability'),
    currentLiabilities: totalOf('liability', 'isCurrent'),
    // An overdraft is a liability that counts as cash.
    cash: totalOf('asset', 'isCash') - totalOf('liability', 'isCash'),
  };
}

export type Totals = ReturnType<typeof totalsIn>;
