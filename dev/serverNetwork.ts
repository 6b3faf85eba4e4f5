import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

const PORTS_TRIED = 100;
const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|utun|tun|vEthernet)/;

function canListen(port: number, host?: string): Promise<boolean> {
  return new Promise((resolve) => {
    const probe = createServer().once('error', () => resolve(false));
    probe.listen({ port, host }, () => probe.close(() => resolve(true)));
  });
}

export async function firstFreePort(from: number, host: string): Promise<number> {
  for (let port = from; port < from + PORTS_TRIED; port++) {
    // Expo gives up on a port that is busy on any address, whichever one it is to listen on.
    if ((await canListen(port, host)) && (await canListen(port))) return port;
  }
  throw new Error(`No port from ${from} to ${from + PORTS_TRIED - 1} is free.`);
}

export function findLanAddress(interfaces = networkInterfaces()): string {
  const found = Object.entries(interfaces)
    .flatMap(([name, addresses = []]) => (VIRTUAL_INTERFACE.test(name) ? [] : addresses))
    .find(({ family, internal, address }) => family === 'IPv4' && !internal && !address.startsWith('169.254.'));
  if (!found) throw new Error('--lan needs this computer to be on a local network.');
  return found.address;
}
