/** Writes the SVG paths of the glyphs that the interface and the catalog use to paths.json. */

import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { icons } from '@iconify-json/game-icons';

const ICON_DIRECTORY = path.join(__dirname, '../assets/game-icons');
const CATALOG_ICON_LIST = path.join(__dirname, '../assets/data/icons.json');

function readIconNames(): string[] {
  const interfaceNames = readFileSync(path.join(ICON_DIRECTORY, 'interface.txt'), 'utf8');
  const catalogNames: string[] = existsSync(CATALOG_ICON_LIST)
    ? JSON.parse(readFileSync(CATALOG_ICON_LIST, 'utf8'))
    : [];
  return [...new Set([...interfaceNames.trim().split(/\s+/), ...catalogNames])].sort();
}

function getIconPath(name: string): string {
  const pathData = icons.icons[name]?.body.match(/(?<= d=")[^"]+/g);
  if (pathData?.length !== 1) throw new Error(`game-icons has no single-path icon "${name}"`);
  return pathData[0];
}

const paths = Object.fromEntries(readIconNames().map((name) => [name, getIconPath(name)]));
writeFileSync(path.join(ICON_DIRECTORY, 'paths.json'), `${JSON.stringify(paths, null, 1)}\n`);
