import { isSameContent } from '../domain/entries';
import { checkForm, isEmptyForm } from '../domain/entryForm';
import { isSameJson } from '../lib/json';
import { createQueue, createSingleFlight, ignore } from '../lib/tasks';
import { Failure, isFailure, wasTurnedAway } from '../types/errors';
import type { EntryInput } from '../types/journal';
import type { Membership } from '../types/session';
import type { EntryDraft, EntryForm } from '../types/stored';
import { beginDraft } from './beginDraft';
import { outdateEntryLists, publishEntry } from './entryCache';
import { createEntryUpload, type UploadOptions, type UploadResult } from './entryUpload';
import type { WriteContext } from './writeContext';

export type SendResult = UploadResult & {
  /** The form holds something that the server's entry does not, so it stays on the phone. */
  isKept: boolean;
};

/** Sending the same again would get the same answer. */
const isRefusal = (error: unknown): error is Failure =>
  wasTurnedAway(error) && !isFailure(error, 'busy', 'unauthorized');

/** Keeps entry forms on the phone as they are typed, and sends each at most once. */
export function createEntryOutbox(context: WriteContext) {
  const { entryDrafts, figures } = context;
  // One at a time, so that twins are never mistaken for each other.
  const inOrder = createQueue();
  const shared = createSingleFlight<SendResult>();
  const openIds = new Set<string>();
  const passedOverIds = new Set<string>();
  // A form may outlive its draft. What is typed into it then is an edit of that entry, not a second one.
  const delivered = new Map<string, EntryDraft>();

  function takeDelivered(id: string): EntryDraft | undefined {
    const draft = delivered.get(id);
    delivered.delete(id);
    return draft;
  }

  async function deliver(
    member: Membership,
    draft: EntryDraft,
    input: EntryInput,
    options: UploadOptions,
  ): Promise<SendResult> {
    const upload = createEntryUpload(context, member, draft);
    const isAsSent = () => isSameJson(entryDrafts.find(draft.id)?.form, draft.form);
    // The server's answer says nothing about what was typed and saved since.
    const noteAnswer = async (refusal: string | null) =>
      isAsSent() && upload.note({ isQueued: false, refusal }).catch(ignore);

    try {
      const result = await upload.run(input, options);
      if (result.entry) publishEntry(figures, member, result.entry.id, result.entry);
      await noteAnswer(null);
      const stored = entryDrafts.find(draft.id);
      const isKept = !isAsSent() || !result.entry || !isSameContent(result.entry, input);
      if (stored && !isKept) {
        delivered.set(draft.id, stored);
        await entryDrafts.remove(draft.id).catch(ignore);
      }
      return { ...result, isKept };
    } catch (error) {
      if (isRefusal(error)) await noteAnswer(error.details.serverMessage ?? '');
      throw error;
    } finally {
      outdateEntryLists(figures, member);
    }
  }

  const catchUpOn = (id: string) =>
    inOrder(async () => {
      const draft = entryDrafts.find(id);
      const member = draft && context.memberOf(draft.companyId);
      if (!draft || !member) return;
      if (openIds.has(id)) return void passedOverIds.add(id);

      const { input } = checkForm(draft.form, { currency: member.company });
      if (input && draft.isQueued) await deliver(member, draft, input, { submit: false });
      else await createEntryUpload(context, member, draft).settleAttempt();
    }).catch(ignore);

  return {
    begin: (companyId: string, form: EntryForm, remote: EntryDraft['remote'] = null): EntryDraft =>
      beginDraft(context, companyId, form, remote),

    /** Nothing is sent from under an open form. Returns the function that lets go. */
    hold(id: string): () => void {
      openIds.add(id);
      return () => {
        openIds.delete(id);
        if (passedOverIds.delete(id)) void catchUpOn(id);
      };
    },

    keep(draft: EntryDraft, form: EntryForm, change?: Pick<EntryDraft, 'isQueued'>): Promise<void> {
      const latest = entryDrafts.find(draft.id) ?? takeDelivered(draft.id) ?? draft;
      const next = { ...latest, ...change, form, refusal: null };
      return isEmptyForm(form) && !next.remote && !next.attempt ? entryDrafts.remove(draft.id) : entryDrafts.put(next);
    },

    /** `input` is what was last kept of the draft. */
    send: (member: Membership, { id }: EntryDraft, input: EntryInput, options: UploadOptions) =>
      shared(JSON.stringify([id, input, options]), () => {
        const form = (entryDrafts.find(id) ?? delivered.get(id))?.form;
        return inOrder(async () => {
          const earlier = takeDelivered(id);
          if (earlier) await entryDrafts.put(earlier);
          const draft = entryDrafts.find(id);
          if (!draft || !form) throw new Failure('gone');
          return deliver(member, { ...draft, form }, input, options);
        });
      }),

    /** Sends saved drafts up as drafts, and looks for what was never confirmed. It never submits or resends. */
    async catchUp(): Promise<void> {
      for (const { id } of entryDrafts.getState().items) await catchUpOn(id);
    },
  };
}
