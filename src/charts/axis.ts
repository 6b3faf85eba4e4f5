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

/** An axis is the one place where amounts are shortened. */
export function unitOfTicks(ticks: readonly number[]) {
  const [name, size = 1] = UNITS.find((unit) => ticks.some((tick) => Math.abs(tick) > unit[1])) ?? [];
  return { name, size };
}
