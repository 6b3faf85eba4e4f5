import { isolateFigure } from '../domain/digits';
import type { Wording } from './translator';

/** Arabic writes one and two days with no figure, which would lose the sign of an overdrawn balance. */
export function describeDays(count: number, { t, format }: Wording): string {
  return count < 0
    ? t('leave.daysOverdrawn', { days: isolateFigure(format.number(count)) })
    : t('leave.days', { count });
}
