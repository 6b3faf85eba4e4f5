import { shiftDay } from '../../src/domain/days';
import type { EntryStatus, LineInput } from '../../src/types/journal';
import type { Day } from '../../src/types/wire';
import { sumOf } from '../../test/fake/balances';
import { booksOf, type Books, type StoredAccount, type World } from '../../test/fake/world';
import { accountIdOf } from '../demo/chart';
import { createWorldWithoutEntries } from '../demo/companies';
import { recordHistory, type PastEntry } from '../demo/history';
import { createRandom, inTurn, type Random } from '../demo/random';

export type WorldSize = { entries: number; accounts: number; seed: number; today: Day };

const DAYS_OF_TRADE = 730;
const SUB_ACCOUNTS = 8;

const BRANCHES = [
  { en: 'Riyadh', ar: 'الرياض' },
  { en: 'Jeddah', ar: 'جدة' },
  { en: 'Dammam', ar: 'الدمام' },
  { en: 'Abha', ar: 'أبها' },
  { en: 'Hawalli', ar: 'حولي' },
  { en: 'Ahmadi', ar: 'الأحمدي' },
  { en: 'Jahra', ar: 'الجهراء' },
];

/** `debit` and `credit` are how the codes on each side start. The sizes leave a profit and money in the bank. */
const DEALS = [
  { en: 'Sales invoice', ar: 'فاتورة مبيعات', debit: '112', credit: '4', size: 10 },
  { en: 'Customer receipt', ar: 'سند قبض', debit: '110', credit: '112', size: 9 },
  { en: 'Supplier bill', ar: 'فاتورة مورد', debit: '5', credit: '21', size: 7 },
  { en: 'Supplier payment', ar: 'سند صرف', debit: '21', credit: '110', size: 5 },
  { en: 'Branch expenses', ar: 'مصروفات فرع', debit: '53', credit: '110', size: 1.5 },
  { en: 'Equipment on finance', ar: 'شراء معدات بالتمويل', debit: '12', credit: '22', size: 0.6 },
  { en: 'Capital paid in', ar: 'إيداع رأس مال', debit: '110', credit: '3', size: 0.5 },
];

/** Of each hundred entries, counting back from the newest. The rest are posted. */
const STATUS_BY_PLACE: Partial<Record<number, EntryStatus>> = {
  3: 'pending',
  11: 'draft',
  23: 'approved',
  47: 'rejected',
};

/** Splits the demo chart's accounts into sub-accounts, level by level, until there are enough. */
function growChart({ accounts, company }: Books, size: number): void {
  const splittable = accounts.filter(({ isPostable }) => isPostable).map((account) => ({ account, origin: account }));

  // The loop also reaches the sub-accounts that it appends.
  for (const { account: parent, origin } of splittable) {
    for (let place = 1; place <= SUB_ACCOUNTS && accounts.length < size; place++) {
      const code = `${parent.code}${place}`;
      const unit = code.slice(origin.code.length);
      const branch = inTurn(BRANCHES, accounts.length);
      const account: StoredAccount = {
        ...parent,
        id: accountIdOf(company.id, code),
        code,
        name: `${origin.name}, ${branch.en} ${unit}`,
        nameAr: `${origin.nameAr}، ${branch.ar} ${unit}`,
        parentId: parent.id,
        isPostable: true,
      };
      parent.isPostable = false;
      accounts.push(account);
      splittable.push({ account, origin });
    }
  }
  accounts.sort((a, b) => (a.code < b.code ? -1 : 1));
}

function lineOn({ id, name }: StoredAccount, debitMinor: number, creditMinor: number): LineInput {
  return { accountId: id, description: name, debitMinor, creditMinor };
}

function generateEntries({ accounts, company }: Books, count: number, today: Day, random: Random): PastEntry[] {
  const days = Array.from({ length: DAYS_OF_TRADE }, (_, daysAgo) => shiftDay(today, -daysAgo));
  const postableUnder = (start: string) =>
    accounts.filter(({ code, isPostable }) => isPostable && code.startsWith(start));
  const deals = DEALS.map((deal) => ({
    ...deal,
    debited: postableUnder(deal.debit),
    credited: postableUnder(deal.credit),
  }));

  return Array.from({ length: count }, (_, index) => {
    const placeFromNewest = count - 1 - index;
    const deal = inTurn(deals, index);
    const debits = Array.from({ length: random.pick([1, 1, 2]) }, () =>
      lineOn(random.pick(deal.debited), Math.round(deal.size * random.between(20_000, 180_000)), 0),
    );
    const totalMinor = sumOf(debits, (line) => line.debitMinor);
    const status = STATUS_BY_PLACE[placeFromNewest % 100] ?? 'posted';
    return {
      date: inTurn(days, Math.floor((placeFromNewest / count) * DAYS_OF_TRADE)),
      memo: `${random.pick([deal.en, deal.ar])} ${index + 1}`,
      lines: [...debits, lineOn(random.pick(deal.credited), 0, totalMinor)],
      status: status === 'rejected' && !company.approvalRequired ? 'posted' : status,
    };
  });
}

/** Books of a chosen size for the benchmark. A chart is never smaller than the demo's, of about 60 accounts. */
export function generateWorld({ entries, accounts, seed, today }: WorldSize): World {
  const world = createWorldWithoutEntries(today);
  const random = createRandom(seed);
  for (const books of [booksOf(world, 'sa'), booksOf(world, 'kw')]) {
    growChart(books, accounts);
    recordHistory(books, generateEntries(books, entries, today, random), today);
  }
  return world;
}
