import { firstDayOf, monthOf, shiftDay, shiftMonth } from '../../src/domain/days';
import type { EntryStatus } from '../../src/types/journal';
import type { Day } from '../../src/types/wire';
import { bilingual } from '../../test/fake/wording';
import type { Bilingual } from '../../test/fake/world';
import type { Daybook } from './daybook';

type Bill = [status: EntryStatus, daysAgo: number, memo: string | Bilingual, code: string, riyals: number];

const SAUDI_BILLS: Bill[] = [
  ['pending', 17, 'Legal advice on a supply contract', '5307', 7500],
  ['pending', 11, bilingual('Delivery van serviced', 'صيانة سيارة التوصيل'), '5306', 2340],
  ['pending', 9, 'Flights to the Jeddah branch', '5309', 3180],
  ['pending', 8, bilingual('Catalogue printing', 'طباعة كتالوج المنتجات'), '5305', 5600],
  ['pending', 6, 'Warehouse shelving', '1202', 18_400],
  // Twins: the same day, memo and total.
  ['pending', 4, 'Courier charges', '5102', 860],
  ['pending', 4, 'Courier charges', '5102', 860],
  ['pending', 2, bilingual('Printer toner', 'شراء أحبار للطابعات'), '5304', 1240],
  ['pending', 1, 'Fibre line upgrade', '5303', 1500],
  ['approved', 5, 'Forklift repair', '5306', 4150],
  ['approved', 3, bilingual('Showroom sign', 'لوحة إعلانية للمعرض'), '5305', 6800],
  ['approved', 2, 'Barcode scanners', '1203', 5200],
  ['draft', 1, 'Staff training workshop', '5307', 4000],
];

const KUWAITI_BILLS: Bill[] = [
  ['approved', 4, 'Customs clearance at Shuwaikh port', '5102', 3265.7],
  ['approved', 2, 'Air conditioning serviced', '5306', 1809.4],
  ['draft', 1, 'Brochure design', '5305', 2750],
];

function writeBills({ write, purchase, exactly }: Daybook, today: Day, bills: Bill[]): void {
  for (const [status, daysAgo, memo, code, riyals] of bills) {
    write(shiftDay(today, -daysAgo), memo, purchase(code, exactly(riyals), '2101'), { status });
  }
}

export function writeKuwaitiOpenEntries(daybook: Daybook, today: Day): void {
  writeBills(daybook, today, KUWAITI_BILLS);
}

/** Work that is not posted yet, with one of each thing that an approver should notice. */
export function writeSaudiOpenEntries(daybook: Daybook, today: Day): void {
  const { write, purchase, exactly } = daybook;
  const daysAgo = (days: number) => shiftDay(today, -days);
  const sentYesterday = { status: 'pending', writtenOn: daysAgo(1) } as const;
  writeBills(daybook, today, SAUDI_BILLS);

  // Over 30 days before it was written, and in an open period on every day that allows both.
  const firstOpenDay = firstDayOf(shiftMonth(monthOf(today), -1));
  const backDate = firstOpenDay < daysAgo(32) ? firstOpenDay : daysAgo(32);
  write(backDate, 'Late freight invoice', purchase('5102', exactly(2900), '2101'), sentYesterday);
  write(shiftDay(today, 10), 'Advance from Tuwaiq Hotels', [['1102', exactly(30_000)], ['2107']], sentYesterday);
  write(daysAgo(3), 'Receipt moved to the right customer', [['1121', exactly(12_650)], ['1121']], {
    status: 'pending',
  });
  write(daysAgo(2), 'Consultancy fee accrued', [['5307', exactly(9000)], ['2102']], {
    status: 'pending',
    author: 'approver',
  });

  write(daysAgo(1), 'Hotel for the Dammam site visit', purchase('5305', exactly(2200)), {
    status: 'rejected',
    rejectReason: 'This is travel, not marketing. Please use account 5309.',
  });
  write(
    daysAgo(2),
    bilingual('Stock count difference', 'تسوية فروقات الجرد'),
    [
      ['5101', exactly(1850)],
      ['1130', -exactly(1600)],
    ],
    { status: 'draft' },
  );
}
