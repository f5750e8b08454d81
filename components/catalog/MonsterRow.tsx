import { memo, type ReactNode } from 'react';

import { CatalogRow } from '@/components/catalog/CatalogRow';
import { MonsterTile } from '@/components/catalog/MonsterTile';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { formatMonsterTraits } from '@/lib/catalog/labels';
import type { Monster } from '@/lib/catalog/types';
import { t } from '@/lib/i18n';
import { joinFacts } from '@/lib/text';

interface MonsterRowProps {
  monster: Monster;
  /** Takes the place of the level, which moves to the subtitle. */
  trailing?: ReactNode;
  onSelect: (monster: Monster) => void;
}

export const MonsterRow = memo(function MonsterRow(props: MonsterRowProps) {
  const { monster, trailing, onSelect } = props;
  const level = t('catalog.monster.shortLevel', { level: monster.level });
  const mapLabel = monster.maps[0] ?? t('catalog.monster.noSpawn');
  const traits = [formatMonsterTraits(monster), monster.maps.length === 0 && mapLabel];
  return (
    <CatalogRow
      tile={<MonsterTile monster={monster} />}
      title={monster.name}
      badge={monster.isMvp && <Badge tone="dark" label={t('catalog.monster.mvp')} />}
      subtitle={joinFacts(trailing ? [level, mapLabel] : traits)}
      trailing={trailing ?? <Text variant="subheading">{level}</Text>}
      onPress={() => onSelect(monster)}
    />
  );
});
