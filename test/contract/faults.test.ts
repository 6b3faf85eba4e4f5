import { serveFake } from '../fake/httpServer';
import { closedAfterTest, failureOf, sale, startAs, startFake, statusOf } from './harness';

describe.each(['http', 'direct'] as const)('faults, over the %s client', (transport) => {
  const start = () => startAs('manager', { transport });

  test('a failure strikes the matching requests, as often as told', async () => {
    const { client, fake } = await start();
    fake.faults.fail('listAccounts', { status: 500, times: 2, when: (companyId) => companyId === 'kw' });
    await client.listAccounts('sa');
    expect([await statusOf(client.listAccounts('kw')), await statusOf(client.listAccounts('kw'))]).toEqual([500, 500]);
    await client.listAccounts('kw');

    fake.faults.fail('*', { status: 503, message: 'Back soon', retryAfter: 3, times: Infinity });
    expect(await failureOf(client.listLoans('sa'))).toMatchObject({ serverMessage: 'Back soon', retryAfterMs: 3000 });
    fake.faults.clear();
    await client.createEntry('sa', sale(), 'key');
  });

  test.each([
    ['dropReply', 1],
    ['dropRequest', 0],
  ] as const)('%s is one request with no answer, and stores %i', async (fault, stored) => {
    const { client, fake } = await start();
    fake.faults[fault]('createEntry');
    expect(await failureOf(client.createEntry('sa', sale(), 'key'))).toEqual({ kind: 'unreachable' });
    expect(client.reportAnswered).toHaveBeenLastCalledWith(false);
    expect(fake.calls.slice(1)).toEqual([{ name: 'createEntry', args: ['sa', sale(), 'key'] }]);
    expect((await client.listEntries('sa', { q: 'Cash sale' })).items).toHaveLength(stored);
    expect(client.reportAnswered).toHaveBeenLastCalledWith(true);
  });

  test('nothing arrives while the server is unreachable', async () => {
    const { client, fake } = await start();
    fake.setReachable(false);
    expect((await failureOf(client.listLoans('sa'))).kind).toBe('unreachable');
    fake.setReachable(true);
    await client.listEntries('sa', { status: 'draft' }, undefined);
    expect(fake.calls.slice(1)).toEqual([{ name: 'listEntries', args: ['sa', { status: 'draft' }] }]);
  });

  test('a held reply is a copy from when its request arrived', async () => {
    const { client, fake } = await start();
    const held = fake.faults.hold('getEntry');
    const onReply = jest.fn();
    const reading = client.getEntry('kw', 'kw-entry-1').then(onReply);
    await held.arrived;
    fake.books('kw').entries[0]?.lines.splice(0);
    expect((await client.getEntry('kw', 'kw-entry-1')).lines).toEqual([]);
    expect(onReply).not.toHaveBeenCalled();
    held.release();
    await reading;
    expect(onReply).toHaveBeenCalledWith(expect.not.objectContaining({ lines: [] }));
  });

  test('a replaced reply is validated like any other', async () => {
    const { client, fake } = await start();
    fake.faults.replaceReply('getDashboard', () => '<html>Sign in to the Wi-Fi</html>');
    fake.faults.replaceReply('getDashboard', (reply) => ({ ...reply, revenueMinor: 0.5 }));
    fake.faults.replaceReply('getDashboard', (reply) => ({ ...reply, revenueMinor: 7 }));
    expect((await failureOf(client.getDashboard('sa', 'all'))).kind).toBe('malformed');
    expect((await failureOf(client.getDashboard('sa', 'all'))).kind).toBe('malformed');
    expect((await client.getDashboard('sa', 'all')).revenueMinor).toBe(7);
  });
});

describe('with a set clock', () => {
  afterEach(() => void jest.useRealTimers());

  test('a delayed reply waits out its time', async () => {
    const { client, fake } = await startAs('employee', { transport: 'direct' });
    const onReply = jest.fn();
    jest.useFakeTimers();
    fake.faults.delay('*', 2000);
    void client.listLoans('sa').then(onReply);
    await jest.advanceTimersByTimeAsync(1999);
    expect(onReply).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onReply).toHaveBeenCalled();
  });
});

describe('the HTTP wrapper', () => {
  test('lets only pages on this computer read its replies, and says how long it took', async () => {
    const { server } = await startFake();
    const headersFor = async (Origin: string) =>
      (await fetch(`${server.apiUrl}/loans`, { headers: { Origin } })).headers;
    expect(Object.fromEntries(await headersFor('http://localhost:8081'))).toMatchObject({
      'access-control-allow-origin': 'http://localhost:8081',
      'access-control-expose-headers': expect.stringContaining('Retry-After'),
      'server-timing': expect.stringMatching(/^app;dur=[\d.]+$/),
    });
    expect((await headersFor('https://localhost.example')).has('access-control-allow-origin')).toBe(false);
  });

  test('serves a folder beside the API', async () => {
    const { fake } = await startFake();
    const { origin } = closedAfterTest(await serveFake(fake, { staticDir: __dirname }));
    expect(await (await fetch(`${origin}/harness.ts`)).text()).toContain('startFake');
    expect((await fetch(`${origin}/api/harness.ts`)).status).toBe(404);
  });
});
