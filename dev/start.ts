import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname } from 'node:path';
import { dayOf } from '../src/domain/days';
import { createFakeSystem } from '../test/fake/fakeSystem';
import { LOOPBACK, type Address, type RunningServer } from '../test/fake/httpHost';
import { serveFake } from '../test/fake/httpServer';
import { loadBook } from './books/load';
import { nowOn } from './demo/clock';
import { DEMO_LOGINS, DEMO_PASSWORD } from './demo/logins';
import { createDemoWorld } from './demo/world';
import { findLanAddress, firstFreePort } from './serverNetwork';
import { readDevOptions, USAGE, type DevOptions } from './serverOptions';
import { serveProxy } from './serverProxy';

const USUAL_APP_PORT = 8081;
const USUAL_API_PORT = 8787;

function serveApi({ upstream, book, today }: DevOptions, address: Address): Promise<RunningServer> {
  if (upstream) return serveProxy(upstream, address);
  const now = () => (today ? nowOn(today) : new Date());
  const world = book ? loadBook(book, dayOf(now())) : createDemoWorld(dayOf(now()));
  return serveFake(createFakeSystem(world, { now }), address);
}

/** Resolves with the exit code, once Expo has stopped by itself or has been told to. */
async function runExpo({ lan, today = '' }: DevOptions, port: number, apiUrl: string): Promise<number> {
  const args = ['start', 'dev', '--web', lan ? '--lan' : '--localhost', '--port', String(port)];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: dirname(__dirname),
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Otherwise Expo writes a tsconfig.json of its own into dev/.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Otherwise Expo downloads a DevTools shell and advertises itself on the network.
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_DEV_API_URL: apiUrl,
      EXPO_PUBLIC_DEV_TODAY: today,
    },
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
  await once(expo, 'exit');
  return expo.killed ? 0 : (expo.exitCode ?? 1);
}

async function main(): Promise<void> {
  const options = readDevOptions(process.argv.slice(2), process.env);
  if (options.help) return console.log(USAGE);

  const host = options.lan ? findLanAddress() : LOOPBACK;
  const api = await serveApi(options, { host, port: await firstFreePort(USUAL_API_PORT, host) });
  try {
    const port = await firstFreePort(USUAL_APP_PORT, host);
    const lines = [
      `Safi     http://localhost:${port}`,
      options.lan && `Phone    exp://${host}:${port}`,
      `Server   ${api.apiUrl} (${options.upstream ? `a proxy to ${options.upstream}` : 'demo data, kept in memory'})`,
      !options.upstream && `Logins   ${DEMO_LOGINS.map(({ identifier }) => identifier).join(', ')}`,
      !options.upstream && `Password ${DEMO_PASSWORD}`,
    ];
    console.log(`\n${lines.filter(Boolean).join('\n')}\n\nCtrl-C stops the app and the server.\n`);
    process.exitCode = await runExpo(options, port, api.apiUrl);
  } finally {
    await api.close();
  }
}

main().catch((error: unknown) => {
  console.error(`${error instanceof Error ? error.message : String(error)}\n\n${USAGE}`);
  process.exitCode = 1;
});
