import { dateOf, dateOfMoment, firstDayOf, lastDayOf, monthOf, shiftDay, shiftMonth } from '../../src/domain/days';
import type { Insight, MonthlyRevenue } from '../../src/types/statistics';
import type { Day } from '../../src/types/wire';
import { balancesIn, type Totals } from './balances';
import { arabicDigits, bilingual } from './wording';
import type { Bilingual, Books } from './world';

type Facts = { books: Books; today: Day; position: Totals; year: Totals; revenue: MonthlyRevenue[] };
type Finding = { severity: Insight['severity']; title: Bilingual; body: Bilingual };

const LONG_WAIT_DAYS = 14;
const SHARP_RISE_PERCENT = 50;
const SHARP_FALL_PERCENT = 10;
const LOW_CASH_DAYS = 45;

const percentChange = (before: number, after: number) => Math.round(((after - before) / before) * 100);

function loss({ year }: Facts): Finding | null {
  if (year.expenses <= year.revenue) return null;
  return {
    severity: 'critical',
    title: bilingual('The company is making a loss', 'الشركة تحقق خسارة'),
    body: bilingual(
      'Expenses were higher than revenue over the last twelve months.',
      'تجاوزت المصروفات الإيرادات خلال الاثني عشر شهرًا الماضية.',
    ),
  };
}

function longWaits({ books, today }: Facts): Finding | null {
  const limit = dateOf(shiftDay(today, -LONG_WAIT_DAYS));
  const { length } = books.entries.filter(
    (entry) => entry.status === 'pending' && dateOfMoment(entry.updatedAt) < limit,
  );
  const body = bilingual(
    `${length === 1 ? 'One entry has' : `${length} entries have`} waited over two weeks. No figure includes them yet.`,
    `عدد القيود التي تنتظر الاعتماد منذ أكثر من أسبوعين: ${arabicDigits(length)}. ولن تظهر في التقارير قبل ترحيلها.`,
  );
  return length
    ? { severity: 'critical', title: bilingual('Approvals are overdue', 'قيود تأخر اعتمادها'), body }
    : null;
}

function expenseRise({ books, today }: Facts): Finding | null {
  const spentIn = (monthsAgo: number) => {
    const month = shiftMonth(monthOf(today), -monthsAgo);
    return balancesIn(books, { from: firstDayOf(month), to: lastDayOf(month) });
  };
  const [earlier, later] = [spentIn(2), spentIn(1)];
  const [largest] = books.accounts
    .filter(({ type }) => type === 'expense')
    .map((account) => ({ account, before: earlier.get(account.id) ?? 0, after: later.get(account.id) ?? 0 }))
    .filter(({ before, after }) => before > 0 && percentChange(before, after) >= SHARP_RISE_PERCENT)
    .sort((a, b) => b.after - b.before - (a.after - a.before));
  if (!largest) return null;

  const { name, nameAr } = largest.account;
  const percent = percentChange(largest.before, largest.after);
  return {
    severity: 'warning',
    title: bilingual(`${name} rose sharply`, `ارتفاع ملحوظ في بند ${nameAr || name}`),
    body: bilingual(
      `Last month it cost ${percent}% more than the month before.`,
      `زاد هذا المصروف في الشهر الماضي بنسبة ${arabicDigits(percent)}٪ عن الشهر الذي سبقه.`,
    ),
  };
}

function cashCover({ position, year }: Facts): Finding | null {
  if (year.expenses <= 0) return null;
  const days = Math.max(0, Math.floor((position.cash / year.expenses) * 365));
  const body = bilingual(
    `Days of usual spending that cash would cover: ${days}.`,
    `عدد أيام الإنفاق المعتاد التي تغطيها النقدية المتاحة: ${arabicDigits(days)}.`,
  );
  return days < LOW_CASH_DAYS
    ? { severity: 'warning', title: bilingual('Cash is running low', 'السيولة النقدية منخفضة'), body }
    : { severity: 'info', title: bilingual('Cash is comfortable', 'السيولة النقدية مطمئنة'), body };
}

function revenueTrend({ revenue }: Facts): Finding | null {
  const [before = 0, after = 0] = revenue.slice(-3, -1).map(({ amountMinor }) => amountMinor);
  const percent = before > 0 ? percentChange(before, after) : 0;
  if (percent === 0) return null;
  const verb = percent > 0 ? bilingual('rose', 'ارتفعت') : bilingual('fell', 'انخفضت');
  return {
    severity: percent <= -SHARP_FALL_PERCENT ? 'warning' : 'info',
    title: bilingual(`Revenue ${verb.en} last month`, `${verb.ar} الإيرادات في الشهر الماضي`),
    body: bilingual(
      `It ${verb.en} by ${Math.abs(percent)}% from the month before.`,
      `${verb.ar} بنسبة ${arabicDigits(Math.abs(percent))}٪ مقارنةً بالشهر الذي سبقه.`,
    ),
  };
}

/** In no order of severity: sorting them is the app's job. */
export function findInsights(facts: Facts): Finding[] {
  return [revenueTrend, expenseRise, cashCover, longWaits, loss].flatMap((find) => find(facts) ?? []);
}
