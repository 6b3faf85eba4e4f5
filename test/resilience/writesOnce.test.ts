import { failureOf, sale, SERVER_KINDS } from '../contract/harness';
import { formFor } from './phone';
import { expectFailure, stage } from './stage';

const twice = async (tap) => (await Promise.all([tap(), tap()]))[1];
const CHANGED = formFor({ amount: '250' });

describe.each(SERVER_KINDS)('a server $kind', ({ optionalParts }) => {
  const start = (identifier) => stage(identifier, { optionalParts });

  test('two taps in one tick make one request, on every action', async () => {
    const { phone, writes, colleaguesEntry, callsTo } = await start('approver');
    const [first, second] = [phone.begin(), phone.begin()];
    await twice(() => phone.submit(first));
    expect(writes()).toEqual(['createEntry', 'submitEntry']);

    const subjects = {
      delete: (await twice(() => phone.save(second))).entry,
      submit: (await phone.save()).entry,
      approve: await colleaguesEntry(),
      reject: await colleaguesEntry(),
    };
    for (const [action, entry] of Object.entries(subjects))
      expect((await twice(() => phone.decide(entry, action))).outcome).toBe('done');
    const { request } = await twice(() => phone.requestLeave());
    await twice(() => phone.withdraw(request));
    expect(writes().slice(2).join(' ')).toBe(
      'createEntry createEntry deleteEntry submitEntry approveEntry rejectEntry requestLeave withdrawLeave',
    );

    await phone.runtime.session.askToSignIn();
    await twice(() => phone.signIn('approver'));
    expect(callsTo('signIn')).toHaveLength(2);
  });

  test.each([
    ['is lost', (faults) => faults.dropReply('createEntry')],
    ['is a web page', (faults) => faults.replaceReply('createEntry', () => '<html></html>')],
  ])('where the reply to a create %s, Retry finds the entry', async (_, spoil) => {
    const { fake, phone, books, writes } = await start();
    spoil(fake.faults);
    await expectFailure(phone.submit(), 'unconfirmed');
    expect((await phone.submit(phone.drafts[0])).outcome).toBe('submitted');
    expect([books(), writes(), phone.drafts]).toEqual([['pending 10000'], ['createEntry', 'submitEntry'], []]);
  });

  test('Retry finds the entry after a kill in mid-request', async () => {
    const { fake, phone, books } = await start();
    const { arrived } = fake.faults.hold('createEntry');
    void phone.submit();
    await arrived;
    await phone.restart();
    await phone.submit(phone.drafts[0]);
    expect(books()).toEqual(['pending 10000']);
  });

  test('what never arrived is sent again only when asked, with the same key', async () => {
    const { phone, books, keysOf, submitInDoubt } = await start();
    const draft = await submitInDoubt('dropRequest');
    await phone.restart();
    await expectFailure(phone.submit(draft), 'notArrived');
    expect(books()).toEqual([]);

    await phone.submit(draft, { mayResend: true });
    expect(books()).toEqual(['pending 10000']);
    expect(keysOf('createEntry')).toEqual([draft.attempt.key, draft.attempt.key]);
  });

  test('a changed body never reuses a key', async () => {
    const { phone, books, keysOf, submitInDoubt } = await start();
    await phone.submit(await submitInDoubt('dropRequest'), { form: CHANGED, mayResend: true });
    expect(books()).toEqual(['pending 25000']);
    expect(new Set(keysOf('createEntry')).size).toBe(2);
  });

  test('an identical older draft is not mistaken for the one in doubt', async () => {
    const { fake, phone, books, submitInDoubt } = await start();
    await fake.as('u-accountant').createEntry('sa', sale(), '');
    const draft = await submitInDoubt('dropRequest');
    await expectFailure(phone.submit(draft), 'notArrived');

    fake.faults.dropReply('createEntry');
    await expectFailure(phone.submit(draft, { mayResend: true }), 'unconfirmed');
    await phone.submit(draft);
    expect(books()).toEqual(['draft 10000', 'pending 10000']);
  });

  test("after Submit's reply is lost, an edit shows the pending entry and makes no second one", async () => {
    const { phone, books, writes, submitInDoubt } = await start();
    const result = await phone.submit(await submitInDoubt('dropReply', 'submitEntry'), { form: CHANGED });
    expect(result).toMatchObject({ outcome: 'movedOn', isKept: true, entry: { status: 'pending' } });
    expect([books(), writes()]).toEqual([['pending 10000'], ['createEntry', 'submitEntry']]);
    expect(phone.drafts[0].form).toEqual(CHANGED);
  });

  test('where create succeeds and submit fails, Retry only submits', async () => {
    const { phone, books, writes, submitInDoubt } = await start();
    const draft = await submitInDoubt('dropRequest', 'submitEntry');
    await phone.restart();
    await phone.submit(draft);
    expect([books(), writes()]).toEqual([['pending 10000'], ['createEntry', 'submitEntry', 'submitEntry']]);
  });

  test('correcting the form after a refused submit leaves no second draft', async () => {
    const { fake, phone, books } = await start();
    fake.faults.fail('submitEntry', { status: 422 });
    await expectFailure(phone.submit(), 'refused');
    await phone.submit(phone.drafts[0], { form: CHANGED });
    expect([books(), phone.drafts]).toEqual([['pending 25000'], []]);
  });

  test("a 422 gives the server's words, and the form keeps everything", async () => {
    const { fake, phone } = await start();
    const message = 'الفترة مقفلة.';
    fake.faults.fail('createEntry', { status: 422, message });
    expect(await failureOf(phone.submit())).toMatchObject({ kind: 'refused', serverMessage: message });
    await phone.restart();
    expect(phone.drafts).toMatchObject([{ form: formFor(), refusal: message, attempt: null }]);
  });

  test('typing into a form whose draft has already gone up edits that entry', async () => {
    const { phone, books } = await start();
    const draft = phone.begin();
    await phone.save(draft);
    await phone.submit(draft, { form: CHANGED });
    expect(books()).toEqual(['pending 25000']);
  });

  test('Submit while a Save of the same draft is under way is not swallowed by it', async () => {
    const { fake, phone, books } = await start();
    const { arrived, release } = fake.faults.hold('createEntry');
    const saving = phone.save();
    await arrived;
    const submitting = phone.submit(phone.drafts[0], { form: CHANGED });
    release();
    await Promise.all([saving, submitting]);
    expect([books(), phone.drafts]).toEqual([['pending 25000'], []]);
  });
});

