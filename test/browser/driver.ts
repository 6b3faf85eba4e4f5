import { expect, type Locator, type Page } from '@playwright/test';
import { DEMO_PASSWORD } from '../../dev/demo/logins';
import { createFormat } from '../../src/i18n/format';
import { createTranslator } from '../../src/i18n/translator';
import type { TabRoutes } from '../../src/navigation/routes';
import type { Language } from '../../src/types/locale';

export type TypedLine = { account: string; debit?: string; credit?: string };
export type Driver = ReturnType<typeof drive>;

const STORAGE_QUIET_MS = 1200;

const RENT: TypedLine[] = [
  { account: '5301', debit: '100.00' },
  { account: '1102', credit: '100.00' },
];

/** Works the app as a user does, finding each control by its role and its name in one language. */
export function drive(page: Page, language: Language) {
  const { t } = createTranslator(language);
  const sheet = page.getByRole('dialog');
  const shown = (locator: Locator) =>
    locator.and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
  const button = (name: string | RegExp, within: Page | Locator = page) =>
    within.getByRole('button', { name, exact: true });
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });
  /** A row or a card, by any part of what it says. */
  const row = (name: string | RegExp, within: Page | Locator = page) => within.getByRole('button', { name }).first();
  const tab = (name: keyof TabRoutes) => page.getByRole('tab', { name: t(`tabs.${name}`), exact: true });

  const settled = () => expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);

  async function fillLine(line: number, { account, debit, credit }: TypedLine): Promise<void> {
    await button(t('entryForm.fields.account', { line })).click();
    await field(t('accounts.search')).fill(account);
    await row(account, sheet).click();
    if (debit) await field(t('entryForm.fields.debit', { line })).fill(debit);
    if (credit) await field(t('entryForm.fields.credit', { line })).fill(credit);
  }

  /** Presses a button, and then the one of the same name in the question that it asks. */
  async function confirm(name: string): Promise<void> {
    await button(name).click();
    await button(name, sheet).click();
  }

  return {
    page,
    t,
    format: createFormat(language),
    sheet,
    button,
    field,
    row,
    tab,
    fillLine,
    confirm,
    text: (text: string | RegExp) => shown(page.getByText(text)),
    part: (testId: string) => shown(page.getByTestId(testId)),
    heading: (name: string) => page.getByRole('heading', { name, exact: true }),
    option: (name: string) => page.getByRole('radio', { name, exact: true }),
    back: () => button(t('header.back')).click(),
    refresh: () => button(t('header.refresh')).click(),
    settled,

    /** Waits until what the app has fetched or was typed has reached storage. */
    async stored(): Promise<void> {
      const read = () => page.evaluate(() => JSON.stringify(localStorage));
      let before;
      do {
        before = await read();
        await settled();
        await page.waitForTimeout(STORAGE_QUIET_MS);
      } while (before !== (await read()));
    },

    async countTaps(): Promise<() => Promise<number>> {
      const counter = await page.evaluateHandle(() => {
        const taps = { count: 0 };
        addEventListener('pointerdown', () => taps.count++, true);
        return taps;
      });
      return () => counter.evaluate(({ count }) => count);
    },

    async scrollUntil(target: Locator): Promise<void> {
      await page.mouse.move(8, 300);
      await expect(async () => {
        if (!(await target.isVisible())) await page.mouse.wheel(0, 600);
        await expect(target).toBeVisible({ timeout: 100 });
      }).toPass({ intervals: [0] });
    },

    async openEntry(memo: string): Promise<void> {
      await tab('Journal').click();
      await field(t('journal.search')).fill(memo);
      const rows = shown(page.getByTestId('entry-row'));
      await expect(async () => {
        await expect(rows.first()).toBeVisible();
        expect(await rows.filter({ hasNotText: memo }).count()).toBe(0);
      }).toPass();
      await rows.filter({ hasText: memo }).first().click();
    },

    async openMine(area: 'payslips' | 'leave' | 'loans'): Promise<void> {
      await tab('Me').click();
      await row(t(`${area}.title`)).click();
    },

    async fillLeave(start: string, end: string): Promise<void> {
      await button(t('leave.request')).click();
      await page.getByLabel(t('leave.start')).fill(start);
      await page.getByLabel(t('leave.end')).fill(end);
    },

    async signIn(identifier: string): Promise<void> {
      await field(t('session.identifier')).fill(identifier);
      await page.getByLabel(t('session.password'), { exact: true }).fill(DEMO_PASSWORD);
      await button(t('session.signIn')).click();
    },

    async signOut(): Promise<void> {
      await button(t('header.profile')).click();
      await confirm(t('settings.signOut'));
    },

    async switchCompany(currencyCode: string): Promise<void> {
      await button(t('header.switchCompany')).click();
      await row(currencyCode, sheet).click();
    },

    async writeEntry(memo: string, lines = RENT): Promise<void> {
      await button(t('entryForm.new')).click();
      await field(t('entryForm.memo')).fill(memo);
      for (const [index, line] of lines.entries()) {
        if (index >= 2) await button(t('entryForm.addLine')).click();
        await fillLine(index + 1, line);
      }
    },
  };
}
