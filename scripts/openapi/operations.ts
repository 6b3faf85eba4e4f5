import type * as v from 'valibot';
import type { EndpointName } from '../../src/services/endpoints';
import { EntryInputSchema, RejectionSchema } from '../../src/types/journal';
import { LeaveInputSchema } from '../../src/types/selfService';
import { CredentialsSchema, RefreshTokenInputSchema, type Feature } from '../../src/types/session';
import type { ParameterName } from './parameters';

/** What a backend engineer needs to know of an endpoint, beyond what the client's own table holds. */
export type Operation = {
  tag: 'Sign-in' | 'Journal' | 'Accounts' | 'Figures' | 'Self-service';
  summary: string;
  description?: string;
  /** Besides the path's `id`, and the `companyId` of every data call. */
  parameters?: ParameterName[];
  body?: v.GenericSchema;
  refusals?: (409 | 422)[];
  feature?: Feature;
};

export const OPERATIONS: Record<EndpointName, Operation> = {
  signIn: {
    tag: 'Sign-in',
    summary: 'Sign in',
    description: 'The identifier is an email or a username. Wrong credentials get a 401.',
    body: CredentialsSchema,
  },
  refresh: {
    tag: 'Sign-in',
    summary: 'Renew the access token',
    description: 'A new refresh token in the reply ends the old one. Without one, the old one stays in use.',
    body: RefreshTokenInputSchema,
  },
  signOut: { tag: 'Sign-in', summary: 'End a refresh token', body: RefreshTokenInputSchema, feature: 'logout' },

  listEntries: {
    tag: 'Journal',
    summary: 'List entries, newest first',
    description: '`totalMinor` is the sum of the debits.',
    parameters: ['status', 'from', 'to', 'entrySearch', 'cursor'],
  },
  getEntry: { tag: 'Journal', summary: 'Read an entry with its lines and history' },
  createEntry: {
    tag: 'Journal',
    summary: 'Create a draft',
    description: 'A draft need not balance. Its accounts must be postable, and its date in an open period.',
    parameters: ['idempotencyKey'],
    body: EntryInputSchema,
    refusals: [422],
  },
  updateEntry: {
    tag: 'Journal',
    summary: "Rewrite one's own draft or rejected entry",
    description: 'A rejected entry becomes a draft.',
    body: EntryInputSchema,
    refusals: [409, 422],
    feature: 'entry-update',
  },
  submitEntry: {
    tag: 'Journal',
    summary: "Submit one's own draft",
    description: 'It must balance. It becomes pending, or approved where the company needs no approval.',
    refusals: [409, 422],
  },
  approveEntry: { tag: 'Journal', summary: "Approve someone else's pending entry", refusals: [409, 422] },
  rejectEntry: {
    tag: 'Journal',
    summary: "Reject someone else's pending entry",
    body: RejectionSchema,
    refusals: [409, 422],
  },
  deleteEntry: { tag: 'Journal', summary: "Delete one's own draft", refusals: [409] },

  listAccounts: {
    tag: 'Accounts',
    summary: 'List the whole chart of accounts',
    description: "`balanceMinor` has the natural sign of the account's type. A parent's includes its descendants.",
  },
  getAccount: { tag: 'Accounts', summary: 'Read an account with its direct children' },
  getLedger: {
    tag: 'Accounts',
    summary: "List an account's posted lines, oldest first",
    description: "Balances have the account's natural sign. Opening and closing are the whole range's, on every page.",
    parameters: ['from', 'periodEnd', 'cursor'],
    feature: 'account-ledger',
  },

  getDashboard: {
    tag: 'Figures',
    summary: "Read a company's dashboard",
    description:
      '`id` is the company. The reply has the first five pending entries and the last ten activities. ' +
      "An activity whose `kind` starts with `entry.` has an entry's id in `refId`.",
    parameters: ['period'],
  },
  getTrialBalance: { tag: 'Figures', summary: 'Read the trial balance', parameters: ['asOf'] },
  getBalanceSheet: {
    tag: 'Figures',
    summary: 'Read the balance sheet',
    description: 'Equity has a row for earnings that are not closed yet.',
    parameters: ['asOf'],
  },
  getIncomeStatement: { tag: 'Figures', summary: 'Read the income statement', parameters: ['from', 'periodEnd'] },
  getCashFlow: { tag: 'Figures', summary: 'Read the cash flow statement', parameters: ['from', 'periodEnd'] },
  getStatistics: {
    tag: 'Figures',
    summary: 'Read the ratios, monthly revenue and insights',
    description:
      'Ratios are fractions (0.15 is 15%) over the trailing twelve months, and null where the denominator is zero. ' +
      '`revenue` is up to twelve months, oldest first. The app works out the score and the forecast.',
  },

  listPayslips: { tag: 'Self-service', summary: 'List payslips, newest first' },
  getPayslip: { tag: 'Self-service', summary: 'Read a payslip' },
  listLeaveBalances: { tag: 'Self-service', summary: 'List leave balances' },
  listLeaveRequests: { tag: 'Self-service', summary: 'List leave requests' },
  requestLeave: {
    tag: 'Self-service',
    summary: 'Request leave',
    description: 'The server counts the working days, and refuses more than entitled less taken and pending.',
    parameters: ['idempotencyKey'],
    body: LeaveInputSchema,
    refusals: [422],
  },
  withdrawLeave: { tag: 'Self-service', summary: 'Withdraw a pending leave request', refusals: [409] },
  listLoans: { tag: 'Self-service', summary: 'List loans' },
  getLoan: { tag: 'Self-service', summary: 'Read a loan' },
};

export const OPERATION_NAMES = Object.keys(OPERATIONS) as EndpointName[];

export const TAGS: Record<Operation['tag'], string> = {
  'Sign-in': 'Tokens, memberships, and the optional features that the server has.',
  Journal: 'For accountants and approvers. Only an approver approves or rejects.',
  Accounts: 'For accountants and approvers.',
  Figures:
    "For accountants and approvers. Only posted entries count. In a report a parent row's amount includes its " +
    "children's, and a row keeps its `id` from one period to the next.",
  'Self-service': "The signed-in user's own records, for any membership that has an `employeeId`.",
};
