import { expect, inEverySetting, test } from './fixtures';

const entryOf = (fake, memo: string) => fake.books('sa').entries.find((entry) => entry.memo === memo);
const annualLeave = (fake) => {
  const { employeeId } = fake.world.users.find(({ identifier }) => identifier === 'accountant').memberships[0];
  return fake
    .books('sa')
    .leaveBalances.find((balance) => balance.employeeId === employeeId && balance.leaveTypeId === 'sa-annual');
};

inEverySetting(() => {
  test('1. Given a user with no membership, when they sign in, then the no-access message shows', async ({ app }) => {
    await app.signIn('nobody');
    await expect(app.text(app.t('session.noAccess'))).toBeVisible();
  });

  test("2. Given two memberships with different currencies, when the user switches company, then the dashboard cards show the second company's currency", async ({
    app,
    fake,
  }) => {
    await app.signIn('manager');
    await app.row('SAR', app.sheet).click();
    await expect(app.row(app.t('reports.results.netIncome'))).toContainText('SAR');
    await app.switchCompany('KWD');

    const figures = await fake.as('u-manager').getDashboard('kw', 'mtd');
    for (const minor of [figures.revenueMinor, figures.expensesMinor, figures.netIncomeMinor]) {
      await expect(app.text(app.format.amount(minor, fake.books('kw').company)).first()).toBeVisible();
    }
    await expect(app.page.getByText('SAR')).toHaveCount(0);
  });

  test('3. Given entries in several states, when the user taps the Pending filter, then only pending entries are listed', async ({
    app,
  }) => {
    const pending = app.t('journal.status.pending');
    await app.signIn('accountant');
    await app.tab('Journal').click();
    await expect(app.part('entry-row').filter({ hasNotText: pending }).first()).toBeVisible();
    await app.button(pending).click();
    await expect(app.part('entry-row').filter({ hasText: pending }).nth(3)).toBeVisible();
    await expect(app.part('entry-row').filter({ hasNotText: pending })).toHaveCount(0);
  });

  test('4. Given New entry with debit 100.00 and credit 90.00, when the user views the footer, then the difference is 10.00 and Submit is disabled', async ({
    app,
    language,
  }) => {
    await app.signIn('accountant');
    await app.writeEntry('Rent', [
      { account: '5301', debit: '100.00' },
      { account: '1102', credit: '90.00' },
    ]);
    await expect(app.part('difference')).toContainText(language === 'ar' ? 'SAR ١٠٫٠٠' : 'SAR 10.00');
    await expect(app.button(app.t('entry.actions.submit'))).toBeDisabled();
  });

  test('5. Given a balanced entry and approvalRequired true, when the user submits it, then it appears as pending on the Dashboard', async ({
    app,
    fake,
  }) => {
    const memo = 'إيجار المستودع <B> & co';
    await app.signIn('accountant');
    await app.writeEntry(memo, [
      { account: '5301', debit: '١٬٢٥٠٫٥' },
      { account: '1102', credit: '1,250.50' },
    ]);
    await app.button(app.t('entry.actions.submit')).click();
    await expect(app.heading(app.t('tabs.Dashboard'))).toBeVisible();
    await expect(app.part('entry-row').filter({ hasText: memo })).toContainText(app.t('journal.status.pending'));

    await test.step('and an approver approves it', async () => {
      await app.signOut();
      await app.signIn('approver');
      await app.part('entry-row').filter({ hasText: memo }).click();
      await app.confirm(app.t('entry.actions.approve'));
      await expect(app.text(app.t('journal.status.approved')).first()).toBeVisible();
      expect(fake.books('sa').entries.filter((entry) => entry.memo === memo)).toMatchObject([
        { status: 'approved', totalMinor: 125050 },
      ]);
    });
  });

  test('6. Given an approver viewing their own pending entry, when they look at the actions, then Approve and Reject are absent', async ({
    app,
  }) => {
    await app.signIn('approver');
    await app.openEntry('Consultancy fee accrued');
    await expect(app.text(app.t('entry.ownEntry'))).toBeVisible();
    await expect(app.button(app.t('entry.actions.approve')).or(app.button(app.t('entry.actions.reject')))).toHaveCount(
      0,
    );
  });

  test('7. Given an approver on a pending entry, when they tap Reject with an empty reason, then it is blocked; with a reason, the status becomes rejected', async ({
    app,
    fake,
  }) => {
    const reject = app.t('entry.actions.reject');
    await app.signIn('approver');
    await app.openEntry('Fibre line upgrade');
    await app.button(reject).click();
    await app.field(app.t('entry.reason')).fill('   ');
    await app.button(reject, app.sheet).click();
    await expect(app.text(app.t('entry.reasonMissing'))).toBeVisible();
    expect(entryOf(fake, 'Fibre line upgrade').status).toBe('pending');

    await app.field(app.t('entry.reason')).fill('Wrong account');
    await app.button(reject, app.sheet).click();
    await expect(app.text(app.t('entry.rejectReason'))).toBeVisible();
    expect(entryOf(fake, 'Fibre line upgrade')).toMatchObject({ status: 'rejected', rejectReason: 'Wrong account' });
  });

  test.describe(() => {
    test.use({ requestsFail: true });

    test('8. Given an annual balance of 3 days, when the user requests 4 days, then the request is refused with a balance message', async ({
      app,
      fake,
      page,
    }) => {
      Object.assign(annualLeave(fake), { entitledDays: 3, takenDays: 0, pendingDays: 0 });
      await app.signIn('accountant');
      await app.openMine('leave');
      await app.fillLeave('2027-02-07', '2027-02-10');
      await expect(
        app.text(app.t('leave.warnings.overBalance', { available: app.t('leave.days', { count: 3 }) })),
      ).toBeVisible();

      const refusal = page.waitForResponse((response) => response.status() === 422);
      await app.button(app.t('leave.send')).click();
      const { message } = await (await refusal).json();
      expect(message).toMatch(/balance|رصيد/);
      await expect(app.text(message)).toBeVisible();
      expect(annualLeave(fake).pendingDays).toBe(0);
    });

    test('12. Given the device is offline, when the user opens the Dashboard, then the cached figures show with the offline banner and "+" is disabled', async ({
      app,
      fake,
      page,
      context,
    }) => {
      const { revenueMinor } = await fake.as('u-accountant').getDashboard('sa', 'mtd');
      const revenue = app.text(app.format.amount(revenueMinor, fake.books('sa').company));
      const banner = app.text(app.t('offline.asOf', { time: app.format.digits('10:0') }));
      async function expectOffline() {
        await expect(banner).toBeVisible();
        await expect(revenue).toBeVisible();
        await expect(app.button(app.t('entryForm.new'))).toBeDisabled();
      }

      await app.signIn('accountant');
      await expect(revenue).toBeVisible();
      await app.stored();
      await context.setOffline(true);
      await expectOffline();

      await test.step('also after a reload with the server unreachable', async () => {
        fake.setReachable(false);
        await context.setOffline(false);
        await page.reload();
        await expectOffline();
      });

      await test.step('and the connection is found again unasked', async () => {
        fake.setReachable(true);
        await expect(app.button(app.t('entryForm.new'))).toBeEnabled();
        await expect(banner).toHaveCount(0);
      });
    });
  });

  test('9. Given a pending leave request, when the user withdraws it, then the status is withdrawn and the pending days return to the balance', async ({
    app,
  }) => {
    const { t, format } = app;
    const figures = (pending: number, available: number) =>
      t('leave.parts.pending') + format.number(pending) + t('leave.parts.available') + format.number(available);
    await app.signIn('accountant');
    await app.openMine('leave');
    await expect(app.part('balance-sa-annual')).toContainText(figures(3, 22));
    await app.confirm(t('leave.withdraw'));
    await expect(app.part('leave-request').first()).toContainText(t('leave.status.withdrawn'));
    await expect(app.part('balance-sa-annual')).toContainText(figures(0, 25));
  });

  test('10. Given a payslip, when the user taps Save as PDF, then the share sheet opens with a PDF of that month', async ({
    app,
    page,
    language,
  }) => {
    const month = app.format.month('2026-11');
    await app.signIn('accountant');
    await app.openMine('payslips');
    await app.row(month).click();
    await app.button(app.t('payslips.saveAsPdf')).click();

    const paper = page.frameLocator('iframe[data-action="pdf"][data-file-name="payslip-2026-11.pdf"]');
    await expect(paper.locator('html')).toHaveAttribute('dir', language === 'ar' ? 'rtl' : 'ltr');
    await expect(paper.locator('dd')).toContainText(['Sara Al-Harbi', month, 'SAR']);
  });

  test('11. Given English is active, when the user switches to Arabic, then the layout mirrors and the labels change without a restart', async ({
    app,
    page,
    language,
  }) => {
    const middleOf = async (locator) => locator.boundingBox().then(({ x, width }) => x + width / 2);
    await app.signIn('accountant');
    await app.writeEntry('Half written', [{ account: '5301', debit: '12.' }]);
    if (language === 'ar') await app.button('تبديل اللغة').click();

    const english = await Promise.all(
      [app.button('Back'), app.field('Line 1 debit'), app.field('Line 1 credit')].map(middleOf),
    );
    await app.button('Switch language').click();
    const arabic = await Promise.all(
      [app.button('رجوع'), app.field('مدين السطر ١'), app.field('دائن السطر ١')].map(middleOf),
    );

    expect(english).toEqual([...english].sort((a, b) => a - b));
    arabic.forEach((x, index) => expect(x).toBeCloseTo(360 - english[index], 0));
    await expect(app.field('البيان')).toHaveValue('Half written');
    await expect(app.field('مدين السطر ١')).toHaveValue('12.');
    await expect(app.button('حساب السطر ١')).toContainText('إيجار المكتب');

    await app.button('رجوع').click();
    expect(await middleOf(page.getByRole('tab', { name: 'الرئيسية' }))).toBeGreaterThan(280);
  });
});
