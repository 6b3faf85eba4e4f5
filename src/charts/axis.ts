import type { Wording } from '../i18n/translator';

/** Three to five round values that take in zero and every value. */
export function roundTicks(values: readonly number[]): number[] {
  const low = Math.min(0, ...values);
  const high = Math.max(low + 3, ...values, 0);
  const magnitude = 10 ** Math.floor(Math.log10((high - low) / 3));
  const step = magnitude * ([1, 2, 5].find((multiple) => (high - low) / (magnitude * multiple) <= 4) ?? 10);
  const first = Math.floor(low / step);
  return Array.from({ length: Math.ceil(high / step) - first + 1 }, (_, index) => (first + index) * step);
}

const UNITS = [
  ['trillion', 1e12],
  ['billion', 1e9],
  ['million', 1e6],
  ['thousand', 1e3],
] as const;

/** An axis is the one place where an amount is shortened. */
export function shortFigure(value: number, { t, format }: Wording): string {
  const unit = UNITS.find(([, size]) => Math.abs(value) >= size);
  return unit ? t(`statistics.units.${unit[0]}`, { value: value / unit[1] }) : format.number(value);
}
