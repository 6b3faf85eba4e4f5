import type { Report } from '../types/reports';
import { absMinor, subtractMinor, sumMinor, type Minor } from './money';

/** By how much the server's figures miss the report's own equation. Zero where they tie out. */
export function tieOutGap(report: Report): Minor {
  const gap = (total: number, ...parts: number[]) => absMinor(subtractMinor(total, sumMinor(parts)));
  switch (report.kind) {
    case 'trial-balance':
      return gap(report.totalDebitMinor, report.totalCreditMinor);
    case 'balance-sheet':
      return gap(report.assets.totalMinor, report.liabilities.totalMinor, report.equity.totalMinor);
    case 'income-statement':
      return gap(report.revenue.totalMinor, report.expenses.totalMinor, report.netIncomeMinor);
    case 'cash-flow':
      return gap(report.closingCashMinor, report.openingCashMinor, report.netChangeMinor);
  }
}
