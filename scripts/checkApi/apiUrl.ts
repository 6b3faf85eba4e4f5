import { readServerAddress } from '../../src/domain/serverAddress';

const LOOPBACK_NAMES = ['localhost', '127.0.0.1', '[::1]'];

/** As the app reads an address, but plain HTTP may go to this computer. The text is not echoed: it could hold a password. */
export function readApiUrl(typed: string): string {
  const url = URL.canParse(typed) ? new URL(typed) : null;
  if (url?.protocol === 'http:' && LOOPBACK_NAMES.includes(url.hostname))
    return url.origin + url.pathname.replace(/\/+$/, '');

  const result = readServerAddress(typed);
  if ('address' in result) return result.address;
  throw new Error(
    result.problem === 'notHttps'
      ? "The server's address must use HTTPS, unless the server is on this computer."
      : "The server's address should look like https://erp.example.com/api.",
  );
}
