import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generateWorld } from '../../dev/books/generate';
import { loadBook } from '../../dev/books/load';
import { buildTree } from '../../src/domain/tree';
import { line, startAs, TODAY } from './harness';
import { expectReportsToTieOut } from './tieOut';

const CURRENCY = { currencyCode: 'JPY', currencyDecimals: 0 };
const SALE = { date: TODAY, memo: 'Tea', lines: [line('till', 500), line('sales', -500)] };
const BOOK = {
  company: { id: 'tea', name: 'Tea House', ...CURRENCY, fiscalYearStartMonth: 4, approvalRequired: true },
  accounts: [
    { id: 'till', code: '9', name: 'Till', nameAr: '', type: 'asset', parentId: null, isPostable: true, isCash: true },
    { id: 'sales', code: '5', name: 'Sales', nameAr: '', type: 'revenue', parentId: null, isPostable: true },
  ],
  entries: [{ ...SALE, id: 'first', number: 'JE-00041', status: 'posted' }],
};

const folder = mkdtempSync(join(tmpdir(), 'safi-books-'));
afterAll(() => rmSync(folder, { recursive: true }));

function load(content: object | string) {
  const file = join(folder, 'book.json');
  writeFileSync(file, typeof content === 'string' ? content : JSON.stringify(content));
  return loadBook(file, TODAY);
}

test('the demo logins work on a book, and carry on its numbering', async () => {
  const { client } = await startAs('accountant', { world: load(BOOK) });
  const { cash } = await expectReportsToTieOut(client, 'tea', { to: TODAY });
  expect(cash.closingCashMinor).toBe(500);
  expect((await client.getEntry('tea', 'first')).number).toBe('JE-00041');
  const { id } = await client.createEntry('tea', SALE, 'key');
  expect((await client.submitEntry('tea', id)).number).toBe('JE-00042');
  expect(await client.listPayslips('tea')).toHaveLength(24);
});

test('a chart alone loads as a company with no entries', async () => {
  const { client } = await startAs('accountant', { world: load({ ...CURRENCY, accounts: BOOK.accounts }) });
  expect(client.session.memberships[0]?.company).toMatchObject(CURRENCY);
  expect(await client.listAccounts('sa')).toMatchObject([{ balanceMinor: 0 }, { balanceMinor: 0 }]);
});

test.each([
  ['JSON', '{"company":'],
  ['entries.0.date', { ...BOOK, entries: [{ ...SALE, status: 'posted', date: '7/1/2027' }] }],
  ['unknown account "till"', { ...BOOK, accounts: [] }],
  ['does not balance', { ...BOOK, entries: [{ ...SALE, status: 'posted', lines: [line('till', 1)] }] }],
])('a bad book says what is wrong: %s', (words, content) => {
  expect(() => load(content)).toThrow(words);
});

test.each(['sa', 'kw'])('generated books for %s have the size asked for, and tie out', async (companyId) => {
  const world = generateWorld({ entries: 2000, accounts: 1000, seed: 7, today: TODAY });
  const { client, fake } = await startAs('manager', { world });
  const { entries, accounts, company } = fake.books(companyId);
  expect([entries.length, new Set(accounts.map(({ id }) => id)).size]).toEqual([2000, 1000]);
  expect(Math.max(...buildTree(accounts).map(({ depth }) => depth))).toBeGreaterThan(3);
  expect((await client.getDashboard(companyId, 'all')).pendingCount).toBe(company.approvalRequired ? 20 : 0);
  await expectReportsToTieOut(client, companyId, { from: '2026-01-01', to: TODAY });
});

test('the seed decides the generated books', () => {
  const generate = (seed: number) => JSON.stringify(generateWorld({ entries: 50, accounts: 80, seed, today: TODAY }));
  expect(generate(1)).toBe(generate(1));
  expect(generate(1)).not.toBe(generate(2));
});
