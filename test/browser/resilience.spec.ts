import { expect, test } from './fixtures';

test.use({ requestsFail: true });

const statusesOf = (fake, memo: string) =>
  fake
    .books('sa')
    .entries.filter((entry) => entry.memo === memo)
    .map(({ status }) => status);

test('a half-typed entry outlives a reload and an expired session, and belongs to its company', async ({
  app,
  fake,
  page,
}) => {
  await app.signIn('manager');
  await app.row('SAR', app.sheet).click();
  await app.writeEntry('Half typed', [{ account: '5301', debit: '1,2' }]);
  await app.stored();
  fake.revokeRefreshTokens();
  await page.reload();
  await expect(app.text('Your session has ended')).toBeVisible();

  await app.signIn('manager');
  await expect(app.part('local-draft')).toContainText('Incomplete');
  await app.switchCompany('KWD');
  await expect(app.part('local-draft')).toHaveCount(0);
  await app.switchCompany('SAR');
  await app.part('local-draft').click();
  await expect(app.field('Line 1 debit')).toHaveValue('1,2');

  await app.back();
  await app.button('Your profile').click();
  await app.button('Sign out').click();
  await expect(app.sheet).toContainText('1 draft on this phone will be deleted');
});

test('a draft saved offline goes up as a draft when the connection returns', async ({ app, fake }) => {
  await app.signIn('accountant');
  await app.writeEntry('Written on a plane');
  fake.setReachable(false);
  await app.button('Save draft').click();
  await expect(app.part('local-draft')).toContainText('It will go up as a draft');
  fake.setReachable(true);
  await expect(app.part('local-draft')).toHaveCount(0);
  expect(statusesOf(fake, 'Written on a plane')).toEqual(['draft']);
});

test('an entry whose reply was lost is found after a reload, and not made twice', async ({ app, fake, page }) => {
  await app.signIn('accountant');
  await app.writeEntry('Lost reply');
  fake.faults.dropReply('createEntry');
  await app.button('Submit').click();
  await expect(app.text('We could not confirm')).toBeVisible();
  await page.reload();
  await app.part('local-draft').click();
  await app.button('Submit').click();
  await expect(app.text('Entry sent for approval')).toBeVisible();
  expect(statusesOf(fake, 'Lost reply')).toEqual(['pending']);
  await expect(app.part('local-draft')).toHaveCount(0);
});

test('an entry that was created and not submitted is listed once', async ({ app, fake }) => {
  await app.signIn('accountant');
  await app.tab('Journal').click();
  await app.writeEntry('Half way');
  fake.faults.fail('submitEntry', { status: 500 });
  await app.button('Submit').click();
  await expect(app.text('We could not confirm')).toBeVisible();
  await app.back();
  await expect(app.part('local-draft')).toContainText('not confirmed');
  await app.stored();
  await expect(app.text('Half way')).toHaveCount(1);

  await app.button('Your profile').click();
  await app.button('Sign out').click();
  await expect(app.sheet).toContainText('may already be on the server');
});

test('Retry never submits what was only saved', async ({ app, fake }) => {
  await app.signIn('accountant');
  await app.writeEntry('Only saved');
  fake.faults.dropRequest('createEntry');
  fake.faults.fail('createEntry', { status: 422, message: 'Not today.' });
  await app.button('Save draft').click();
  await expect(app.text('We could not confirm')).toBeVisible();
  await app.button('Retry').click();
  await app.button('Send again').click();
  await expect(app.text('Not today.')).toBeVisible();

  await app.back();
  await app.part('local-draft').click();
  await app.button('Retry').click();
  await app.button('Send again').click();
  await expect(app.text('Draft saved')).toBeVisible();
  expect(statusesOf(fake, 'Only saved')).toEqual(['draft']);
});

