import * as v from 'valibot';
import type { EndpointName } from '../../src/services/endpoints';
import { DASHBOARD_PERIODS } from '../../src/types/dashboard';
import { ENTRY_STATUSES, EntryInputSchema, RejectionSchema } from '../../src/types/journal';
import { LeaveInputSchema } from '../../src/types/selfService';
import { CredentialsSchema, RefreshTokenInputSchema } from '../../src/types/session';
import { DaySchema, IdSchema } from '../../src/types/wire';
import { toCall, type ArgsOf, type Call } from './exchange';

type Parts = { id: string; query: Record<string, string>; body: unknown; idempotencyKey: string };

const RangeSchema = v.object({ from: v.optional(DaySchema), to: DaySchema });
const FilterSchema = v.partial(
  v.object({ status: v.picklist(ENTRY_STATUSES), from: DaySchema, to: DaySchema, q: v.string() }),
);

const company = ({ query }: Parts): [string] => [v.parse(IdSchema, query.companyId)];
const record = (parts: Parts): [string, string] => [...company(parts), parts.id];
const token = ({ body }: Parts): [string] => [v.parse(RefreshTokenInputSchema, body).refreshToken];
const asOf = (parts: Parts): [string, string] => [...company(parts), v.parse(DaySchema, parts.query.asOf)];
const period = (parts: Parts): ArgsOf<'getCashFlow'> => [...company(parts), v.parse(RangeSchema, parts.query)];

const READERS: { [Name in EndpointName]: (parts: Parts) => ArgsOf<Name> } = {
  signIn: ({ body }) => [v.parse(CredentialsSchema, body)],
  refresh: token,
  signOut: token,

  listEntries: (parts) => [...company(parts), v.parse(FilterSchema, parts.query), parts.query.cursor],
  getEntry: record,
  createEntry: (parts) => [...company(parts), v.parse(EntryInputSchema, parts.body), parts.idempotencyKey],
  updateEntry: (parts) => [...record(parts), v.parse(EntryInputSchema, parts.body)],
  submitEntry: record,
  approveEntry: record,
  rejectEntry: (parts) => [...record(parts), v.parse(RejectionSchema, parts.body).reason],
  deleteEntry: record,

  listAccounts: company,
  getAccount: record,
  getLedger: (parts) => [...record(parts), v.parse(RangeSchema, parts.query), parts.query.cursor],

  getDashboard: ({ id, query }) => [id, v.parse(v.picklist(DASHBOARD_PERIODS), query.period)],
  getTrialBalance: asOf,
  getBalanceSheet: asOf,
  getIncomeStatement: period,
  getCashFlow: period,
  getStatistics: company,

  listPayslips: company,
  getPayslip: record,
  listLeaveBalances: company,
  listLeaveRequests: company,
  requestLeave: (parts) => [...company(parts), v.parse(LeaveInputSchema, parts.body), parts.idempotencyKey],
  withdrawLeave: record,
  listLoans: company,
  getLoan: record,
};

/** Turns an HTTP request back into the call that made it. Null where it does not fit the contract. */
export function readCall(name: EndpointName, parts: Parts): Call | null {
  const query = Object.fromEntries(Object.entries(parts.query).filter(([, value]) => value !== ''));
  try {
    return toCall(name, READERS[name]({ ...parts, query }));
  } catch (error) {
    if (v.isValiError(error)) return null;
    throw error;
  }
}
