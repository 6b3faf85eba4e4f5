import { readFile } from 'node:fs/promises';
import { toPlainAmount } from '../../src/domain/money';
import { REPORT_KINDS } from '../../src/types/reports';
import { SAR } from '../support/samples';
import { expect, inEverySetting, test } from './fixtures';
import { TODAY } from './stage';

const DECEMBER = { from: '2026-12-01', to: '2026-12-31' };

async function openReport(app, kind: string, preset?: string) {
  await app.tab('Reports').click();
  await app.row(app.t(`reports.names.${kind}`)).click();
  if (!preset) return;
  await app.button(app.t('periods.period')).click();
  await app.button(app.t(`periods.presets.${preset}`), app.sheet).click();
}

inEverySetting(() => {
  test("each report ties out, and folding it leaves the server's totals", async ({ app, fake }) => {
    const system = fake.as('u-accountant');
    const year = { from: '2027-01-01', to: TODAY };
    const totals = {
      'trial-balance': (await system.getTrialBalance('sa', TODAY)).totalDebitMinor,
      'income-statement': (await system.getIncomeStatement('sa', year)).netIncomeMinor,
      'balance-sheet': (await system.getBalanceSheet('sa', TODAY)).assets.totalMinor,
      'cash-flow': (await system.getCashFlow('sa', year)).netChangeMinor,
    };
    await app.signIn('accountant');

    for (const kind of REPORT_KINDS) {
      const total = app.format.amount(totals[kind], SAR);
      await openReport(app, kind);
      await expect(app.part('bottom-line')).toContainText(
        total + app.t('reports.tiesOut', { equation: app.t(`reports.equations.${kind}`) }),
      );
      await app.button(app.t('common.collapseAll')).click();
      await expect(app.page.getByRole('button', { expanded: true })).toHaveCount(0);
      await app.scrollUntil(app.part('report-total').filter({ hasText: total }).first());
      await app.back();
    }
  });

  test('a figure leads to its account and, where the server has a ledger, to its entry', async ({
    app,
    optionalParts,
  }) => {
    const { t } = app;
    await app.signIn('accountant');
    await openReport(app, 'income-statement', 'lastMonth');
    await app.scrollUntil(app.row('5301'));
    await app.row('5301').click();
    await expect(app.row(t('accounts.parent'))).toBeVisible();
    await expect(app.row(t('ledger.title'))).toHaveCount(optionalParts ? 1 : 0);
    if (!optionalParts) return;

    await app.row(t('ledger.title')).click();
    await expect(app.button(t('periods.period'))).toContainText(app.format.range(DECEMBER));
    await app.row('Office rent for December 2026').click();
    await expect(app.part('entry-line').first()).toContainText(app.format.amount(2_500_000, SAR));
  });
});

test('a dashboard card shows its change, and opens the income statement for its period', async ({ app, fake }) => {
  const revenueOf = async (from: string, to: string) =>
    (await fake.as('u-accountant').getIncomeStatement('sa', { from, to })).revenue.totalMinor;
  const [now, before] = [await revenueOf('2027-01-01', TODAY), await revenueOf('2026-10-01', '2026-10-21')];
  const change =
    app.format.percent(now / before - 1, { withPlus: true }) + app.format.amount(now - before, SAR, { withPlus: true });

  await app.signIn('accountant');
  await app.option('All').click();
  await expect(app.row('Revenue')).not.toContainText('%');
  await app.option('QTD').click();
  await expect(app.row('Revenue')).toContainText(change);

  await app.row('Revenue').click();
  await expect(app.button('Period')).toContainText('This quarter');
  await app.button('Compare').click();
  await app.row('Previous period', app.sheet).click();
  await expect(app.text('Compared with: 1 – 21 Oct 2026')).toBeVisible();
  await expect(app.part('tree-row').first()).toContainText(change);
});

test('a report is shared as CSV and as PDF', async ({ app, fake, page }) => {
  const { netIncomeMinor } = await fake.as('u-accountant').getIncomeStatement('sa', DECEMBER);
  await app.signIn('accountant');
  await openReport(app, 'income-statement', 'lastMonth');

  const download = page.waitForEvent('download');
  await app.button('Export').click();
  await app.button('Share as CSV').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toContain('\uFEFFAl Waha Trading\r\nIncome statement\r\nPeriod,1 – 31 Dec 2026\r\nCurrency,SAR');
  expect(csv).toContain(`,Net income,,${toPlainAmount(netIncomeMinor, 2)}`);

  await app.button('Export').click();
  await app.button('Share as PDF').click();
  const paper = page.frameLocator('iframe[data-file-name="income-statement-2026-12-01-2026-12-31.pdf"]');
  await expect(paper.locator('tr.result')).toContainText(app.format.amount(netIncomeMinor, SAR, { withCode: false }));
});

test("the chart is searched as Arabic is typed, with each match's ancestors", async ({ app }) => {
  await app.signIn('accountant');
  await app.tab('Reports').click();
  await app.row('Chart of accounts').click();
  await app.button('Collapse all').click();
  await app.field('Search accounts').fill('النقديه الصندوق');
  await expect(app.part('tree-row')).toHaveCount(4);
  for (const name of ['Current assets', 'Cash and cash equivalents', 'Cash on hand'])
    await expect(app.row(name)).toBeVisible();

  await app.row('Cash on hand').click();
  await app.row('Parent account').click();
  await expect(app.row('Main bank account')).toBeVisible();
});

test('statistics explain each ratio, and the chart gives the month that is touched', async ({ app, fake, page }) => {
  const { revenue } = await fake.as('u-accountant').getStatistics('sa');
  const insights = ['info', 'critical', 'warning'].map((severity) => ({
    companyId: 'sa',
    severity,
    title: '',
    body: '',
  }));
  const ratios = { currentRatio: 1.6, netMargin: 0.12, assetTurnover: 0.8, debtToEquity: 1.2 };
  fake.faults.replaceReply(
    'getStatistics',
    (reply) => ({ ...reply, insights, snapshot: { ...reply.snapshot, score: 3, ratios } }),
    { times: Infinity },
  );
  await app.signIn('accountant');
  await app.tab('Statistics').click();
  await expect(page.getByRole('img', { name: 'Financial health: 70 out of 100. Healthy.' })).toBeVisible();
  await expect(app.part('insight')).toHaveText(['Critical', 'Warning', 'Information']);

  await expect(app.part('trend-reading')).toContainText('January 2027, so far');
  await page.getByRole('img', { name: 'Monthly revenue' }).click({ position: { x: 44, y: 80 } });
  await expect(app.part('trend-reading')).toHaveText(`February 2026${app.format.amount(revenue[0].amountMinor, SAR)}`);

  await app.row('Current ratio').click();
  await expect(app.sheet).toContainText('20 of 25 pointsCurrent assets ÷ current liabilities');
});

test('a new company shows zeros, dashes and the empty states', async ({ app }) => {
  await app.signIn('founder');
  await expect(app.row('Net income')).toContainText('SAR 0.00');
  await app.tab('Journal').click();
  await expect(app.text('No entries in this status')).toBeVisible();
  await app.tab('Statistics').click();
  await expect(app.text('Not enough history')).toBeVisible();
  await expect(app.row('Net margin')).toContainText('—');
  await expect(app.page.locator('#root')).not.toContainText(/NaN|Infinity/);

  for (const [area, message] of [
    ['payslips', 'No payslips yet'],
    ['leave', 'No leave requests'],
    ['loans', 'No loans'],
  ] as const) {
    await app.openMine(area);
    await expect(app.page.getByRole('status')).toHaveText(message);
    await app.back();
  }
});
