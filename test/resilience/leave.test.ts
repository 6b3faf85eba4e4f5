import { failureOf } from '../contract/harness';
import { leaveFor } from './phone';
import { expectFailure, stage } from './stage';

async function requestInDoubt({ fake, phone }, fault) {
  fake.faults[fault]('requestLeave');
  await expectFailure(phone.requestLeave(), 'unconfirmed');
  await phone.restart();
}

test('a request whose reply was lost is found after a restart', async () => {
  const { fake, phone, writes } = await stage('employee');
  await requestInDoubt({ fake, phone }, 'dropReply');
  expect(await phone.requestLeave()).toMatchObject({ isEarlier: false, request: { status: 'pending' } });
  expect([writes(), phone.desk.countUnsent()]).toEqual([['requestLeave'], 0]);
});

test('a withdrawn twin is not mistaken for it, and the resend has the same key', async () => {
  const { fake, phone, keysOf } = await stage('employee');
  await phone.withdraw((await phone.requestLeave()).request);
  await requestInDoubt({ fake, phone }, 'dropRequest');
  await expectFailure(phone.requestLeave(), 'notArrived');

  expect((await phone.requestLeave(leaveFor(), true)).request.status).toBe('pending');
  const [withdrawn, lost, resent] = keysOf('requestLeave');
  expect(resent).toBe(lost);
  expect(resent).not.toBe(withdrawn);
});

test.each([{ day: '2027-01-12' }, { reason: 'Surgery' }])(
  'where the earlier request had arrived, a change of %j is neither sent nor dropped',
  async (change) => {
    const { fake, phone, writes } = await stage('employee');
    await requestInDoubt({ fake, phone }, 'dropReply');
    const form = leaveFor(change);
    await phone.desk.leaveOutbox.keep('sa', form);
    expect((await phone.requestLeave(form, true)).isEarlier).toBe(true);
    expect(writes()).toEqual(['requestLeave']);
    expect(phone.desk.leaveOutbox.draftOf('sa')).toMatchObject({ form, attempt: null });
  },
);

test('a refused request keeps its form, and is not left in doubt', async () => {
  const { fake, phone } = await stage('employee');
  fake.faults.fail('requestLeave', { status: 422, message: 'Over your balance.' });
  expect((await failureOf(phone.requestLeave())).serverMessage).toBe('Over your balance.');
  expect(phone.desk.leaveOutbox.draftOf('sa')).toMatchObject({ form: leaveFor(), attempt: null });
});

test('withdrawing a request that was decided first gives its true state', async () => {
  const { fake, phone } = await stage('employee');
  const { request } = await phone.requestLeave();
  fake.books('sa').leaveRequests.at(-1).status = 'approved';
  expect((await phone.withdraw(request)).status).toBe('approved');
});

test('a form with no type chosen yet survives a restart', async () => {
  const { phone } = await stage('employee');
  const form = { ...leaveFor(), leaveTypeId: '' };
  await phone.desk.leaveOutbox.keep('sa', form);
  await phone.restart();
  expect(phone.desk.leaveOutbox.draftOf('sa').form).toEqual(form);
});
