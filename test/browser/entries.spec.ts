import { expect, inEverySetting, test } from './fixtures';
import { TODAY } from './stage';

const entriesWith = (fake, memo: string) => fake.books('sa').entries.filter((entry) => entry.memo.includes(memo));
const HOTEL = 'Hotel for the Dammam site visit';
const DECEMBER_RENT = 'Office rent for December 2026';

inEverySetting(() => {
  test('a rejected entry is one tap from being corrected, and then leaves the dashboard', async ({
    app,
    fake,
    optionalParts,
  }) => {
    const { t } = app;
    await app.signIn('accountant');
    await expect(app.text(entriesWith(fake, HOTEL)[0].rejectReason).first()).toBeVisible();
    await app.button(t('dashboard.correct')).first().click();
    await app.field(t('entryForm.memo')).fill(`${HOTEL}, with its invoice`);
    await app.button(t('entry.actions.submit')).click();
    await expect(app.text(t('entryForm.sent.pending'))).toBeVisible();
    await expect(app.heading(t('dashboard.toCorrect'))).toHaveCount(0);
    expect(
      entriesWith(fake, HOTEL)
        .map(({ status }) => status)
        .sort(),
    ).toEqual(optionalParts ? ['pending'] : ['pending', 'rejected']);
    if (optionalParts) return;

    await app.tab('Journal').click();
    await app
      .part('entry-row')
      .filter({ hasText: t('journal.status.rejected') })
      .click();
    await expect(app.button(t('entry.actions.edit'))).toHaveCount(0);
    await app.button(t('entry.openCorrection')).click();
    await expect(app.text('with its invoice')).toBeVisible();
  });

  test('a draft is saved unbalanced, edited and deleted, and there is never a second one', async ({ app, fake }) => {
    const { t } = app;
    await app.signIn('accountant');
    await app.writeEntry('Window cleaning', [
      { account: '5301', debit: '100' },
      { account: '1102', credit: '90' },
    ]);
    await app.button(t('entryForm.saveDraft')).click();
    await app.openEntry('Window cleaning');
    await expect(app.button(t('entry.actions.submit'))).toBeDisabled();

    await app.button(t('entry.actions.edit')).click();
    await app.field(t('entryForm.fields.credit', { line: 2 })).fill('100');
    await app.button(t('entryForm.saveDraft')).click();
    await expect(app.button(t('entry.actions.edit'))).toBeVisible();
    await expect(app.button(t('entry.actions.submit'))).toBeEnabled();
    expect(entriesWith(fake, 'Window cleaning')).toMatchObject([
      { status: 'draft', lines: [{ debitMinor: 10000 }, { creditMinor: 10000 }] },
    ]);

    await app.confirm(t('entry.actions.delete'));
    await expect(app.text(t('journal.noMatch'))).toBeVisible();
    expect(entriesWith(fake, 'Window cleaning')).toEqual([]);
  });
});

test("last month's rent again takes two taps", async ({ app, fake }) => {
  await app.signIn('accountant');
  await app.openEntry(DECEMBER_RENT);
  const taps = await app.countTaps();
  await app.button('Duplicate').click();
  await app.button('Submit').click();
  await expect(app.text('Entry sent for approval')).toBeVisible();

  expect(await taps()).toBe(2);
  const [original, copy] = entriesWith(fake, DECEMBER_RENT).sort((a, b) => a.sequence - b.sequence);
  expect(copy).toMatchObject({ date: TODAY, status: 'pending', totalMinor: original.totalMinor });
  await expect(app.heading(copy.number)).toBeVisible();
});

test('a reversal swaps the sides, and flags an account that no longer takes entries', async ({ app, fake }) => {
  fake.books('sa').accounts.find(({ code }) => code === '5301').isPostable = false;
  await app.signIn('accountant');
  await app.openEntry(DECEMBER_RENT);
  await app.button('Reverse').click();
  await expect(app.field('Memo')).toHaveValue(/^Reversal of JE-/);
  await expect(app.field('Line 1 debit')).toHaveValue('');
  await expect(app.field('Line 1 credit')).toHaveValue('25,000.00');
  await expect(app.text('This account no longer takes entries')).toBeVisible();
  await expect(app.button('Submit')).toBeDisabled();
});

test('the form offers the balance and recent accounts, moves on with Next, and restores a line', async ({
  app,
  page,
}) => {
  await app.signIn('accountant');
  await app.writeEntry('Split rent', [
    { account: '5301', debit: '100' },
    { account: '1102', credit: '30.5' },
  ]);
  await app.button('Add line').click();
  await app.row('Credit to balance').click();
  await expect(app.field('Line 3 credit')).toHaveValue('69.50');
  await app.button('Line 3 account').click();
  await expect(app.row(/\d{4}/, app.sheet)).toContainText('1102');
  await app.row('1101', app.sheet).click();

  await app.field('Memo').focus();
  for (const name of ['Line 1 debit', 'Line 1 credit', 'Line 1 description', 'Line 2 debit']) {
    await page.keyboard.press('Enter');
    await expect(app.field(name)).toBeFocused();
  }

  await app.button('Remove line 2').click();
  await expect(app.field('Line 2 credit')).toHaveValue('69.50');
  await expect(app.part('difference')).toContainText('30.50');
  await app.button('Restore line 2').click();
  await expect(app.field('Line 2 credit')).toHaveValue('30.5');
  await expect(app.button('Line 3 account')).toContainText('1101');
  await expect(app.button('Submit')).toBeEnabled();
});