test('a leave request that never arrived is sent again only when the user says so', async ({ app, fake }) => {
  await app.signIn('accountant');
  await app.openMine('leave');
  await app.fillLeave('2027-02-04', '2027-02-08');
  await expect(app.part('leave-count')).toHaveText(/Working days3Balance after this request.19/);
  fake.faults.dropRequest('requestLeave');
  await app.button('Send request').click();
  await expect(app.text('We could not confirm')).toBeVisible();
  await app.button('Retry').last().click();
  await app.button('Send again', app.sheet).click();
  await expect(app.text('Leave request sent')).toBeVisible();
  expect(fake.books('sa').leaveRequests.filter(({ startDate }) => startDate === '2027-02-04')).toMatchObject([
    { days: 3 },
  ]);
});

test("a closed period is refused in the server's words, and the form keeps everything", async ({ app, page }) => {
  await app.signIn('accountant');
  await app.writeEntry('Too late');
  await page.getByLabel('Date', { exact: true }).fill('2026-06-30');
  await app.button('Submit').click();
  await expect(page.getByRole('alert')).toContainText('closed');
  await expect(app.field('Line 2 credit')).toHaveValue('100.00');
  await app.back();
  await expect(app.part('local-draft')).toContainText('closed');
});

test('start-up shows the saved dashboard, marked as updating, before the server answers', async ({
  app,
  fake,
  page,
}) => {
  await app.signIn('accountant');
  await app.row('Net income').waitFor();
  await app.stored();
  const renewal = fake.faults.hold('refresh');
  await page.reload();
  await expect(app.row('Net income')).toContainText('SAR');
  await expect(app.text('Updating')).toBeVisible();
  renewal.release();
  await expect(app.text('Updating')).toHaveCount(0);
});

test('offline, what was seen opens, what was not says so, and actions say why they are off', async ({
  app,
  fake,
  page,
}) => {
  await app.signIn('approver');
  await app.part('entry-row').first().click();
  await app.button('Approve').waitFor();
  await app.back();
  await app.openMine('leave');
  await app.stored();
  fake.setReachable(false);
  await page.reload();

  await app.part('entry-row').first().click();
  await expect(app.button('Approve')).toBeDisabled();
  await expect(app.text('Not available while you are offline')).toBeVisible();
  await app.back();
  await app.option('YTD').click();
  await expect(app.text('This needs a connection')).toBeVisible();
  await app.openMine('leave');
  await expect(app.text('Offline – as of')).toBeVisible();
  await expect(app.button('Withdraw')).toBeDisabled();
  await expect(app.button('Request leave')).toBeDisabled();
});

test("the next day, offline, yesterday's screens open under yesterday's dates", async ({ app, fake, page }) => {
  async function openThisMonth() {
    await app.tab('Journal').click();
    await app.button('Date range').click();
    await app.button('This month').click();
    await expect(app.part('entry-row').first()).toContainText('21 Jan 2027');
  }
  await app.signIn('accountant');
  await app.row('Net income').waitFor();
  await openThisMonth();
  await app.stored();
  fake.setReachable(false);
  await page.clock.setSystemTime(new Date('2027-01-22T08:00:00'));
  await page.reload();

  await expect(app.text('Offline – as of 21 Jan 2027, 10:0')).toBeVisible();
  await expect(app.text('1 – 21 Jan 2027')).toBeVisible();
  await openThisMonth();
});

test('a server error offers Retry and is not offline; a 403 takes the figures away', async ({ app, fake }) => {
  fake.faults.fail('getDashboard', { status: 500 });
  await app.signIn('accountant');
  await expect(app.text('The server ran into a problem')).toBeVisible();
  await expect(app.text(/Offline|0\.00/)).toHaveCount(0);
  await app.button('Retry').click();
  await app.row('Net income').waitFor();

  fake.faults.fail('getDashboard', { status: 403 });
  await app.refresh();
  await expect(app.text('Your role does not allow this')).toBeVisible();
  await expect(app.row('Net income')).toHaveCount(0);
  await app.button('Sign in again').click();
  await expect(app.button('Sign in')).toBeVisible();
});

test('a company where the user is only an employee opens on Me, with no tab bar', async ({ app, page }) => {
  await app.signIn('mixed');
  await app.row('SAR', app.sheet).click();
  await app.part('entry-row').first().click();
  await app.switchCompany('KWD');
  await expect(app.row('Loans')).toContainText('KWD 33.334');
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect(page.getByText(/SAR\s/)).toHaveCount(0);
});
