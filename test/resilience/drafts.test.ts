import { memoryOf } from '../../src/stores/memory';
import { SERVER_KINDS } from '../contract/harness';
import { pass, settle, until } from './clock';
import { formFor } from './phone';
import { expectFailure, stage } from './stage';

const CHANGED = formFor({ amount: '250' });
const linksOn = (phone) => memoryOf(phone.desk.memory.getState().items, 'sa').replacements;
const rejectLast = (fake) => fake.as('u-approver').rejectEntry('sa', fake.books('sa').entries.at(-1).id, 'No');

test('a draft survives a kill at every keystroke', async () => {
  const { phone } = await stage();
  const draft = phone.begin();
  for (const amount of ['١', '١٢', '١٢٫', '١٢٫x']) {
    void phone.type(draft, formFor({ amount }));
    await settle();
    await phone.restart();
    expect(phone.drafts.map(({ form }) => form)).toEqual([formFor({ amount })]);
  }
});

describe('when the connection returns', () => {
  test('complete drafts that were saved go up as drafts, each to its own company, and no others', async () => {
    const { fake, phone, books, writes } = await stage('manager');
    phone.runtime.session.switchCompany('sa');
    fake.setReachable(false);
    await phone.type(phone.begin(formFor({ memo: 'Only typed' })));
    await phone.queue(phone.begin(formFor({ memo: 'Incomplete', amount: '' })));
    await expectFailure(phone.submit(phone.begin(formFor({ memo: 'Submit failed' }))), 'unreachable');
    await phone.queue(phone.begin());
    phone.runtime.session.switchCompany('kw');
    phone.runtime.preferences.update({ language: 'ar' });
    await phone.queue(phone.begin(formFor({ companyId: 'kw' })));

    fake.setReachable(true);
    await pass(2000);
    await until(() => phone.drafts.length === 3);
    expect(phone.drafts.map(({ form }) => form.memo)).toEqual(['Only typed', 'Incomplete', 'Submit failed']);
    expect([books('sa'), books('kw')]).toEqual([['draft 10000'], ['draft 100000']]);
    expect(writes()).toEqual(['createEntry', 'createEntry']);
  });

  test.each([
    ['dropReply', 'createEntry'],
    ['dropRequest', 'createEntry'],
    ['dropRequest', 'submitEntry'],
  ])('nothing is submitted or resent by itself after %s on %s', async (fault, endpoint) => {
    const { phone, writes, submitInDoubt } = await stage();
    const draft = await submitInDoubt(fault, endpoint);
    const before = writes();
    await phone.restart();
    await phone.desk.catchUp();
    await phone.queue(draft);
    await phone.desk.catchUp();
    expect(writes()).toEqual(before);
  });

  test.each([400, 403, 413, 422])(
    'a draft that gets a %i stays, with the reason, and is not sent again',
    async (status) => {
      const { fake, phone, writes } = await stage();
      await phone.queue(phone.begin());
      fake.faults.fail('createEntry', { status, message: 'Not this one.' });
      await phone.desk.catchUp();
      await phone.desk.catchUp();
      expect(phone.drafts).toMatchObject([{ isQueued: false, refusal: 'Not this one.' }]);
      expect(writes()).toEqual(['createEntry']);
    },
  );

  test('a draft whose form is open waits until it is closed', async () => {
    const { phone, books } = await stage();
    await phone.queue(phone.begin());
    const release = phone.desk.entryOutbox.hold(phone.drafts[0].id);
    await phone.desk.catchUp();
    expect(books()).toEqual([]);
    release();
    await until(() => phone.drafts.length === 0);
    expect(books()).toEqual(['draft 10000']);
  });

  test.each([
    ['saved again', 'createEntry', (phone, draft) => phone.queue(draft, CHANGED), ['draft 25000']],
    ['discarded', 'listEntries', (phone, draft) => phone.desk.entryDrafts.remove(draft.id), []],
  ])('a draft that is %s on its way up ends as the user left it', async (_, endpoint, act, expected) => {
    const { fake, phone, books } = await stage();
    await phone.queue(phone.begin());
    const { arrived, release } = fake.faults.hold(endpoint);
    await Promise.all([phone.desk.catchUp(), arrived.then(() => act(phone, phone.drafts[0])).then(release)]);
    await phone.desk.catchUp();
    expect([books(), phone.drafts]).toEqual([expected, []]);
  });
});

