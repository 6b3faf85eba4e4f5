import type { EntryInput } from '../../src/types/journal';
import { allPages, failureOf, line, refusalSaying, sale, SERVER_KINDS, startAs, statusOf } from './harness';

type Case = [words: string, changes: Partial<EntryInput>];

const BAD_DRAFTS: Case[] = [
  ['closed', { date: '2026-11-30' }],
  ['does not exist', { date: '2027-02-30' }],
  ['does not take postings', { lines: [line('sa-110', 1)] }],
  ['not in the chart', { lines: [line('kw-1101', 1)] }],
  ['not valid', { lines: [{ ...line('sa-1101', 0), debitMinor: -1 }] }],
  ['not valid', { lines: [line('sa-1101', 0.5)] }],
  ['either a debit or a credit', { lines: [{ ...line('sa-1101', 1), creditMinor: 1 }] }],
  ['15 digits', { lines: [line('sa-1101', 10 ** 15 - 1), line('sa-1102', 1)] }],
  ['500 lines', { lines: Array.from({ length: 501 }, () => line('sa-1101', 1)) }],
  ['1000 characters', { memo: 'x'.repeat(1001) }],
];

const UNFINISHED_DRAFTS: Case[] = [
  ['not equal', { lines: [line('sa-1101', 10_000), line('sa-4102', -9000)] }],
  ['two lines', { lines: [] }],
  ['either a debit or a credit', { lines: [line('sa-1101', 0), line('sa-4102', 0)] }],
];

