import fc from 'fast-check';
import { shiftDay, weekdayOf } from '../../src/domain/days';
import { availableDays, countLeaveDays, findOverlap, isCountEstimated, upcomingHolidays } from '../../src/domain/leave';
import { nextInstalment, repaidFraction, scheduleOf } from '../../src/domain/loans';
import { disagreeingNet, groupByYear, payChanges, payslipBefore } from '../../src/domain/payslips';
import { KWD, SEEDED, visible, wordingIn } from '../support/samples';

describe('leave', () => {
  const span = (start: string, end: string, halfDay = false) => ({
    startDate: `2027-01-${start}`,
    endDate: `2027-01-${end}`,
    halfDay,
  });
  const holiday = (day: string, name = 'Eid') => ({ date: `2027-01-${day}`, name });

  test.each([
    [span('10', '14'), { weekendDays: [5, 6] }, 5],
    [span('10', '14'), { weekendDays: [6, 0] }, 4],
    [span('07', '14'), {}, 6],
    [span('07', '14'), { holidays: [holiday('12')] }, 5],
    [span('07', '14'), { holidays: [holiday('08'), holiday('12'), holiday('12')] }, 5],
    [span('08', '08', true), {}, 0],
    [span('07', '07', true), {}, 0.5],
    [span('14', '07'), {}, 0],
  ])('%j with %j is %d days', (request, calendar, days) => {
    expect(countLeaveDays(request, calendar)).toBe(days);
  });

  test('the count agrees with counting day by day', () => {
    fc.assert(
      fc.property(fc.nat(400), fc.nat(60), fc.uniqueArray(fc.nat(6)), (offset, length, weekendDays) => {
        const days = Array.from({ length: length + 1 }, (_, index) => shiftDay('2027-01-01', offset + index));
        const working = days.filter((day) => !weekendDays.includes(weekdayOf(day)));
        expect(countLeaveDays({ startDate: days[0], endDate: days.at(-1), halfDay: false }, { weekendDays })).toBe(
          working.length,
        );
      }),
      SEEDED,
    );
  });

  test('the count is an estimate unless the server gives its calendar', () => {
    expect([{}, { weekendDays: [5], holidays: [] }].map(isCountEstimated)).toEqual([true, false]);
  });

  test.each([
    [16.4, 15.4, 0, 1],
    [3, 0, 2, 1],
    [3, 0, 0, 3],
    [0.3, 0.1, 0.2, 0],
  ])('entitled %d, taken %d and pending %d leave %d', (entitledDays, takenDays, pendingDays, available) => {
    expect(availableDays({ entitledDays, takenDays, pendingDays })).toBe(available);
  });

  test('only a live request overlaps', () => {
    const overlaps = (status: string, asked = span('11', '12')) =>
      Boolean(findOverlap(asked, [{ ...span('10', '14'), status }]));
    expect(['pending', 'approved', 'rejected', 'withdrawn'].map((status) => overlaps(status))).toEqual([
      true,
      true,
      false,
      false,
    ]);
    expect([span('14', '15'), span('15', '16')].map((asked) => overlaps('pending', asked))).toEqual([true, false]);
  });

  test('a holiday of several days is listed once, and a past one not at all', () => {
    const holidays = [holiday('20', 'Founding'), holiday('11'), holiday('10'), holiday('01', 'New year')];
    expect(upcomingHolidays({ holidays }, '2027-01-07').map(({ range }) => range)).toEqual([
      { from: '2027-01-10', to: '2027-01-11' },
      { from: '2027-01-20', to: '2027-01-20' },
    ]);
  });
});

describe('a loan', () => {
  const instalments = (paidCount: number) =>
    [33333, 33333, 33334].map((amountMinor, index) => ({
      dueDate: `2027-0${index + 1}-25`,
      amountMinor,
      paid: index < paidCount,
    }));
  const loan = (remainingMinor: number, paidCount: number) => ({
    principalMinor: 100000,
    remainingMinor,
    instalments: instalments(paidCount).reverse(),
  });

  test('of KWD 100.000 with two of three paid has 33.334 next', () => {
    const next = nextInstalment([loan(33334, 2)]);
    expect(
      (['en', 'ar'] as const).map((locale) => visible(wordingIn(locale).format.amount(next.amountMinor, KWD))),
    ).toEqual(['KWD 33.334', 'KWD ٣٣٫٣٣٤']);
  });

  test('that is settled has no next instalment', () => {
    expect([nextInstalment([loan(0, 3)]), nextInstalment([loan(0, 1)]), repaidFraction(loan(0, 3))]).toEqual([
      undefined,
      undefined,
      1,
    ]);
  });

  test.each([
    ['2027-02-25', ['paid', 'next', 'upcoming']],
    ['2027-02-26', ['paid', 'overdue', 'upcoming']],
  ])('on %s its schedule reads %j', (today, states) => {
    expect(scheduleOf(loan(66667, 1), today).map(({ state }) => state)).toEqual(states);
  });
});

describe('payslips', () => {
  const lines = (amounts: object) => Object.entries(amounts).map(([label, amountMinor]) => ({ label, amountMinor }));
  const december = {
    periodMonth: '2026-12',
    earnings: lines({ Basic: 900, Bonus: 50 }),
    deductions: lines({ GOSI: 90 }),
    netMinor: 860,
  };
  const january = {
    periodMonth: '2027-01',
    earnings: lines({ Basic: 1000 }),
    deductions: lines({ GOSI: 90, Loan: 100 }),
    netMinor: 811,
  };

  test('say what changed since the month before, line by line', () => {
    const changes = payChanges(payslipBefore(january, [january, december]), january);
    expect(
      changes.map(({ line, kind, change }) => [line.label, kind, Number(change.amountMinor), change.verdict]),
    ).toEqual([
      ['Basic', 'changed', 100, 'good'],
      ['Bonus', 'removed', -50, 'bad'],
      ['Loan', 'added', 100, 'bad'],
    ]);
  });

  test('are not compared across a missing month', () => {
    expect(payslipBefore({ ...january, periodMonth: '2027-02' }, [december])).toBeUndefined();
  });

  test("keep the server's net pay where the lines disagree", () => {
    expect([december, january].map(disagreeingNet)).toEqual([null, 810n]);
    expect(groupByYear([january, december]).map(({ year, totals }) => [year, totals.net])).toEqual([
      ['2027', 811n],
      ['2026', 860n],
    ]);
  });
});
