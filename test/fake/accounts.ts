import type { AccountsApi } from '../../src/services/companySystem';
import type { Account } from '../../src/types/accounts';
import type { Day } from '../../src/types/wire';
import { arrangeAsTree, rollUp } from './accountTree';
import { balancesIn, inNaturalSign, postedIn } from './balances';
import { openBooks, type Caller } from './caller';
import type { Handlers } from './exchange';
import { isWithin, oldestFirst, pageOf } from './paging';
import { findOrRefuse } from './refusal';
import type { Books, StoredAccount } from './world';

/** Parents are served as stored, so that a broken chart reaches the app broken. */
function chartOf(books: Books, today: Day): Account[] {
  const balances = balancesIn(books, { to: today });
  const totalOf = rollUp(arrangeAsTree(books.accounts), ({ id }) => balances.get(id) ?? 0);
  return books.accounts.map(({ id, code, name, nameAr, type, parentId, isPostable }) => {
    const balanceMinor = inNaturalSign(type, totalOf(id));
    return { id, companyId: books.company.id, code, name, nameAr, type, parentId, isPostable, balanceMinor };
  });
}

/** Every posted line of an account and its descendants, oldest first, with the balance after it. */
function postingsOf(books: Books, account: StoredAccount, to: Day) {
  const familyIds = new Set([account.id]);
  for (const { id, parentId } of arrangeAsTree(books.accounts)) {
    if (parentId && familyIds.has(parentId)) familyIds.add(id);
  }

  let balanceMinor = 0;
  return postedIn(books, { to })
    .filter(({ lines }) => lines.some(({ accountId }) => familyIds.has(accountId)))
    .sort(oldestFirst)
    .flatMap(({ id: entryId, number, date, memo, sequence, lines }) =>
      lines
        .filter(({ accountId }) => familyIds.has(accountId))
        .map(({ id: lineId, debitMinor, creditMinor }, lineIndex) => {
          balanceMinor += inNaturalSign(account.type, debitMinor - creditMinor);
          return { entryId, lineId, number, date, memo, debitMinor, creditMinor, balanceMinor, sequence, lineIndex };
        }),
    );
}

export function accountHandlers(caller: Caller): Handlers<AccountsApi> {
  const listAccounts = (companyId: string) => chartOf(openBooks(caller, companyId), caller.today);

  return {
    listAccounts,
    getAccount(companyId, id) {
      const chart = listAccounts(companyId);
      return { ...findOrRefuse(chart, id), children: chart.filter(({ parentId }) => parentId === id) };
    },
    getLedger(companyId, id, range, cursor) {
      const books = openBooks(caller, companyId);
      const postings = postingsOf(books, findOrRefuse(books.accounts, id), range.to);
      const inRange = postings.filter(({ date }) => isWithin(date, range));
      const { items, nextCursor } = pageOf(inRange, oldestFirst, caller.pageSize, cursor);
      return {
        openingMinor: postings[postings.length - inRange.length - 1]?.balanceMinor ?? 0,
        closingMinor: postings.at(-1)?.balanceMinor ?? 0,
        items: items.map(({ sequence, lineIndex, ...line }) => line),
        nextCursor,
      };
    },
  };
}
