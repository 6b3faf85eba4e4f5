import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { readApiUrl } from '../scripts/checkApi/apiUrl';
import type { Day } from '../src/types/wire';
import { isRealDay } from '../test/fake/refusal';

export const USAGE = `Usage: npm run dev -- [options]

  --book FILE   Use a book, or a chart of accounts, in place of the Saudi demo company.
  --today DAY   Run the app and the demo server on that day, such as 2027-01-07.
  --lan         Open both to phones on the local network.
  --help        Show this.

With EXPO_PUBLIC_API_URL set, the app talks to that server through a local proxy instead.`;

export type DevOptions = { help: boolean; lan: boolean; book?: string; today?: Day; upstream?: string };

/** Throws with a sentence for the developer. */
export function readDevOptions(args: string[], env: Partial<NodeJS.ProcessEnv>): DevOptions {
  const {
    help = false,
    lan = false,
    book,
    today,
  } = parseArgs({
    args,
    options: {
      book: { type: 'string' },
      today: { type: 'string' },
      lan: { type: 'boolean' },
      help: { type: 'boolean' },
    },
  }).values;
  const upstream = env.EXPO_PUBLIC_API_URL ? readApiUrl(env.EXPO_PUBLIC_API_URL) : undefined;

  if (today !== undefined && !isRealDay(today))
    throw new Error(`--today needs a day such as 2027-01-07, not "${today}".`);
  if (book === '') throw new Error('--book needs a file.');
  if (upstream && (book || today))
    throw new Error('--book and --today are for the demo server. Unset EXPO_PUBLIC_API_URL.');

  // npm runs scripts in the project's root. INIT_CWD is where the command was typed.
  return { help, lan, today, upstream, book: book && resolve(env.INIT_CWD ?? '', book) };
}
