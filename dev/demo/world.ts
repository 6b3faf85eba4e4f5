import type { Day } from '../../src/types/wire';
import { bilingual } from '../../test/fake/wording';
import { booksOf, type World } from '../../test/fake/world';
import { createWorldWithoutEntries } from './companies';
import { KUWAIT, SAUDI_ARABIA } from './countries';
import { createDaybook } from './daybook';
import { momentAt, recordHistory } from './history';
import { writeKuwaitiOpenEntries, writeSaudiOpenEntries } from './openEntries';
import { writeTrade } from './trade';

const TRADERS = [
  { companyId: 'sa', country: SAUDI_ARABIA, seed: 966, writeOpenEntries: writeSaudiOpenEntries },
  { companyId: 'kw', country: KUWAIT, seed: 965, writeOpenEntries: writeKuwaitiOpenEntries },
];

/** The demo companies as they stand early on `today`. The same day always gives the same world. */
export function createDemoWorld(today: Day): World {
  const world = createWorldWithoutEntries(today);

  for (const { companyId, country, seed, writeOpenEntries } of TRADERS) {
    const books = booksOf(world, companyId);
    const daybook = createDaybook(books, country, seed);
    writeTrade(daybook, today);
    writeOpenEntries(daybook, today);
    const soFar = daybook.entries.filter(({ date, writtenOn = date }) => writtenOn <= today);
    recordHistory(books, soFar, today);
    books.activity.push({
      id: `${companyId}-statement-activity`,
      companyId,
      kind: 'bank.imported',
      refId: `${companyId}-statement`,
      summary: bilingual('Bank statement imported', 'استُورد كشف الحساب البنكي'),
      at: momentAt(today, '00:05'),
    });
  }
  return world;
}
