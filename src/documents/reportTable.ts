import type { Change } from '../domain/change';
import type { Minor } from '../domain/money';
import { changeOfLine, type Figure, type ReportLine, type TypeOfAccount } from '../domain/reportLines';
import { isAsOfReport, rangeOfReport } from '../domain/reportPeriods';
import { hasChildren, visibleNodes, type TreeNode } from '../domain/tree';
import { describeRange, describeTieOut, nameOfLine } from '../i18n/reportWords';
import type { Wording } from '../i18n/translator';
import type { Report } from '../types/reports';
import type { Company } from '../types/session';

/** A report as the screen has it. */
export type ReportView = {
  report: Report;
  earlier: Report | undefined;
  tree: TreeNode<ReportLine>[];
  marks: Uint8Array | undefined;
  typeOf: TypeOfAccount;
  fetchedAt: number | null;
};

type TableRow = {
  kind: ReportLine['kind'] | 'group';
  depth: number;
  code: string;
  name: string;
  amounts: Minor[];
  change: Change | null;
};

export type ReportTable = ReturnType<typeof reportTable>;

const amountsOf = (figure: Figure): Minor[] =>
  'amountMinor' in figure ? [figure.amountMinor] : [figure.debitMinor, figure.creditMinor];

/** What paper and CSV share. Folded groups are written out in full, and hidden zero rows stay out. */
export function reportTable(
  { report, earlier, tree, marks, typeOf, fetchedAt }: ReportView,
  company: Company,
  wording: Wording,
) {
  const { t, format } = wording;
  const isAsOf = isAsOfReport(report.kind);
  const periodOf = (shown: Report) => describeRange(rangeOfReport(shown), isAsOf, wording);
  const { from, to } = rangeOfReport(report);
  const sides = report.kind === 'trial-balance' ? [t('entry.debit'), t('entry.credit')] : [t('documents.amount')];

  const facts: [string, string][] = [
    [t(isAsOf ? 'periods.date' : 'periods.period'), periodOf(report)],
    [t('documents.currency'), company.currencyCode],
  ];
  if (earlier) facts.push([t('documents.comparedWith'), periodOf(earlier)]);
  // A saved copy may be older than the latest postings to its period.
  if (fetchedAt) facts.push([t('documents.fetchedAt'), format.moment(new Date(fetchedAt))]);

  const rows = visibleNodes(tree, () => true, marks).map((node): TableRow => {
    const line = node.item;
    return {
      kind: hasChildren(node) ? 'group' : line.kind,
      depth: node.depth,
      code: (line.kind === 'row' && line.row.code) || '',
      name: nameOfLine(line, wording),
      amounts: line.kind === 'heading' ? [] : [...amountsOf(line.now), ...(line.before ? amountsOf(line.before) : [])],
      change: changeOfLine(line, typeOf),
    };
  });

  return {
    company,
    companyName: format.name(company),
    title: t(`reports.names.${report.kind}`),
    baseName: [report.kind, from, to].filter(Boolean).join('-'),
    facts,
    figureColumns: earlier
      ? [
          ...sides,
          ...sides.map((side) => t('documents.earlier', { column: side })),
          t('documents.change'),
          t('documents.changePercent'),
        ]
      : sides,
    rows,
    tieOut: describeTieOut(report, company, wording),
  };
}
