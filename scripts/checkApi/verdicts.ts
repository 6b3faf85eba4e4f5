import { ENDPOINTS, type EndpointName } from '../../src/services/endpoints';
import { Failure } from '../../src/types/errors';

export type Verdict = { outcome: 'fits' | 'fails' | 'skipped'; notes: string[] };
export type Verdicts = Map<EndpointName, Verdict>;

export const FITS: Verdict = { outcome: 'fits', notes: [] };
export const skipped = (reason: string): Verdict => ({ outcome: 'skipped', notes: [reason] });

/** Leaves out the server's own message, which could quote a figure. */
export function failed(error: unknown): Verdict {
  if (!(error instanceof Failure)) throw error;
  const { fields, status } = error.details;
  const noAnswer = error.kind === 'timeout' ? 'no answer in time' : 'no answer: check the address and its certificate';
  return { outcome: 'fails', notes: fields ?? [status ? `answered with status ${status}` : noAnswer] };
}

export function countOf(verdicts: Verdicts, outcome: Verdict['outcome']): number {
  return [...verdicts.values()].filter((verdict) => verdict.outcome === outcome).length;
}

export function formatVerdicts(verdicts: Verdicts): string {
  const lines = [...verdicts].flatMap(([name, { outcome, notes }]) => {
    const { method, path } = ENDPOINTS[name];
    const heading = `${(outcome === 'fails' ? 'FAILS' : outcome).padEnd(8)} ${method.padEnd(6)} ${path}`;
    if (outcome === 'skipped') return `${heading} (${notes.join()})`;
    return [heading, ...notes.map((note) => `${' '.repeat(18)}${note}`)];
  });
  const summary = `${countOf(verdicts, 'fits')} fit, ${countOf(verdicts, 'fails')} failed, ${countOf(verdicts, 'skipped')} skipped.`;
  return [...lines, '', summary].join('\n');
}
