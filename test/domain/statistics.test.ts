import { revenueTrend } from '../../src/domain/forecast';
import { gradeOf, healthScore, pointsFor, ratioDecimals } from '../../src/domain/score';

describe('the score', () => {
  const score = (currentRatio, netMargin, assetTurnover, debtToEquity) =>
    healthScore({ currentRatio, netMargin, assetTurnover, debtToEquity });

  test('is the average of the points, times four', () => {
    expect(score(1.6, 0.12, 0.8, 1.2)).toBe(70);
    expect(score(null, 0.2, 1.1, 0)).toBe(93);
  });

  test('needs three ratios', () => {
    expect(score(null, null, 1.1, 0)).toBeNull();
  });

  test.each([
    ['currentRatio', [2, 1.5, 1.2, 1, 0.75, 0.7499]],
    ['currentRatio', [9, 1.999, 1.499, 1.199, 0.999, -1]],
    ['netMargin', [0.15, 0.1, 0.05, 0.02, 0, -0.0001]],
    ['assetTurnover', [1.5, 1, 0.7, 0.4, 0.0001, 0]],
    ['debtToEquity', [0.5, 1, 1.5, 2, 3, 3.001]],
    ['debtToEquity', [0, 0.501, 1.001, 1.501, 2.001, -5]],
  ] as const)('%s of %j earns from 25 points down to none', (name, values) => {
    expect(values.map((value) => pointsFor(name, value))).toEqual([25, 20, 15, 10, 5, 0]);
  });

  test('is healthy from 70 and weak below 40', () => {
    expect([70, 69, 40, 39].map(gradeOf)).toEqual(['healthy', 'watch', 'watch', 'weak']);
  });

  test('a ratio just short of a band is not shown as meeting it', () => {
    expect([1.9996, 1.734].map((value) => ratioDecimals('currentRatio', value))).toEqual([4, 2]);
  });
});

describe('the forecast', () => {
  /** The last month served is December. */
  const served = (amounts: number[]) =>
    amounts.map((amountMinor, index) => ({
      month: `2026-${String(13 - amounts.length + index).padStart(2, '0')}`,
      amountMinor,
    }));
  const forecast = (revenue, asOf) =>
    revenueTrend(revenue, asOf)
      .filter(({ kind }) => kind === 'forecast')
      .map(({ amountMinor }) => Number(amountMinor));

  test.each([
    [[...Array(9).fill(0), 120, 110, 100], '2026-12-31', [90, 80, 70]],
    [[...Array(11).fill(100), 10], '2026-12-07', [100, 100, 100]],
    [[100, 110, 120, 10], '2026-12-30', [140, 150, 160]],
    [[300, 200, 100], '2026-12-31', [0, 0, 0]],
    [[90, 0, 90], '2026-12-31', [60, 60, 60]],
    [[1, 1, 2], '2026-12-31', [2, 3, 3]],
    [[0, 0, 100, 110, 10], '2026-12-07', []],
    [[0, 0, 0, 0], '2026-12-31', []],
    [[], '2026-12-31', []],
  ])('%j as of %s goes on as %j', (amounts, asOf, expected) => {
    expect(forecast(served(amounts), asOf)).toEqual(expected);
  });

  test('goes by calendar month where the server skips one', () => {
    expect(
      forecast(
        served([100, 0, 120, 130]).filter(({ amountMinor }) => amountMinor > 0),
        '2026-12-31',
      ),
    ).toEqual([140, 150, 160]);
  });

  test('marks the running month, and follows it', () => {
    expect(
      revenueTrend(served([1, 2, 3, 4]), '2026-12-07')
        .slice(3, 5)
        .map(({ month, kind }) => [month, kind]),
    ).toEqual([
      ['2026-12', 'running'],
      ['2027-01', 'forecast'],
    ]);
  });
});
