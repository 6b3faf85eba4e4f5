import fc from 'fast-check';
import { recordHistory, type PastEntry } from '../../dev/demo/history';
import { shiftDay } from '../../src/domain/days';
import { ENTRY_STATUSES } from '../../src/types/journal';
import { sumOf } from '../fake/balances';
import { allPages, line, SERVER_KINDS, startAs, statusOf, TODAY } from './harness';
import { expectReportsToTieOut } from './tieOut';

function posted(date: string, debited: string, credited: string, minor: number): PastEntry {
  return { date, memo: '', status: 'posted', lines: [line(`new-${debited}`, minor), line(`new-${credited}`, -minor)] };
}

const SMALL_BOOKS = [
  posted('2025-12-01', '1102', '3101', 1000),
  posted('2026-01-07', '1102', '4101', 50),
  posted('2026-12-01', '1102', '2201', 400),
  posted('2026-12-02', '1201', '1102', 600),
  posted('2026-12-03', '1121', '4101', 500),
  posted('2026-12-04', '5301', '2101', 200),
  posted('2026-12-05', '1101', '1102', 30),
  posted('2026-12-31', '1102', '1121', 300),
];
const DECEMBER = { from: '2026-12-01', to: '2026-12-31' };

describe.each(SERVER_KINDS)('figures, $kind', ({ optionalParts }) => {
  async function startWith(entries: PastEntry[]) {
    const { client, fake } = await startAs('founder', { optionalParts });
    recordHistory(fake.books('new'), entries, TODAY);
    return { client, books: fake.books('new') };
  }

  test('small books give the figures that their entries add up to', async () => {
    const { client } = await startWith(SMALL_BOOKS);
    const { trial, sheet, income, cash } = await expectReportsToTieOut(client, 'new', DECEMBER);
    expect([trial.totalDebitMinor, sheet.assets.totalMinor, income.netIncomeMinor]).toEqual([2150, 1950, 300]);
    expect(sheet.equity.rows.at(-1)).toMatchObject({ accountId: null, amountMinor: 350 });
    expect([cash.operating, cash.investing, cash.financing].map((part) => part.totalMinor)).toEqual([300, -600, 400]);
    expect(cash).toMatchObject({ openingCashMinor: 1050, closingCashMinor: 1150 });

    const { snapshot, revenue } = await client.getStatistics('new');
    expect(snapshot.ratios).toEqual({
      currentRatio: 1350 / 200,
      netMargin: 300 / 500,
      assetTurnover: 500 / 1950,
      debtToEquity: 600 / 1350,
    });
    expect(revenue.at(-2)).toEqual({ month: '2026-12', amountMinor: 500 });
    expect(await client.getAccount('new', 'new-2')).toMatchObject({
      balanceMinor: 600,
      children: [{ balanceMinor: 200 }, { balanceMinor: 400 }],
    });
    expect(await statusOf(client.getAccount('new', 'sa-2'))).toBe(404);
  });

  test('a new company has a zero row for every account, and no ratio', async () => {
    const { client, books } = await startWith([]);
    const { trial } = await expectReportsToTieOut(client, 'new', { to: TODAY });
    const { snapshot, insights } = await client.getStatistics('new');
    expect(trial.rows).toHaveLength(books.accounts.length);
    expect(Object.values(snapshot.ratios)).toEqual([null, null, null, null]);
    expect(insights).toEqual([]);
  });

  test('a missing parent or a cycle loses no account', async () => {
    const { client, books } = await startWith(SMALL_BOOKS);
    const brokenParents: Record<string, string> = { '1102': 'missing', '2': 'new-21', '4101': 'new-4101' };
    for (const account of books.accounts) account.parentId = brokenParents[account.code] ?? account.parentId;
    const { trial } = await expectReportsToTieOut(client, 'new', DECEMBER);
    expect(trial.totalDebitMinor).toBe(2150);
    expect(trial.rows).toHaveLength(books.accounts.length);
    expect(await client.getAccount('new', 'new-1102')).toMatchObject({ parentId: 'missing', balanceMinor: 1120 });
  });

  test('the dashboard follows the fiscal year', async () => {
    const { client } = await startAs('manager', { optionalParts });
    const { netIncomeMinor } = await client.getIncomeStatement('kw', { from: '2026-04-01', to: TODAY });
    expect(await client.getDashboard('kw', 'ytd')).toMatchObject({ netIncomeMinor });
  });

  test('any balanced entries tie out over any period', async () => {
    const { client, books } = await startWith([]);
    const code = fc.constantFrom(
      ...books.accounts.filter(({ isPostable }) => isPostable).map((account) => account.code),
    );
    const day = fc.integer({ min: -60, max: 0 }).map((days) => shiftDay(TODAY, days));
    const status = fc.oneof(fc.constant('posted' as const), fc.constantFrom(...ENTRY_STATUSES));
    const entry = fc
      .tuple(status, day, code, code, fc.integer({ min: 1, max: 10 ** 13 }))
      .map(([chosen, ...posting]) => ({ ...posted(...posting), status: chosen }));

    const tiesOut = fc.asyncProperty(
      fc.array(entry, { maxLength: 40, size: 'max' }),
      day,
      day,
      async (entries, one, other) => {
        const [from, to] = one < other ? [one, other] : [other, one];
        books.entries = [];
        recordHistory(books, entries, TODAY);
        const { income } = await expectReportsToTieOut(client, 'new', { from, to });
        const counted = entries.filter((each) => each.status === 'posted' && each.date >= from && each.date <= to);
        const earning = counted.flatMap(({ lines }) => lines).filter(({ accountId }) => /^new-[45]/.test(accountId));
        expect(income.netIncomeMinor).toBe(sumOf(earning, (each) => each.creditMinor - each.debitMinor));
      },
    );
    await fc.assert(tiesOut, { seed: 20270107, numRuns: 40 });
  });
});

test.each([
  ['an asset', 'sa-1102', 1],
  ['a liability', 'sa-2101', -1],
  ['a group', 'sa-11', 1],
])("the ledger of %s runs across its pages to the account's balance", async (_, id, debitSign) => {
  const { client } = await startAs('accountant', { pageSize: 7 });
  const range = { from: '2026-10-01', to: TODAY };
  const { openingMinor, closingMinor, nextCursor } = await client.getLedger('sa', id, range);
  let balance = openingMinor;
  for (const posting of await allPages((cursor) => client.getLedger('sa', id, range, cursor))) {
    balance += debitSign * (posting.debitMinor - posting.creditMinor);
    expect(posting.balanceMinor).toBe(balance);
  }
  expect(nextCursor).not.toBeNull();
  expect([closingMinor, (await client.getAccount('sa', id)).balanceMinor]).toEqual([balance, balance]);
});

test('activity and insights come in the language asked for', async () => {
  const client = await (await startAs('accountant')).signIn('accountant', 'ar');
  const { recentActivity } = await client.getDashboard('sa', 'all');
  const { insights } = await client.getStatistics('sa');
  const texts = [...recentActivity.map(({ summary }) => summary), ...insights.map(({ title, body }) => title + body)];
  expect(texts.join()).not.toMatch(/[a-z]/);
});
