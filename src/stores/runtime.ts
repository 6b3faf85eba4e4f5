import { languageOf } from '../i18n/format';
import type { AppServices } from '../services/appServices';
import type { Locale } from '../types/locale';
import { createAppLock, type Presence } from './appLock';
import { createNotices } from './notices';
import { chooseLocale, createPreferences } from './preferences';
import { createSession } from './session';

export type Runtime = ReturnType<typeof createRuntime>;

/** The app without its screens: one run of it, from launch to kill. */
export function createRuntime(services: AppServices) {
  const { device } = services;
  const notices = createNotices();
  const preferences = createPreferences(device.storage, () => notices.show((t) => t('failures.storage')));
  const session = createSession(services, () => languageOf(locale()));
  const appLock = createAppLock(device.now);
  let wasInBackground = false;
  let systemLanguage = device.systemLanguage();

  function locale(): Locale {
    const state = session.getState();
    return chooseLocale(
      preferences.getState(),
      state.phase === 'signedIn' ? state.profile.user.locale : null,
      systemLanguage,
    );
  }

  const serverAddress = () => services.serverAddress ?? preferences.getState().serverAddress;

  /** The phone's own language can change while the app is away, so its return counts too. */
  function watchLocale(listener: () => void): () => void {
    const stops = [preferences, session, appLock].map((store) => store.subscribe(listener));
    return () => stops.forEach((stop) => stop());
  }

  // The server words activity and insights in the language that it was asked in.
  preferences.subscribe(({ language }, previous) => {
    const state = session.getState();
    if (language === previous.language || state.phase !== 'signedIn' || !state.companyId) return;
    state.desk.figures.outdate(
      { userId: state.profile.user.id, companyId: state.companyId },
      'dashboard',
      'statistics',
    );
  });

  session.subscribe((state, previous) => {
    if (state.phase === 'signedOut') notices.dismiss();
    if (state.phase === 'signedIn' && previous.phase === 'signedOut') appLock.pass();
  });

  return {
    services,
    device,
    notices,
    preferences,
    session,
    appLock,
    locale,
    watchLocale,
    serverAddress,
    start: () => session.resume(preferences.load().then(serverAddress)),

    notePresence(presence: Presence): void {
      systemLanguage = device.systemLanguage();
      appLock.notePresence(presence);
      const state = session.getState();
      const desk = state.phase === 'signedIn' ? state.desk : null;
      // The user may have been away to free some space, or be about to close the app.
      desk?.retryUnsaved();
      if (presence === 'background') void desk?.figures.saveNow();
      if (presence === 'active' && wasInBackground) {
        desk?.connection.probeNow();
        void desk?.catchUp();
      }
      if (presence !== 'inactive') wasInBackground = presence === 'background';
    },
  };
}
