import type { Wording } from '../i18n/translator';
import type { PageFile, PrintFonts } from '../types/device';
import { markup } from './html';
import { figureCell, paperPage } from './paper';
import type { ReportTable } from './reportTable';

const MAX_INDENTS = 5;

export function reportPage(table: ReportTable, fonts: PrintFonts, wording: Wording): PageFile {
  const { t, format } = wording;
  const { company, companyName, title, facts, figureColumns } = table;

  const rows = table.rows.map(({ kind, depth, code, name, amounts, change }) => {
    const figures = amounts.map((minor) => format.amount(minor, company, { withCode: false }));
    if (change)
      figures.push(
        format.amount(change.amountMinor, company, { withCode: false, withPlus: true }),
        format.percent(change.fraction, { withPlus: true }),
      );
    return markup`<tr class="${kind}">
      <td><bdi>${code}</bdi></td>
      <td class="name" style="padding-inline-start: ${0.6 + Math.min(depth, MAX_INDENTS)}em"><bdi>${name}</bdi></td>
      ${figureColumns.map((_, index) => figureCell(figures[index] ?? ''))}
    </tr>`;
  });

  const body = markup`<table class="${figureColumns.length > 2 && 'dense'}">
      <thead><tr>
        <th>${t('accounts.code')}</th><th>${t('entry.account')}</th>
        ${figureColumns.map((column) => markup`<th class="figure">${column}</th>`)}
      </tr></thead>
      <tbody>${rows}</tbody>
    </table>
    <p class="note">${table.tieOut}</p>`;

  return {
    fileName: `${table.baseName}.pdf`,
    html: paperPage({ company: companyName, title, facts, body }, fonts, wording),
  };
}
