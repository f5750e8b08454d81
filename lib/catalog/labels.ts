import { catalog } from '@/constants/locales/en/catalog';
import { getItemKind, type ClassifiableItem } from '@/lib/catalog/itemKinds';
import type { Monster } from '@/lib/catalog/types';
import { t } from '@/lib/i18n';
import { formatNumber } from '@/lib/numberFormat';
import { joinFacts } from '@/lib/text';

export const ELEMENTS = Object.keys(catalog.elements) as Monster['element'][];
export const RACES = Object.keys(catalog.races) as Monster['race'][];
export const SIZES = Object.keys(catalog.sizes) as Monster['size'][];

const HEAD_LOCATIONS = ['Head_Top', 'Head_Mid', 'Head_Low'] as const;
// Above this rate, "1 in 2" says less than the percentage does.
const MAX_RATE_WITH_ODDS = 10;

export function formatItemKind(item: ClassifiableItem): string {
  const kind = getItemKind(item);
  const label = t(`catalog.kinds.${kind}`);
  if (kind !== 'Headgear') return label;
  const locations = HEAD_LOCATIONS.filter((location) => item.equipLocations.includes(location));
  return `${label} · ${locations.map((name) => t(`catalog.headLocations.${name}`)).join(', ')}`;
}

export function formatElement({ element, elementLevel }: Monster): string {
  return `${t(`catalog.elements.${element}`)} ${elementLevel}`;
}

export function formatMonsterTraits(monster: Monster): string {
  const race = t(`catalog.races.${monster.race}`);
  return joinFacts([formatElement(monster), race, t(`catalog.sizes.${monster.size}`)]);
}

/** `rate` is a percentage with at most two decimals, all of which are shown. */
export function formatDropRate(rate: number): string {
  return `${formatNumber(rate)}%`;
}

export function formatDropOdds(rate: number): string | null {
  if (rate > MAX_RATE_WITH_ODDS) return null;
  return t('catalog.drops.odds', { total: formatNumber(Math.round(100 / rate)) });
}

function isNamedArea(areaCode: string): areaCode is keyof typeof catalog.areas {
  return Object.hasOwn(catalog.areas, areaCode);
}

function getAreaName(mapCode: string): string {
  const areaCode = mapCode.replace(/_?\d+$/, '');
  return isNamedArea(areaCode) ? t(`catalog.areas.${areaCode}`) : t('catalog.monster.otherMaps');
}

/** Groups codes such as "prt_fild08" under their area's name, in order of first appearance. */
export function groupMapsByArea(mapCodes: string[]): { areaName: string; codes: string[] }[] {
  return [...new Set(mapCodes.map(getAreaName))].map((areaName) => ({
    areaName,
    codes: mapCodes.filter((code) => getAreaName(code) === areaName),
  }));
}
