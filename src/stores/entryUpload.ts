import { isSameContent, isSameMemo } from '../domain/entries';
import { listAllEntries } from '../services/allEntries';
import { Failure, isFailure } from '../types/errors';
import type { EntryDetail, EntryInput } from '../types/journal';
import type { Owner } from '../types/session';
import type { EntryDraft } from '../types/stored';
import { attemptCreate, confirmed, findAttempted, type Creator } from './createOnce';
import { publishEntry, readEntry } from './entryCache';
import type { WriteContext } from './writeContext';

export type UploadOptions = { submit: boolean; mayResend?: boolean };

export type UploadResult =
  /** `movedOn`: the server's entry is past editing, so nothing was written. */
  | { outcome: 'saved' | 'submitted' | 'movedOn'; entry: EntryDetail }
  /** The server's draft was deleted elsewhere. The form is now a new entry. */
  | { outcome: 'gone'; entry?: undefined };

/** The steps that take one draft to the server. Each is noted in the draft, so a later try goes on from there. */
export function createEntryUpload(context: WriteContext, owner: Owner, start: EntryDraft) {
  const { system, figures, entryDrafts, memory } = context;
  const { companyId, userId } = owner;

  // The user may type, or discard the draft, while a request is under way.
  let progress = start;
  function note(change: Partial<EntryDraft>): Promise<void> {
    const stored = entryDrafts.find(start.id);
    progress = { ...(stored ?? progress), ...change };
    return stored ? entryDrafts.put(progress) : Promise.resolve();
  }

  const creator: Creator<EntryInput, EntryDetail> = {
    async listLookAlikes(input) {
      // In every status: the draft that went missing may since have been submitted.
      const sameDay = await listAllEntries(system, companyId, { from: input.date, to: input.date });
      const alike = sameDay.filter((entry) => entry.createdBy === userId && isSameMemo(entry, input));
      // Oldest first: a draft that was killed just after claiming an entry comes back to the same one.
      return alike.map(({ id }) => id).reverse();
    },
    async readIfSame(id, input) {
      const entry = await readEntry(context, owner, id);
      return entry && isSameContent(entry, input) ? entry : null;
    },
    create: (input, key) => system.createEntry(companyId, input, key),
    // A draft that was discarded has nowhere to note an attempt, so it makes none.
    remember: (attempt) => (entryDrafts.find(start.id) ? note({ attempt }) : Promise.reject(new Failure('gone'))),
    createKey: context.createId,
  };

  /** Keeps any other unconfirmed draft from taking this entry for its own. */
  async function claim(id: string): Promise<void> {
    for (const other of entryDrafts.getState().items) {
      const latest = other.id !== start.id && other.companyId === companyId && entryDrafts.find(other.id);
      if (latest && latest.attempt)
        await entryDrafts.put({
          ...latest,
          attempt: { ...latest.attempt, knownIds: [...latest.attempt.knownIds, id] },
        });
    }
  }

  async function adopt(entry: EntryDetail): Promise<EntryDetail> {
    const { remote } = progress;
    await claim(entry.id);
    if (remote) await memory.noteReplaced(companyId, remote, entry.id);
    await note({
      attempt: null,
      remote: { id: entry.id, status: 'draft' },
      obsoleteId: remote?.status === 'draft' ? remote.id : null,
    });
    return entry;
  }

  /** Only reads. Resolves to whether the draft is now free of doubt. */
  async function settleAttempt(): Promise<boolean> {
    const found = progress.attempt && (await findAttempted(creator, progress.attempt));
    if (found) await adopt(found);
    return progress.attempt === null;
  }

  async function deleteObsolete(): Promise<void> {
    const { obsoleteId, remote } = progress;
    if (!obsoleteId || !remote) return;
    try {
      await confirmed(system.deleteEntry(companyId, obsoleteId));
    } catch (error) {
      if (!isFailure(error, 'gone')) {
        const old = isFailure(error, 'unconfirmed') ? null : await readEntry(context, owner, obsoleteId);
        if (!old || old.status === 'draft') throw error;
        // The old draft was submitted elsewhere meanwhile, so its replacement would be the second of two.
        if ((await readEntry(context, owner, remote.id))?.status !== 'draft') return note({ obsoleteId: null });
        await memory.noteReplaced(companyId, remote, obsoleteId);
        await note({ remote: { id: obsoleteId, status: 'draft' }, obsoleteId: remote.id });
        return deleteObsolete();
      }
    }
    publishEntry(figures, owner, obsoleteId, null);
    await note({ obsoleteId: null });
  }

  async function writeContent(current: EntryDetail | null, input: EntryInput): Promise<EntryDetail> {
    const isAsTyped = current?.status === 'draft' && isSameContent(current, input);
    if (!current || !(isAsTyped || context.hasFeature('entry-update')))
      return adopt(await attemptCreate(creator, input, progress.attempt));

    // A replacement that never arrived is no longer needed.
    if (progress.attempt) await note({ attempt: null });
    if (isAsTyped) return current;
    // The edit may turn this entry into the twin of one that is unconfirmed.
    await claim(current.id);
    return confirmed(system.updateEntry(companyId, current.id, input));
  }

  async function submitDraft({ id }: EntryDetail): Promise<EntryDetail> {
    await note({ remote: { id, status: 'draft' }, isSubmitUnconfirmed: true });
    return confirmed(system.submitEntry(companyId, id)).catch(async (error: unknown) => {
      if (!isFailure(error, 'unconfirmed')) await note({ isSubmitUnconfirmed: false });
      throw error;
    });
  }

  /** The server's entry, or the reason why this form can no longer be written to it. */
  async function readRemote(): Promise<{ current: EntryDetail | null; ending?: UploadResult }> {
    const { remote } = progress;
    if (!remote) return { current: null };
    const current = await readEntry(context, owner, remote.id);
    if (current?.status === 'draft' || current?.status === remote.status) return { current };

    publishEntry(figures, owner, remote.id, current);
    if (current) {
      await note({
        isSubmitUnconfirmed: false,
        remote: current.status === 'rejected' ? { ...remote, status: 'rejected' } : remote,
      });
      return { current, ending: { outcome: 'movedOn', entry: current } };
    }
    await note({ isSubmitUnconfirmed: false, isQueued: false, remote: null });
    await memory.noteDeleted(companyId, remote.id);
    return { current, ending: { outcome: 'gone' } };
  }

  async function run(input: EntryInput, { submit, mayResend }: UploadOptions): Promise<UploadResult> {
    const isResend = !(await settleAttempt());
    if (isResend && !mayResend) throw new Failure('notArrived');
    await deleteObsolete();
    const { current, ending } = await readRemote();
    if (ending) return ending;

    try {
      const entry = await writeContent(current, input);
      publishEntry(figures, owner, entry.id, entry);
      await deleteObsolete();
      // The answer to a resend may be a replay, about an entry that has since changed or gone.
      if (isResend || progress.remote?.id !== entry.id) return await run(input, { submit });
      return submit ? { outcome: 'submitted', entry: await submitDraft(entry) } : { outcome: 'saved', entry };
    } catch (error) {
      const latest = isFailure(error, 'conflict', 'gone') ? await readRemote() : null;
      if (latest?.ending) return latest.ending;
      throw error;
    }
  }

  return { run, settleAttempt, note };
}
