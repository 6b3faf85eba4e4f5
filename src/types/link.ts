import type { Language } from './locale';

/** What a client needs from the session that it serves. */
export type ServerLink = {
  address: string;
  language(): Language;
  /** Runs a call with a live access token. After a 401 it renews the token and runs the call once more. */
  withToken<Reply>(call: (accessToken: string) => Promise<Reply>): Promise<Reply>;
  /** Told after each request whether the server answered at all. */
  reportAnswered(answered: boolean): void;
};
