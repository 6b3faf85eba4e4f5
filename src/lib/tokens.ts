import { Failure, isFailure, wasTurnedAway } from '../types/errors';
import type { RefreshReply } from '../types/session';
import { createSingleFlight } from './tasks';

export type Tokens = { refreshToken: string; accessToken?: string };

type Handlers = {
  refresh(refreshToken: string): Promise<RefreshReply>;
  onRenewed(reply: RefreshReply): Promise<void>;
  onRefused(): void;
};

/** Holds one sign-in's tokens. The access token lives here and nowhere else. */
export function createTokenKeeper({ accessToken, refreshToken }: Tokens, handlers: Handlers) {
  const shared = createSingleFlight<string>();

  async function renew(): Promise<string> {
    try {
      const reply = await handlers.refresh(refreshToken);
      refreshToken = reply.refreshToken ?? refreshToken;
      await handlers.onRenewed(reply);
      accessToken = reply.accessToken;
      return accessToken;
    } catch (error) {
      // No answer, a 5xx or a busy server says nothing about the token.
      if (!wasTurnedAway(error) || isFailure(error, 'busy')) throw error;
      handlers.onRefused();
      throw new Failure('unauthorized', { status: 401 });
    }
  }

  const liveToken = async () => accessToken ?? shared('refresh', renew);

  return {
    refreshToken: () => refreshToken,

    async withToken<Reply>(call: (accessToken: string) => Promise<Reply>): Promise<Reply> {
      const token = await liveToken();
      try {
        return await call(token);
      } catch (error) {
        if (!isFailure(error, 'unauthorized')) throw error;
        // A late 401 for a token that was already replaced needs no second refresh.
        if (accessToken === token) accessToken = undefined;
        return call(await liveToken());
      }
    },
  };
}