test('an ambiguous amount stays as typed beside its message, and a company without approval approves at once', async ({
  app,
  fake,
}) => {
  await app.signIn('manager');
  await app.row('KWD', app.sheet).click();
  await app.writeEntry('Dinars', [
    { account: '5301', debit: '1,234' },
    { account: '1102', credit: '1.234' },
  ]);
  await expect(app.text('This could be 1.234 or 1234')).toBeVisible();
  await expect(app.field('Line 1 debit')).toHaveValue('1,234');
  await expect(app.part('difference')).toContainText('—');

  await app.field('Line 1 debit').fill('1.234');
  await app.button('Submit').dblclick();
  await expect(app.text('Entry submitted and approved')).toBeVisible();
  expect(fake.books('kw').entries.filter(({ memo }) => memo === 'Dinars')).toMatchObject([
    { status: 'approved', totalMinor: 1234 },
  ]);
});

test('an entry of 200 lines is edited at both ends and keeps all that lies between', async ({ app, fake, page }) => {
  const lines = Array.from({ length: 200 }, (_, index) => ({
    accountId: 'sa-5301',
    description: `Row ${index}`,
    debitMinor: index % 2 ? 0 : 500,
    creditMinor: index % 2 ? 500 : 0,
  }));
  await fake.as('u-accountant').createEntry('sa', { date: TODAY, memo: 'Long allocation', lines }, 'key');
  await app.signIn('accountant');
  await app.openEntry('Long allocation');
  await app.button('Edit').click();
  await app.button('Remove line 1').click();
  await app.scrollUntil(app.field('Line 199 credit'));
  await app.button('Remove line 199').click();
  expect(await page.getByRole('textbox').count()).toBeLessThan(120);
  await app.button('Submit').click();
  await expect(app.text('Entry sent for approval')).toBeVisible();
  expect(entriesWith(fake, 'Long allocation')[0].lines).toMatchObject(lines.slice(1, -1));
});

test('the journal keeps its filter and search while the user is on another tab, in another language', async ({
  app,
  page,
}) => {
  await app.signIn('accountant');
  await app.tab('Journal').click();
  await app.button('Pending').click();
  await app.field('Search entries').fill('courier');
  await app.tab('Dashboard').click();
  await app.option('YTD').click();
  await app.button('Switch language').click();
  await app.stored();

  await page.getByRole('tab', { name: 'القيود' }).click();
  await expect(app.button('بانتظار الاعتماد، محدد')).toBeVisible();
  await expect(app.part('entry-row')).toHaveText([/Courier.*بانتظار الاعتماد/, /Courier.*بانتظار الاعتماد/]);
});

test('the journal scrolls on past its first pages, and takes a date range', async ({ app, page }) => {
  await app.signIn('accountant');
  await app.tab('Journal').click();
  await app.button('Date range').click();
  await page.getByLabel('From', { exact: true }).fill('2026-09-01');
  await page.getByLabel('To', { exact: true }).fill('2026-08-31');
  await expect(app.button('Apply')).toBeDisabled();
  await page.getByLabel('To', { exact: true }).fill('2026-11-30');
  await app.button('Apply').click();
  await expect(app.part('entry-row').first()).toContainText('30 Nov 2026');
  await app.scrollUntil(app.row('Office rent for September 2026'));
  expect(await app.part('entry-row').count()).toBeLessThan(50);
});

test.describe('with required parts only', () => {
  test.use({ optionalParts: false });

  test('on a tablet, a draft that is edited stays open under its new id', async ({ app, page }) => {
    await page.setViewportSize({ width: 820, height: 1100 });
    await app.signIn('accountant');
    await app.openEntry('Staff training workshop');
    await app.button('Edit').click();
    await app.field('Line 1 description').fill('Two days');
    await app.button('Save draft').click();
    await expect(app.part('entry-line').first()).toContainText('Two days');
  });

  test('search says that it covers what is loaded, and people are never raw ids', async ({ app, fake }) => {
    await app.signIn('approver');
    await app.openEntry('fibre LINE');
    await expect(app.text('A colleague').first()).toBeVisible();
    await expect(app.text('u-accountant')).toHaveCount(0);
    await app.back();
    await expect(app.text('Searching only the entries loaded so far')).toBeVisible();
    expect(fake.calls.filter(({ name, args }) => name === 'listEntries' && args[1].q)).toEqual([]);
  });
});

test('a tablet shows the list and the entry side by side', async ({ app, page }) => {
  await page.setViewportSize({ width: 820, height: 1100 });
  await app.signIn('approver');
  await app.openEntry('Fibre line upgrade');
  const [list, detail] = await Promise.all(
    [app.row('Fibre line upgrade'), app.part('entry-line').first()].map((part) => part.boundingBox()),
  );
  expect(detail.x).toBeGreaterThan(list.x + list.width);
  await app.confirm('Approve');
  await expect(app.row('Fibre line upgrade')).toContainText('Approved');
});
