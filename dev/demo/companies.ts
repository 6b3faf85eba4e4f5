import { lastDayOf, monthOf, shiftMonth } from '../../src/domain/days';
import type { Company } from '../../src/types/session';
import type { Day } from '../../src/types/wire';
import { createBooks, type Books, type World } from '../../test/fake/world';
import { createChart } from './chart';
import { KUWAIT, SAUDI_ARABIA, type Country } from './countries';
import { holidaysAround } from './holidays';
import { createLeaveBalances } from './leave';
import { createUsers } from './people';
import { addStaffRecords, employeesOf } from './staff';

export const SAUDI_COMPANY: Company = {
  id: 'sa',
  name: 'Al Waha Trading',
  nameAr: 'شركة الواحة للتجارة',
  currencyCode: 'SAR',
  currencyDecimals: 2,
  fiscalYearStartMonth: 1,
  approvalRequired: true,
};

const KUWAITI_COMPANY: Company = {
  id: 'kw',
  name: 'Gulf Pearl Supplies',
  nameAr: 'لؤلؤة الخليج للتجهيزات',
  currencyCode: 'KWD',
  currencyDecimals: 3,
  fiscalYearStartMonth: 4,
  approvalRequired: false,
};

const NEW_COMPANY: Company = { ...SAUDI_COMPANY, id: 'new', name: 'Bidaya Ventures', nameAr: 'شركة بداية للمشاريع' };

/** The people and the three companies, with their charts and HR records but no entries. */
export function createWorldWithoutEntries(today: Day, mainCompany = SAUDI_COMPANY): World {
  const users = createUsers(mainCompany.id);

  function found(identity: Company, country: Country) {
    const company = { ...identity, weekendDays: [5, 6], holidays: holidaysAround(today, country) };
    return {
      books: createBooks(company, createChart(company.id, country)),
      staff: employeesOf(company, country, users),
    };
  }

  function established(identity: Company, country: Country): Books {
    const { books, staff } = found(identity, country);
    books.closedThrough = lastDayOf(shiftMonth(monthOf(today), -2));
    staff.forEach((employee) => addStaffRecords(books, employee, today));
    return books;
  }

  const { books: brandNew, staff } = found(NEW_COMPANY, SAUDI_ARABIA);
  brandNew.leaveBalances = staff.flatMap((employee) => createLeaveBalances(employee, []));
  return { users, companies: [established(mainCompany, SAUDI_ARABIA), established(KUWAITI_COMPANY, KUWAIT), brandNew] };
}
