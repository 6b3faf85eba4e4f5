import type { LeaveBalance } from '../../src/types/selfService';
import { failureOf, refusalSaying, SERVER_KINDS, startAs, statusOf } from './harness';

describe.each(SERVER_KINDS)('self-service, $kind', ({ optionalParts }) => {
  async function startWith(days: Partial<LeaveBalance> = {}) {
    const { client, fake, signIn } = await startAs('employee', { optionalParts });
    const { company, leaveBalances } = fake.books('sa');
    for (const balance of leaveBalances) Object.assign(balance, { takenDays: 0, pendingDays: 0 }, days);
    const askForJanuary = (first: string, last: string, halfDay = false) => {
      const dates = { startDate: `2027-01-${first}`, endDate: `2027-01-${last}` };
      return client.requestLeave('sa', { ...dates, halfDay, leaveTypeId: 'sa-annual', reason: '' }, first + last);
    };
    return { client, company, signIn, askForJanuary };
  }

  test.each([
    { first: '10', calendar: {}, days: 5 },
    { first: '10', calendar: { weekendDays: [6, 0] }, days: 4 },
    { first: '07', calendar: {}, days: 6 },
    { first: '07', calendar: { holidays: [{ date: '2027-01-12', name: 'Holiday' }] }, days: 5 },
  ])('$first to 14 January is $days working days with $calendar', async ({ first, calendar, days }) => {
    const { company, askForJanuary } = await startWith();
    Object.assign(company, calendar);
    expect(await askForJanuary(first, '14')).toMatchObject({ days, status: 'pending' });
  });

  test('withdrawing frees the pending days, once', async () => {
    const { client, askForJanuary } = await startWith({ entitledDays: 3 });
    const { id } = await askForJanuary('10', '11');
    expect(await failureOf(askForJanuary('17', '18'))).toMatchObject(refusalSaying('2 requested, 1 available'));
    expect((await client.withdrawLeave('sa', id)).status).toBe('withdrawn');
    expect(await statusOf(client.withdrawLeave('sa', id))).toBe(409);
    await askForJanuary('17', '18');
    expect((await client.listLeaveBalances('sa'))[0]?.pendingDays).toBe(2);
  });

  test('16.4 entitled less 15.4 taken leaves a whole day', async () => {
    const { askForJanuary } = await startWith({ entitledDays: 16.4, takenDays: 15.4 });
    expect((await askForJanuary('10', '10')).days).toBe(1);
  });

  test('dates that make no sense, or are taken, are refused', async () => {
    const { askForJanuary } = await startWith();
    await askForJanuary('10', '14');
    expect(await failureOf(askForJanuary('11', '12'))).toMatchObject(refusalSaying('already have leave'));
    expect(await failureOf(askForJanuary('08', '08', true))).toMatchObject(refusalSaying('no working day'));
    expect(await failureOf(askForJanuary('18', '17'))).toMatchObject(refusalSaying('before it starts'));
    expect(await failureOf(askForJanuary('17', '18', true))).toMatchObject(refusalSaying('one date'));
    expect((await askForJanuary('17', '17', true)).days).toBe(0.5);
  });

  test("a colleague's records are not found", async () => {
    const { client, signIn, askForJanuary } = await startWith();
    const colleague = await signIn('manager');
    const payslip = await client.getPayslip('sa', 'sa-emp-employee-pay-2026-12');
    const loan = await client.getLoan('sa', 'sa-emp-employee-loan-running');
    expect(await statusOf(colleague.getPayslip('sa', payslip.id))).toBe(404);
    expect(await statusOf(colleague.getLoan('sa', loan.id))).toBe(404);
    expect(await statusOf(colleague.withdrawLeave('sa', (await askForJanuary('10', '10')).id))).toBe(404);
  });
});
