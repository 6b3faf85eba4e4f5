import { useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { dayOf } from '../domain/days';
import { reverseLines } from '../domain/entries';
import { emptyForm, formOf } from '../domain/entryForm';
import { outdateEntryLists } from '../stores/entryCache';
import type { Decision, DecisionResult } from '../stores/entryDecisions';
import type { Entry, EntryDetail, EntryInput } from '../types/journal';
import type { EntryDraft } from '../types/stored';
import { useWording } from './app';
import { useAction } from './useAction';

/** The ways in which an entry's form begins. */
export function useBeginDraft() {
  const { desk, company } = useWorkspace();
  const { device } = useRuntime();
  const { t, format } = useWording();
  const today = () => dayOf(device.now());
  const from = (input: EntryInput, remote?: EntryDraft['remote']) =>
    desk.entryOutbox.begin(company.id, formOf(input, company, format.locale), remote);

  return {
    blank: () => desk.entryOutbox.begin(company.id, emptyForm(today())),
    edit: (entry: EntryDetail) =>
      from(entry, { id: entry.id, status: entry.status === 'rejected' ? 'rejected' : 'draft' }),
    duplicate: (entry: EntryDetail) => from({ ...entry, date: today() }),
    reverse({ number, memo, lines }: EntryDetail) {
      const original = [number, memo].filter(Boolean).join(': ');
      return from({ date: today(), memo: t('entryForm.reversalMemo', { original }), lines: reverseLines(lines) });
    },
  };
}

export type Verdict = { entry: Entry; decision: Decision };

export function useDecide(onResult: (result: DecisionResult, verdict: Verdict, isOnShow: boolean) => void) {
  const { desk, member } = useWorkspace();
  return useAction(async (verdict: Verdict, isOnShow) => {
    const result = await desk.decide(member, verdict.entry, verdict.decision);
    onResult(result, verdict, isOnShow());
  });
}

/** `notTried`: the connection had dropped by this entry's turn. */
export type BatchResult = {
  entry: Entry;
  outcome: DecisionResult['outcome'] | 'failed' | 'notTried';
  now?: Entry | null;
  error?: unknown;
};

/** One at a time, and one refusal does not stop the rest. Running it again takes up what did not go through. */
export function useApproveSeveral(entries: readonly Entry[]) {
  const { desk, member } = useWorkspace();
  const [results, setResults] = useState<BatchResult[]>([]);
  const settled = results.filter(({ outcome }) => outcome !== 'failed' && outcome !== 'notTried');

  async function approve(entry: Entry): Promise<BatchResult> {
    if (!desk.connection.getState().isOnline) return { entry, outcome: 'notTried' };
    return desk.decide(member, entry, { action: 'approve' }).then(
      ({ outcome, entry: now }) => ({ entry, outcome, now }),
      (error: unknown) => ({ entry, outcome: 'failed', error }),
    );
  }

  const { run, isRunning } = useAction(async () => {
    setResults(settled);
    for (const entry of entries.filter((candidate) => !settled.some((result) => result.entry === candidate))) {
      const result = await approve(entry);
      setResults((earlier) => [...earlier, result]);
    }
    outdateEntryLists(desk.figures, member);
  });

  return { run, isRunning, results, isComplete: settled.length === entries.length };
}
