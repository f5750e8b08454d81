import { catalog } from '@/constants/locales/en/catalog';
import type { CatalogItem } from '@/lib/catalog/types';

/** The finest grouping of items: a weapon's subtype, where armor or a card goes, or the type. */
export type ItemKind = keyof typeof catalog.kinds;

export type ClassifiableItem = Pick<CatalogItem, 'type' | 'subtype' | 'equipLocations'>;

/** In display order. */
export const ITEM_KINDS = Object.keys(catalog.kinds) as ItemKind[];

const KINDS_BY_LOCATION: Record<string, { armor: ItemKind; card: ItemKind }> = {
  Right_Hand: { armor: 'Armor', card: 'WeaponCard' },
  Head_Top: { armor: 'Headgear', card: 'HeadgearCard' },
  Head_Mid: { armor: 'Headgear', card: 'HeadgearCard' },
  Head_Low: { armor: 'Headgear', card: 'HeadgearCard' },
  Armor: { armor: 'BodyArmor', card: 'BodyArmorCard' },
  Left_Hand: { armor: 'Shield', card: 'ShieldCard' },
  Garment: { armor: 'Garment', card: 'GarmentCard' },
  Shoes: { armor: 'Footwear', card: 'FootwearCard' },
  Both_Accessory: { armor: 'Accessory', card: 'AccessoryCard' },
};

function isItemKind(value: string | null): value is ItemKind {
  return value !== null && value in catalog.kinds;
}

export function getItemKind({ type, subtype, equipLocations }: ClassifiableItem): ItemKind {
  const locationKinds = KINDS_BY_LOCATION[equipLocations[0] ?? ''];
  switch (type) {
    case 'Weapon':
      return isItemKind(subtype) ? subtype : type;
    case 'Armor':
      return locationKinds?.armor ?? type;
    case 'Card':
      return subtype === 'Enchant' ? subtype : (locationKinds?.card ?? type);
    case 'Delayconsume':
      return 'Usable';
    default:
      return type;
  }
}
