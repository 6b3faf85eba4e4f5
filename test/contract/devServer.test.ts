import type { NetworkInterfaceInfo } from 'node:os';
import { resolve } from 'node:path';
import { findLanAddress, firstFreePort } from '../../dev/serverNetwork';
import { readDevOptions } from '../../dev/serverOptions';
import { serveProxy } from '../../dev/serverProxy';
import { closedAfterTest, failureOf, refusalSaying, sale, signInTo, startFake } from './harness';

describe('the proxy', () => {
  async function start() {
    const { fake, server } = await startFake();
    const proxy = closedAfterTest(await serveProxy(server.apiUrl));
    return { fake, server, client: await signInTo(proxy.apiUrl, 'accountant', 'ar') };
  }

  test('carries requests and replies unchanged', async () => {
    const { client, fake } = await start();
    const { id } = await client.createEntry('sa', sale({ memo: 'بيع نقدي' }), 'key');
    expect(fake.calls.at(-1)?.args).toEqual(['sa', sale({ memo: 'بيع نقدي' }), 'key']);
    await client.deleteEntry('sa', id);
    const tooLate = client.createEntry('sa', sale({ date: '2020-01-01' }), 'other');
    expect(await failureOf(tooLate)).toMatchObject(refusalSaying('مقفلة'));
    fake.faults.fail('listLoans', { status: 429, retryAfter: 2 });
    expect(await failureOf(client.listLoans('sa'))).toMatchObject({ status: 429, retryAfterMs: 2000 });
  });

  test('gives no answer when the server gives none', async () => {
    const { client, fake, server } = await start();
    fake.faults.dropReply('listLoans');
    expect(await failureOf(client.listLoans('sa'))).toEqual({ kind: 'unreachable' });
    await server.close();
    expect(await failureOf(client.listLoans('sa'))).toEqual({ kind: 'unreachable' });
  });
});

test('a book is found from where the command was typed', () => {
  const options = readDevOptions(['--book', 'a.json', '--today', '2028-02-29'], { INIT_CWD: 'books' });
  expect(options).toMatchObject({ book: resolve('books/a.json'), today: '2028-02-29', lan: false });
});

test.each([
  ['--boook', ['--boook'], undefined],
  ['--book', ['--book'], undefined],
  ['--today needs a day', ['--today', '2027-02-30'], undefined],
  ['Unset EXPO_PUBLIC_API_URL', ['--today', '2027-01-07'], 'https://erp.example.com'],
  ['HTTPS', [], 'http://erp.example.com'],
])('bad options are explained: %s', (words, args, EXPO_PUBLIC_API_URL) => {
  expect(() => readDevOptions(args, { EXPO_PUBLIC_API_URL })).toThrow(words);
});

test('a busy port is passed over', async () => {
  const { hostname, port } = new URL((await startFake()).server.origin);
  expect(await firstFreePort(Number(port), hostname)).toBeGreaterThan(Number(port));
});

test("the address for phones is a real network's", () => {
  const at = (address: string, internal = false) => [{ address, internal, family: 'IPv4' } as NetworkInterfaceInfo];
  const offNetwork = { lo: at('127.0.0.1', true), docker0: at('198.51.100.1') };
  expect(findLanAddress({ ...offNetwork, en0: at('192.0.2.7') })).toBe('192.0.2.7');
  expect(() => findLanAddress(offNetwork)).toThrow('local network');
});
