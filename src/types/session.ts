import * as v from 'valibot';
import { DaySchema, IdSchema } from './wire';

const wholeNumber = (min: number, max: number) => v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
const TokenSchema = v.pipe(v.string(), v.nonEmpty());

export const UserSchema = v.object({
  id: IdSchema,
  displayName: v.string(),
  email: v.string(),
  locale: v.nullable(v.picklist(['ar', 'en'])),
});

export const HolidaySchema = v.object({ date: DaySchema, name: v.string(), nameAr: v.nullish(v.string()) });

export const CompanySchema = v.object({
  id: IdSchema,
  name: v.string(),
  nameAr: v.nullish(v.string()),
  currencyCode: v.pipe(v.string(), v.regex(/^[A-Z]{3}$/)),
  currencyDecimals: wholeNumber(0, 8),
  fiscalYearStartMonth: wholeNumber(1, 12),
  approvalRequired: v.boolean(),
  weekendDays: v.nullish(v.array(wholeNumber(0, 6))),
  holidays: v.nullish(v.array(HolidaySchema)),
});

export const MembershipSchema = v.object({
  userId: IdSchema,
  companyId: IdSchema,
  role: v.picklist(['employee', 'accountant', 'approver']),
  employeeId: v.nullable(IdSchema),
  company: CompanySchema,
});

export const CredentialsSchema = v.object({ identifier: v.string(), password: v.string() });

export const SignInReplySchema = v.object({
  accessToken: TokenSchema,
  refreshToken: TokenSchema,
  user: UserSchema,
  memberships: v.array(MembershipSchema),
  features: v.nullish(v.array(v.string())),
});

export const RefreshTokenInputSchema = v.object({ refreshToken: TokenSchema });

export const RefreshReplySchema = v.object({
  accessToken: TokenSchema,
  refreshToken: v.nullish(TokenSchema),
  memberships: v.nullish(v.array(MembershipSchema)),
  features: v.nullish(v.array(v.string())),
});

export type User = v.InferOutput<typeof UserSchema>;
export type Holiday = v.InferOutput<typeof HolidaySchema>;
export type Company = v.InferOutput<typeof CompanySchema>;
export type Currency = Pick<Company, 'currencyCode' | 'currencyDecimals'>;
export type Membership = v.InferOutput<typeof MembershipSchema>;
export type Role = Membership['role'];
export type Credentials = v.InferOutput<typeof CredentialsSchema>;
export type SignInReply = v.InferOutput<typeof SignInReplySchema>;
export type RefreshReply = v.InferOutput<typeof RefreshReplySchema>;

export const FEATURES = ['entry-update', 'entry-search', 'account-ledger', 'logout'] as const;
export type Feature = (typeof FEATURES)[number];

/** Whose data something is. Cached figures and drafts each have exactly one. */
export type Owner = Pick<Membership, 'userId' | 'companyId'>;
