import * as v from 'valibot';
import { DaySchema, IdSchema, listOf, MinorSchema } from './wire';

export const AccountSchema = v.object({
  id: IdSchema,
  companyId: IdSchema,
  code: v.string(),
  name: v.string(),
  nameAr: v.nullish(v.string()),
  type: v.picklist(['asset', 'liability', 'equity', 'revenue', 'expense']),
  parentId: v.nullable(IdSchema),
  isPostable: v.boolean(),
  balanceMinor: MinorSchema,
});

export const AccountListSchema = listOf(AccountSchema);
export const AccountDetailSchema = v.object({ ...AccountSchema.entries, children: v.array(AccountSchema) });

export const LedgerLineSchema = v.object({
  entryId: IdSchema,
  lineId: IdSchema,
  number: v.nullable(v.string()),
  date: DaySchema,
  memo: v.string(),
  debitMinor: MinorSchema,
  creditMinor: MinorSchema,
  balanceMinor: MinorSchema,
});

export const LedgerPageSchema = v.object({
  openingMinor: MinorSchema,
  closingMinor: MinorSchema,
  items: v.array(LedgerLineSchema),
  nextCursor: v.nullable(v.string()),
});

export type Account = v.InferOutput<typeof AccountSchema>;
export type AccountType = Account['type'];
export type AccountDetail = v.InferOutput<typeof AccountDetailSchema>;
export type LedgerLine = v.InferOutput<typeof LedgerLineSchema>;
export type LedgerPage = v.InferOutput<typeof LedgerPageSchema>;
