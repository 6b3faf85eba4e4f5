import { line } from '../contract/harness';
import { createPhone, formFor, leaveFor } from './phone';
import { startServer } from './stage';
import version1 from './storedVersion1.json';

// The sample stands for phones in the field, so it is never written again. If this fails, add a migration.
test('what was stored in format version 1 still opens', async () => {
  const { fake } = await startServer();
  fake.setReachable(false);
  const phone = createPhone({ connect: fake.connect, serverAddress: null });
  for (const [name, value] of Object.entries(version1.secrets)) phone.device.secretsStored.set(name, value);
  for (const [name, value] of Object.entries(version1.storage)) phone.device.stored.set(name, value);
  await phone.restart();
  phone.kill();

  expect(phone.runtime.preferences.getState()).toMatchObject({
    language: 'ar',
    appearance: 'dark',
    arabicDigits: 'western',
    appLock: true,
    serverAddress: 'https://books.example/api',
  });
  expect(phone.state).toMatchObject({
    companyId: 'sa',
    profile: {
      user: { id: 'u-manager', displayName: 'Layla Al-Rashid' },
      memberships: [{ role: 'approver' }, { company: { currencyCode: 'KWD', currencyDecimals: 3 } }],
    },
  });
  expect(phone.drafts).toMatchObject([
    {
      companyId: 'sa',
      form: formFor({ memo: 'إيجار يناير', amount: '١٢٣٫٤٥' }),
      remote: { id: 'sa-entry-3', status: 'rejected' },
      attempt: { key: expect.any(String), input: { lines: [line('sa-1101', 12_345), line('sa-4102', -12_345)] } },
      isQueued: true,
    },
  ]);
  expect(phone.desk.leaveOutbox.draftOf('sa')).toMatchObject({ form: leaveFor(), attempt: { input: leaveFor() } });
  expect(phone.desk.memory.getState().items).toMatchObject([
    {
      recentAccountIds: ['sa-1101'],
      replacements: [{ originalId: 'sa-entry-1', entryId: 'sa-entry-2' }],
      dismissedRejections: [{ id: 'sa-entry-3' }],
    },
  ]);
});
