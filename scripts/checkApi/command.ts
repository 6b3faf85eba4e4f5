import { readApiUrl } from './apiUrl';
import { checkServer } from './checkServer';
import { countOf, formatVerdicts } from './verdicts';

const USAGE = 'Usage: SAFI_IDENTIFIER=name SAFI_PASSWORD=secret npm run check-api -- https://erp.example.com/api';

type Result = { output: string; exitCode: 0 | 1 | 2 };

const misuse = (problem: string): Result => ({ output: `${problem}\n${USAGE}`, exitCode: 2 });

export async function runCheckApi(args: string[], env: Partial<NodeJS.ProcessEnv>): Promise<Result> {
  const { SAFI_IDENTIFIER: identifier, SAFI_PASSWORD: password } = env;
  const [typed, ...extra] = args;
  if (!typed || extra.length > 0) return misuse("Give the server's address, and nothing else.");
  if (!identifier || !password) return misuse('Set SAFI_IDENTIFIER and SAFI_PASSWORD.');

  let address: string;
  try {
    address = readApiUrl(typed);
  } catch (error) {
    return misuse((error as Error).message);
  }

  const verdicts = await checkServer(address, { identifier, password });
  return { output: formatVerdicts(verdicts), exitCode: countOf(verdicts, 'fails') > 0 ? 1 : 0 };
}
