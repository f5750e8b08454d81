import { defineConfig } from '@playwright/test';

import { findChromium } from '@/scripts/findChromium';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../.local/test-results',
  // All tests share one server and its fakes.
  workers: 1,
  retries: 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // Without a GPU, the pulse of a skeleton keeps a core busy.
    contextOptions: { reducedMotion: 'reduce' },
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  projects: [
    { name: 'flows', testDir: './flows' },
    { name: 'screens-en', testDir: './screens', timeout: 300_000 },
    { name: 'screens-ko', testDir: './screens', timeout: 300_000, use: { locale: 'ko-KR' } },
  ],
});
