import { cleanTyped } from './digits';

export type AddressProblem = 'empty' | 'notHttps' | 'invalid';

const LABEL = '[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?';
const ADDRESS = new RegExp(`^(${LABEL}(?:\\.${LABEL})*)\\.?(?::(\\d{1,5}))?(/[\\w.~%/-]*)?(?:[?#].*)?$`, 'i');

/** Reads an address as people type it. The same server always comes out as the same text. */
export function readServerAddress(typed: string): { address: string } | { problem: AddressProblem } {
  const text = cleanTyped(typed)
    .replace(/\s+/g, ' ')
    // Phone keyboards put a space after a full stop.
    .replace(/ ?([.:/]) ?/g, '$1');
  if (text === '') return { problem: 'empty' };

  const scheme = /^([a-z]+)(?::\/+)|^(https?)(?:\/\/|:)/i.exec(text);
  if (scheme && (scheme[1] ?? scheme[2])?.toLowerCase() !== 'https') return { problem: 'notHttps' };

  const [, host, port = '443', path = ''] = ADDRESS.exec(text.slice(scheme?.[0].length)) ?? [];
  const portNumber = Number(port);
  if (!host || portNumber < 1 || portNumber > 65535) return { problem: 'invalid' };
  const origin = `https://${host.toLowerCase()}${portNumber === 443 ? '' : `:${portNumber}`}`;
  return { address: [origin, ...path.split('/').filter(Boolean)].join('/') };
}

export const hostOf = (address: string): string => address.split('/')[2] ?? address;
