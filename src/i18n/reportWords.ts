import type { TFunction } from 'i18next';
import type { PeriodChoice } from '../domain/periods';
import { tieOutGap } from '../domain/reportChecks';
import type { ReportLine } from '../domain/reportLines';
import type { Report } from '../types/reports';
import type { Currency } from '../types/session';
import type { OpenRange } from '../types/wire';
import type { Wording } from './translator';

export function describeRange({ from, to }: OpenRange, isAsOf: boolean, { t, format }: Wording): string {
  if (isAsOf) return t('periods.asOf', { day: format.day(to) });
  return from ? format.range({ from, to }) : t('periods.allUpTo', { day: format.day(to) });
}

export function nameOfPeriod(choice: PeriodChoice, isAsOf: boolean, t: TFunction): string {
  if (typeof choice !== 'string') return t(isAsOf ? 'periods.customDay' : 'periods.customRange');
  if (!isAsOf) return t(`periods.presets.${choice}`);
  const hasEnded = choice === 'lastMonth' || choice === 'lastQuarter' || choice === 'lastYear';
  return t(`periods.ends.${hasEnded ? choice : 'today'}`);
}

export function describeTieOut(report: Report, currency: Currency, { t, format }: Wording): string {
  const gap = tieOutGap(report);
  const equation = t(`reports.equations.${report.kind}`);
  return gap > 0
    ? t('reports.offBy', { equation, gap: format.amount(gap, currency) })
    : t('reports.tiesOut', { equation });
}

export function nameOfLine(line: ReportLine, { t, format }: Wording): string {
  switch (line.kind) {
    case 'heading':
      return t(`reports.sections.${line.section}`);
    case 'row':
      return format.name(line.row);
    case 'total':
      return t(`reports.totals.${line.section}`);
    case 'result':
      return t(`reports.results.${line.name}`);
  }
}
