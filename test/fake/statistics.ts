import { firstDayOf, monthOf, shiftDay, shiftDayByMonths, shiftMonth } from '../../src/domain/days';
import type { Language } from '../../src/types/locale';
import type { MonthlyRevenue, Statistics } from '../../src/types/statistics';
import type { Day } from '../../src/types/wire';
import { addTo, postedIn, totalsIn } from './balances';
import { findInsights } from './insights';
import type { Books } from './world';

const MONTHS = 12;

const ratioOf = (numerator: number, denominator: number) => (denominator === 0 ? null : numerator / denominator);

function monthlyRevenue(books: Books, today: Day): MonthlyRevenue[] {
  const firstMonth = shiftMonth(monthOf(today), 1 - MONTHS);
  const revenueIds = new Set(books.accounts.filter(({ type }) => type === 'revenue').map(({ id }) => id));
  const byMonth = new Map(Array.from({ length: MONTHS }, (_, index) => [shiftMonth(firstMonth, index), 0]));
  for (const { date, lines } of postedIn(books, { from: firstDayOf(firstMonth), to: today })) {
    for (const { accountId, debitMinor, creditMinor } of lines) {
      if (revenueIds.has(accountId)) addTo(byMonth, monthOf(date), creditMinor - debitMinor);
    }
  }
  return [...byMonth].map(([month, amountMinor]) => ({ month, amountMinor }));
}

export function statistics(books: Books, today: Day, language: Language): Statistics {
  const companyId = books.company.id;
  const position = totalsIn(books, { to: today });
  const year = totalsIn(books, { from: shiftDayByMonths(shiftDay(today, 1), -MONTHS), to: today });
  const revenue = monthlyRevenue(books, today);
  const ratios = {
    currentRatio: ratioOf(position.currentAssets, position.currentLiabilities),
    netMargin: ratioOf(year.revenue - year.expenses, year.revenue),
    assetTurnover: ratioOf(year.revenue, position.assets),
    debtToEquity: ratioOf(position.liabilities, position.assets - position.liabilities),
  };
  const insights = findInsights({ books, today, position, year, revenue }).map(({ severity, title, body }) => {
    return { companyId, severity, title: title[language], body: body[language] };
  });
  return { snapshot: { companyId, asOf: today, ratios }, revenue, insights };
}
