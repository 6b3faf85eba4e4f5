import { shiftDay } from '../../src/domain/days';
import type { AccountType } from '../../src/types/accounts';
import type { BalanceSheet, CashFlow, IncomeStatement, Section, TrialBalance } from '../../src/types/reports';
import type { Day, OpenRange } from '../../src/types/wire';
import { arrangeAsTree, rollUp, withAncestors } from './accountTree';
import { balancesIn, balancesOf, inNaturalSign, postedIn, totalsIn, type Balances } from './balances';
import type { Books, StoredAccount } from './world';

type CashActivity = 'operating' | 'investing' | 'financing';

const UNCLOSED_EARNINGS = {
  id: 'unclosed-earnings',
  parentId: null,
  accountId: null,
  code: null,
  name: 'Unclosed earnings',
  nameAr: 'أرباح غير مقفلة',
};

/** A row's id is not its account's: in a cash flow, one group can head rows in two sections. */
function rowOf(section: string, { id, parentId, code, name, nameAr }: StoredAccount) {
  return { id: `${section}:${id}`, parentId: parentId && `${section}:${parentId}`, accountId: id, code, name, nameAr };
}

function sectionOf(name: string, tree: StoredAccount[], ownAmountOf: (account: StoredAccount) => number): Section {
  const totalOf = rollUp(tree, ownAmountOf);
  return {
    rows: tree.map((account) => Object.assign(rowOf(name, account), { amountMinor: totalOf(account.id) })),
    totalMinor: totalOf(null),
  };
}

function sectionOfType({ accounts }: Books, balances: Balances, type: AccountType): Section {
  const tree = arrangeAsTree(accounts.filter((account) => account.type === type));
  return sectionOf(type, tree, ({ id }) => inNaturalSign(type, balances.get(id) ?? 0));
}

function earningsOf(books: Books, balances: Balances) {
  const revenue = sectionOfType(books, balances, 'revenue');
  const expenses = sectionOfType(books, balances, 'expense');
  return { revenue, expenses, netIncomeMinor: revenue.totalMinor - expenses.totalMinor };
}

export function trialBalance(books: Books, asOf: Day): TrialBalance {
  const balances = balancesIn(books, { to: asOf });
  const tree = arrangeAsTree(books.accounts);
  const debitOf = rollUp(tree, ({ id }) => Math.max(0, balances.get(id) ?? 0));
  const creditOf = rollUp(tree, ({ id }) => Math.max(0, -(balances.get(id) ?? 0)));
  const rows = tree.map((account) =>
    Object.assign(rowOf('trial', account), { debitMinor: debitOf(account.id), creditMinor: creditOf(account.id) }),
  );
  return { asOf, rows, totalDebitMinor: debitOf(null), totalCreditMinor: creditOf(null) };
}

export function incomeStatement(books: Books, range: OpenRange): IncomeStatement {
  return { from: range.from ?? null, to: range.to, ...earningsOf(books, balancesIn(books, range)) };
}

export function balanceSheet(books: Books, asOf: Day): BalanceSheet {
  const balances = balancesIn(books, { to: asOf });
  const { netIncomeMinor } = earningsOf(books, balances);
  const equity = sectionOfType(books, balances, 'equity');
  return {
    asOf,
    assets: sectionOfType(books, balances, 'asset'),
    liabilities: sectionOfType(books, balances, 'liability'),
    equity: {
      rows: [...equity.rows, { ...UNCLOSED_EARNINGS, amountMinor: netIncomeMinor }],
      totalMinor: equity.totalMinor + netIncomeMinor,
    },
  };
}

function cashActivityOf({ type, isCurrent }: StoredAccount): CashActivity {
  if (type === 'equity' || (type === 'liability' && !isCurrent)) return 'financing';
  return type === 'asset' && !isCurrent ? 'investing' : 'operating';
}

/** The direct method: in each entry that moves cash, the other lines say where it came from or went. */
export function cashFlow(books: Books, range: OpenRange): CashFlow {
  const tree = arrangeAsTree(books.accounts);
  const groupIds = new Set(tree.map(({ parentId }) => parentId));
  const cashIds = new Set(tree.filter(({ isCash }) => isCash).map(({ id }) => id));
  const moved = balancesOf(
    postedIn(books, range).filter(({ lines }) => lines.some((line) => cashIds.has(line.accountId))),
  );

  function sectionFor(activity: CashActivity): Section {
    const belongs = (account: StoredAccount) =>
      !account.isCash && cashActivityOf(account) === activity && (!groupIds.has(account.id) || moved.has(account.id));
    const inflowOf = (account: StoredAccount) => (belongs(account) ? -(moved.get(account.id) ?? 0) : 0);
    return sectionOf(activity, withAncestors(tree, belongs), inflowOf);
  }

  const operating = sectionFor('operating');
  const investing = sectionFor('investing');
  const financing = sectionFor('financing');
  return {
    from: range.from ?? null,
    to: range.to,
    operating,
    investing,
    financing,
    openingCashMinor: range.from ? totalsIn(books, { to: shiftDay(range.from, -1) }).cash : 0,
    netChangeMinor: operating.totalMinor + investing.totalMinor + financing.totalMinor,
    closingCashMinor: totalsIn(books, { to: range.to }).cash,
  };
}
