/** Builds the browser preview, and runs it with the real server on a throwaway database. */

import { execFile } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { createWriteStream, mkdirSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { findUsedPort, REPOSITORY_ROOT, startServerStack } from '@/dev/launcher/serverStack';
import { getPorts, type Ports } from '@/dev/ports';

const LOCAL_DIRECTORY = path.join(REPOSITORY_ROOT, '.local');
const BUILD_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/dist');
const SERVER_LOG = path.join(LOCAL_DIRECTORY, 'e2e-server.log');

async function findFreePorts(): Promise<Ports> {
  const ports = getPorts(randomInt(20_000, 30_000));
  return (await findUsedPort(ports)) ? findFreePorts() : ports;
}

async function buildPreview(): Promise<void> {
  const command = [require.resolve('expo/bin/cli'), 'export', '--platform=web', '--no-minify'];
  await promisify(execFile)(process.execPath, command, {
    cwd: path.join(REPOSITORY_ROOT, 'dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
}

export default async function startEnvironment(): Promise<() => Promise<void>> {
  const ports = await findFreePorts();
  process.env.E2E_PORT = String(ports.expo);
  mkdirSync(LOCAL_DIRECTORY, { recursive: true });
  const log = createWriteStream(SERVER_LOG);

  const [stack] = await Promise.all([
    startServerStack({
      ports,
      isTemporary: true,
      // Each test user sends its own forwarded address, and so has its own sign-in rate limit.
      environment: { CORS_ORIGINS: `http://127.0.0.1:${ports.expo}`, TRUSTED_PROXIES: '127.0.0.1' },
      onOutput: (line) => log.write(`${line}\n`),
    }),
    process.env.E2E_REUSE_BUILD ? undefined : buildPreview(),
  ]);
  if (!stack) throw new Error(`The server did not start; see ${SERVER_LOG}`);
  const previewServer = createServer(
    sirv(BUILD_DIRECTORY, {
      single: true,
      // sirv would label the catalog's .gz assets as encoded, and the browser would unpack them.
      setHeaders: (response) => response.setHeader('Content-Encoding', 'identity'),
    }),
  );
  previewServer.listen(ports.expo, '127.0.0.1');

  return async () => {
    previewServer.close();
    await stack.stop();
  };
}
