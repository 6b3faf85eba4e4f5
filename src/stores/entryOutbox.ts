import { isSameContent } from '../domain/entries';
import { checkForm, isEmptyForm } from '../domain/entryForm';
import { createQueue, createSingleFlight, ignore } from '../lib/tasks';
import { Failure } from '../types/errors';
import type { EntryInput } from '../types/journal';
import type { Membership } from '../types/session';
import type { EntryDraft, EntryForm } from '../types/stored';
import { outdateEntryLists, publishEntry } from './entryCache';
import { createEntryUpload, type UploadOptions, type UploadResult } from './entryUpload';
import type { WriteContext } from './writeContext';

export type SendResult = UploadResult & {
  /** The form holds something that the server's entry does not, so it stays on the phone. */
  isKept: boolean;
};

/** Keeps entry forms on the phone as they are typed, and sends each at most once. */
export function createEntryOutbox(context: WriteContext) {
  const { entryDrafts, figures } = context;
  // One at a time, so that twins are never mistaken for each other.
  const inOrder = createQueue();
  const shared = createSingleFlight<SendResult>();
  const openIds = new Set<string>();

  async function deliver(
    member: Membership,
    draft: EntryDraft,
    input: EntryInput,
    options: UploadOptions,
  ): Promise<SendResult> {
    const upload = createEntryUpload(context, member, draft);
    try {
      const result = await upload.run(input, options);
      if (result.entry) publishEntry(figures, member, result.entry.id, result.entry);
      await upload.note({ isQueued: false, refusal: null }).catch(ignore);
      const typedSince = entryDrafts.find(draft.id)?.form !== draft.form;
      return { ...result, isKept: typedSince || !result.entry || !isSameContent(result.entry, input) };
    } catch (error) {
      if (error instanceof Failure && (error.kind === 'refused' || error.kind === 'forbidden')) {
        await upload.note({ isQueued: false, refusal: error.details.serverMessage ?? '' }).catch(ignore);
      }
      throw error;
    } finally {
      outdateEntryLists(figures, member);
    }
  }

  async function catchUpOn(member: Membership, id: string): Promise<void> {
    const draft = entryDrafts.find(id);
    if (!draft || openIds.has(id)) return;
    const { input } = checkForm(draft.form, { currency: member.company });
    if (!input || !draft.isQueued) {
      await createEntryUpload(context, member, draft).settleAttempt();
      return;
    }
    const { isKept } = await deliver(member, draft, input, { submit: false });
    // A form that was opened meanwhile needs the draft, to know which entry it stands for.
    if (!isKept && !openIds.has(id)) await entryDrafts.remove(id);
  }

  const latest = (draft: EntryDraft) => entryDrafts.find(draft.id) ?? draft;

  return {
    /** A draft that is not stored until something is typed into it. An entry has at most one. */
    begin(companyId: string, form: EntryForm, remote: EntryDraft['remote'] = null): EntryDraft {
      const begun =
        remote &&
        entryDrafts.getState().items.find((draft) => draft.companyId === companyId && draft.remote?.id === remote.id);
      return (
        begun ?? {
          id: context.createId(),
          companyId,
          form,
          startedAt: Date.now(),
          remote,
          obsoleteId: null,
          attempt: null,
          isSubmitUnconfirmed: false,
          isQueued: false,
          refusal: null,
        }
      );
    },

    /** Nothing is sent from under an open form. Returns the function that lets go. */
    hold(id: string): () => void {
      openIds.add(id);
      return () => void openIds.delete(id);
    },

    keep(draft: EntryDraft, form: EntryForm, change?: Pick<EntryDraft, 'isQueued'>): Promise<void> {
      const next = { ...latest(draft), ...change, form, refusal: null };
      return isEmptyForm(form) && !next.remote && !next.attempt ? entryDrafts.remove(draft.id) : entryDrafts.put(next);
    },

    send: (member: Membership, draft: EntryDraft, input: EntryInput, options: UploadOptions) =>
      shared(draft.id, () => {
        const { form } = latest(draft);
        return inOrder(async () => {
          const result = await deliver(member, { ...latest(draft), form }, input, options);
          if (!result.isKept) await entryDrafts.remove(draft.id).catch(ignore);
          return result;
        });
      }),

    /** Sends saved drafts up as drafts, and looks for what was never confirmed. It never submits or resends. */
    async catchUp(memberships: readonly Membership[]): Promise<void> {
      for (const { id, companyId } of entryDrafts.getState().items) {
        const member = memberships.find((candidate) => candidate.companyId === companyId);
        if (member) await inOrder(() => catchUpOn(member, id)).catch(ignore);
      }
    },
  };
}
