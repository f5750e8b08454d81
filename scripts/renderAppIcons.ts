/** Renders the app icon, Android's adaptive icon and the splash image from assets/icon.svg. */

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '@/scripts/findChromium';

const ASSET_DIRECTORY = path.join(__dirname, '../assets');

const STYLES_BY_FILE = {
  'icon.png': '',
  // Android crops the outer third of an adaptive icon.
  'adaptive-icon.png': '#background { display: none } svg { scale: 0.68 }',
  'splash-icon.png': 'svg { border-radius: 50% }',
};

async function renderAppIcons(): Promise<void> {
  const svg = readFileSync(path.join(ASSET_DIRECTORY, 'icon.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const [fileName, style] of Object.entries(STYLES_BY_FILE)) {
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block } ${style}</style>${svg}`,
    );
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void renderAppIcons();
