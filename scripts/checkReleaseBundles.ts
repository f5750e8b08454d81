/** Exports the production entry for iOS and Android, and checks what each bundle holds. */

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const REPOSITORY_ROOT = path.join(__dirname, '..');
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 6_000_000;
const DEVELOPMENT_MODULE = /^\/?(dev|e2e|tests|benchmarks)\//;

interface SourceMap {
  sources: string[];
}

function exportBundles(): void {
  const platformOptions = PLATFORMS.map((platform) => `--platform=${platform}`);
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--source-maps', ...platformOptions],
    {
      cwd: REPOSITORY_ROOT,
      env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function checkBundle(platform: string): void {
  const directory = path.join(REPOSITORY_ROOT, 'dist/_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  assert(fileName, `${directory} has no Hermes bytecode`);
  const bytecodePath = path.join(directory, fileName);

  const { sources }: SourceMap = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8'));
  assert(sources.includes('/app/App.tsx'), `The ${platform} source map does not list /app/App.tsx`);
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE.test(source));
  assert.deepEqual(developmentModules, [], `The ${platform} bundle holds development modules`);

  const { size } = statSync(bytecodePath);
  assert(size < MAX_BYTECODE_BYTES, `The ${platform} bytecode has ${size} bytes`);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, ${sources.length} modules`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);
