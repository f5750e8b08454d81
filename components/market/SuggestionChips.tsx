import { Chip, ChipRow } from '@/components/ui/Chip';
import { ItemTile } from '@/components/ui/ItemTile';
import { useItemSuggestions } from '@/hooks/useItemSuggestions';
import type { GameServer } from '@/lib/gameServer';
import { normalizeText } from '@/lib/text';

interface SuggestionChipsProps {
  server: GameServer;
  text: string;
  onSelect: (name: string) => void;
}

/** Item names that complete `text`. */
export function SuggestionChips({ server, text, onSelect }: SuggestionChipsProps) {
  const items = useItemSuggestions({ server, text });
  const completions = items.filter(
    ({ name }, index) =>
      normalizeText(name) !== normalizeText(text) &&
      items.findIndex((other) => other.name === name) === index,
  );
  if (completions.length === 0) return null;
  return (
    <ChipRow>
      {completions.map(({ name, icon, category }) => (
        <Chip
          key={name}
          label={name}
          leading={<ItemTile icon={icon} category={category} size={22} />}
          onPress={() => onSelect(name)}
        />
      ))}
    </ChipRow>
  );
}
