import type { Language } from '../../src/types/locale';
import type { Role } from '../../src/types/session';
import type { Day, Moment } from '../../src/types/wire';
import type { RunOnce } from './idempotency';
import { refuseUnless } from './refusal';
import { MESSAGES } from './wording';
import { booksOf, type Books, type StoredMembership, type StoredUser, type World } from './world';

/** One request by a signed-in user. */
export type Caller = {
  world: World;
  user: StoredUser;
  language: Language;
  now: Moment;
  today: Day;
  pageSize: number;
  runOnce: RunOnce;
};

// Not the app's own role table: a mistake there should meet a 403 here.
const FINANCE_ROLES: Role[] = ['accountant', 'approver'];

function membershipIn({ user }: Caller, companyId: string): StoredMembership {
  const membership = user.memberships.find((candidate) => candidate.companyId === companyId);
  refuseUnless(membership, 403, MESSAGES.notAMember);
  return membership;
}

export function openBooks(caller: Caller, companyId: string, roles = FINANCE_ROLES): Books {
  refuseUnless(roles.includes(membershipIn(caller, companyId).role), 403, MESSAGES.wrongRole);
  return booksOf(caller.world, companyId);
}

type StaffRecords = 'payslips' | 'leaveBalances' | 'leaveRequests' | 'loans';

/** The caller's own records of one kind. A colleague's are never found. */
export function ownRecords<Kind extends StaffRecords>(caller: Caller, companyId: string, kind: Kind) {
  const { employeeId } = membershipIn(caller, companyId);
  refuseUnless(employeeId, 403, MESSAGES.notAnEmployee);
  const records: Books[Kind][number][] = booksOf(caller.world, companyId)[kind];
  return records.filter((record) => record.employeeId === employeeId);
}
