import { SERVER_KINDS } from '../contract/harness';
import { until } from './clock';
import { formFor } from './phone';
import { expectFailure, stage } from './stage';

describe.each(SERVER_KINDS)('a server $kind', ({ optionalParts }) => {
  test('an entry that is edited into a twin is not taken for the one in doubt', async () => {
    const { phone, submitInDoubt } = await stage('accountant', { optionalParts });
    const { entry } = await phone.save(phone.begin(formFor({ memo: 'Something else' })));
    const inDoubt = await submitInDoubt('dropRequest');
    await phone.save(phone.edit(entry), { form: formFor() });
    await expectFailure(phone.submit(inDoubt), 'notArrived');
  });

  test('editing, from the journal, an entry whose reply was lost opens the draft that made it', async () => {
    const { phone, books, submitInDoubt } = await stage('accountant', { optionalParts });
    await submitInDoubt('dropReply');
    const [{ id }] = (await phone.see('entries')).data;
    await phone.save(phone.edit(await phone.desk.system.getEntry('sa', id)), { form: formFor({ amount: '7' }) });
    expect([books(), phone.drafts]).toEqual([['draft 700'], []]);
  });
});

test.each([false, true])(
  'two twins in doubt end as two entries (keys honoured: %s)',
  async (honoursIdempotencyKeys) => {
    const { phone, books, submitInDoubt } = await stage('accountant', { honoursIdempotencyKeys });
    const drafts = [await submitInDoubt('dropRequest'), await submitInDoubt('dropReply')];
    for (const draft of drafts) await phone.submit(draft, { mayResend: true });
    expect(books()).toEqual(['pending 10000', 'pending 10000']);
  },
);

test('a kill between claiming an entry and keeping its id leaves no entry ownerless', async () => {
  const { fake, phone, books, submitInDoubt } = await stage();
  phone.desk.connection.close();
  const [lost, stored] = [await submitInDoubt('dropRequest'), await submitInDoubt('dropReply')];
  const { process } = phone;
  phone.desk.entryDrafts.subscribe(({ items }) => items[0].attempt.knownIds.length > 0 && process.killAfter(1));
  void phone.submit(stored);
  await until(process.isKilled);

  fake.setReachable(false);
  await phone.restart();
  await phone.desk.catchUp();
  phone.desk.connection.close();
  fake.setReachable(true);
  fake.faults.dropReply('createEntry');
  await expectFailure(phone.submit(lost, { mayResend: true }), 'unconfirmed');
  for (const draft of [stored, lost]) await phone.submit(draft, { mayResend: true });
  expect(books()).toEqual(['pending 10000', 'pending 10000']);
});

test('a replayed answer about a deleted entry does not pass for a saved draft', async () => {
  const { fake, phone, books, submitInDoubt } = await stage('accountant', { honoursIdempotencyKeys: true });
  const draft = await submitInDoubt('dropReply');
  fake.books('sa').entries.pop();
  expect(await phone.save(draft, { mayResend: true })).toEqual({ outcome: 'gone', isKept: true });
  await phone.save(draft);
  expect(books()).toEqual(['draft 10000']);
});
