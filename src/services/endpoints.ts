import * as v from 'valibot';
import type { Endpoint } from '../lib/http';
import { AccountDetailSchema, AccountListSchema, LedgerPageSchema } from '../types/accounts';
import { DashboardSchema } from '../types/dashboard';
import { EntryDetailSchema, EntryPageSchema } from '../types/journal';
import { BalanceSheetSchema, CashFlowSchema, IncomeStatementSchema, TrialBalanceSchema } from '../types/reports';
import {
  LeaveBalanceListSchema,
  LeaveRequestListSchema,
  LeaveRequestSchema,
  LoanListSchema,
  LoanSchema,
  PayslipListSchema,
  PayslipSchema,
} from '../types/selfService';
import { RefreshReplySchema, SignInReplySchema } from '../types/session';
import { StatisticsSchema } from '../types/statistics';
import type { CompanySystem } from './companySystem';

/** Empty, or JSON. A web page in its place means that something other than the server answered. */
export const NoContentSchema = v.pipe(
  v.nullish(v.union([v.literal(''), v.object({})])),
  v.transform((): void => undefined),
);

/** The wire contract. The client, the OpenAPI file and the server check all read it from here. */
export const ENDPOINTS = {
  signIn: { method: 'POST', path: '/auth/login', reply: SignInReplySchema, isPublic: true },
  refresh: { method: 'POST', path: '/auth/refresh', reply: RefreshReplySchema, isPublic: true },
  signOut: { method: 'POST', path: '/auth/logout', reply: NoContentSchema },

  listEntries: { method: 'GET', path: '/journal-entries', reply: EntryPageSchema },
  getEntry: { method: 'GET', path: '/journal-entries/{id}', reply: EntryDetailSchema },
  createEntry: { method: 'POST', path: '/journal-entries', reply: EntryDetailSchema },
  updateEntry: { method: 'PUT', path: '/journal-entries/{id}', reply: EntryDetailSchema },
  submitEntry: { method: 'POST', path: '/journal-entries/{id}/submit', reply: EntryDetailSchema },
  approveEntry: { method: 'POST', path: '/journal-entries/{id}/approve', reply: EntryDetailSchema },
  rejectEntry: { method: 'POST', path: '/journal-entries/{id}/reject', reply: EntryDetailSchema },
  deleteEntry: { method: 'DELETE', path: '/journal-entries/{id}', reply: NoContentSchema },

  listAccounts: { method: 'GET', path: '/accounts', reply: AccountListSchema },
  getAccount: { method: 'GET', path: '/accounts/{id}', reply: AccountDetailSchema },
  getLedger: { method: 'GET', path: '/accounts/{id}/ledger', reply: LedgerPageSchema },

  getDashboard: { method: 'GET', path: '/companies/{id}/dashboard', reply: DashboardSchema },
  getTrialBalance: { method: 'GET', path: '/reports/trial-balance', reply: TrialBalanceSchema },
  getBalanceSheet: { method: 'GET', path: '/reports/balance-sheet', reply: BalanceSheetSchema },
  getIncomeStatement: { method: 'GET', path: '/reports/income-statement', reply: IncomeStatementSchema },
  getCashFlow: { method: 'GET', path: '/reports/cash-flow', reply: CashFlowSchema },
  getStatistics: { method: 'GET', path: '/statistics', reply: StatisticsSchema },

  listPayslips: { method: 'GET', path: '/payslips', reply: PayslipListSchema },
  getPayslip: { method: 'GET', path: '/payslips/{id}', reply: PayslipSchema },
  listLeaveBalances: { method: 'GET', path: '/leave/balances', reply: LeaveBalanceListSchema },
  listLeaveRequests: { method: 'GET', path: '/leave/requests', reply: LeaveRequestListSchema },
  requestLeave: { method: 'POST', path: '/leave/requests', reply: LeaveRequestSchema },
  withdrawLeave: { method: 'POST', path: '/leave/requests/{id}/withdraw', reply: LeaveRequestSchema },
  listLoans: { method: 'GET', path: '/loans', reply: LoanListSchema },
  getLoan: { method: 'GET', path: '/loans/{id}', reply: LoanSchema },
} as const satisfies Record<keyof CompanySystem, Endpoint>;

export type EndpointName = keyof typeof ENDPOINTS;
