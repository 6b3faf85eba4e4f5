import { DEMO_LOGINS } from '../../dev/demo/logins';
import { createDemoWorld } from '../../dev/demo/world';
import { dayOf, daysBetween, monthOf, shiftMonth } from '../../src/domain/days';
import { countLeaveDays } from '../../src/domain/leave';
import { ENTRY_STATUSES } from '../../src/types/journal';
import { sumOf } from '../fake/balances';
import { checkSubmission } from '../fake/entryRules';
import { booksOf } from '../fake/world';
import { startAs, TODAY } from './harness';
import { expectReportsToTieOut } from './tieOut';

// New years, a leap day, a 1st after a short month, a month's end, and an Eid.
const AWKWARD_DAYS = ['2027-01-01', '2027-04-01', '2028-02-29', '2027-03-01', '2026-12-31', '2027-05-16', '2035-08-31'];

describe.each(AWKWARD_DAYS)('the demo on %s', (today) => {
  const world = createDemoWorld(today);

  test('nothing is stamped after six in the morning, and one pending entry is dated ahead', () => {
    const stamps = JSON.stringify(world).match(/\d{4}-\d\d-\d\dT[^"]+/g) ?? [];
    expect(stamps.filter((stamp) => new Date(stamp) > new Date(`${today}T06:00:00`))).toEqual([]);
    const ahead = world.companies.flatMap(({ entries }) => entries).filter(({ date }) => date > today);
    expect(ahead).toMatchObject([{ companyId: 'sa', status: 'pending' }]);
  });

  test('the approver has twelve entries to decide, with something to notice in some', () => {
    const { entries } = booksOf(world, 'sa');
    const pending = entries.filter(({ status }) => status === 'pending');
    const waiting = pending.filter(({ createdBy }) => createdBy === 'u-accountant');
    expect([pending.length, waiting.length]).toEqual([13, 12]);
    expect(waiting.filter(({ date, updatedAt }) => daysBetween(date, dayOf(new Date(updatedAt))) > 30)).toHaveLength(1);
    expect(waiting.filter(({ lines }) => lines[0]?.accountId === lines[1]?.accountId)).toHaveLength(1);
    expect(new Set(waiting.map(({ date, memo, totalMinor }) => date + memo + totalMinor)).size).toBe(11);
    expect(new Set(entries.map(({ status }) => status))).toEqual(new Set(ENTRY_STATUSES));
    expect(booksOf(world, 'kw').entries.filter(({ status }) => status === 'pending')).toEqual([]);
  });

  describe.each(['sa', 'kw'])('in %s', (companyId) => {
    const books = booksOf(world, companyId);

    test('every entry past its draft keeps the rules', () => {
      const submitted = books.entries.filter(({ status }) => status !== 'draft');
      for (const entry of submitted) checkSubmission({ ...books, closedThrough: null }, entry);
      expect(new Set(submitted.map(({ number }) => number)).size).toBe(submitted.length);
    });

    test('the figures are those of a going concern', async () => {
      const { client } = await startAs('manager', { today, world, pageSize: 5000 });
      await expectReportsToTieOut(client, companyId, { to: today });
      const { revenueMinor, expensesMinor } = await client.getDashboard(companyId, 'mtd');
      expect(Math.min(revenueMinor, expensesMinor)).toBeGreaterThan(0);

      const { snapshot, insights } = await client.getStatistics(companyId);
      expect(Object.values(snapshot.ratios).filter((ratio) => !ratio || ratio < 0 || ratio > 4)).toEqual([]);
      expect(insights.length).toBeGreaterThan(1);
      for (const code of ['1101', '1102', '1103', '1121', '1122', '1130', '2101']) {
        const { items } = await client.getLedger(companyId, `${companyId}-${code}`, { to: today });
        expect(items.filter(({ balanceMinor }) => balanceMinor < 0)).toEqual([]);
      }
    });

    test('payslips run to last month, and deduct what the loans say was paid', () => {
      for (const id of new Set(books.leaveBalances.map(({ employeeId }) => employeeId))) {
        const payslips = books.payslips.filter(({ employeeId }) => employeeId === id);
        const deductions = payslips.flatMap((payslip) => payslip.deductions);
        const repaid = sumOf(books.loans, (loan) =>
          loan.employeeId === id ? loan.principalMinor - loan.remainingMinor : 0,
        );
        expect([payslips.length, payslips[0]?.periodMonth]).toEqual([24, shiftMonth(monthOf(today), -1)]);
        expect(sumOf(deductions, ({ label, amountMinor }) => (label === 'Loan instalment' ? amountMinor : 0))).toBe(
          repaid,
        );
      }
    });

    test('leave agrees with the calendar, which has a holiday to come', () => {
      const { company, leaveRequests, leaveBalances } = books;
      expect(leaveRequests.filter((request) => countLeaveDays(request, company) !== request.days)).toEqual([]);
      expect(leaveBalances[0]).toMatchObject({ entitledDays: 30, takenDays: 5, pendingDays: 3 });
      expect(company.holidays?.some(({ date }) => date > today)).toBe(true);
    });
  });
});

test('the same day gives the same world, and two worlds share nothing that a test might change', () => {
  const [first, second] = [createDemoWorld(TODAY), createDemoWorld(TODAY)];
  const objectsIn = (value: unknown): unknown[] =>
    value && typeof value === 'object' ? [value, ...Object.values(value).flatMap(objectsIn)] : [];
  const inFirst = new Set(objectsIn(first));
  expect(JSON.stringify(second)).toBe(JSON.stringify(first));
  expect(objectsIn(second).filter((object) => inFirst.has(object))).toEqual([]);
});

test('every login on offer works, and the Saudi company has an insight of each severity', async () => {
  const { client, signIn } = await startAs('accountant');
  for (const { identifier } of DEMO_LOGINS) expect((await signIn(identifier)).session.user.id).toBe(`u-${identifier}`);
  expect(new Set((await client.getStatistics('sa')).insights.map(({ severity }) => severity)).size).toBe(3);
});

test('a loan that does not divide evenly ends on the larger instalment', async () => {
  const { client } = await startAs('mixed');
  const [running] = await client.listLoans('kw');
  expect(running?.instalments.map(({ amountMinor }) => amountMinor)).toEqual([33_333, 33_333, 33_334]);
  expect(running?.remainingMinor).toBe(33_334);
});
