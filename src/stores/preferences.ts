import { createStore } from 'zustand/vanilla';
import { createQueue } from '../lib/tasks';
import { packStored, unpackStored } from '../lib/versioned';
import type { KeyValueStore } from '../types/device';
import type { Language, Locale } from '../types/locale';
import { PreferencesSchema, type Preferences } from '../types/stored';

const NAME = 'preferences';

const DEFAULTS: Preferences = {
  language: null,
  appearance: 'system',
  arabicDigits: 'arabic',
  appLock: false,
  serverAddress: null,
};

/** They belong to the phone, say nothing of any user, and are needed before the key is: so they are not encrypted. */
export function createPreferences(storage: KeyValueStore, onSaveFailed: () => void) {
  const store = createStore<Preferences>(() => DEFAULTS);
  const inOrder = createQueue();

  return {
    ...store,
    load: () =>
      storage
        .getItem(NAME)
        .then((text) => store.setState(text ? unpackStored(PreferencesSchema, text) : DEFAULTS))
        // The lock may have been on, and a failed read must not open it.
        .catch(() => store.setState({ appLock: true })),

    update(change: Partial<Preferences>): void {
      store.setState(change);
      inOrder(() => storage.setItem(NAME, packStored(store.getState()))).catch(onSaveFailed);
    },
  };
}

export function chooseLocale(
  { language, arabicDigits }: Preferences,
  userLanguage: Language | null,
  systemLanguage: Language,
): Locale {
  const chosen = language ?? userLanguage ?? 'system';
  if ((chosen === 'system' ? systemLanguage : chosen) === 'en') return 'en';
  return arabicDigits === 'arabic' ? 'ar' : 'ar-u-nu-latn';
}
