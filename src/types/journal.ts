import * as v from 'valibot';
import { DaySchema, IdSchema, MinorSchema, MomentSchema, type Day } from './wire';

export const ENTRY_STATUSES = ['draft', 'pending', 'approved', 'posted', 'rejected'] as const;

export const EntrySchema = v.object({
  id: IdSchema,
  companyId: IdSchema,
  number: v.nullable(v.string()),
  date: DaySchema,
  memo: v.string(),
  status: v.picklist(ENTRY_STATUSES),
  createdBy: IdSchema,
  createdByName: v.nullish(v.string()),
  rejectReason: v.nullable(v.string()),
  totalMinor: MinorSchema,
  updatedAt: MomentSchema,
});

export const LineInputSchema = v.object({
  accountId: IdSchema,
  description: v.string(),
  debitMinor: MinorSchema,
  creditMinor: MinorSchema,
});

export const LineSchema = v.object({ id: IdSchema, entryId: IdSchema, ...LineInputSchema.entries });

export const EntryEventSchema = v.object({
  id: IdSchema,
  entryId: IdSchema,
  action: v.picklist(['created', 'submitted', 'approved', 'rejected', 'posted']),
  actorId: IdSchema,
  actorName: v.nullish(v.string()),
  at: MomentSchema,
  note: v.nullable(v.string()),
});

export const EntryDetailSchema = v.object({
  ...EntrySchema.entries,
  lines: v.array(LineSchema),
  events: v.array(EntryEventSchema),
});

export const EntryInputSchema = v.object({ date: DaySchema, memo: v.string(), lines: v.array(LineInputSchema) });
export const RejectionSchema = v.object({ reason: v.string() });
export const EntryPageSchema = v.object({ items: v.array(EntrySchema), nextCursor: v.nullable(v.string()) });

export type EntryStatus = (typeof ENTRY_STATUSES)[number];
export type Entry = v.InferOutput<typeof EntrySchema>;
export type LineInput = v.InferOutput<typeof LineInputSchema>;
export type Line = v.InferOutput<typeof LineSchema>;
export type EntryEvent = v.InferOutput<typeof EntryEventSchema>;
export type EntryDetail = v.InferOutput<typeof EntryDetailSchema>;
export type EntryInput = v.InferOutput<typeof EntryInputSchema>;
export type EntryPage = v.InferOutput<typeof EntryPageSchema>;
export type EntryFilter = { status?: EntryStatus; from?: Day; to?: Day; q?: string };
