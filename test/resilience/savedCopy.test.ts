import { limitStorage, storedBytes } from '../support/memoryDevice';
import { pass, settle } from './clock';
import { stage } from './stage';

const DAY_MS = 24 * 60 * 60 * 1000;
const copyNames = ({ stored }) => [...stored.keys()].filter((name) => name.startsWith('copy/'));
const report = (name) => ({ details: [name], fetch: (system) => system.listAccounts('sa') });

/** Sees a reply that takes about this much storage. Arabic letters take two bytes each, and base64 a third more. */
async function seeLarge({ fake, phone }, name, megabytes) {
  fake.books('sa').accounts[0].nameAr = 'ن'.repeat((megabytes * 1e6 * 3) / 8);
  await phone.see('report', report(name));
}

async function startOffline({ fake, phone }) {
  await settle();
  fake.setReachable(false);
  await phone.restart();
}

async function savedAmong(staged, names) {
  await startOffline(staged);
  const results = await Promise.all(names.map((name) => staged.phone.see('report', report(name))));
  staged.fake.setReachable(true);
  return names.filter((_, index) => results[index].data);
}

test('a cold start with no server shows what was seen, with its own time, and nothing else', async () => {
  const { fake, phone } = await stage();
  const { data, dataUpdatedAt } = await phone.watch('payslips').fetched();
  await pass(DAY_MS);
  await startOffline({ fake, phone });
  expect(await phone.see('payslips')).toMatchObject({ data, dataUpdatedAt });
  expect(await phone.see('dashboard')).toMatchObject({ data: undefined, error: { kind: 'unreachable' } });
});

test('start-up shows the saved dashboard without waiting for the network', async () => {
  const { fake, phone } = await stage();
  const { data } = await phone.see('dashboard');
  fake.faults.hold('*');
  await phone.restart();
  const screen = phone.watch('dashboard');
  await settle();
  expect(screen.now()).toMatchObject({ data, isFetching: true });
});

const replyWith = (replace) => (faults) => faults.replaceReply('getDashboard', replace, { times: 2 });

test.each([
  ['a 500', 'server', (faults) => faults.fail('getDashboard', { status: 500, times: 2 })],
  ['a web page', 'malformed', replyWith(() => '<html>Sign in to the Wi-Fi</html>')],
  ['a missing amount', 'malformed', replyWith((reply) => ({ ...reply, revenueMinor: undefined }))],
  ['a fractional amount', 'malformed', replyWith((reply) => ({ ...reply, revenueMinor: 10.5 }))],
])('%s is an error, never a figure, and the good copy survives it', async (_, kind, spoil) => {
  const { fake, phone, colleaguesEntry } = await stage();
  await colleaguesEntry();
  const { data } = await phone.see('dashboard');
  spoil(fake.faults);
  const neverSeen = { details: ['all'], fetch: (system) => system.getDashboard('sa', 'all') };
  expect(await phone.see('dashboard', neverSeen)).toMatchObject({ data: undefined, error: { kind } });
  expect(await phone.see('dashboard')).toMatchObject({ data, error: { kind } });
  await startOffline({ fake, phone });
  expect((await phone.see('dashboard')).data).toEqual(data);
});

test('a read that set out before a decision does not undo it, on screen or in the saved copy', async () => {
  const { fake, phone, colleaguesEntry } = await stage('approver');
  const entry = await colleaguesEntry();
  const detail = { details: [entry.id], fetch: jest.fn((system) => system.getEntry('sa', entry.id)) };
  const { arrived, release } = fake.faults.hold('getEntry');
  const screen = phone.watch('entry', detail);
  await arrived;
  await phone.decide(entry, 'approve');
  release();
  await detail.fetch.mock.results[0].value;
  await pass(1000);
  expect(screen.now().data.status).toBe('approved');
  await startOffline({ fake, phone });
  expect((await phone.see('entry', detail)).data.status).toBe('approved');
});

describe('limits', () => {
  test('it keeps under 4 MB by dropping what was least recently used', async () => {
    const staged = await stage();
    for (const name of ['a', 'b', 'c']) await seeLarge(staged, name, 1.2);
    expect(await savedAmong(staged, ['a'])).toEqual(['a']);
    await staged.phone.restart();
    await seeLarge(staged, 'd', 1.2);
    await seeLarge(staged, 'd', 1.3);
    expect(storedBytes(staged.device)).toBeLessThan(4e6);
    expect(await savedAmong(staged, ['a', 'b', 'c', 'd'])).toEqual(['a', 'c', 'd']);
  });

  test('a reply too large for one item is skipped, and evicts nothing', async () => {
    const staged = await stage();
    for (const [name, megabytes] of Object.entries({ a: 1.7, b: 1.7, c: 1.9 })) await seeLarge(staged, name, megabytes);
    expect(await savedAmong(staged, ['a', 'b', 'c'])).toEqual(['a', 'b']);
  });

  test('on a full phone old figures give way to new ones, and a save that fails spares the earlier reply', async () => {
    const staged = await stage();
    limitStorage(staged.device, 300_000);
    for (const name of ['a', 'b', 'c']) await seeLarge(staged, name, 0.1);
    expect(await savedAmong(staged, ['a', 'b', 'c'])).toEqual(['b', 'c']);
    await seeLarge(staged, 'c', 0.5);
    expect(await savedAmong(staged, ['c'])).toEqual(['c']);
  });

  test('it expires 30 days after it was fetched, however often it is read', async () => {
    const staged = await stage();
    await staged.phone.see('report', report('a'));
    await pass(30 * DAY_MS);
    expect(await savedAmong(staged, ['a'])).toEqual(['a']);
    await pass(1);
    expect([await savedAmong(staged, ['a']), copyNames(staged.device)]).toEqual([[], []]);
  });

  test.each([
    ['another release', (device) => (device.appVersion = '1.1.0')],
    ['a damaged index', (device) => device.stored.set('copy/index', 'damaged')],
    ['a damaged item', (device) => device.stored.set(copyNames(device)[0], 'damaged')],
  ])('with %s the figures are dropped, and the session and drafts are not', async (_, change) => {
    const { fake, phone, device } = await stage();
    await phone.see('report', report('a'));
    await phone.type(phone.begin());
    const [name] = copyNames(device);
    change(device);
    expect(await savedAmong({ fake, phone }, ['a'])).toEqual([]);
    expect([device.stored.has(name), phone.drafts.length]).toEqual([false, 1]);
  });
});
