import { tieOutGap } from '../../src/domain/reportChecks';
import { changeOfLine, markNonZero, reportTree } from '../../src/domain/reportLines';
import { visibleNodes } from '../../src/domain/tree';
import { incomeStatement, reportRow } from '../support/samples';

const rowsOf = (nodes) => nodes.map(({ item }) => item).filter(({ kind }) => kind === 'row');
const section = (totalMinor: number) => ({ rows: [], totalMinor });

test('a row that only one period has still shows, and each change is judged by its kind', () => {
  const now = incomeStatement([reportRow('sales', 150)], [reportRow('costs', 40), reportRow('rent', 40, 'costs')]);
  const earlier = incomeStatement([reportRow('sales', 100)], [reportRow('costs', 10), reportRow('fuel', 10, 'costs')]);

  const changes = rowsOf(reportTree(now, earlier)).map((line) => {
    const { amountMinor, fraction, verdict } = changeOfLine(line, () => undefined);
    return [line.row.id, Number(amountMinor), fraction, verdict];
  });
  expect(changes).toEqual([
    ['sales', 50, 0.5, 'good'],
    ['costs', 30, 3, 'bad'],
    ['rent', 40, null, 'bad'],
    ['fuel', -10, -1, 'good'],
  ]);
});

test.each([
  ['revenue', 'good'],
  ['liability', 'bad'],
  [undefined, 'neutral'],
])('a larger credit on a trial balance, for a %s account, is %s', (type, verdict) => {
  const balance = (creditMinor: number) => ({
    kind: 'trial-balance',
    rows: [{ id: 'a', parentId: null, accountId: 'a', debitMinor: 0, creditMinor }],
    totalDebitMinor: 0,
    totalCreditMinor: creditMinor,
  });
  const [line] = rowsOf(reportTree(balance(150), balance(100)));
  expect(changeOfLine(line, () => type)).toEqual({ amountMinor: 50n, fraction: 0.5, verdict });
});

test('hiding zeros keeps a group whose rows cancel out, and a row that was not zero before', () => {
  const rows = [
    reportRow('group', 0),
    reportRow('in', 5, 'group'),
    reportRow('out', -5, 'group'),
    reportRow('idle', 0),
    reportRow('ended', 0),
  ];
  const tree = reportTree(incomeStatement(rows, []), incomeStatement([reportRow('ended', 9)], []));
  expect(rowsOf(visibleNodes(tree, () => true, markNonZero(tree))).map(({ row }) => row.id)).toEqual([
    'group',
    'in',
    'out',
    'ended',
  ]);
});

test.each([
  [{ kind: 'trial-balance', totalDebitMinor: 100, totalCreditMinor: 101 }, 1],
  [{ kind: 'balance-sheet', assets: section(100), liabilities: section(130), equity: section(-30) }, 0],
  [{ kind: 'balance-sheet', assets: section(100), liabilities: section(60), equity: section(30) }, 10],
  [{ kind: 'income-statement', revenue: section(100), expenses: section(120), netIncomeMinor: -20 }, 0],
  [{ kind: 'income-statement', revenue: section(100), expenses: section(120), netIncomeMinor: 20 }, 40],
  [{ kind: 'cash-flow', openingCashMinor: 10, netChangeMinor: -4, closingCashMinor: 9 }, 3],
])('%j is off by %i', (report, gap) => {
  expect(Number(tieOutGap(report))).toBe(gap);
});
