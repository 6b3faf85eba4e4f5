import type { Minor } from '../domain/money';
import { disagreeingNet, PAY_SIDES, payTotals } from '../domain/payslips';
import type { Wording } from '../i18n/translator';
import type { PageFile, PrintFonts } from '../types/device';
import type { Payslip } from '../types/selfService';
import type { Company, User } from '../types/session';
import type { Day } from '../types/wire';
import { markup } from './html';
import { figureCell, paperPage } from './paper';

type Contents = { payslip: Payslip; company: Company; employee: User; today: Day };

export function payslipPage(
  { payslip, company, employee, today }: Contents,
  fonts: PrintFonts,
  wording: Wording,
): PageFile {
  const { t, format } = wording;
  const totals = payTotals([payslip]);
  const linesAddUpTo = disagreeingNet(payslip);
  const row = (label: string, minor: Minor, kind = '') =>
    markup`<tr class="${kind}"><td class="name"><bdi>${label}</bdi></td>${figureCell(format.amount(minor, company))}</tr>`;

  const tables = PAY_SIDES.map(
    (side) => markup`<table>
      <thead><tr><th>${t(`payslips.${side}`)}</th><th class="figure">${t('documents.amount')}</th></tr></thead>
      <tbody>
        ${payslip[side].map((line) => row(format.label(line), line.amountMinor))}
        ${row(t(`payslips.totals.${side}`), totals[side], 'total')}
      </tbody>
    </table>`,
  );

  const body = markup`${tables}
    <table>${row(t('payslips.net'), totals.net, 'result')}</table>
    ${linesAddUpTo !== null && markup`<p class="note">${t('payslips.disagrees', { sum: format.amount(linesAddUpTo, company) })}</p>`}`;

  const facts: [string, string][] = [
    [t('payslips.employee'), employee.displayName],
    [t('payslips.month'), format.month(payslip.periodMonth)],
    [t('documents.currency'), company.currencyCode],
    [t('documents.printedOn'), format.day(today)],
  ];

  return {
    fileName: `payslip-${payslip.periodMonth}.pdf`,
    html: paperPage({ company: format.name(company), title: t('payslips.one'), facts, body }, fonts, wording),
  };
}
