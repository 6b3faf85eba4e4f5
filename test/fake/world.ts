import type { Account } from '../../src/types/accounts';
import type { Activity } from '../../src/types/dashboard';
import type { EntryDetail } from '../../src/types/journal';
import type { Language } from '../../src/types/locale';
import type { LeaveBalance, LeaveRequest, Loan, Payslip } from '../../src/types/selfService';
import type { Company, Membership, User } from '../../src/types/session';
import type { Day } from '../../src/types/wire';

export type Bilingual = Record<Language, string>;

export type StoredMembership = Pick<Membership, 'companyId' | 'role' | 'employeeId'>;
export type StoredUser = User & { identifier: string; password: string; memberships: StoredMembership[] };

/** `isCash` and `isCurrent` feed the cash flow and the current ratio. They never reach the app. */
export type StoredAccount = Omit<Account, 'companyId' | 'balanceMinor'> & { isCash: boolean; isCurrent: boolean };

/** `sequence` is the order of creation. */
export type StoredEntry = EntryDetail & { sequence: number };
export type StoredActivity = Omit<Activity, 'summary'> & { summary: Bilingual };

/** One company's records. The fake caches nothing, so a change made here shows in the next reply. */
export type Books = {
  company: Company;
  accounts: StoredAccount[];
  entries: StoredEntry[];
  /** The last day of the last closed period. */
  closedThrough: Day | null;
  /** Oldest first. */
  activity: StoredActivity[];
  payslips: Payslip[];
  leaveBalances: LeaveBalance[];
  leaveRequests: LeaveRequest[];
  loans: Loan[];
  lastSequence: number;
  lastEntryNumber: number;
};

export type World = { users: StoredUser[]; companies: Books[] };

/** Posts entries, and is no user of the app. */
export const BACK_OFFICE_ID = 'back-office';

export function createBooks(company: Company, accounts: StoredAccount[]): Books {
  return {
    company,
    accounts,
    entries: [],
    closedThrough: null,
    activity: [],
    payslips: [],
    leaveBalances: [],
    leaveRequests: [],
    loans: [],
    lastSequence: 0,
    lastEntryNumber: 0,
  };
}

export function booksOf(world: World, companyId: string): Books {
  const books = world.companies.find(({ company }) => company.id === companyId);
  if (!books) throw new Error(`The world has no company "${companyId}".`);
  return books;
}
