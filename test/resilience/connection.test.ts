import { inspect } from 'node:util';
import { connectOverHttp } from '../../src/services/httpSystem';
import { wasTurnedAway } from '../../src/types/errors';
import { closedAfterTest, failureOf, sale } from '../contract/harness';
import { hostApi } from '../fake/httpHost';
import { createMemoryDevice } from '../support/memoryDevice';
import { pass, settle, until } from './clock';
import { expectFailure, stage } from './stage';

/** A client of something that stands in front of the server, and gives one answer to everything. */
async function behindProxy(answer) {
  const { apiUrl } = closedAfterTest(await hostApi({}, (app) => app.all('*', answer)));
  return connectOverHttp({ address: apiUrl, language: () => 'en', reportAnswered() {}, withToken: (call) => call('') });
}

describe('being offline', () => {
  test('no answer is offline, and an error is not', async () => {
    const { fake, phone } = await stage();
    fake.faults.dropRequest('getDashboard');
    fake.faults.fail('getDashboard', { status: 500 });
    expect([(await phone.see('dashboard')).error.kind, phone.isOnline]).toEqual(['unreachable', false]);
    expect([(await phone.see('dashboard')).error.kind, phone.isOnline]).toEqual(['server', true]);
  });

  test.each([
    ['accountant', 'listEntries'],
    ['employee', 'listLoans'],
  ])('the %s finds the server again, asking less and less often, and the screen refreshes', async (user, read) => {
    const { fake, phone } = await stage(user);
    const probe = jest.spyOn(phone.desk.system, read);
    fake.setReachable(false);
    const screen = phone.watch('payslips');
    await screen.fetched();

    for (const [earlier, waitMs] of [2000, 3000, 4500, 6750, 10_125, 15_000, 15_000].entries()) {
      await pass(waitMs - 1);
      expect(probe).toHaveBeenCalledTimes(earlier);
      await pass(1);
      await expectFailure(probe.mock.results[earlier].value, 'unreachable');
      await settle();
    }
    fake.setReachable(true);
    await pass(15_000);
    await until(() => screen.now().data);
    expect(phone.isOnline).toBe(true);
  });

  test("the phone's own network is believed when it goes, and checked at once when it comes", async () => {
    const watchNetwork = jest.fn(() => () => undefined);
    const { phone } = await stage('accountant', { device: createMemoryDevice({ watchNetwork }) });
    const [report] = watchNetwork.mock.lastCall;
    report(false);
    report(true);
    expect(phone.isOnline).toBe(false);
    await pass(0);
    await until(() => phone.isOnline);
  });

  test('coming back to the foreground refreshes the screen', async () => {
    const { phone, colleaguesEntry } = await stage();
    const screen = phone.watch('entries');
    await screen.fetched();
    await colleaguesEntry();
    phone.leaveAndReturn();
    await until(() => !screen.now().isFetching);
    expect(screen.now().data).toHaveLength(1);
  });

  test('one request that always fails does not set off an endless run of others', async () => {
    const { fake, phone, callsTo, submitInDoubt } = await stage();
    await submitInDoubt('dropReply');
    fake.faults.dropRequest('getEntry', { times: Infinity });
    for (let round = 0; round < 5; round++) await phone.desk.catchUp();
    // One for each round, and one for the first return of the connection.
    expect(callsTo('getEntry')).toHaveLength(6);
  });
});

