import { INVISIBLE_MARKS } from '../../src/domain/digits';
import { createFormat } from '../../src/i18n/format';
import { createTranslator } from '../../src/i18n/translator';
import type { Locale } from '../../src/types/locale';

export const SAR = { currencyCode: 'SAR', currencyDecimals: 2 };
export const KWD = { currencyCode: 'KWD', currencyDecimals: 3 };
export const JPY = { currencyCode: 'JPY', currencyDecimals: 0 };

export const SEEDED = { seed: 2027, numRuns: 300 };

/** A text as the eye sees it. */
export const visible = (text: string) => text.replace(INVISIBLE_MARKS, '').replaceAll('\u00A0', ' ');

export const wordingIn = (locale: Locale) => ({ t: createTranslator(locale).t, format: createFormat(locale) });

export const reportRow = (id: string, amountMinor: number, parentId: string | null = null) => ({
  id,
  parentId,
  accountId: id,
  code: id,
  name: id,
  amountMinor,
});

export function incomeStatement(
  revenueRows: ReturnType<typeof reportRow>[],
  expenseRows: ReturnType<typeof reportRow>[],
) {
  const [revenue, expenses] = [revenueRows, expenseRows].map((rows) => ({
    rows,
    totalMinor: rows.reduce((sum, row) => sum + (row.parentId ? 0 : row.amountMinor), 0),
  }));
  return {
    kind: 'income-statement' as const,
    from: '2026-12-01',
    to: '2026-12-31',
    revenue,
    expenses,
    netIncomeMinor: revenue.totalMinor - expenses.totalMinor,
  };
}