describe.each(SERVER_KINDS)('editing on a server $kind', ({ optionalParts }) => {
  const history = optionalParts ? [] : ['rejected 10000'];

  test('a rejected entry is corrected in place, or links to its latest replacement', async () => {
    const { fake, phone, books } = await stage('accountant', { optionalParts });
    await phone.submit();
    const original = await rejectLast(fake);
    const first = await phone.save(phone.edit(original), { form: formFor({ amount: '7' }) });
    const { entry } = await phone.save(phone.edit(first.entry), { form: CHANGED });
    await phone.restart();
    expect(books()).toEqual([...history, 'draft 25000']);
    expect(linksOn(phone)).toEqual(optionalParts ? [] : [{ originalId: original.id, entryId: entry.id }]);

    await phone.decide(entry, 'delete');
    expect(linksOn(phone)).toEqual([]);
  });

  test('an entry that was rejected while its Submit was in doubt is corrected at the first try', async () => {
    const { fake, phone, books, submitInDoubt } = await stage('accountant', { optionalParts });
    await submitInDoubt('dropReply', 'submitEntry');
    await phone.submit(phone.edit(await rejectLast(fake)), { form: CHANGED });
    expect([books(), phone.drafts]).toEqual([[...history, 'pending 25000'], []]);
  });

  test('Retry does not submit again an entry whose rejection the user has not seen', async () => {
    const { fake, phone, books, submitInDoubt } = await stage('accountant', { optionalParts });
    const draft = await submitInDoubt('dropReply', 'submitEntry');
    await rejectLast(fake);
    expect((await phone.submit(draft)).outcome).toBe('movedOn');
    expect(books()).toEqual(['rejected 10000']);
  });

  test('edits to a draft that was deleted elsewhere stay on the phone', async () => {
    const { fake, phone, books } = await stage('accountant', { optionalParts });
    await phone.queue(phone.edit((await phone.save()).entry), CHANGED);
    fake.books('sa').entries.pop();
    await phone.desk.catchUp();
    await phone.desk.catchUp();
    expect([books(), phone.drafts]).toMatchObject([[], [{ form: CHANGED, remote: null }]]);
  });
});

describe('replacing a draft, where the server cannot update one', () => {
  async function failToDeleteTheOld() {
    const staged = await stage('accountant', { optionalParts: false });
    const { entry: old } = await staged.phone.save();
    const draft = await staged.submitInDoubt('dropRequest', 'deleteEntry', staged.phone.edit(old), CHANGED);
    return { ...staged, old, draft };
  }

  test('nothing is submitted until the old draft is deleted, and editing the old one goes on from there', async () => {
    const { phone, books, old } = await failToDeleteTheOld();
    expect(books()).toEqual(['draft 10000', 'draft 25000']);
    await phone.restart();
    await phone.submit(phone.edit(old));
    expect([books(), phone.drafts]).toEqual([['pending 25000'], []]);
  });

  test('where the replacement never arrived and the edit is undone, the old draft is the one submitted', async () => {
    const { phone, books, submitInDoubt } = await stage('accountant', { optionalParts: false });
    const draft = await submitInDoubt('dropRequest', 'createEntry', phone.edit((await phone.save()).entry), CHANGED);
    await phone.submit(draft, { form: formFor(), mayResend: true });
    expect([books(), phone.drafts]).toEqual([['pending 10000'], []]);
  });

  test('where the old draft was submitted elsewhere, the replacement is taken back', async () => {
    const { fake, phone, books, old, draft } = await failToDeleteTheOld();
    await fake.as('u-accountant').submitEntry('sa', old.id);
    expect(await phone.submit(draft)).toMatchObject({ outcome: 'movedOn', isKept: true });
    expect(books()).toEqual(['pending 10000']);
  });
});
