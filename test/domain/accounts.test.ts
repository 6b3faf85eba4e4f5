import fc from 'fast-check';
import { accountTree, findPostable, markAccountMatches } from '../../src/domain/chart';
import { buildTree, visibleNodes } from '../../src/domain/tree';
import { createFormat } from '../../src/i18n/format';
import { SEEDED } from '../support/samples';

const account = (code: string, name: string, nameAr: string, parentId: string | null = null) => ({
  id: code,
  code,
  name,
  nameAr,
  parentId,
  isPostable: code.length === 4,
});

const CHART = [
  account('1', 'Assets', 'الأصول'),
  account('11', 'Current', 'متداولة', '1'),
  account('1101', 'Petty cash', 'نقدية', '11'),
  account('1102', 'Café deposit', '', '11'),
  account('4101', 'Other revenue', 'إيرادات أخرى'),
  account('5101', 'Interest', 'فوائد مؤجلة'),
  account('5102', 'Officers', 'مكافآت المسؤولين'),
];

test.each([
  ['ايرادات', '4101'],
  ['نقديه', '1101'],
  ['اخري', '4101'],
  ['١١٠١', '1101'],
  ['۱۱۰۱', '1101'],
  ['نَقْـــدِيَّة', '1101'],
  ['CAFE', '1102'],
  ['  cash   petty ', '1101'],
  ['فوايد موجله', '5101'],
  ['مكافات المسئولين', '5102'],
  ['\u200Fإيرادات', '4101'],
])('%s finds %s', (typed, code) => {
  expect(findPostable(CHART, typed, []).others.map((found) => found.code)).toEqual([code]);
});

test('what is typed is never a pattern', () => {
  expect(findPostable(CHART, '.*(', []).others).toEqual([]);
});

test('the picker offers only postable accounts, the latest used first', () => {
  const { recent, others } = findPostable(CHART, '', ['5101', '1', '1101']);
  expect([recent, others].map((accounts) => accounts.map(({ code }) => code))).toEqual([
    ['5101', '1101'],
    ['1102', '4101', '5102'],
  ]);
});

test('a match keeps its ancestors in view', () => {
  const rows = visibleNodes(accountTree(CHART), () => true, markAccountMatches(CHART, 'petty'));
  expect(rows.map(({ item, depth }) => [item.code, depth])).toEqual([
    ['1', 0],
    ['11', 1],
    ['1101', 2],
  ]);
});

test('a folded group hides all that is under it', () => {
  expect(visibleNodes(accountTree(CHART), (id) => id !== '1').map(({ item }) => item.code)).toEqual([
    '1',
    '4101',
    '5101',
    '5102',
  ]);
});

test('an empty Arabic name falls back to the other', () => {
  expect([CHART[2], CHART[3]].map(createFormat('ar').name)).toEqual(['نقدية', 'Café deposit']);
});

test('missing parents and cycles lose no account', () => {
  fc.assert(
    fc.property(fc.array(fc.option(fc.nat(35)), { maxLength: 30 }), (parents) => {
      const items = parents.map((parent, index) => ({
        id: String(index),
        parentId: parent === null ? null : String(parent),
      }));
      const rows = visibleNodes(buildTree(items), () => true);
      expect(rows.map(({ item }) => item.id).sort()).toEqual(items.map(({ id }) => id).sort());
      expect(rows.filter(({ item, parent }) => parent && parent.item.id !== item.parentId)).toEqual([]);
    }),
    SEEDED,
  );
});

test('a chart 20,000 deep is built', () => {
  const chain = Array.from({ length: 20_000 }, (_, index) => ({ id: String(index), parentId: String(index + 1) }));
  expect(buildTree(chain).at(-1)?.depth).toBe(19_999);
});
