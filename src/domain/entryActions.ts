import { roleCan } from '../config/roles';
import type { Entry } from '../types/journal';
import type { Membership } from '../types/session';

export type EntryAction = 'approve' | 'reject' | 'submit' | 'edit' | 'delete' | 'duplicate' | 'reverse';

type Actor = Pick<Membership, 'userId' | 'role'>;
type Subject = Pick<Entry, 'status' | 'createdBy'>;

/** What only this phone knows about the entry. */
type LocalFacts = { isReplaced?: boolean; hasUnsentEdits?: boolean };

/** The one rule for who may do what to an entry. */
export function actionsOn(entry: Subject, actor: Actor, local: LocalFacts = {}): EntryAction[] {
  const isOwn = entry.createdBy === actor.userId;
  const actions: EntryAction[] = [];

  if (entry.status === 'pending' && !isOwn && roleCan(actor.role, 'decideEntries')) actions.push('approve', 'reject');
  if (!roleCan(actor.role, 'writeEntries')) return actions;

  if (entry.status === 'draft' && isOwn) {
    // Submitting the server's copy would leave the newer edits behind.
    if (!local.hasUnsentEdits) actions.push('submit');
    actions.push('edit', 'delete');
  }
  if (entry.status === 'rejected' && isOwn && !local.isReplaced) actions.push('edit');
  actions.push('duplicate');
  // Anything else is not bound for the books, so there is nothing to undo.
  if (entry.status === 'approved' || entry.status === 'posted') actions.push('reverse');
  return actions;
}

export const awaitsDecisionBy = (entry: Subject, actor: Actor): boolean => actionsOn(entry, actor).includes('approve');

export function needsAnotherApprover(entry: Subject, actor: Actor): boolean {
  return entry.status === 'pending' && roleCan(actor.role, 'decideEntries') && !awaitsDecisionBy(entry, actor);
}
