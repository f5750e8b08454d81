import { useNavigation } from '@react-navigation/native';
import { FlatList, View } from 'react-native';

import { CatalogContent } from '@/components/catalog/CatalogContent';
import { ClassicDataNote } from '@/components/catalog/ClassicDataNote';
import { DropRate } from '@/components/catalog/DropRate';
import { ItemFacts } from '@/components/catalog/ItemFacts';
import { MonsterRow } from '@/components/catalog/MonsterRow';
import { AdBanner } from '@/components/ui/AdBanner';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useDropSources } from '@/hooks/useCatalog';
import type { CatalogItem } from '@/lib/catalog/types';
import type { GameServer } from '@/lib/gameServer';
import { t } from '@/lib/i18n';

/** The page of a catalog item. It is a list, since over a hundred monsters can drop one item. */
export function ItemDetails({ item, server }: { item: CatalogItem; server: GameServer }) {
  const navigation = useNavigation();
  const sourcesQuery = useDropSources(item.id);
  return (
    <FlatList
      data={sourcesQuery.data}
      keyExtractor={(_source, index) => String(index)}
      renderItem={({ item: source }) => (
        <View className="pb-2">
          <MonsterRow
            monster={source.monster}
            trailing={<DropRate drop={source} />}
            onSelect={({ id }) => navigation.navigate('Monster', { monsterId: id })}
          />
        </View>
      )}
      ListHeaderComponent={
        <>
          <View className="gap-2.5 pt-1">
            <ItemFacts item={item} server={server} />
          </View>
          <SectionHeader title={t('catalog.item.droppedBy')} />
        </>
      }
      ListEmptyComponent={
        <CatalogContent query={sourcesQuery}>
          {() => (
            <Card className="mb-2">
              <Text color="textMuted">{t('catalog.item.noDrops')}</Text>
            </Card>
          )}
        </CatalogContent>
      }
      ListFooterComponent={
        <View className="gap-2">
          <AdBanner placement="detail" />
          <ClassicDataNote />
        </View>
      }
      contentContainerClassName="px-gutter pb-3"
    />
  );
}
