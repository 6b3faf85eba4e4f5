import type { FiguresApi } from '../../src/services/companySystem';
import type { Section } from '../../src/types/reports';
import type { OpenRange } from '../../src/types/wire';
import { sumOf } from '../fake/balances';

function expectRowsToAddUp({ rows, totalMinor }: Section): void {
  const groupIds = new Set(rows.map(({ parentId }) => parentId));
  expect(sumOf(rows, (row) => (row.parentId ? 0 : row.amountMinor))).toBe(totalMinor);
  expect(sumOf(rows, (row) => (groupIds.has(row.id) ? 0 : row.amountMinor))).toBe(totalMinor);
}

export async function expectReportsToTieOut(client: FiguresApi, companyId: string, range: OpenRange) {
  const [trial, sheet, income, cash] = await Promise.all([
    client.getTrialBalance(companyId, range.to),
    client.getBalanceSheet(companyId, range.to),
    client.getIncomeStatement(companyId, range),
    client.getCashFlow(companyId, range),
  ]);
  const { assets, liabilities, equity } = sheet;
  const { revenue, expenses } = income;

  expect(trial.totalDebitMinor).toBe(trial.totalCreditMinor);
  expect(assets.totalMinor).toBe(liabilities.totalMinor + equity.totalMinor);
  expect(income.netIncomeMinor).toBe(revenue.totalMinor - expenses.totalMinor);
  expect(cash.openingCashMinor + cash.netChangeMinor).toBe(cash.closingCashMinor);
  [assets, liabilities, equity, revenue, expenses].forEach(expectRowsToAddUp);
  [cash.operating, cash.investing, cash.financing].forEach(expectRowsToAddUp);
  return { trial, sheet, income, cash };
}
