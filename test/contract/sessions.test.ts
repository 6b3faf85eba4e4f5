import { FEATURES } from '../../src/types/session';
import { sale, SERVER_KINDS, startAs, statusOf, TODAY } from './harness';

describe.each(SERVER_KINDS)('sessions and roles, $kind', ({ optionalParts }) => {
  test('an email signs in too, and a wrong password does not', async () => {
    const { client } = await startAs('Accountant@safi.example', { optionalParts });
    expect(client.session.user.id).toBe('u-accountant');
    expect(await statusOf(client.signIn({ identifier: 'accountant', password: 'guess' }))).toBe(401);
  });

  test('an expired access token can be renewed until the refresh token is revoked', async () => {
    const { client, fake } = await startAs('accountant', { optionalParts });
    fake.expireAccessTokens();
    expect(await statusOf(client.listAccounts('sa'))).toBe(401);
    const renewed = await client.refresh(client.session.refreshToken);
    fake.revokeRefreshTokens();
    expect(await statusOf(client.refresh(renewed.refreshToken ?? client.session.refreshToken))).toBe(401);
  });

  test('the role is checked company by company', async () => {
    const { client, signIn } = await startAs('mixed', { optionalParts });
    await client.getDashboard('sa', 'mtd');
    await client.listPayslips('kw');
    expect(await statusOf(client.getDashboard('kw', 'mtd'))).toBe(403);
    expect(await statusOf(client.createEntry('kw', sale({}, 'kw'), 'key'))).toBe(403);
    expect(await statusOf(client.listAccounts('new'))).toBe(403);
    expect(await statusOf((await signIn('auditor')).listPayslips('sa'))).toBe(403);
    expect((await signIn('nobody')).session.memberships).toEqual([]);
  });

  test('optional fields come all together or not at all', async () => {
    const { client } = await startAs('approver', { optionalParts });
    const company = client.session.memberships[0]?.company;
    const dashboard = await client.getDashboard('sa', 'mtd');
    const entry = await client.getEntry('sa', 'sa-entry-1');
    const fields = [
      client.session.features,
      company?.nameAr,
      company?.weekendDays,
      company?.holidays,
      dashboard.pendingCount,
      entry.createdByName,
      entry.events[0]?.actorName,
      (await client.getTrialBalance('sa', TODAY)).rows[0]?.nameAr,
      (await client.listPayslips('sa'))[0]?.earnings[0]?.labelAr,
    ];
    expect(fields.map((field) => field !== undefined)).toEqual(fields.map(() => optionalParts));
    expect((await client.listAccounts('sa'))[0]?.nameAr).toBe('الأصول');
  });
});

test('a refresh token works once, and not after sign-out', async () => {
  const { client } = await startAs('employee');
  const { refreshToken, features } = await client.refresh(client.session.refreshToken);
  expect(features).toEqual(FEATURES);
  expect(await statusOf(client.refresh(client.session.refreshToken))).toBe(401);
  await client.signOut(String(refreshToken));
  expect(await statusOf(client.refresh(String(refreshToken)))).toBe(401);
});

test('with only the required parts, the refresh token lasts and the optional calls are missing', async () => {
  const { client } = await startAs('accountant', { optionalParts: false });
  const { refreshToken } = client.session;
  await client.refresh(refreshToken);
  expect(Object.keys(await client.refresh(refreshToken))).toEqual(['accessToken']);
  expect(await statusOf(client.signOut(refreshToken))).toBe(404);
  expect(await statusOf(client.getLedger('sa', 'sa-1102', { to: TODAY }))).toBe(404);
  expect(await statusOf(client.updateEntry('sa', 'sa-entry-1', sale()))).toBe(404);
  expect(await client.listEntries('sa', { q: 'rent' })).toEqual(await client.listEntries('sa', {}));
});
