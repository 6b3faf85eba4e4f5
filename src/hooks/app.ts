import { use, useSyncExternalStore } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { roleCan, type Ability } from '../config/roles';
import { useLook } from '../context/LookContext';
import { useRuntime } from '../context/RuntimeContext';
import { ScreenFocusContext } from '../context/ScreenContext';
import { useWorkspace, WorkspaceContext } from '../context/WorkspaceContext';
import { dayOf } from '../domain/days';
import { rangeOf, type PeriodChoice } from '../domain/periods';
import type { Wording } from '../i18n/translator';
import { ignore } from '../lib/tasks';
import type { Phrase } from '../stores/notices';
import type { Preferences } from '../types/stored';
import type { Day, OpenRange } from '../types/wire';

export const useWording = (): Wording => useLook();

export const useToday = (): Day => dayOf(useRuntime().device.now());

export const useCan = (ability: Ability): boolean => roleCan(useWorkspace().member.role, ability);

export const useIsOnline = (): boolean => useStore(useWorkspace().desk.connection).isOnline;

/** What a late reply has to say is never shown to the next user. */
export function useNotify(): (message: Phrase) => void {
  const { session, notices } = useRuntime();
  const desk = use(WorkspaceContext)?.desk;
  return (message) => {
    const current = session.getState();
    if (current.phase === 'signedIn' && current.desk === desk) notices.show(message);
  };
}

export function usePreferences(): [Preferences, (change: Partial<Preferences>) => void] {
  const { preferences } = useRuntime();
  return [useStore(preferences), preferences.update];
}

/** Gives a period's days as of the moment it is called, so that a screen left open overnight asks for the right ones. */
export function useRangeOf(): (choice: PeriodChoice) => OpenRange {
  const { device } = useRuntime();
  const { company } = useWorkspace();
  return (choice) => rangeOf(choice, dayOf(device.now()), company.fiscalYearStartMonth);
}

const neverChanges = () => ignore;

/** For stores that change at every keystroke of another screen. */
export function useStoreWhileShown<State>(store: StoreApi<State>): State {
  return useSyncExternalStore(use(ScreenFocusContext) ? store.subscribe : neverChanges, store.getState);
}