describe('decisions', () => {
  test('where someone decided first, nothing is sent and the true state shows', async () => {
    const { fake, phone, writes, colleaguesEntry } = await stage('approver');
    const entry = await colleaguesEntry();
    const dashboard = phone.watch('dashboard');
    expect((await dashboard.fetched()).data.pendingEntries).toHaveLength(1);
    await fake.as('u-manager').rejectEntry('sa', entry.id, 'No');

    expect(await phone.decide(entry, 'approve')).toMatchObject({ outcome: 'changed', entry: { status: 'rejected' } });
    expect([writes(), dashboard.now().data.pendingEntries]).toEqual([[], []]);
  });

  test.each([
    [
      409,
      (fake, id) => fake.as('u-manager').approveEntry('sa', id),
      { outcome: 'changed', entry: { status: 'approved' } },
    ],
    [404, (fake) => fake.books('sa').entries.pop(), { outcome: 'gone', entry: null }],
  ])('a %i to the decision itself shows the true state', async (_, interfere, result) => {
    const { fake, phone, writes, colleaguesEntry } = await stage('approver');
    const entry = await colleaguesEntry();
    const { arrived, release } = fake.faults.hold('getEntry');
    const deciding = phone.decide(entry, 'reject');
    await arrived;
    await interfere(fake, entry.id);
    release();
    expect(await deciding).toMatchObject(result);
    expect(writes()).toEqual(['rejectEntry']);
  });

  test('an approval whose reply was lost is recognised, not repeated', async () => {
    const { fake, phone, writes, colleaguesEntry } = await stage('approver');
    const entry = await colleaguesEntry();
    fake.faults.dropReply('approveEntry');
    await expectFailure(phone.decide(entry, 'approve'), 'unconfirmed');
    expect((await phone.decide(entry, 'approve')).outcome).toBe('done');
    expect(writes()).toEqual(['approveEntry']);
  });
});
