import type { TileTone } from '@/constants/theme';

/** Glyphs by job name. Each is listed in assets/game-icons/interface.txt. */
export const JOB_ICONS: Record<string, string> = {
  Swordsman: 'broadsword',
  Knight: 'mounted-knight',
  Crusader: 'templar-shield',
  Mage: 'wizard-staff',
  Wizard: 'pointy-hat',
  Sage: 'spell-book',
  Archer: 'pocket-bow',
  Hunter: 'eagle-head',
  Bard: 'lyre',
  Dancer: 'ballerina-shoes',
  Acolyte: 'holy-symbol',
  Priest: 'pope-crown',
  Monk: 'fist',
  Merchant: 'two-coins',
  Blacksmith: 'anvil-impact',
  Alchemist: 'bubbling-flask',
  Thief: 'plain-dagger',
  Assassin: 'hooded-assassin',
  Rogue: 'domino-mask',
};

export const DEFAULT_JOB_ICON = 'laurels';

/** Tile colors by first class. Its later classes share the color. */
export const FIRST_CLASS_TONES: Record<string, TileTone> = {
  Swordsman: 'weapon',
  Mage: 'costume',
  Archer: 'other',
  Acolyte: 'card',
  Merchant: 'usable',
  Thief: 'armor',
};
