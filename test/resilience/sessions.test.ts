import { createDemoWorld } from '../../dev/demo/world';
import { TODAY } from '../contract/harness';
import { pass, settle, until } from './clock';
import { formFor, leaveFor } from './phone';
import { expectFailure, stage, startPhone, startServer } from './stage';

const namesOf = (calls) => calls.map(({ name }) => name);

describe('tokens', () => {
  test('three 401s at once make one refresh and three retries', async () => {
    const { fake, phone, callsTo } = await stage();
    fake.expireAccessTokens();
    const results = await Promise.all(['dashboard', 'payslips', 'leave'].map((topic) => phone.see(topic)));
    expect(results.map(({ status }) => status)).toEqual(['success', 'success', 'success']);
    const names = ['refresh', 'getDashboard', 'listPayslips', 'listLeaveRequests'];
    expect(names.map((name) => callsTo(name).length)).toEqual([1, 2, 2, 2]);

    await phone.restart();
    expect((await phone.see('dashboard')).error).toBeNull();
  });

  test('a write that gets a 401 is replayed once, with its key', async () => {
    const { fake, phone, keysOf } = await stage();
    fake.faults.fail('createEntry', { status: 401, times: 5 });
    await expectFailure(phone.submit(), 'unauthorized');
    const [key] = keysOf('createEntry');
    expect(keysOf('createEntry')).toEqual([key, key]);
  });

  test("a refused refresh leads to Sign-in, keeping the company and that user's drafts", async () => {
    const { fake, phone } = await stage('manager');
    phone.runtime.session.switchCompany('kw');
    const form = formFor({ companyId: 'kw' });
    fake.expireAccessTokens();
    fake.revokeRefreshTokens();
    await expect(phone.submit(phone.begin(form))).rejects.toThrow();
    expect(phone.state).toEqual({ phase: 'signedOut', reason: 'expired' });

    await phone.restart();
    await phone.signIn('manager');
    expect([phone.state.companyId, phone.drafts]).toMatchObject(['kw', [{ form }]]);
  });

  test.each([
    ['no answer', (faults) => faults.dropRequest('refresh')],
    ['a 500', (faults) => faults.fail('refresh', { status: 500 })],
    ['a 429', (faults) => faults.fail('refresh', { status: 429 })],
  ])('a refresh that gets %s leaves the user signed in, with the saved figures', async (_, spoil) => {
    const { fake, phone } = await stage();
    const { data } = await phone.see('payslips');
    await phone.restart();
    spoil(fake.faults);
    expect(await phone.see('payslips')).toMatchObject({ data, status: 'error' });
    expect(await phone.see('payslips')).toMatchObject({ data, status: 'success' });
  });

  test.each([
    ['works once', true, 'signedOut'],
    ['stays good', false, 'signedIn'],
  ])('a lost refresh reply loses no draft where the token %s', async (_, optionalParts, phase) => {
    const { fake, phone, books } = await stage('accountant', { optionalParts });
    fake.expireAccessTokens();
    fake.faults.dropReply('refresh');
    await expectFailure(phone.save(), 'unreachable');
    await pass(2000);
    await until(() => !phone.desk || phone.drafts.length === 0);
    expect(phone.state.phase).toBe(phase);

    if (!phone.desk) await phone.signIn('accountant');
    await phone.desk.catchUp();
    expect(books()).toEqual(['draft 10000']);
  });

  test('a 401 on login is wrong credentials, and causes no refresh', async () => {
    const { fake, server } = await startServer();
    const phone = await startPhone(server.apiUrl);
    await expectFailure(phone.signIn('accountant', 'a guess'), 'unauthorized');
    expect([namesOf(fake.calls), phone.state.phase]).toEqual([['signIn'], 'signedOut']);
  });

  test('a 401 that lands after the app has stopped does not use up the stored token', async () => {
    const { fake, phone, callsTo } = await stage();
    fake.expireAccessTokens();
    const { arrived, release } = fake.faults.hold('listLoans');
    void arrived.then(phone.runtime.session.stop).then(release);
    await expectFailure(phone.desk.system.listLoans('sa'), 'unreachable');
    expect(callsTo('refresh')).toEqual([]);
  });

  test('an app that is stopped while it starts opens no session', async () => {
    const { phone } = await stage();
    await Promise.all([phone.restart(), phone.runtime.session.stop()]);
    expect(phone.state.phase).toBe('starting');
  });
});

