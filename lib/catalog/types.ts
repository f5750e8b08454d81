/** The shapes of the bundled assets, which server/stallwatch/catalog/assets.py writes. */

import type { components } from '@/lib/api/schema';

export type CatalogItem = components['schemas']['CatalogItem'];
export type Drop = components['schemas']['CatalogDrop'];
export type ItemCategory = CatalogItem['category'];

/** What a list needs of an item. */
export type ItemSummary = Pick<
  CatalogItem,
  'id' | 'name' | 'type' | 'subtype' | 'category' | 'icon' | 'slots' | 'equipLocations'
> & { searchKey: string };

export type Monster = components['schemas']['CatalogMonster'] & {
  searchKey: string;
  aliasSearchKey: string;
};

export interface TreeSkill {
  id: number;
  name: string;
  description: string;
  icon: string;
  maxLevel: number;
  isQuest: boolean;
  /** The index in `SkillTree.tiers` of the first pool that can pay for the skill. */
  tier: number;
  prerequisites: { skillId: number; level: number }[];
}

/** A job with every skill that it can learn, inherited ones included. */
export interface SkillTree {
  id: string;
  name: string;
  /** One per pool of skill points, the first class first. */
  tiers: { name: string; maxJobLevel: number }[];
  skills: TreeSkill[];
}
