import * as v from 'valibot';
import { EntryInputSchema } from './journal';
import { LeaveInputSchema } from './selfService';
import { MembershipSchema, UserSchema } from './session';
import { DaySchema } from './wire';

// What users have stored must open in every later release. A change here needs a new version and a migration.
export const FORMAT_VERSION = 1;

const text = v.string();

export const PreferencesSchema = v.object({
  /** Null until the user chooses. */
  language: v.nullable(v.picklist(['ar', 'en', 'system'])),
  appearance: v.picklist(['light', 'dark', 'system']),
  arabicDigits: v.picklist(['arabic', 'western']),
  appLock: v.boolean(),
  serverAddress: v.nullable(text),
});

export const ProfileSchema = v.object({
  serverAddress: text,
  user: UserSchema,
  memberships: v.array(MembershipSchema),
  features: v.array(text),
});

/** A create that was sent and not confirmed. `knownIds` are the look-alikes that are not its record. */
export type Attempt<Input> = { key: string; input: Input; knownIds: string[] };

const attemptOf = <Input extends v.GenericSchema>(input: Input) =>
  v.nullable(v.object({ key: text, input, knownIds: v.array(text) }));

/** Amounts stay as they were typed. */
const EntryFormSchema = v.object({
  date: DaySchema,
  memo: text,
  lines: v.array(v.object({ accountId: text, description: text, debit: text, credit: text })),
});

export const EntryDraftSchema = v.object({
  id: text,
  companyId: text,
  form: EntryFormSchema,
  startedAt: v.number(),
  /** The server's entry that this form stands for. */
  remote: v.nullable(v.object({ id: text, status: v.picklist(['draft', 'rejected']) })),
  /** A draft on the server that `remote` replaced, and that is still to be deleted. */
  obsoleteId: v.nullable(text),
  attempt: attemptOf(EntryInputSchema),
  isSubmitUnconfirmed: v.boolean(),
  /** The user chose Save draft, so it goes up when it can. */
  isQueued: v.boolean(),
  /** The server's words, where it refused. */
  refusal: v.nullable(text),
});

export const LeaveDraftSchema = v.object({
  id: text,
  companyId: text,
  /** The type is empty until the balances have loaded. */
  form: v.object({ ...LeaveInputSchema.entries, leaveTypeId: text }),
  attempt: attemptOf(LeaveInputSchema),
});

export const CompanyMemorySchema = v.object({
  id: text,
  companyId: text,
  recentAccountIds: v.array(text),
  /** Rejected entries, each with the entry that was written in its place. */
  replacements: v.array(v.object({ originalId: text, entryId: text })),
  /** An entry that is rejected again has a new `updatedAt`, and shows again. */
  dismissedRejections: v.array(v.object({ id: text, updatedAt: text })),
});

export type Preferences = v.InferOutput<typeof PreferencesSchema>;
export type Profile = v.InferOutput<typeof ProfileSchema>;
export type EntryForm = v.InferOutput<typeof EntryFormSchema>;
export type LineForm = EntryForm['lines'][number];
export type EntryDraft = v.InferOutput<typeof EntryDraftSchema>;
export type LeaveDraft = v.InferOutput<typeof LeaveDraftSchema>;
export type CompanyMemory = v.InferOutput<typeof CompanyMemorySchema>;
