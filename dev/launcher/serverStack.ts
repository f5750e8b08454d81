/** Starts and stops `server/dev/stack.py`: the API, the worker and the fakes. */

import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';

import type { Ports } from '@/dev/ports';

export const REPOSITORY_ROOT = path.join(__dirname, '../..');

const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'server');
const PYTHON = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const READY_LINE = 'The server is ready.';

/** A problem of the developer's machine. The message says what to do about it. */
export class SetupError extends Error {}

export interface ServerStack {
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

interface StackOptions {
  ports: Ports;
  isTemporary: boolean;
  environment: Record<string, string>;
  onOutput: (line: string) => void;
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer().once('error', () => resolve(false));
    server.listen(port, '127.0.0.1', () => server.close(() => resolve(true)));
  });
}

export async function findUsedPort(ports: Ports): Promise<number | undefined> {
  for (const port of Object.values(ports)) {
    if (!(await isPortFree(port))) return port;
  }
  return undefined;
}

function checkServerPackages(): void {
  const { status } = spawnSync(PYTHON, ['-c', 'import aiosmtpd, fastapi, stallwatch']);
  if (status !== 0) {
    throw new SetupError('Server packages are missing. Run `poetry -C "$PWD/server" install`.');
  }
}

/** Resolves when the stack is ready, or to null if it exited first and printed why. */
export async function startServerStack(options: StackOptions): Promise<ServerStack | null> {
  checkServerPackages();
  const stackArguments = ['-m', 'dev.stack', `--ports=${JSON.stringify(options.ports)}`];
  const child = spawn(
    PYTHON,
    options.isTemporary ? [...stackArguments, '--temporary'] : stackArguments,
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...options.environment },
      // Its own process group: Ctrl-C reaches only this process, which then stops it in order.
      detached: true,
    },
  );
  const exited = once(child, 'close');
  const stack: ServerStack = {
    exited,
    async stop() {
      child.stdin.end();
      await exited;
    },
  };

  createInterface(child.stderr).on('line', options.onOutput);
  return new Promise((resolve) => {
    createInterface(child.stdout).on('line', (line) =>
      line === READY_LINE ? resolve(stack) : options.onOutput(line),
    );
    void exited.then(() => resolve(null));
  });
}
