import { useEffect, useEffectEvent, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';
import { useWorkspace } from '../../context/WorkspaceContext';
import { checkForm, isUnconfirmed, type FormRules } from '../../domain/entryForm';
import { useNotify } from '../../hooks/app';
import { useAction } from '../../hooks/useAction';
import { isSameJson } from '../../lib/json';
import { ignore } from '../../lib/tasks';
import type { SendResult } from '../../stores/entryOutbox';
import type { UploadOptions } from '../../stores/entryUpload';
import type { Phrase } from '../../stores/notices';
import { gotNoAnswer } from '../../types/errors';
import type { Entry } from '../../types/journal';
import type { EntryDraft, EntryForm } from '../../types/stored';
import { describeObstacle } from './problems';

function phraseFor({ outcome, entry, isKept }: SendResult): Phrase {
  if (!entry) return (t) => t('entryForm.sent.gone');
  if (outcome === 'saved') return (t) => t('entryForm.sent.saved');
  if (outcome === 'submitted')
    return (t) => t(entry.status === 'pending' ? 'entryForm.sent.pending' : 'entryForm.sent.approved');
  return (t) => t(isKept ? 'entryForm.sent.earlierWithoutChanges' : 'entryForm.sent.earlier');
}

/** The form of one draft. It is kept on the phone at every keystroke, and sent when the user says so. */
export function useEntryEditor(
  draft: EntryDraft,
  rules: FormRules,
  onDone: (entry?: Entry, mustShow?: boolean) => void,
) {
  const {
    desk: { entryDrafts, entryOutbox, connection },
    member,
  } = useWorkspace();
  const notify = useNotify();
  const form = useForm<EntryForm>({ defaultValues: (entryDrafts.find(draft.id) ?? draft).form });
  const { getValues, subscribe } = form;
  // Once the draft is sent or discarded, a stray change must not bring it back as a second entry.
  const isFinished = useRef(false);

  // The form library changes its own values in place.
  function readForm(): EntryForm {
    const { date, memo, lines } = getValues();
    return {
      date,
      memo,
      lines: lines.map(({ accountId, description, debit, credit }) => ({ accountId, description, debit, credit })),
    };
  }

  const keepTyped = useEffectEvent(() => {
    const typed = readForm();
    const isChanged = !isSameJson(typed, (entryDrafts.find(draft.id) ?? draft).form);
    if (isChanged && !isFinished.current) entryOutbox.keep(draft, typed).catch(ignore);
  });

  const sayIfKept = useEffectEvent(() => {
    const isSafe = !entryDrafts.getState().unsavedIds.includes(draft.id);
    if (!isFinished.current && entryDrafts.find(draft.id))
      notify((t) => t(isSafe ? 'drafts.kept' : 'failures.storage'));
  });

  useEffect(() => {
    const release = entryOutbox.hold(draft.id);
    const stop = subscribe({ formState: { values: true }, callback: () => keepTyped() });
    return () => {
      stop();
      release();
      sayIfKept();
    };
  }, [entryOutbox, subscribe, draft.id]);

  function finish(phrase: Phrase, entry?: Entry, mustShow?: boolean): void {
    isFinished.current = true;
    notify(phrase);
    onDone(entry, mustShow);
  }

  const sending = useAction(async (options: UploadOptions) => {
    if (isFinished.current) return;
    const typed = readForm();
    const { input, obstacle } = checkForm(typed, rules);
    if (options.submit && obstacle) return notify((t) => describeObstacle(obstacle, t));

    await entryOutbox.keep(draft, typed, { isQueued: !options.submit });
    const kept = entryDrafts.find(draft.id);
    if (!kept) return finish((t) => t('drafts.nothingToSave'));
    // A lost reply also counts as offline, and its Retry must still go and look.
    const waitsForConnection = !options.submit && !connection.getState().isOnline && !isUnconfirmed(kept);
    if (!input || waitsForConnection) return finish((t) => t('drafts.kept'));

    try {
      const result = await entryOutbox.send(member, draft, input, options);
      if (result.entry) finish(phraseFor(result), result.entry, result.outcome === 'movedOn');
      else notify(phraseFor(result));
    } catch (error) {
      if (options.submit || !gotNoAnswer(error)) throw error;
      finish((t) => t('drafts.kept'));
    }
  });

  const stored = (items: EntryDraft[]) => items.filter(({ id }) => id === draft.id);

  return {
    form,
    sending,
    isStored: useStore(entryDrafts, ({ items }) => stored(items).length > 0),
    isUnsaved: useStore(entryDrafts, ({ unsavedIds }) => unsavedIds.includes(draft.id)),
    isUnconfirmed: useStore(entryDrafts, ({ items }) => stored(items).some(isUnconfirmed)),

    /** In a form that was opened again, it submits only where a submit is known to have been sent. */
    retry: (mayResend: boolean) =>
      sending.run({
        submit: sending.input?.submit ?? entryDrafts.find(draft.id)?.isSubmitUnconfirmed ?? false,
        mayResend,
      }),

    discard(): void {
      entryDrafts.remove(draft.id).catch(ignore);
      finish((t) => t('drafts.discarded'));
    },
  };
}
