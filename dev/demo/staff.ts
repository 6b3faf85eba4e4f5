import { monthOf } from '../../src/domain/days';
import type { Language } from '../../src/types/locale';
import type { Company } from '../../src/types/session';
import type { Day } from '../../src/types/wire';
import type { Books, StoredUser } from '../../test/fake/world';
import { toMinor, type Country } from './countries';
import { createLeaveBalances, createLeaveRequests } from './leave';
import { createLoans } from './loans';
import { createPayslips } from './payslips';
import { PEOPLE } from './people';

export type Employee = { id: string; company: Company; country: Country; basicMinor: number; language: Language };

export function employeesOf(company: Company, country: Country, users: StoredUser[]): Employee[] {
  return users.flatMap(({ identifier, locale, memberships }) => {
    const id = memberships.find(({ companyId }) => companyId === company.id)?.employeeId;
    const basicPay = PEOPLE.find((person) => person.identifier === identifier)?.basicPay;
    if (!id || !basicPay) return [];
    return { id, company, country, basicMinor: toMinor(basicPay, country, company), language: locale ?? 'en' };
  });
}

export function addStaffRecords(books: Books, employee: Employee, today: Day): void {
  const loans = createLoans(employee, monthOf(today));
  const requests = createLeaveRequests(employee, today);
  books.loans.push(...loans);
  books.payslips.push(...createPayslips(employee, loans, monthOf(today)));
  books.leaveRequests.push(...requests);
  books.leaveBalances.push(...createLeaveBalances(employee, requests));
}
