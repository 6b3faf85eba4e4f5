import { DEMO_PASSWORD } from '../../dev/demo/logins';
import { limitStorage, storedBytes } from '../support/memoryDevice';
import { pass, settle, until } from './clock';
import { formFor, leaveFor } from './phone';
import { expectFailure, stage } from './stage';

const FORM = formFor({ memo: 'Severance for the director', amount: '98765.43' });

async function stageInUse() {
  const staged = await stage();
  const { phone } = staged;
  await phone.submit(phone.begin(FORM));
  await phone.type(phone.begin(FORM));
  await phone.desk.leaveOutbox.keep('sa', leaveFor());
  await phone.desk.memory.noteAccountUsed('sa', 'sa-1101');
  await phone.see('entries', { details: [{ q: 'Severance' }], fetch: (system) => system.listEntries('sa', {}) });
  return { ...staged, payslips: (await phone.see('payslips')).data };
}

describe('raw storage', () => {
  test('holds no memo, amount, name or token in the clear', async () => {
    const { device, payslips } = await stageInUse();
    const values = [...device.stored.values()];
    const raw = [...device.stored.keys(), ...values, ...values.map((value) => Buffer.from(value, 'base64'))].join();
    const key = device.secretsStored.get('storage-key');
    const opened = (await Promise.all(values.map((value) => device.cipher.open(key, value)))).join();

    const personal = ['Severance', '98765.43', '9876543', `:${payslips[0].netMinor}`, 'Dentist'];
    for (const text of [...personal, 'Sara Al-Harbi', 'Al Waha', 'u-accountant', 'sa-1101']) {
      expect(opened).toContain(text);
      expect(raw).not.toContain(text);
    }
    expect(raw + opened).not.toMatch(new RegExp(`fake-\\w+-token|${DEMO_PASSWORD}`));
    expect(Object.fromEntries(device.secretsStored)).toEqual({
      'storage-key': key,
      'refresh-token': expect.stringMatching(/^fake-refresh-token-\w+$/),
    });
  });

  test('holds nothing of the user after a sign-out in mid-request, and late replies write nothing back', async () => {
    const { fake, phone, device, callsTo } = await stageInUse();
    const clear = jest.spyOn(device.documents, 'clear');
    const read = jest.spyOn(phone.desk.system, 'getDashboard');
    const holds = [fake.faults.hold('getDashboard'), fake.faults.hold('createEntry')];
    phone.watch('dashboard');
    const submitting = phone.submit();
    await Promise.all(holds.map(({ arrived }) => arrived));
    expect(phone.desk.countUnsent()).toBe(3);

    await phone.runtime.session.signOut();
    fake.faults.clear();
    await Promise.allSettled([submitting, read.mock.results[0].value]);
    await until(() => callsTo('signOut').length === 1);
    await pass(1000);
    expect([[...device.stored], [...device.secretsStored.keys()]]).toEqual([[], ['storage-key']]);
    expect(clear).toHaveBeenCalled();
    expect(callsTo('submitEntry')).toHaveLength(1);
  });
});

describe('a full phone', () => {
  test('drops saved figures to keep a draft, and keeps the session', async () => {
    const { fake, phone, device } = await stageInUse();
    limitStorage(device, storedBytes(device));
    await phone.type(phone.begin());
    fake.setReachable(false);
    await phone.restart();
    expect([phone.drafts.length, (await phone.see('payslips')).data]).toEqual([2, undefined]);
  });

  test('drops saved figures to keep new memberships', async () => {
    const { fake, phone, device } = await stageInUse();
    limitStorage(device, storedBytes(device));
    fake.world.users[0].memberships.push({ companyId: 'kw', role: 'employee', employeeId: null });
    fake.expireAccessTokens();
    await phone.desk.system.listLoans('sa');
    await phone.restart();
    expect(phone.state.profile.memberships).toHaveLength(2);
  });

  test.each([
    ['comes back to the app', (phone) => phone.leaveAndReturn()],
    ['has to sign in again', (phone) => phone.runtime.session.askToSignIn().then(() => phone.signIn('accountant'))],
  ])('reports a draft that it cannot keep, sends nothing, and keeps it when the user %s', async (_, act) => {
    const { phone, device, writes } = await stage();
    const makeRoom = limitStorage(device, storedBytes(device));
    await expectFailure(phone.submit(), 'storage');
    await expectFailure(phone.requestLeave(), 'storage');
    expect([phone.desk.entryDrafts.getState().unsavedIds, writes()]).toEqual([[phone.drafts[0].id], []]);

    makeRoom();
    await act(phone);
    await settle();
    await phone.restart();
    expect(phone.desk.countUnsent()).toBe(2);
  });
});

describe('what cannot be read', () => {
  test.each([
    ['one draft', 'getItem', (name) => name.includes('/entry/')],
    ['the list of drafts', 'getAllKeys', () => true],
  ])('%s still counts in the warning at sign-out, and opens at the next start', async (_, method, fails) => {
    const { phone, device } = await stageInUse();
    const working = device.storage[method];
    device.storage[method] = (name) => (fails(name) ? Promise.reject(new Error('I/O')) : working(name));
    await phone.restart();
    expect([phone.drafts, phone.desk.countUnsent()]).toEqual([[], 2]);

    device.storage[method] = working;
    await phone.restart();
    expect(phone.drafts).toMatchObject([{ form: FORM }]);
  });

  test('a secure store that throws leads to Sign-in, and the key is never replaced', async () => {
    const { phone, device } = await stageInUse();
    const key = device.secretsStored.get('storage-key');
    const get = jest.spyOn(device.secrets, 'get').mockRejectedValue(new Error('Keystore is locked'));
    await phone.restart();
    expect(phone.state.phase).toBe('signedOut');
    await phone.signIn('accountant');
    await expectFailure(phone.type(phone.begin()), 'storage');

    phone.kill();
    get.mockRestore();
    await phone.restart();
    await phone.signIn('accountant');
    expect([device.secretsStored.get('storage-key'), phone.drafts]).toMatchObject([key, [{ form: FORM }]]);
  });

  test('a token from before a reinstall leads to Sign-in, and is deleted unused', async () => {
    const { phone, device, callsTo } = await stage();
    device.stored.clear();
    await phone.restart();
    expect(phone.state.phase).toBe('signedOut');
    expect([device.secretsStored.has('refresh-token'), callsTo('refresh')]).toEqual([false, []]);
  });
});
