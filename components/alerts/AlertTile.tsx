import { ItemTile } from '@/components/ui/ItemTile';
import type { TileTone } from '@/constants/theme';
import type { AlertEvent } from '@/lib/alerts/types';

export const TILES_BY_KIND: Record<AlertEvent['kind'], { icon: string; category: TileTone }> = {
  listing: { icon: 'shop', category: 'weapon' },
  outfit: { icon: 'pointy-hat', category: 'costume' },
  party: { icon: 'three-friends', category: 'usable' },
  megaphone: { icon: 'megaphone', category: 'other' },
  comment: { icon: 'chat-bubble', category: 'weapon' },
  join_request: { icon: 'shaking-hands', category: 'usable' },
  join_answer: { icon: 'shaking-hands', category: 'usable' },
};

interface AlertTileProps extends Pick<AlertEvent, 'kind' | 'icon' | 'category'> {
  size?: number;
}

/** The item's tile when the rule or event names an item, or else the tile of its kind. */
export function AlertTile({ kind, icon, category, size }: AlertTileProps) {
  return (
    <ItemTile {...(icon && category ? { icon, category } : TILES_BY_KIND[kind])} size={size} />
  );
}
