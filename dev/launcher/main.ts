/** `npm run dev`: the server stack, then Expo on the development entry. */

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import {
  findUsedPort,
  REPOSITORY_ROOT,
  SetupError,
  startServerStack,
} from '@/dev/launcher/serverStack';
import { DEFAULT_EXPO_PORT, getPorts, type Ports } from '@/dev/ports';

function getNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((item) => item?.family === 'IPv4' && !item.internal)?.address ?? 'localhost'
  );
}

function printAddresses(ports: Ports): void {
  console.log(`
  Phone (Expo Go)   exp://${getNetworkAddress()}:${ports.expo}
  Browser preview   http://localhost:${ports.expo}
  API               http://localhost:${ports.api}
  Stall site fake   http://127.0.0.1:${ports.stallSite}
  Push relay fake   http://127.0.0.1:${ports.pushRelay}

  Sign-in codes are printed here; dev/README.md lists the test logins. Ctrl-C stops everything.
`);
}

async function runDevelopment(): Promise<number> {
  const ports = getPorts(Number(process.env.DEV_PORT ?? DEFAULT_EXPO_PORT));
  const usedPort = await findUsedPort(ports);
  if (usedPort) {
    throw new SetupError(
      `Port ${usedPort} is in use. Stop its program, or run \`DEV_PORT=${ports.expo + 100} npm run dev\`.`,
    );
  }

  const previewHosts = ['localhost', '127.0.0.1', getNetworkAddress()];
  const stack = await startServerStack({
    ports,
    isTemporary: false,
    environment: {
      CORS_ORIGINS: previewHosts.map((host) => `http://${host}:${ports.expo}`).join(),
    },
    onOutput: console.log,
  });
  if (!stack) return 1;
  printAddresses(ports);

  // NativeWind finds its config only when `dev/` is the working directory.
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', `--port=${ports.expo}`],
    {
      cwd: path.join(REPOSITORY_ROOT, 'dev'),
      stdio: 'inherit',
    },
  );
  const exitCode = await Promise.race([
    once(process, 'SIGINT').then(() => 0),
    once(process, 'SIGTERM').then(() => 0),
    once(expo, 'exit').then(([code]) => Number(code)),
    stack.exited.then(() => 1),
  ]);
  expo.kill();
  await stack.stop();
  return exitCode;
}

runDevelopment().then(process.exit, (error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
