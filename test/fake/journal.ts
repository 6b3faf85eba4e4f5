import { foldAll, matcherFor } from '../../src/domain/search';
import { isBlank } from '../../src/domain/text';
import type { JournalApi } from '../../src/services/companySystem';
import type { EntryFilter, EntryStatus } from '../../src/types/journal';
import { openBooks, type Caller } from './caller';
import { checkDraft, checkSubmission } from './entryRules';
import { toEntry, toEntryDetail } from './entryViews';
import type { Handlers } from './exchange';
import { isWithin, newestFirst, pageOf } from './paging';
import { checkText, findOrRefuse, refuseUnless } from './refusal';
import { MESSAGES } from './wording';
import { addEntry, advance, announce, rewriteAsDraft, type Step } from './workflow';
import type { Books, StoredEntry } from './world';

type Opened = { books: Books; entry: StoredEntry };

function applyFilter(entries: StoredEntry[], filter: EntryFilter): StoredEntry[] {
  const kept = entries.filter(({ status, date }) => status === (filter.status ?? status) && isWithin(date, filter));
  const matches = matcherFor(filter.q ?? '');
  if (!matches) return kept;
  const texts = foldAll(kept.map(({ number, memo }) => `${number ?? ''} ${memo}`));
  return kept.filter((_, index) => matches(texts[index] ?? ''));
}

export function journalHandlers(caller: Caller): Handlers<JournalApi> {
  const { user, now } = caller;

  function openAsAuthor(companyId: string, id: string, statuses: EntryStatus[]): Opened {
    const books = openBooks(caller, companyId);
    const entry = findOrRefuse(books.entries, id);
    refuseUnless(entry.createdBy === user.id, 403, MESSAGES.notTheAuthor);
    refuseUnless(statuses.includes(entry.status), 409, MESSAGES.statusChanged);
    return { books, entry };
  }

  function openAsApprover(companyId: string, id: string): Opened {
    const books = openBooks(caller, companyId, ['approver']);
    const entry = findOrRefuse(books.entries, id);
    refuseUnless(entry.status === 'pending', 409, MESSAGES.statusChanged);
    refuseUnless(entry.createdBy !== user.id, 403, MESSAGES.ownEntry);
    return { books, entry };
  }

  function act({ books, entry }: Opened, action: Step['action'], note?: string): StoredEntry {
    announce(books, entry, advance(books, entry, { action, actorId: user.id, at: now, note }));
    return entry;
  }

  const detailOf = (entry: StoredEntry) => toEntryDetail(caller, entry);

  return {
    listEntries(companyId, filter, cursor) {
      const matches = applyFilter(openBooks(caller, companyId).entries, filter);
      const { items, nextCursor } = pageOf(matches, newestFirst, caller.pageSize, cursor);
      return { items: items.map((entry) => toEntry(caller, entry)), nextCursor };
    },
    getEntry: (companyId, id) => detailOf(findOrRefuse(openBooks(caller, companyId).entries, id)),
    createEntry(companyId, input, idempotencyKey) {
      const books = openBooks(caller, companyId);
      const entry = caller.runOnce(idempotencyKey, [companyId, input], () => {
        checkDraft(books, input);
        return act({ books, entry: addEntry(books, input, user.id, now) }, 'created');
      });
      return detailOf(entry);
    },
    updateEntry(companyId, id, input) {
      const { books, entry } = openAsAuthor(companyId, id, ['draft', 'rejected']);
      checkDraft(books, input);
      rewriteAsDraft(entry, input, now);
      return detailOf(entry);
    },
    submitEntry(companyId, id) {
      const opened = openAsAuthor(companyId, id, ['draft']);
      checkSubmission(opened.books, opened.entry);
      return detailOf(act(opened, 'submitted'));
    },
    approveEntry: (companyId, id) => detailOf(act(openAsApprover(companyId, id), 'approved')),
    rejectEntry(companyId, id, reason) {
      const opened = openAsApprover(companyId, id);
      refuseUnless(!isBlank(reason), 422, MESSAGES.reasonRequired);
      checkText(reason);
      return detailOf(act(opened, 'rejected', reason.trim()));
    },
    deleteEntry(companyId, id) {
      const { books, entry } = openAsAuthor(companyId, id, ['draft']);
      books.entries.splice(books.entries.indexOf(entry), 1);
      books.activity = books.activity.filter(({ refId }) => refId !== id);
    },
  };
}
