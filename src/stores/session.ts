import { createStore } from 'zustand/vanilla';
import { isSameJson } from '../lib/json';
import { createSessionStorage } from '../lib/sessionStorage';
import { createQueue, createSingleFlight, ignore } from '../lib/tasks';
import { createTokenKeeper, type Tokens } from '../lib/tokens';
import { createVault } from '../lib/vault';
import type { AppServices } from '../services/appServices';
import { Failure } from '../types/errors';
import type { ServerLink } from '../types/link';
import type { Language } from '../types/locale';
import type { Credentials, RefreshReply } from '../types/session';
import type { Profile } from '../types/stored';
import { createDesk, type Desk } from './desk';

export type SignedOutReason = 'expired' | 'noAccess' | null;

/** `companyId` is null until a user with several companies has chosen one. */
export type SignedIn = { phase: 'signedIn'; profile: Profile; companyId: string | null; desk: Desk };
export type SessionState = { phase: 'starting' } | { phase: 'signedOut'; reason: SignedOutReason } | SignedIn;

function pickCompany({ memberships }: Profile, wanted: string | null): string | null {
  const member = memberships.length === 1 ? memberships[0] : memberships.find(({ companyId }) => companyId === wanted);
  return member?.companyId ?? null;
}

export function createSession(services: AppServices, language: () => Language) {
  const vault = createVault(services.device);
  const storage = createSessionStorage(services.device, vault);
  const store = createStore<SessionState>(() => ({ phase: 'starting' }));
  // A sign-in waits until the session before it has been wiped.
  const inOrder = createQueue();
  const signingIn = createSingleFlight<undefined>();
  let stops = 0;
  let live: { desk: Desk; revoke(): Promise<void> } | null = null;

  const connectWith = (address: string, accessToken = '', reportAnswered: ServerLink['reportAnswered'] = ignore) =>
    services.connect({ address, language, reportAnswered, withToken: (call) => call(accessToken) });

  function end(reason: SignedOutReason, { erase = false } = {}): Promise<void> {
    const closing = live?.desk;
    live = null;
    store.setState({ phase: 'signedOut', reason }, true);
    const closed = closing?.close({ erase });
    return inOrder(async () => {
      await closed;
      await storage.wipe();
    });
  }

  async function open(first: Profile, tokens: Tokens): Promise<void> {
    const address = first.serverAddress;
    let profile = first;
    const isLive = () => live?.desk === desk;

    async function onRenewed({ memberships, features }: RefreshReply): Promise<void> {
      if (!isLive()) return;
      profile = { ...profile, memberships: memberships ?? profile.memberships, features: features ?? profile.features };
      if (profile.memberships.length === 0) return void end('noAccess');

      const state = store.getState();
      if (state.phase === 'signedIn' && !isSameJson(state.profile, profile)) {
        store.setState({ ...state, profile, companyId: pickCompany(profile, state.companyId) });
      }
      await storage.renew(keeper.refreshToken(), profile, desk.savedCopy);
    }

    const keeper = createTokenKeeper(tokens, {
      refresh: (token) => connectWith(address, '', desk.connection.report).refresh(token),
      onRenewed,
      onRefused: () => void (isLive() && end('expired')),
    });

    /** Once the session has ended nothing more is sent, and what comes back, a 401 included, is not acted on. */
    async function whileLive<Reply>(request: () => Promise<Reply>): Promise<Reply> {
      const check = () => (isLive() ? undefined : Promise.reject(new Failure('unreachable')));
      return check() ?? request().finally(check);
    }

    const withToken: ServerLink['withToken'] = (call) =>
      whileLive(() => keeper.withToken((token) => whileLive(() => call(token))));

    const desk: Desk = createDesk({ services, vault, link: { address, language, withToken }, profile: () => profile });
    live = {
      desk,
      revoke: () => keeper.withToken((token) => connectWith(address, token).signOut(keeper.refreshToken())),
    };

    const [lastCompanyId] = await Promise.all([storage.loadCompany(profile), desk.open()]);
    if (isLive())
      store.setState({ phase: 'signedIn', profile, companyId: pickCompany(profile, lastCompanyId), desk }, true);
  }

  async function signIn(serverAddress: string, credentials: Credentials): Promise<undefined> {
    const { user, memberships, features, ...tokens } = await connectWith(serverAddress).signIn(credentials);
    if (memberships.length === 0) return void store.setState({ phase: 'signedOut', reason: 'noAccess' }, true);

    const profile = { serverAddress, user, memberships, features: features ?? [] };
    await inOrder(async () => {
      await storage.begin(tokens.refreshToken, profile);
      await open(profile, tokens);
    });
  }

  return {
    ...store,

    /** Needs no network. A session with any other server is wiped. */
    async resume(serverAddress: Promise<string | null>): Promise<void> {
      const stopsBefore = stops;
      const [stored, address] = await Promise.all([storage.load(), serverAddress]);
      if (stops !== stopsBefore) return;
      await (stored?.profile.serverAddress === address ? open(stored.profile, stored) : end(null));
    },

    signIn: (serverAddress: string, credentials: Credentials) =>
      signingIn('', () => signIn(serverAddress, credentials)),

    switchCompany(companyId: string): void {
      const state = store.getState();
      if (state.phase !== 'signedIn' || state.companyId === companyId) return;
      state.desk.figures.clearForNewCompany();
      store.setState({ ...state, companyId });
      void storage.saveCompany(state.profile, companyId);
    },

    /** Back to Sign-in, keeping the company and the drafts. */
    askToSignIn: () => end(null),

    signOut(): Promise<void> {
      if (live?.desk.hasFeature('logout')) live.revoke().catch(ignore);
      return end(null, { erase: true });
    },

    /** Stops all work, and leaves what is stored as it is. */
    async stop(): Promise<void> {
      stops++;
      const closing = live?.desk;
      live = null;
      await closing?.close({ erase: false });
    },
  };
}
