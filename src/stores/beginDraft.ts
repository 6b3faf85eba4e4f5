import { isSameContent } from '../domain/entries';
import { checkForm } from '../domain/entryForm';
import { ignore } from '../lib/tasks';
import type { EntryDraft, EntryForm } from '../types/stored';
import type { WriteContext } from './writeContext';

/** The draft that already stands for the server's entry `id`, which holds `form`. */
function findDraftOf(context: WriteContext, companyId: string, form: EntryForm, id: string): EntryDraft | undefined {
  const drafts = context.entryDrafts.getState().items.filter((draft) => draft.companyId === companyId);
  const currency = context.memberOf(companyId)?.company;
  const input = currency && checkForm(form, { currency }).input;
  return (
    drafts.find(({ remote, obsoleteId }) => remote?.id === id || obsoleteId === id) ??
    // The journal can list an entry before the draft whose reply was lost has found it.
    drafts.find(
      ({ attempt }) => attempt && input && !attempt.knownIds.includes(id) && isSameContent(attempt.input, input),
    )
  );
}

/** A draft that is not stored until something is typed into it. An entry has at most one. */
export function beginDraft(
  context: WriteContext,
  companyId: string,
  form: EntryForm,
  remote: EntryDraft['remote'],
): EntryDraft {
  const begun = remote && findDraftOf(context, companyId, form, remote.id);
  if (remote?.status === 'rejected' && begun?.remote?.id === remote.id && begun.remote.status === 'draft') {
    // The user has seen the rejection, so the form that was submitted is now a correction.
    const correction = { ...begun, remote, isSubmitUnconfirmed: false, isQueued: false };
    context.entryDrafts.put(correction).catch(ignore);
    return correction;
  }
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
}
