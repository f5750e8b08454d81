import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { ClassicDataNote } from '@/components/catalog/ClassicDataNote';
import { DetailHero, HERO_TILE_SIZE } from '@/components/catalog/DetailHero';
import { DropRate } from '@/components/catalog/DropRate';
import { ItemRow } from '@/components/catalog/ItemRow';
import { MonsterMaps } from '@/components/catalog/MonsterMaps';
import { MonsterTile } from '@/components/catalog/MonsterTile';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { AdBanner } from '@/components/ui/AdBanner';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatRow } from '@/components/ui/StatRow';
import { Text } from '@/components/ui/Text';
import type { MonsterDrop } from '@/lib/catalog/drops';
import { formatElement } from '@/lib/catalog/labels';
import type { Monster } from '@/lib/catalog/types';
import { t } from '@/lib/i18n';
import { formatNumber } from '@/lib/numberFormat';
import { joinFacts } from '@/lib/text';

export function MonsterDetails({ monster }: { monster: Monster & { drops: MonsterDrop[] } }) {
  const navigation = useNavigation();
  const { alias, drops } = monster;
  return (
    <ScrollBody>
      <DetailHero
        tile={<MonsterTile monster={monster} size={HERO_TILE_SIZE} />}
        name={monster.name}
        subtitle={joinFacts([
          t('catalog.monster.level', { level: monster.level }),
          t('catalog.monster.hp', { hp: formatNumber(monster.hp) }),
          alias && t('catalog.monster.alias', { alias }),
        ])}
        badges={
          <>
            {monster.isMvp && <Badge tone="dark" label={t('catalog.monster.mvp')} />}
            <Badge tone="muted" label={`#${monster.id}`} />
            <Badge tone="selected" label={t('catalog.classic.badge')} />
          </>
        }
      />
      <StatRow
        stats={[
          { label: t('catalog.filters.element'), value: formatElement(monster) },
          { label: t('catalog.filters.race'), value: t(`catalog.races.${monster.race}`) },
          { label: t('catalog.filters.size'), value: t(`catalog.sizes.${monster.size}`) },
        ]}
      />
      <MonsterMaps mapCodes={monster.maps} />
      <View className="-mt-2.5">
        <SectionHeader title={t('catalog.monster.drops')} />
        <View className="gap-2">
          {drops.map((drop, index) => (
            <ItemRow
              key={index}
              item={drop.item}
              trailing={<DropRate drop={drop} />}
              onSelect={({ id }) => navigation.navigate('Item', { itemId: id })}
            />
          ))}
          {drops.length === 0 && (
            <Card>
              <Text color="textMuted">{t('catalog.monster.noDrops')}</Text>
            </Card>
          )}
        </View>
      </View>
      <AdBanner placement="detail" />
      <ClassicDataNote />
    </ScrollBody>
  );
}