describe('a slow or busy server', () => {
  test.each([
    ['read', 'listLoans', (phone) => phone.desk.system.listLoans('sa'), 'timeout'],
    ['write', 'createEntry', (phone) => phone.submit(), 'unconfirmed'],
  ])('a %s is given up after 20 seconds', async (_, endpoint, act, kind) => {
    const { fake, phone, callsTo } = await stage();
    const { arrived } = fake.faults.hold(endpoint);
    const failing = failureOf(act(phone));
    await arrived;
    await pass(19_999);
    expect(phone.isOnline).toBe(true);
    await pass(1);
    expect([(await failing).kind, phone.isOnline, callsTo(endpoint).length]).toEqual([kind, false, 1]);
  });

  test('a read waits out a short Retry-After by itself', async () => {
    const { fake, phone } = await stage();
    const request = jest.spyOn(phone.desk.system, 'listPayslips');
    fake.faults.fail('listPayslips', { status: 429, retryAfter: 5 });
    const screen = phone.watch('payslips');
    await until(() => screen.now().failureCount === 1);
    await pass(4999);
    expect(request).toHaveBeenCalledTimes(1);
    await pass(1);
    await until(() => screen.now().data);
    expect(request).toHaveBeenCalledTimes(2);
  });

  test.each(['listPayslips', 'refresh'])('a long Retry-After on %s is shown, and holds every read', async (name) => {
    const { fake, phone } = await stage();
    await phone.restart();
    fake.faults.fail(name, { status: 503, retryAfter: 60 });
    expect((await phone.see('payslips')).error.kind).toBe('busy');
    const sent = fake.calls.length;
    await pass(30_000);
    expect([(await phone.see('dashboard')).error.kind, fake.calls.length]).toEqual(['busy', sent]);
    await pass(30_000);
    expect((await phone.see('dashboard')).error).toBeNull();
  });

  test("a Retry-After date is read by the server's clock", async () => {
    const headers = { Date: 'Fri, 01 Jan 2100 10:00:00 GMT', 'Retry-After': 'Fri, 01 Jan 2100 10:00:30 GMT' };
    const client = await behindProxy(() => new Response(null, { status: 503, headers }));
    expect(await failureOf(client.listLoans('sa'))).toMatchObject({ kind: 'busy', retryAfterMs: 30_000 });
  });

  test.each([
    [429, 'busy'],
    [503, 'unconfirmed'],
  ])('a write that gets a %i is not retried', async (status, kind) => {
    const { fake, phone, writes } = await stage();
    fake.faults.fail('createEntry', { status, retryAfter: 1 });
    await expectFailure(phone.submit(), kind);
    await pass(60_000);
    await phone.desk.catchUp();
    expect(writes()).toEqual(['createEntry']);
  });
});

describe('odd answers', () => {
  test.each([
    ['the same cursor', (page) => page.nextCursor, 2],
    ['new cursors', (page, count) => `${page.nextCursor}${count}`, 4],
  ])('pages that repeat their ids under %s show each entry once, and end', async (_, cursorOf, requests) => {
    const { fake, phone, callsTo, colleaguesEntry } = await stage('accountant', { pageSize: 2 });
    await Promise.all([colleaguesEntry(), colleaguesEntry(), colleaguesEntry()]);
    const page = await fake.as('u-accountant').listEntries('sa', {});
    const repeat = () => ({ ...page, nextCursor: cursorOf(page, fake.calls.length) });
    fake.faults.replaceReply('listEntries', repeat, { times: Infinity });
    expect((await phone.see('entries')).data).toEqual(page.items);
    expect(callsTo('listEntries')).toHaveLength(requests);
  });

  test("a proxy's own 404 page means neither that an entry is gone nor that a token is refused", async () => {
    const client = await behindProxy((context) => context.text('404 page not found', 404));
    await expectFailure(client.getEntry('sa', 'any'), 'server');
    expect(await client.refresh('token').catch(wasTurnedAway)).toBe(false);
  });

  test('a failure holds no token and nothing that was sent', async () => {
    const { fake, phone } = await stage();
    fake.setReachable(false);
    const error = await phone.desk.system.createEntry('sa', sale(), 'key').catch((thrown) => thrown);
    expect(error.kind).toBe('unreachable');
    expect(inspect([error, error.details], { depth: null, showHidden: true })).not.toMatch(/fake-access|Cash sale/);
  });
});
