import { expect, test } from './fixtures';
import { TODAY } from './stage';

/** What waits for the demo's approver, oldest first. */
async function waiting(fake) {
  const { items } = await fake.as('u-approver').listEntries('sa', { status: 'pending' });
  return items.filter(({ createdBy }) => createdBy !== 'u-approver').reverse();
}

const approvalsOf = (fake) => fake.calls.filter(({ name }) => name === 'approveEntry').map(({ args }) => args[1]);

test('ten entries are reviewed in a row, oldest first, in 22 taps', async ({ app, fake }) => {
  const queue = await waiting(fake);
  await app.signIn('approver');
  await app.button('See all').waitFor();
  const taps = await app.countTaps();
  await expect(app.tab('Journal')).toContainText('12');
  await app.button('See all').click();
  await app.part('entry-row').first().click();
  await expect(app.text(/It is dated \d+ days before it was written/)).toBeVisible();

  for (const [index, { number }] of queue.slice(0, 10).entries()) {
    await expect(app.text(new RegExp(`^${index + 1} of 12$`))).toBeVisible();
    await expect(app.heading(number)).toBeVisible();
    await expect
      .poll(
        () => fake.calls.some(({ name, args }) => name === 'getEntry' && args[1] === queue[index + 1].id),
        'the next is loaded ahead',
      )
      .toBe(true);
    await app.confirm('Approve');
  }
  await expect(app.text('11 of 12')).toBeVisible();
  expect(await taps()).toBe(22);
  expect(approvalsOf(fake)).toEqual(queue.slice(0, 10).map(({ id }) => id));
});

for (const [memo, note] of [
  ['Courier charges', 'same memo and total'],
  ['Advance from Tuwaiq', 'dated in the future'],
  ['Receipt moved', 'is on both sides'],
]) {
  test(`an approver is told "${note}", and can still approve`, async ({ app }) => {
    await app.signIn('approver');
    await app.openEntry(memo);
    await expect(app.text(note)).toBeVisible();
    await expect(app.button('Approve')).toBeEnabled();
  });
}

test('where someone else decided first, the true state shows', async ({ app, fake }) => {
  await app.signIn('approver');
  await app.openEntry('Fibre line upgrade');
  await app.button('Approve').click();
  const { id } = fake.books('sa').entries.find(({ memo }) => memo === 'Fibre line upgrade');
  await fake.as('u-manager').rejectEntry('sa', id, 'Not ours');
  await app.button('Approve', app.sheet).click();
  await expect(
    app.text('Someone changed this entry first, so nothing was done. Its status now: Rejected.'),
  ).toBeVisible();
  await expect(app.button('Approve')).toHaveCount(0);
});

test.describe(() => {
  test.use({ requestsFail: true });

  test('a batch outlasts a refusal, a decision by someone else and a dropped connection', async ({ app, fake }) => {
    const queue = await waiting(fake);
    const isFor = (index: number) => (_: string, id: string) => id === queue[index].id;
    const resultOf = (index: number) => app.part('batch-result').filter({ hasText: queue[index].number });

    await app.signIn('approver');
    await app.button('See all').click();
    await app.button('Select').click();
    await app.button('Select all').click();
    await app.button('Approve (12)').click();
    await expect(app.sheet).toContainText('Approve 12 entries?');
    await expect(app.sheet).toContainText(
      app.format.amount(
        queue.reduce((sum, entry) => sum + entry.totalMinor, 0),
        fake.books('sa').company,
      ),
    );

    fake.faults.fail('approveEntry', { status: 422, message: 'Over the budget.', when: isFor(1) });
    await fake.as('u-manager').rejectEntry('sa', queue[2].id, 'No');
    const fifth = fake.faults.hold('approveEntry', { when: isFor(4) });
    await app.button('Approve', app.sheet).click();
    await expect(app.heading('Approving 5 of 12')).toBeVisible();
    await fifth.arrived;
    fake.setReachable(false);
    fifth.release();

    await expect(app.heading('2 of 12 approved')).toBeVisible();
    await expect(resultOf(1)).toContainText('Over the budget.');
    await expect(resultOf(2)).toContainText('Its status now: Rejected');
    await expect(resultOf(4)).toContainText('could not confirm');
    await expect(resultOf(5)).toContainText('Not sent');

    fake.setReachable(true);
    await app.button('Retry', app.sheet).click();
    await expect(app.heading('11 of 12 approved')).toBeVisible();
    expect(approvalsOf(fake)).toEqual([0, 1, 3, 4, 1, 5, 6, 7, 8, 9, 10, 11].map((index) => queue[index].id));
  });

  test('other companies show a count and no amount, one that fails hides none, and a tap stays in the inbox', async ({
    app,
    fake,
  }) => {
    const user = (name: string) => fake.world.users.find(({ identifier }) => identifier === name);
    user('manager').memberships.push({ companyId: 'new', role: 'approver', employeeId: null });
    user('accountant').memberships.push({ companyId: 'kw', role: 'accountant', employeeId: null });
    fake.books('kw').company.approvalRequired = true;
    const lines = [
      { accountId: 'kw-5301', description: '', debitMinor: 777125, creditMinor: 0 },
      { accountId: 'kw-1102', description: '', debitMinor: 0, creditMinor: 777125 },
    ];
    const { id } = await fake.as('u-accountant').createEntry('kw', { date: TODAY, memo: 'Kiosk rent', lines }, 'key');
    await fake.as('u-accountant').submitEntry('kw', id);
    fake.faults.fail('listEntries', { status: 500, times: Infinity, when: (companyId) => companyId === 'new' });

    await app.signIn('manager');
    await app.row('Al Waha', app.sheet).click();
    await app.button('Switch company').click();
    await expect(app.row('Gulf Pearl', app.sheet)).toContainText('1 waiting');
    await app.button('Close').click();
    await app.button('See all').click();
    await app.scrollUntil(app.row('Bidaya'));
    await expect(app.row('Bidaya')).toContainText('Could not check');
    await expect(app.row('Gulf Pearl')).toHaveText('Gulf Pearl Supplies1 waiting');

    await app.row('Gulf Pearl').click();
    await expect(app.part('entry-row')).toHaveText([/Kiosk rent.*KWD\s777\.125/]);
    await expect(app.heading('Approvals')).toBeVisible();
  });
});
