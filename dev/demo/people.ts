import type { Language } from '../../src/types/locale';
import type { Role } from '../../src/types/session';
import type { StoredUser } from '../../test/fake/world';
import { DEMO_PASSWORD } from './logins';

type Person = {
  identifier: string;
  displayName: string;
  locale?: Language;
  roles: Partial<Record<'sa' | 'kw' | 'new', Role>>;
  /** A month's basic pay, in riyals. Someone without it is not on any payroll. */
  basicPay?: number;
};

export const PEOPLE: Person[] = [
  { identifier: 'accountant', displayName: 'Sara Al-Harbi', roles: { sa: 'accountant' }, basicPay: 9000 },
  { identifier: 'approver', displayName: 'Khalid Al-Otaibi', roles: { sa: 'approver' }, basicPay: 16000 },
  { identifier: 'employee', displayName: 'نورة القحطاني', locale: 'ar', roles: { sa: 'employee' }, basicPay: 7000 },
  { identifier: 'manager', displayName: 'Layla Al-Rashid', roles: { sa: 'approver', kw: 'approver' }, basicPay: 20000 },
  { identifier: 'mixed', displayName: 'Omar Al-Mutairi', roles: { sa: 'approver', kw: 'employee' }, basicPay: 12000 },
  { identifier: 'auditor', displayName: 'Yusuf Haddad', roles: { sa: 'accountant' } },
  { identifier: 'founder', displayName: 'Reem Al-Dosari', roles: { new: 'approver' }, basicPay: 15000 },
  { identifier: 'nobody', displayName: 'Faisal Al-Zahrani', roles: {} },
];

export const userIdOf = (identifier: string): string => `u-${identifier}`;

/** `mainCompanyId` is the company that stands in the Saudi one's place. */
export function createUsers(mainCompanyId: string): StoredUser[] {
  return PEOPLE.map(({ identifier, displayName, locale = null, roles, basicPay }) => ({
    id: userIdOf(identifier),
    identifier,
    email: `${identifier}@safi.example`,
    password: DEMO_PASSWORD,
    displayName,
    locale,
    memberships: Object.entries(roles).map(([key, role]) => {
      const companyId = key === 'sa' ? mainCompanyId : key;
      return { companyId, role, employeeId: basicPay ? `${companyId}-emp-${identifier}` : null };
    }),
  }));
}
