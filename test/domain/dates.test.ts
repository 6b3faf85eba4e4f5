import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { dateOfMoment, shiftDay } from '../../src/domain/days';
import { comparedRange, rangeOf } from '../../src/domain/periods';
import { comparedReportRange, ledgerPeriodOf } from '../../src/domain/reportPeriods';
import { createFormat } from '../../src/i18n/format';
import { SEEDED } from '../support/samples';

/** A time zone can only be chosen as a process starts. */
function evaluateIn(timeZone: string, expression: string) {
  const script = `const days = require('./src/domain/days.ts');
    const format = require('./src/i18n/format.ts').createFormat('en');
    JSON.stringify(${expression})`;
  return JSON.parse(
    execFileSync(process.execPath, ['-r', 'tsx/cjs', '-p', script], {
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    }),
  );
}

test('half past midnight on 1 January in Riyadh is 1 January', () => {
  expect(evaluateIn('Asia/Riyadh', `days.dayOf(new Date('2026-12-31T21:30:00Z'))`)).toBe('2027-01-01');
});

test('1 January and January stay so in Toronto', () => {
  expect(evaluateIn('America/Toronto', `[format.day('2027-01-01'), format.month('2027-01')]`)).toEqual([
    '1 Jan 2027',
    'January 2027',
  ]);
});

test('29 April to 2 May is four days in Cairo, where the clocks change', () => {
  expect(evaluateIn('Africa/Cairo', `days.daysBetween('2027-04-29', '2027-05-02') + 1`)).toBe(4);
});

test.each([
  ['thisYear', '2027-01-08', 10, '2026-10-01', '2027-01-08'],
  ['thisQuarter', '2027-01-15', 2, '2026-11-01', '2027-01-15'],
  ['thisMonth', '2027-01-01', 4, '2027-01-01', '2027-01-01'],
  ['lastMonth', '2028-03-31', 1, '2028-02-01', '2028-02-29'],
  ['lastQuarter', '2027-01-15', 2, '2026-08-01', '2026-10-31'],
  ['lastYear', '2027-04-01', 4, '2026-04-01', '2027-03-31'],
  ['allTime', '2027-04-01', 4, undefined, '2027-04-01'],
] as const)('%s on %s, in a year from month %i, is %s to %s', (preset, today, startMonth, from, to) => {
  expect(rangeOf(preset, today, startMonth)).toEqual({ from, to });
});

test('each period ends the day before the next one starts', () => {
  fc.assert(
    fc.property(
      fc.nat(3000),
      fc.integer({ min: 1, max: 12 }),
      fc.constantFrom('Month', 'Quarter', 'Year'),
      (offset, startMonth, unit) => {
        const today = shiftDay('2024-01-01', offset);
        expect(shiftDay(rangeOf(`last${unit}`, today, startMonth).to, 1)).toBe(
          rangeOf(`this${unit}`, today, startMonth).from,
        );
      },
    ),
    SEEDED,
  );
});

test.each([
  [null, '2027-03-01', '2027-03-31', 'previous', '2027-02-01', '2027-02-28'],
  [null, '2028-02-29', '2028-02-29', 'lastYear', '2027-02-28', '2027-02-28'],
  [null, '2027-02-01', '2027-02-28', 'previous', '2027-01-01', '2027-01-31'],
  [null, '2029-02-01', '2029-02-28', 'lastYear', '2028-02-01', '2028-02-29'],
  [null, '2027-03-10', '2027-03-16', 'previous', '2027-03-03', '2027-03-09'],
  ['thisMonth', '2027-03-01', '2027-03-30', 'previous', '2027-02-01', '2027-02-28'],
  ['thisQuarter', '2027-01-01', '2027-01-08', 'previous', '2026-10-01', '2026-10-08'],
  ['thisYear', '2027-01-01', '2027-01-08', 'previous', '2026-01-01', '2026-01-08'],
] as const)('%s %s to %s, against %s, is %s to %s', (preset, from, to, comparison, earlierFrom, earlierTo) => {
  expect(comparedRange(preset ?? { from, to }, { from, to }, comparison)).toEqual({ from: earlierFrom, to: earlierTo });
});

test('all time has nothing to be compared with', () => {
  expect(comparedRange('allTime', { to: '2027-01-08' }, 'previous')).toBeNull();
});

test("a month end's balance sheet is compared with the month end before, and its ledger closes on its day", () => {
  const day = { from: '2027-04-30', to: '2027-04-30' };
  expect(comparedReportRange('balance-sheet', day, day, 'previous')?.to).toBe('2027-03-31');
  expect(ledgerPeriodOf('balance-sheet', day, day.to, 10)).toEqual({ from: '2026-10-01', to: '2027-04-30' });
});

test('Arabic dates are Gregorian, in the chosen digits', () => {
  expect(createFormat('ar').range({ from: '2026-12-01', to: '2027-01-07' })).toBe('١ ديسمبر ٢٠٢٦ – ٧ يناير ٢٠٢٧');
  expect(createFormat('ar-u-nu-latn').day('2027-01-07')).toBe('7 يناير 2027');
});

test('a moment is read in every spelling that RFC 3339 allows', () => {
  expect(dateOfMoment('2027-01-07 10:00:00.123456+03:00').toISOString()).toBe('2027-01-07T07:00:00.123Z');
});
