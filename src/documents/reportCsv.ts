import { unparse } from 'papaparse';
import { INVISIBLE_MARKS } from '../domain/digits';
import { toPlainAmount, type Minor } from '../domain/money';
import type { Wording } from '../i18n/translator';
import type { TextFile } from '../types/device';
import type { ReportTable } from './reportTable';

/** Tells Excel that the file is UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/** The library's own guard against formulas would also turn negative amounts into text, so only text is guarded. */
function asText(text: string): string {
  // Where Excel splits on semicolons, each one starts a cell too.
  return text.replace(INVISIBLE_MARKS, '').replace(/(^|;)(?=\s*[=+\-@]|[\t\r])/g, "$1'");
}

export function reportCsv(table: ReportTable, { t }: Wording): TextFile {
  const plain = (minor: Minor) => toPlainAmount(minor, table.company.currencyDecimals);

  const heading = [
    [table.companyName],
    [table.title],
    ...table.facts,
    [''],
    [t('accounts.code'), t('entry.account'), t('documents.level'), ...table.figureColumns],
  ];

  const rows = table.rows.map(({ kind, depth, code, name, amounts, change }) => [
    asText(code),
    asText(name),
    kind === 'row' || kind === 'group' ? depth + 1 : '',
    ...amounts.map(plain),
    ...(change ? [plain(change.amountMinor), change.fraction === null ? '' : (change.fraction * 100).toFixed(1)] : []),
  ]);

  const lines = [...heading.map((cells) => cells.map(asText)), ...rows, [''], [asText(table.tieOut)]];
  return { fileName: `${table.baseName}.csv`, text: BYTE_ORDER_MARK + unparse(lines) };
}
