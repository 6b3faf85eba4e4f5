import type { TFunction } from 'i18next';
import { createStore } from 'zustand/vanilla';

/** Worded when it is drawn, so that it follows a change of language. */
export type Phrase = (t: TFunction) => string;

export type Notice = { message: Phrase; expiresAt: number };

const SHOWN_FOR_MS = 4000;

export function createNotices() {
  const store = createStore<{ notice: Notice | null }>(() => ({ notice: null }));
  return {
    ...store,
    show: (message: Phrase) => store.setState({ notice: { message, expiresAt: Date.now() + SHOWN_FOR_MS } }),
    dismiss: () => store.setState({ notice: null }),
  };
}
