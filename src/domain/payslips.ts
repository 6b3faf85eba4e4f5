import type { PayLine, Payslip } from '../types/selfService';
import { changeBetween, type Change } from './change';
import { shiftMonth } from './days';
import { sumMinor } from './money';

export const PAY_SIDES = ['earnings', 'deductions'] as const;
export type PaySide = (typeof PAY_SIDES)[number];

export type PayTotals = Record<PaySide | 'net', bigint>;
export type PayYear = { year: string; payslips: Payslip[]; totals: PayTotals };
export type PayChange = { side: PaySide; line: PayLine; kind: 'added' | 'removed' | 'changed'; change: Change };

const sumOf = (lines: readonly PayLine[]): bigint => sumMinor(lines.map(({ amountMinor }) => amountMinor));

/** `net` is the server's own figure, whatever the lines add up to. */
export function payTotals(payslips: readonly Payslip[]): PayTotals {
  return {
    earnings: sumOf(payslips.flatMap(({ earnings }) => earnings)),
    deductions: sumOf(payslips.flatMap(({ deductions }) => deductions)),
    net: sumMinor(payslips.map(({ netMinor }) => netMinor)),
  };
}

/** What the lines add up to, where that is not the server's net pay. */
export function disagreeingNet(payslip: Payslip): bigint | null {
  const { earnings, deductions, net } = payTotals([payslip]);
  return earnings - deductions === net ? null : earnings - deductions;
}

export function groupByYear(payslips: readonly Payslip[]): PayYear[] {
  return [...new Set(payslips.map(({ periodMonth }) => periodMonth.slice(0, 4)))].map((year) => {
    const ofYear = payslips.filter(({ periodMonth }) => periodMonth.startsWith(year));
    return { year, payslips: ofYear, totals: payTotals(ofYear) };
  });
}

export function payslipBefore(payslip: Payslip, payslips: readonly Payslip[]): Payslip | undefined {
  const month = shiftMonth(payslip.periodMonth, -1);
  return payslips.find(({ periodMonth }) => periodMonth === month);
}

/** Lines are matched by label, and lines that share one are added together. */
export function payChanges(before: Payslip, now: Payslip): PayChange[] {
  return PAY_SIDES.flatMap((side) => {
    const byLabel = new Map([...now[side], ...before[side]].map((line) => [line.label, line]));
    return [...byLabel.values()].flatMap((line): PayChange[] => {
      const linesIn = (payslip: Payslip) => payslip[side].filter(({ label }) => label === line.label);
      const change = changeBetween(sumOf(linesIn(before)), sumOf(linesIn(now)), side === 'earnings' ? 'up' : 'down');
      if (change.amountMinor === 0n) return [];
      if (linesIn(before).length === 0) return [{ side, line, change, kind: 'added' }];
      return [{ side, line, change, kind: linesIn(now).length === 0 ? 'removed' : 'changed' }];
    });
  });
}
