import { ItemTile } from '@/components/ui/ItemTile';
import type { TileTone } from '@/constants/theme';
import type { Monster } from '@/lib/catalog/types';

// The tile colors nearest to each element's own.
const TONES: Record<Monster['element'], TileTone> = {
  Neutral: 'armor',
  Water: 'weapon',
  Earth: 'usable',
  Fire: 'card',
  Wind: 'other',
  Poison: 'costume',
  Holy: 'usable',
  Dark: 'costume',
  Ghost: 'armor',
  Undead: 'armor',
};

export function MonsterTile({ monster, size }: { monster: Monster; size?: number }) {
  return <ItemTile icon={monster.icon} category={TONES[monster.element]} size={size} />;
}
