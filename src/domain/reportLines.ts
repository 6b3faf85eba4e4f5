import type { AccountType } from '../types/accounts';
import type { Report, Section, TrialBalance } from '../types/reports';
import { changeBetween, GOOD_DIRECTION, type Change, type GoodDirection } from './change';
import { subtractMinor, sumMinor, type Minor } from './money';
import { buildTree, markWithAncestors, type TreeNode } from './tree';

type SectionName =
  'accounts' | 'assets' | 'liabilities' | 'equity' | 'revenue' | 'expenses' | 'operating' | 'investing' | 'financing';
type ResultName = 'netIncome' | 'liabilitiesAndEquity' | 'openingCash' | 'netChange' | 'closingCash';

/** One amount, or the two sides of a trial balance. */
export type Figure = { amountMinor: Minor } | { debitMinor: number; creditMinor: number };
type Row = Section['rows'][number] | TrialBalance['rows'][number];

type Figures = { now: Figure; before: Figure | null; good: GoodDirection };

/** Screen, paper and CSV all draw a report from these. */
export type ReportLine = { id: string; parentId: string | null } & (
  | { kind: 'heading'; section: SectionName }
  | ({ kind: 'row'; section: SectionName; row: Row } & Figures)
  | ({ kind: 'total'; section: SectionName } & Figures)
  | ({ kind: 'result'; name: ResultName } & Figures)
);

type Outline = {
  sections: { name: SectionName; rows: Row[]; total: Figure; good: GoodDirection }[];
  results: { name: ResultName; amountMinor: Minor; good: GoodDirection }[];
};

function outlineOf(report: Report): Outline {
  const section = (name: SectionName, { rows, totalMinor }: Section, good: GoodDirection) => ({
    name,
    rows,
    total: { amountMinor: totalMinor },
    good,
  });
  const { asset, liability, equity, revenue, expense } = GOOD_DIRECTION;

  switch (report.kind) {
    case 'trial-balance': {
      const total = { debitMinor: report.totalDebitMinor, creditMinor: report.totalCreditMinor };
      return { sections: [{ name: 'accounts', rows: report.rows, total, good: null }], results: [] };
    }
    case 'balance-sheet': {
      const amountMinor = sumMinor([report.liabilities.totalMinor, report.equity.totalMinor]);
      return {
        sections: [
          section('assets', report.assets, asset),
          section('liabilities', report.liabilities, liability),
          section('equity', report.equity, equity),
        ],
        results: [{ name: 'liabilitiesAndEquity', amountMinor, good: null }],
      };
    }
    case 'income-statement':
      return {
        sections: [section('revenue', report.revenue, revenue), section('expenses', report.expenses, expense)],
        results: [{ name: 'netIncome', amountMinor: report.netIncomeMinor, good: 'up' }],
      };
    case 'cash-flow':
      return {
        sections: (['operating', 'investing', 'financing'] as const).map((name) => section(name, report[name], asset)),
        results: [
          { name: 'openingCash', amountMinor: report.openingCashMinor, good: asset },
          { name: 'netChange', amountMinor: report.netChangeMinor, good: asset },
          { name: 'closingCash', amountMinor: report.closingCashMinor, good: asset },
        ],
      };
  }
}

/** A row that only one of the two periods has is zero in the other. */
export function reportTree(report: Report, earlier?: Report): TreeNode<ReportLine>[] {
  const outline = outlineOf(report);
  const compared = earlier && outlineOf(earlier);
  const lines: ReportLine[] = [];

  outline.sections.forEach(({ name: section, rows, total, good }, index) => {
    const other = compared?.sections[index];
    const zero: Figure = 'amountMinor' in total ? { amountMinor: 0 } : { debitMinor: 0, creditMinor: 0 };
    const unmatched = new Map(other?.rows.map((row) => [row.id, row]));
    const addRow = (row: Row, now: Figure, before: Figure | null) =>
      lines.push({
        kind: 'row',
        id: `${index}/${row.id}`,
        parentId: row.parentId && `${index}/${row.parentId}`,
        section,
        row,
        now,
        before,
        good,
      });

    lines.push({ kind: 'heading', id: section, parentId: null, section });
    for (const row of rows) {
      addRow(row, row, other ? (unmatched.get(row.id) ?? zero) : null);
      unmatched.delete(row.id);
    }
    for (const row of unmatched.values()) addRow(row, zero, row);
    lines.push({
      kind: 'total',
      id: `${section}.total`,
      parentId: null,
      section,
      now: total,
      before: other?.total ?? null,
      good,
    });
  });

  outline.results.forEach((now, index) => {
    lines.push({
      kind: 'result',
      id: now.name,
      parentId: null,
      name: now.name,
      now,
      before: compared?.results[index] ?? null,
      good: now.good,
    });
  });
  return buildTree(lines);
}

const isZero = (figure: Figure): boolean =>
  'amountMinor' in figure ? Number(figure.amountMinor) === 0 : figure.debitMinor === 0 && figure.creditMinor === 0;

/** A group whose rows cancel out is zero, and stays because they do. */
export function markNonZero(tree: readonly TreeNode<ReportLine>[]): Uint8Array {
  return markWithAncestors(
    tree,
    ({ item }) => item.kind !== 'row' || !isZero(item.now) || (item.before !== null && !isZero(item.before)),
  );
}

export type TypeOfAccount = (accountId: string) => AccountType | undefined;

/** A trial balance does not say what kind each account is, so the chart is asked. */
export function changeOfLine(line: ReportLine, typeOf: TypeOfAccount): Change | null {
  if (line.kind === 'heading' || !line.before) return null;
  const { now, before } = line;
  if ('amountMinor' in now || 'amountMinor' in before) return changeBetween(netOf(before), netOf(now), line.good);
  if (line.kind !== 'row') return changeBetween(before.debitMinor, now.debitMinor, null);

  const type = line.row.accountId ? typeOf(line.row.accountId) : undefined;
  const growsByCredit = type ? type !== 'asset' && type !== 'expense' : (netOf(before) || netOf(now)) < 0n;
  const sign = growsByCredit ? -1n : 1n;
  return changeBetween(sign * netOf(before), sign * netOf(now), type ? GOOD_DIRECTION[type] : null);
}

const netOf = (figure: Figure): bigint =>
  'amountMinor' in figure ? BigInt(figure.amountMinor) : subtractMinor(figure.debitMinor, figure.creditMinor);
