import type { AccountType } from '../types/accounts';
import { subtractMinor, type Minor } from './money';

export type GoodDirection = 'up' | 'down' | null;

export type Change = {
  amountMinor: bigint;
  /** Null from zero, where no percentage exists. */
  fraction: number | null;
  verdict: 'good' | 'bad' | 'neutral';
};

export const GOOD_DIRECTION: Record<AccountType, GoodDirection> = {
  asset: 'up',
  liability: 'down',
  equity: 'up',
  revenue: 'up',
  expense: 'down',
};

export function changeBetween(before: Minor, now: Minor, good: GoodDirection): Change {
  const amountMinor = subtractMinor(now, before);
  // Against the size of the earlier figure, so that a smaller loss is a rise.
  const base = Math.abs(Number(before));
  const fraction = base === 0 ? null : Number(amountMinor) / base;
  if (amountMinor === 0n || good === null) return { amountMinor, fraction, verdict: 'neutral' };
  return { amountMinor, fraction, verdict: (amountMinor > 0n ? 'up' : 'down') === good ? 'good' : 'bad' };
}
