import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import * as v from 'valibot';
import { AccountSchema } from '../../src/types/accounts';
import { EntryInputSchema, EntrySchema } from '../../src/types/journal';
import { CompanySchema } from '../../src/types/session';
import type { Day } from '../../src/types/wire';
import { sumOf } from '../../test/fake/balances';
import { booksOf, type World } from '../../test/fake/world';
import { createWorldWithoutEntries, SAUDI_COMPANY } from '../demo/companies';
import { recordHistory } from '../demo/history';

const OTHER_DEMO_COMPANIES = ['kw', 'new'];

const AccountsSchema = v.array(
  v.object({
    ...v.omit(AccountSchema, ['companyId', 'balanceMinor']).entries,
    isCash: v.optional(v.boolean(), false),
    isCurrent: v.optional(v.boolean(), false),
  }),
);

const BookSchema = v.object({
  company: CompanySchema,
  accounts: AccountsSchema,
  entries: v.array(
    v.object({
      ...v.partial(v.pick(EntrySchema, ['id', 'number', 'rejectReason'])).entries,
      ...EntryInputSchema.entries,
      status: EntrySchema.entries.status,
    }),
  ),
});

const ChartSchema = v.object({
  ...v.pick(CompanySchema, ['currencyCode', 'currencyDecimals']).entries,
  accounts: AccountsSchema,
});

type Book = v.InferOutput<typeof BookSchema>;

function readBook(file: string): Book {
  const json: unknown = JSON.parse(readFileSync(file, 'utf8'));
  if (!v.is(v.object({ currencyCode: v.string() }), json)) return v.parse(BookSchema, json);
  const { accounts, ...currency } = v.parse(ChartSchema, json);
  const company = { ...SAUDI_COMPANY, ...currency, name: basename(file, '.json'), nameAr: null };
  return { company, accounts, entries: [] };
}

/** A book with these faults would give reports that do not tie out, and the app would get the blame. */
function checked(book: Book): Book {
  if (OTHER_DEMO_COMPANIES.includes(book.company.id)) throw new Error(`the demo uses the id "${book.company.id}"`);
  const accountIds = new Set(book.accounts.map(({ id }) => id));
  book.entries.forEach(({ status, lines }, index) => {
    const stray = lines.find(({ accountId }) => !accountIds.has(accountId));
    if (stray) throw new Error(`entries.${index} uses the unknown account "${stray.accountId}"`);
    const difference = sumOf(lines, (line) => line.debitMinor - line.creditMinor);
    if (status === 'posted' && difference !== 0) throw new Error(`entries.${index} is posted but does not balance`);
  });
  return book;
}

function reasonFor(error: unknown): string {
  if (v.isValiError(error)) return `${v.getDotPath(error.issues[0]) ?? 'the file'}: ${error.message}`;
  return error instanceof Error ? error.message : String(error);
}

/**
 * The demo world with a book in the Saudi company's place. The file is `{company, accounts, entries}`, with lines inside
 * their entry, or a chart alone: `{currencyCode, currencyDecimals, accounts}`.
 */
export function loadBook(file: string, today: Day): World {
  let book: Book;
  try {
    book = checked(readBook(file));
  } catch (error) {
    throw new Error(`Cannot load the book ${file}: ${reasonFor(error)}`, { cause: error });
  }

  const world = createWorldWithoutEntries(today, book.company);
  const books = booksOf(world, book.company.id);
  books.accounts = book.accounts;
  // New entries are numbered on from the book's own.
  for (const { number } of book.entries) {
    books.lastEntryNumber = Math.max(books.lastEntryNumber, Number(number?.match(/\d+$/)?.[0] ?? 0));
  }
  recordHistory(books, book.entries, today);
  return world;
}
