import { DEMO_PASSWORD } from '../../dev/demo/logins';
import { readApiUrl } from '../../scripts/checkApi/apiUrl';
import { runCheckApi } from '../../scripts/checkApi/command';
import { ENDPOINTS } from '../../src/services/endpoints';
import type { Account } from '../../src/types/accounts';
import { SERVER_KINDS, startFake } from './harness';

async function start(optionalParts = true) {
  const { fake, server } = await startFake({ optionalParts });
  const check = (SAFI_IDENTIFIER = 'accountant', SAFI_PASSWORD = DEMO_PASSWORD) =>
    runCheckApi([`${server.apiUrl}/`], { SAFI_IDENTIFIER, SAFI_PASSWORD });
  return { fake, check };
}

test.each(SERVER_KINDS)('a server $kind fits, and is only read from', async ({ optionalParts }) => {
  const { fake, check } = await start(optionalParts);
  const summary = optionalParts ? '18 fit, 0 failed, 10 skipped.' : '17 fit, 0 failed, 11 skipped.';
  expect(await check()).toEqual({ exitCode: 0, output: expect.stringContaining(summary) });
  expect(fake.calls.filter(({ name }) => ENDPOINTS[name].method !== 'GET')).toMatchObject([{ name: 'signIn' }]);
});

test('it names what does not fit, and prints no token or amount', async () => {
  const { fake, check } = await start();
  fake.faults.replaceReply('listAccounts', ({ items }: { items: Account[] }) => ({
    items: items.map((account) => ({ ...account, balanceMinor: 98765.43 })),
  }));
  fake.faults.replaceReply('getDashboard', ({ revenueMinor, ...rest }) => rest, {
    when: (_, period) => period === 'qtd',
  });
  fake.faults.replaceReply('getStatistics', () => '<html>98765</html>');
  fake.faults.fail('listLoans', { status: 500, message: 'Loan of 98765 is broken' });

  const { output, exitCode } = await check();
  expect(exitCode).toBe(1);
  expect(output).toMatch(/FAILS +GET +\/accounts\n +items\[\]\.balanceMinor: expected safe integer\n/);
  expect(output).toContain('/accounts/{id} (its list could not be read)');
  expect(output).toMatch(/revenueMinor: missing[^]*\(body\): expected Object[^]*status 500[^]*4 failed/);
  expect(output).not.toMatch(/98765|-token-/);
});

test.each([
  ['employee', '/statistics (this user is not an accountant or an approver)'],
  ['auditor', '/payslips (this user has no employeeId)'],
  ['founder', '/loans/{id} (its list is empty)'],
])('it says what %s cannot check', async (identifier, reason) => {
  const { check } = await start();
  expect(await check(identifier)).toEqual({ exitCode: 0, output: expect.stringContaining(reason) });
});

test('it fails when it cannot sign in', async () => {
  const { fake, check } = await start();
  expect(await check('accountant', 'guess')).toEqual({ exitCode: 1, output: expect.stringContaining('status 401') });
  fake.setReachable(false);
  expect(await check()).toEqual({ exitCode: 1, output: expect.stringContaining('no answer') });
});

test('it sends nothing without an address and credentials', async () => {
  const { fake, check } = await start();
  expect((await runCheckApi([], {})).exitCode).toBe(2);
  expect((await check('accountant', '')).exitCode).toBe(2);
  expect(fake.calls).toEqual([]);
});

test('an address uses HTTPS, unless it is on this computer', () => {
  expect(readApiUrl('ERP.example.com/api/')).toBe('https://erp.example.com/api');
  expect(readApiUrl('http://localhost:3000/')).toBe('http://localhost:3000');
  expect(() => readApiUrl('http://localhost.example.com')).toThrow('HTTPS');
  expect(() => readApiUrl('http://localhost@erp.example.com')).toThrow('HTTPS');
  expect(() => readApiUrl('not an address')).toThrow('should look like');
});
