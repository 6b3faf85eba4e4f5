import { daysBetween, shiftDay } from '../../src/domain/days';
import type { Holiday } from '../../src/types/session';
import type { Day } from '../../src/types/wire';
import type { Country } from './countries';

const LUNAR_YEAR_DAYS = 354.367;
const YEARS_AROUND = [-1, 0, 1];

/** Other years are reckoned from these, which is right to within a day or so. */
const EIDS = [
  { firstDay: '2027-03-09', days: 3, name: 'Eid al-Fitr', nameAr: 'عيد الفطر' },
  { firstDay: '2027-05-15', days: 4, name: 'Eid al-Adha', nameAr: 'عيد الأضحى' },
];

export function holidaysAround(today: Day, { nationalDays }: Country): Holiday[] {
  return YEARS_AROUND.flatMap((yearsAway) => {
    const year = Number(today.slice(0, 4)) + yearsAway;
    const fixed = Object.entries(nationalDays).map(([day, { en, ar }]) => ({
      date: `${year}-${day}`,
      name: en,
      nameAr: ar,
    }));
    const lunar = EIDS.flatMap(({ firstDay, days, ...names }) => {
      const lunarYears = Math.round(daysBetween(firstDay, today) / LUNAR_YEAR_DAYS) + yearsAway;
      const start = Math.round(lunarYears * LUNAR_YEAR_DAYS);
      return Array.from({ length: days }, (_, day) => ({ date: shiftDay(firstDay, start + day), ...names }));
    });
    return [...fixed, ...lunar];
  }).sort((a, b) => a.date.localeCompare(b.date));
}
