import type { Account, AccountDetail, LedgerPage } from '../types/accounts';
import type { Dashboard, DashboardPeriod } from '../types/dashboard';
import type { EntryDetail, EntryFilter, EntryInput, EntryPage } from '../types/journal';
import type { BalanceSheet, CashFlow, IncomeStatement, TrialBalance } from '../types/reports';
import type { LeaveBalance, LeaveInput, LeaveRequest, Loan, Payslip } from '../types/selfService';
import type { Credentials, RefreshReply, SignInReply } from '../types/session';
import type { Statistics } from '../types/statistics';
import type { Day, OpenRange } from '../types/wire';

export type AuthApi = {
  signIn(credentials: Credentials): Promise<SignInReply>;
  refresh(refreshToken: string): Promise<RefreshReply>;
  /** Feature `logout`. */
  signOut(refreshToken: string): Promise<void>;
};

export type JournalApi = {
  /** `filter.q` needs the feature `entry-search`. */
  listEntries(companyId: string, filter: EntryFilter, cursor?: string): Promise<EntryPage>;
  getEntry(companyId: string, id: string): Promise<EntryDetail>;
  createEntry(companyId: string, input: EntryInput, idempotencyKey: string): Promise<EntryDetail>;
  /** Feature `entry-update`. */
  updateEntry(companyId: string, id: string, input: EntryInput): Promise<EntryDetail>;
  submitEntry(companyId: string, id: string): Promise<EntryDetail>;
  approveEntry(companyId: string, id: string): Promise<EntryDetail>;
  rejectEntry(companyId: string, id: string, reason: string): Promise<EntryDetail>;
  deleteEntry(companyId: string, id: string): Promise<void>;
};

export type AccountsApi = {
  listAccounts(companyId: string): Promise<Account[]>;
  getAccount(companyId: string, id: string): Promise<AccountDetail>;
  /** Feature `account-ledger`. */
  getLedger(companyId: string, id: string, range: OpenRange, cursor?: string): Promise<LedgerPage>;
};

export type FiguresApi = {
  getDashboard(companyId: string, period: DashboardPeriod): Promise<Dashboard>;
  getTrialBalance(companyId: string, asOf: Day): Promise<TrialBalance>;
  getBalanceSheet(companyId: string, asOf: Day): Promise<BalanceSheet>;
  getIncomeStatement(companyId: string, range: OpenRange): Promise<IncomeStatement>;
  getCashFlow(companyId: string, range: OpenRange): Promise<CashFlow>;
  getStatistics(companyId: string): Promise<Statistics>;
};

export type SelfServiceApi = {
  listPayslips(companyId: string): Promise<Payslip[]>;
  getPayslip(companyId: string, id: string): Promise<Payslip>;
  listLeaveBalances(companyId: string): Promise<LeaveBalance[]>;
  listLeaveRequests(companyId: string): Promise<LeaveRequest[]>;
  requestLeave(companyId: string, input: LeaveInput, idempotencyKey: string): Promise<LeaveRequest>;
  withdrawLeave(companyId: string, id: string): Promise<LeaveRequest>;
  listLoans(companyId: string): Promise<Loan[]>;
  getLoan(companyId: string, id: string): Promise<Loan>;
};

/** The company's accounting and HR system. Every method rejects with a `Failure`. */
export type CompanySystem = AuthApi & JournalApi & AccountsApi & FiguresApi & SelfServiceApi;