describe.each(SERVER_KINDS)('the journal, $kind', ({ optionalParts }) => {
  async function startWithDraft(author: string, input = sale(), companyId = 'sa') {
    const started = await startAs(author, { optionalParts });
    const draft = await started.client.createEntry(companyId, input, 'key');
    return { ...started, draft, id: draft.id, manager: await started.signIn('manager') };
  }

  test('an entry goes from draft to posted, and counts only then', async () => {
    const { client, manager, fake, draft, id } = await startWithDraft('accountant');
    const revenue = async () => (await client.getDashboard('sa', 'mtd')).revenueMinor;
    const before = await revenue();
    expect(draft).toMatchObject({ status: 'draft', number: null, totalMinor: 10_000 });

    expect(await client.submitEntry('sa', id)).toMatchObject({ status: 'pending', number: expect.any(String) });
    const { pendingEntries, recentActivity } = await manager.getDashboard('sa', 'mtd');
    expect(pendingEntries.map((entry) => entry.id)).toContain(id);
    expect(recentActivity[0]).toMatchObject({ kind: 'entry.submitted', refId: id });
    expect([pendingEntries.length, recentActivity.length]).toEqual([5, 10]);

    await manager.approveEntry('sa', id);
    expect(await revenue()).toBe(before);
    fake.postEntry('sa', id);
    expect(await revenue()).toBe(before + 10_000);
    const { events } = await client.getEntry('sa', id);
    expect(events.map(({ action }) => action)).toEqual(['created', 'submitted', 'approved', 'posted']);
  });

  test('submitting approves, where the company needs no approval', async () => {
    const { client, id } = await startWithDraft('manager', sale({}, 'kw'), 'kw');
    expect((await client.submitEntry('kw', id)).status).toBe('approved');
  });

  test('only another approver decides, once, and a rejection needs a reason', async () => {
    const { client, manager, signIn, id } = await startWithDraft('approver');
    await client.submitEntry('sa', id);
    expect(await statusOf(client.approveEntry('sa', id))).toBe(403);
    expect(await statusOf((await signIn('accountant')).approveEntry('sa', id))).toBe(403);
    expect(await statusOf(manager.rejectEntry('sa', id, '  '))).toBe(422);
    expect(await manager.rejectEntry('sa', id, 'No receipt')).toMatchObject({ rejectReason: 'No receipt' });
    expect(await statusOf(manager.approveEntry('sa', id))).toBe(409);
    expect(await statusOf(client.submitEntry('sa', id))).toBe(409);
    expect(await statusOf(client.deleteEntry('sa', id))).toBe(409);
  });

  test('only its author submits or deletes a draft', async () => {
    const { client, manager, id } = await startWithDraft('accountant');
    expect(await statusOf(manager.submitEntry('sa', id))).toBe(403);
    expect(await statusOf(manager.deleteEntry('sa', id))).toBe(403);
    expect(await statusOf(manager.getEntry('kw', id))).toBe(404);
    await client.deleteEntry('sa', id);
    expect(await statusOf(client.getEntry('sa', id))).toBe(404);
  });

  test.each(BAD_DRAFTS)('a draft is refused: %s', async (words, changes) => {
    expect(await failureOf(startWithDraft('accountant', sale(changes)))).toMatchObject(refusalSaying(words));
  });

  test.each(UNFINISHED_DRAFTS)('a draft is kept but cannot be submitted: %s', async (words, changes) => {
    const { client, id } = await startWithDraft('accountant', sale(changes));
    expect(await failureOf(client.submitEntry('sa', id))).toMatchObject(refusalSaying(words));
  });

  test('a period that closes under a draft stops its submission, in the language asked for', async () => {
    const { fake, signIn, draft } = await startWithDraft('accountant');
    fake.books('sa').closedThrough = draft.date;
    const inArabic = await signIn('accountant', 'ar');
    expect(await failureOf(inArabic.submitEntry('sa', draft.id))).toMatchObject(refusalSaying('مقفلة'));
  });

  test('a repeated key makes a second entry only where keys are ignored', async () => {
    const { client, id } = await startWithDraft('accountant');
    expect((await client.createEntry('sa', sale(), 'key')).id === id).toBe(optionalParts);
  });

  test('paging skips and repeats nothing while entries are added and decided', async () => {
    const { client, fake } = await startAs('manager', { optionalParts, pageSize: 4 });
    const readPending = (cursor?: string) => client.listEntries('sa', { status: 'pending' }, cursor);
    const atFirst = await allPages(readPending);
    const dates = atFirst.map(({ date }) => date);
    expect(dates).toEqual([...dates].sort().reverse());

    const whileChanging = await allPages(async (cursor) => {
      const page = await readPending(cursor);
      for (const { id } of page.items) await client.approveEntry('sa', id);
      const colleague = fake.as('u-accountant');
      await colleague.submitEntry('sa', (await colleague.createEntry('sa', sale(), `key ${cursor}`)).id);
      return page;
    });
    expect(whileChanging).toEqual(atFirst);
  });
});

test('editing a rejected entry makes it a draft again, for its author and in an open period', async () => {
  const { client, signIn } = await startAs('accountant');
  const id = String((await client.listEntries('sa', { status: 'rejected' })).items[0]?.id);
  expect(await statusOf((await signIn('manager')).updateEntry('sa', id, sale()))).toBe(403);
  expect(await statusOf(client.updateEntry('sa', id, sale({ date: '2026-11-30' })))).toBe(422);
  expect(await client.updateEntry('sa', id, sale())).toMatchObject({ status: 'draft', rejectReason: null });
  await client.submitEntry('sa', id);
  expect(await statusOf(client.updateEntry('sa', id, sale()))).toBe(409);
});

test('a key cannot be reused for another body', async () => {
  const { client } = await startAs('accountant');
  await client.createEntry('sa', sale(), 'key');
  expect(await statusOf(client.createEntry('sa', sale({ memo: 'Changed' }), 'key'))).toBe(422);
});

test('a search covers number and memo, within the dates', async () => {
  const { client } = await startAs('accountant');
  const { items } = await client.listEntries('sa', { q: 'RENT', from: '2026-11-01', to: '2026-12-01' });
  expect(items.map(({ memo }) => memo)).toEqual(['Office rent for December 2026', 'Office rent for November 2026']);
  expect((await client.listEntries('sa', { q: 'je-00002' })).items).toMatchObject([{ number: 'JE-00002' }]);
});
