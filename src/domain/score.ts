import type { RatioName, Ratios } from '../types/statistics';

export const RATIO_NAMES: readonly RatioName[] = ['currentRatio', 'netMargin', 'assetTurnover', 'debtToEquity'];

export const MAX_POINTS = 25;
export const GRADE_FLOORS = { healthy: 70, watch: 40 };
export type Grade = 'healthy' | 'watch' | 'weak';

export type Band = { points: number; test: 'atLeast' | 'above' | 'upTo'; limit: number };

const bands = (test: Band['test'], limits: number[]): Band[] =>
  limits.map((limit, index) => ({ points: MAX_POINTS - 5 * index, test, limit }));

/** Best first. A ratio that meets none earns nothing. */
export const BANDS: Record<RatioName, Band[]> = {
  currentRatio: bands('atLeast', [2, 1.5, 1.2, 1, 0.75]),
  netMargin: bands('atLeast', [0.15, 0.1, 0.05, 0.02, 0]),
  assetTurnover: [...bands('atLeast', [1.5, 1, 0.7, 0.4]), { points: 5, test: 'above', limit: 0 }],
  debtToEquity: bands('upTo', [0.5, 1, 1.5, 2, 3]),
};

function meets(value: number, { test, limit }: Band): boolean {
  // Negative equity makes debt to equity negative, which is the worst case and not the best.
  if (test === 'upTo') return value >= 0 && value <= limit;
  return test === 'above' ? value > limit : value >= limit;
}

export function pointsFor(name: RatioName, value: number | null): number | null {
  return value === null ? null : (BANDS[name].find((band) => meets(value, band))?.points ?? 0);
}

/** Enough decimals that rounding never shows a ratio in a band that it did not earn. */
export function ratioDecimals(name: RatioName, value: number): number {
  let decimals = name === 'netMargin' ? 3 : 2;
  while (decimals < 6 && pointsFor(name, Number(value.toFixed(decimals))) !== pointsFor(name, value)) decimals++;
  return decimals;
}

/** 0 to 100. Null with fewer than three ratios. */
export function healthScore(ratios: Ratios): number | null {
  const earned = RATIO_NAMES.map((name) => pointsFor(name, ratios[name])).filter((points) => points !== null);
  return earned.length < 3 ? null : Math.round((earned.reduce((sum, points) => sum + points) * 4) / earned.length);
}

export function gradeOf(score: number): Grade {
  if (score >= GRADE_FLOORS.healthy) return 'healthy';
  return score >= GRADE_FLOORS.watch ? 'watch' : 'weak';
}