describe('companies and roles', () => {
  async function stageBoth() {
    const staged = await stage('manager', { world: createDemoWorld(TODAY) });
    const { switchCompany } = staged.phone.runtime.session;
    switchCompany('kw');
    const { data: kuwaiti } = await staged.phone.see('dashboard');
    switchCompany('sa');
    return { ...staged, switchCompany, kuwaiti };
  }

  test("a slow reply for the company that was left is in none of the new one's frames", async () => {
    const { fake, phone, switchCompany, kuwaiti } = await stageBoth();
    const { arrived, release } = fake.faults.hold('getDashboard');
    const request = jest.spyOn(phone.desk.system, 'getDashboard');
    phone.watch('dashboard');
    await arrived;
    switchCompany('kw');
    const screen = phone.watch('dashboard');
    await screen.fetched();
    release();
    expect(await request.mock.results[0].value).not.toEqual(kuwaiti);
    await pass(0);

    expect([...new Set(screen.frames)]).toEqual([kuwaiti]);
    expect(phone.desk.figures.client.getQueriesData({}).map(([, data]) => data)).toEqual([kuwaiti]);
    expect(phone.member.company.currencyCode).toBe('KWD');
  });

  test('after a switch, the saved copy shows only if the server cannot be reached', async () => {
    const { fake, phone, switchCompany, kuwaiti } = await stageBoth();
    switchCompany('kw');
    fake.faults.fail('getDashboard', { status: 500 });
    const screen = phone.watch('dashboard');
    await screen.fetched();
    expect(screen.frames).toEqual([]);
    fake.setReachable(false);
    expect((await screen.fetched()).data).toEqual(kuwaiti);
  });

  test('a 403 deletes the saved copy of that data, and signing in again picks up the role', async () => {
    const { fake, phone } = await stage();
    const yearToDate = { details: ['ytd'], fetch: (system) => system.getDashboard('sa', 'ytd') };
    await Promise.all([phone.see('dashboard'), phone.see('dashboard', yearToDate), phone.see('payslips')]);
    fake.world.users.find(({ id }) => id === 'u-accountant').memberships[0].role = 'employee';
    expect(await phone.see('dashboard')).toMatchObject({ data: undefined, error: { kind: 'forbidden' } });

    fake.setReachable(false);
    await phone.restart();
    expect((await phone.see('dashboard', yearToDate)).data).toBeUndefined();
    expect((await phone.see('payslips')).data).toBeDefined();

    fake.setReachable(true);
    await phone.runtime.session.askToSignIn();
    await phone.signIn('accountant');
    expect(phone.member.role).toBe('employee');
  });

  test('a refresh that takes the company away moves to the one that is left, and then to no access', async () => {
    const { fake, phone } = await stage('manager');
    phone.runtime.session.switchCompany('kw');
    for (const expected of [{ companyId: 'sa' }, { phase: 'signedOut', reason: 'noAccess' }]) {
      fake.world.users.find(({ id }) => id === 'u-manager').memberships.pop();
      fake.expireAccessTokens();
      await expect(phone.desk.system.listLoans('kw')).rejects.toThrow();
      expect(phone.state).toMatchObject(expected);
    }
  });

  test('a null employeeId is still null after a start with no network', async () => {
    const { fake, phone } = await stage('auditor');
    fake.setReachable(false);
    await phone.restart();
    expect(phone.member).toMatchObject({ role: 'accountant', employeeId: null });
  });
});

describe('a shared phone', () => {
  async function leaveThingsBehind(phone) {
    await phone.see('payslips');
    await phone.queue(phone.begin());
    await phone.desk.leaveOutbox.keep('sa', leaveFor());
    await phone.desk.memory.noteAccountUsed('sa', 'sa-1101');
    // Not even a wipe that fails may let anything through.
    const removal = jest.spyOn(phone.device.storage, 'multiRemove').mockRejectedValue(new Error('locked'));
    await phone.runtime.session.askToSignIn();
    removal.mockRestore();
  }

  async function expectNothingOnShow(phone, fake) {
    await phone.desk.catchUp();
    fake.setReachable(false);
    expect((await phone.see('payslips')).data).toBeUndefined();
    expect([phone.desk.countUnsent(), phone.desk.memory.getState().items, fake.books('sa').entries]).toEqual([
      0,
      [],
      [],
    ]);
  }

  test("another user sees nothing of the first, and signing out spares the first one's drafts", async () => {
    const { fake, phone } = await stage();
    await leaveThingsBehind(phone);
    await phone.signIn('approver');
    await expectNothingOnShow(phone, fake);
    await phone.runtime.session.signOut();

    fake.setReachable(true);
    await phone.signIn('accountant');
    expect(phone.desk.countUnsent()).toBe(2);
  });

  test("a kill during sign-in never pairs one user's profile with another's token", async () => {
    const { phone, device } = await stage();
    await leaveThingsBehind(phone);
    jest.spyOn(device.secrets, 'set').mockImplementationOnce(async (name, value) => {
      device.secretsStored.set(name, value);
      phone.kill();
    });
    void phone.signIn('approver');
    await until(phone.process.isKilled);
    await phone.restart();
    expect(phone.state.phase).toBe('signedOut');
  });

  test.each([
    ['at Sign-in', leaveThingsBehind, () => undefined],
    ['under a live session', (phone) => phone.see('payslips'), (phone) => phone.restart()],
  ])('no token or data crosses to a server with the same ids, chosen %s', async (_, before, after) => {
    const [first, second] = [await startServer(), await startServer()];
    const phone = await startPhone(null);
    phone.runtime.preferences.update({ serverAddress: first.server.apiUrl });
    await phone.signIn('accountant');
    await before(phone);
    phone.runtime.preferences.update({ serverAddress: second.server.apiUrl });
    await settle();
    await after(phone);
    expect(phone.state.phase).toBe('signedOut');

    await phone.signIn('accountant');
    await expectNothingOnShow(phone, second.fake);
    expect(namesOf(second.fake.calls)).toEqual(['signIn']);
  });
});
