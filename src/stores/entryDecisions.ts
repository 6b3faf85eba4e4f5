import { isUnchanged } from '../domain/entries';
import { actionsOn } from '../domain/entryActions';
import { createSingleFlight, ignore } from '../lib/tasks';
import { Failure, isFailure } from '../types/errors';
import type { Entry, EntryDetail } from '../types/journal';
import type { Membership } from '../types/session';
import { confirmed } from './createOnce';
import { publishEntry, readEntry } from './entryCache';
import type { WriteContext } from './writeContext';

export type Decision = { action: 'approve' | 'submit' | 'delete' } | { action: 'reject'; reason: string };

/** `changed` and `gone`: nothing was done, since the entry is no longer what the user saw. */
export type DecisionResult = { outcome: 'done' | 'changed' | 'gone'; entry: EntryDetail | null };

const EVENT_OF = { approve: 'approved', reject: 'rejected', submit: 'submitted' } as const;

export function createEntryDecisions(context: WriteContext) {
  const { system, figures, entryDrafts, memory } = context;
  const shared = createSingleFlight<DecisionResult>();
  const unconfirmed = new Set<string>();

  async function write(companyId: string, id: string, decision: Decision): Promise<EntryDetail | null> {
    switch (decision.action) {
      case 'approve':
        return system.approveEntry(companyId, id);
      case 'reject':
        return system.rejectEntry(companyId, id, decision.reason.trim());
      case 'submit':
        return system.submitEntry(companyId, id);
      case 'delete':
        return system.deleteEntry(companyId, id).then(() => null);
    }
  }

  async function carryOut(key: string, member: Membership, seen: Entry, decision: Decision): Promise<DecisionResult> {
    const { action } = decision;

    /** What the user tried before, and could not confirm, may be the very thing that changed the entry. */
    function explain(entry: EntryDetail | null): DecisionResult {
      const isAsWanted =
        action === 'delete'
          ? entry === null
          : entry?.status !== seen.status &&
            entry?.events.filter((event) => event.action === EVENT_OF[action]).at(-1)?.actorId === member.userId;
      if (unconfirmed.delete(key) && isAsWanted) return { outcome: 'done', entry };
      return { outcome: entry ? 'changed' : 'gone', entry };
    }

    // The API cannot make a write depend on a version. Reading first keeps anyone from deciding on figures unseen.
    const current = await readEntry(context, member, seen.id);
    if (!current || !isUnchanged(seen, current)) return explain(current);
    if (!actionsOn(current, member).includes(action)) throw new Failure('forbidden');

    try {
      return { outcome: 'done', entry: await confirmed(write(member.companyId, seen.id, decision)) };
    } catch (error) {
      if (isFailure(error, 'conflict', 'gone')) return explain(await readEntry(context, member, seen.id));
      if (isFailure(error, 'unconfirmed')) unconfirmed.add(key);
      throw error;
    }
  }

  return function decide(member: Membership, seen: Entry, decision: Decision): Promise<DecisionResult> {
    const key = JSON.stringify([member.companyId, seen.id, decision.action]);
    return shared(key, async () => {
      const result = await carryOut(key, member, seen, decision);
      publishEntry(figures, member, seen.id, result.entry);
      if (!result.entry) void memory.noteDeleted(member.companyId, seen.id);
      if (!result.entry && decision.action === 'delete') {
        const edits = entryDrafts
          .getState()
          .items.find(({ companyId, remote }) => companyId === member.companyId && remote?.id === seen.id);
        if (edits) await entryDrafts.remove(edits.id).catch(ignore);
      }
      return result;
    });
  };
}
