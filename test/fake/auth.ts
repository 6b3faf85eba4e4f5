import type { AuthApi } from '../../src/services/companySystem';
import { FEATURES } from '../../src/types/session';
import type { Handlers } from './exchange';
import { refuseUnless } from './refusal';
import { MESSAGES } from './wording';
import { booksOf, type StoredUser, type World } from './world';

type UserIdByToken = Map<string, string>;

const randomLetters = () => Math.random().toString(36).slice(2).padEnd(12, '0');

export function createAuth(world: World, rotatesRefreshTokens: boolean) {
  const accessTokens: UserIdByToken = new Map();
  const refreshTokens: UserIdByToken = new Map();

  function issue(tokens: UserIdByToken, kind: string, user: StoredUser): string {
    const token = `fake-${kind}-token-${randomLetters()}${randomLetters()}`;
    tokens.set(token, user.id);
    return token;
  }

  function holderOf(tokens: UserIdByToken, token = ''): StoredUser {
    const user = world.users.find(({ id }) => id === tokens.get(token));
    refuseUnless(user, 401, MESSAGES.sessionExpired);
    return user;
  }

  const grantTo = (user: StoredUser) => ({
    accessToken: issue(accessTokens, 'access', user),
    refreshToken: issue(refreshTokens, 'refresh', user),
    memberships: user.memberships.map((membership) => ({
      userId: user.id,
      ...membership,
      company: booksOf(world, membership.companyId).company,
    })),
    features: [...FEATURES],
  });

  const handlers: Handlers<AuthApi> = {
    signIn({ identifier, password }) {
      const typed = identifier.trim().toLowerCase();
      const user = world.users.find((known) =>
        [known.identifier, known.email].some((id) => id.toLowerCase() === typed),
      );
      refuseUnless(user && user.password === password, 401, MESSAGES.wrongCredentials);
      const { id, displayName, email, locale } = user;
      return { ...grantTo(user), user: { id, displayName, email, locale } };
    },
    refresh(refreshToken) {
      const user = holderOf(refreshTokens, refreshToken);
      if (!rotatesRefreshTokens) return { accessToken: issue(accessTokens, 'access', user) };
      refreshTokens.delete(refreshToken);
      return grantTo(user);
    },
    signOut(refreshToken) {
      refreshTokens.delete(refreshToken);
    },
  };

  return {
    handlers,
    identify: (accessToken?: string) => holderOf(accessTokens, accessToken),
    expireAccessTokens: () => accessTokens.clear(),
    revokeRefreshTokens: () => refreshTokens.clear(),
  };
}
