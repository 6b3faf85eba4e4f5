import * as v from 'valibot';
import { DaySchema, IdSchema, MinorSchema } from './wire';

export const REPORT_KINDS = ['trial-balance', 'income-statement', 'balance-sheet', 'cash-flow'] as const;

const rowEntries = {
  id: IdSchema,
  parentId: v.nullable(IdSchema),
  accountId: v.nullable(IdSchema),
  code: v.nullable(v.string()),
  name: v.string(),
  nameAr: v.nullish(v.string()),
};

export const SectionSchema = v.object({
  rows: v.array(v.object({ ...rowEntries, amountMinor: MinorSchema })),
  totalMinor: MinorSchema,
});

export const TrialBalanceSchema = v.object({
  asOf: DaySchema,
  rows: v.array(v.object({ ...rowEntries, debitMinor: MinorSchema, creditMinor: MinorSchema })),
  totalDebitMinor: MinorSchema,
  totalCreditMinor: MinorSchema,
});

export const BalanceSheetSchema = v.object({
  asOf: DaySchema,
  assets: SectionSchema,
  liabilities: SectionSchema,
  equity: SectionSchema,
});

export const IncomeStatementSchema = v.object({
  from: v.nullish(DaySchema),
  to: DaySchema,
  revenue: SectionSchema,
  expenses: SectionSchema,
  netIncomeMinor: MinorSchema,
});

export const CashFlowSchema = v.object({
  from: v.nullish(DaySchema),
  to: DaySchema,
  operating: SectionSchema,
  investing: SectionSchema,
  financing: SectionSchema,
  openingCashMinor: MinorSchema,
  netChangeMinor: MinorSchema,
  closingCashMinor: MinorSchema,
});

export type ReportKind = (typeof REPORT_KINDS)[number];
export type Section = v.InferOutput<typeof SectionSchema>;
export type TrialBalance = v.InferOutput<typeof TrialBalanceSchema>;
export type BalanceSheet = v.InferOutput<typeof BalanceSheetSchema>;
export type IncomeStatement = v.InferOutput<typeof IncomeStatementSchema>;
export type CashFlow = v.InferOutput<typeof CashFlowSchema>;

export type Report =
  | ({ kind: 'trial-balance' } & TrialBalance)
  | ({ kind: 'balance-sheet' } & BalanceSheet)
  | ({ kind: 'income-statement' } & IncomeStatement)
  | ({ kind: 'cash-flow' } & CashFlow);
