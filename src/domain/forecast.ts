import type { MonthlyRevenue } from '../types/statistics';
import type { Day, Month } from '../types/wire';
import { lastDayOf, monthsBetween, shiftMonth } from './days';
import { sumMinor, type Minor } from './money';

const MIN_HISTORY_MONTHS = 3;
const MONTHS_AHEAD = [1, 2, 3];

export type TrendPoint = { month: Month; amountMinor: Minor; kind: 'complete' | 'running' | 'forecast' };

/** The served months, then the forecast where there is enough history for one. */
export function revenueTrend(revenue: readonly MonthlyRevenue[], asOf: Day): TrendPoint[] {
  const served = revenue.map((point): TrendPoint => ({
    ...point,
    kind: lastDayOf(point.month) <= asOf ? 'complete' : 'running',
  }));
  const first = served.find(({ amountMinor }) => amountMinor !== 0);
  const last = served.at(-1);
  if (!first || !last) return served;

  const history = served.filter(({ month, kind }) => kind === 'complete' && month >= first.month);
  if (history.length < MIN_HISTORY_MONTHS) return served;

  const amountIn = fitLine(history, first.month);
  const months = MONTHS_AHEAD.map((ahead) => shiftMonth(last.month, ahead));
  return [...served, ...months.map((month): TrendPoint => ({ month, amountMinor: amountIn(month), kind: 'forecast' }))];
}

/** Least squares in whole numbers, so that the one rounding is the last step. */
function fitLine(points: readonly TrendPoint[], origin: Month): (month: Month) => bigint {
  const xOf = (month: Month) => BigInt(monthsBetween(origin, month));
  const pairs = points.map(({ month, amountMinor }) => ({ x: xOf(month), y: BigInt(amountMinor) }));
  const count = BigInt(pairs.length);
  const sumX = sumMinor(pairs.map(({ x }) => x));
  const sumY = sumMinor(pairs.map(({ y }) => y));
  const rise = count * sumMinor(pairs.map(({ x, y }) => x * y)) - sumX * sumY;
  const run = count * sumMinor(pairs.map(({ x }) => x * x)) - sumX * sumX;

  return (month) => {
    const numerator = sumY * run + rise * (count * xOf(month) - sumX);
    const denominator = count * run;
    return numerator <= 0n || denominator === 0n ? 0n : (2n * numerator + denominator) / (2n * denominator);
  };
}
