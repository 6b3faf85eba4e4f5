import { REPORT_KINDS } from '../../src/types/reports';
import type { Driver } from './driver';

type Visit = (name: string) => Promise<void>;
type Leg = (app: Driver, stop: Visit) => Promise<void>;

const throughJournal: Leg = async (app, stop) => {
  const { t, button, sheet } = app;
  const close = () => button(t('common.close'), sheet).click();

  await stop('dashboard');
  await button(t('header.switchCompany')).click();
  await stop('companies');
  await close();
  await button(t('common.seeAll')).click();
  await stop('approvals');
  await button(t('approvals.select')).click();
  await app.part('entry-row').nth(1).click();
  await app.part('entry-row').nth(2).click();
  await stop('approvals-select');
  await button(t('approvals.approveChosen', { chosen: 2 })).click();
  await stop('approvals-confirm');
  await button(t('entry.actions.approve'), sheet).click();
  await button(t('common.done')).waitFor();
  await stop('approvals-results');
  await close();
  await app.part('entry-row').first().click();
  await stop('entry');
  await app.confirm(t('entry.actions.reject'));
  await stop('entry-reject');
  await close();
  await app.back();
  await app.back();

  await app.writeEntry(t('periods.presets.thisMonth'), [{ account: '5301', debit: '12500' }]);
  await stop('entry-form');
  await button(t('entryForm.fields.account', { line: 2 })).click();
  await stop('account-picker');
  await close();
  await app.back();
  await app.tab('Journal').click();
  await stop('journal');
  await button(t('journal.dateRange')).click();
  await stop('period');
  await close();
};

const throughReports: Leg = async (app, stop) => {
  const { t, button, row, sheet } = app;
  await app.tab('Reports').click();
  await stop('reports');
  for (const kind of REPORT_KINDS) {
    await row(t(`reports.names.${kind}`)).click();
    await stop(kind);
    await app.back();
  }
  await row(t('reports.names.income-statement')).click();
  await button(t('reports.compare')).click();
  await row(t('reports.comparisons.lastYear'), sheet).click();
  await stop('report-compared');
  await button(t('documents.export')).click();
  await stop('report-export');
  await button(t('common.close'), sheet).click();
  await app.back();

  await row(t('accounts.title')).click();
  await stop('accounts');
  await app.field(t('accounts.search')).fill('1102');
  await row('1102').click();
  await stop('account');
  await row(t('ledger.title')).click();
  await stop('ledger');
  for (let step = 0; step < 3; step++) await app.back();

  await app.tab('Statistics').click();
  await stop('statistics');
  await row(t('statistics.ratios.netMargin')).click();
  await stop('ratio');
  await button(t('common.close'), sheet).click();
};

const throughMe: Leg = async (app, stop) => {
  const { t, button, row } = app;
  await app.tab('Me').click();
  await stop('me');
  const areas = [
    ['payslips', 'payslip', row(t('payslips.net'))],
    ['leave', 'leave-form', button(t('leave.request'))],
    ['loans', 'loan', row(t('loans.principal'))],
  ] as const;
  for (const [area, detail, way] of areas) {
    await row(t(`${area}.title`)).click();
    await stop(area);
    await way.click();
    await stop(detail);
    await app.back();
    await app.back();
  }
  await row(t('settings.title')).click();
  await stop('settings');
  await button(t('settings.signOut')).click();
  await stop('sign-out');
  await button(t('common.cancel')).click();
};

/** In a browser, a confirmation stands in for the phone's biometrics. The one after the reload is dismissed. */
const throughLock: Leg = async ({ t, page, button }, stop) => {
  page.once('dialog', (dialog) => void dialog.accept());
  await page.getByRole('switch').click();
  await page.getByRole('switch', { checked: true }).waitFor();
  await page.reload();
  await button(t('lock.unlock')).waitFor();
  await stop('lock');
};

/** Opens every screen and sheet once, from Sign-in on, and calls `visit` on each when it has loaded. */
export async function tour(app: Driver, visit: Visit): Promise<void> {
  async function stop(name: string): Promise<void> {
    await app.settled();
    await visit(name);
  }

  await app.button(app.t('session.signIn')).waitFor();
  await stop('sign-in');
  await app.signIn('manager');
  await app.sheet.waitFor();
  await stop('choose-company');
  await app.row('SAR', app.sheet).click();
  await app.tab('Dashboard').waitFor();
  for (const leg of [throughJournal, throughReports, throughMe, throughLock]) await leg(app, stop);
}
