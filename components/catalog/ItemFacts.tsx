import { View } from 'react-native';

import { DetailHero, HERO_TILE_SIZE } from '@/components/catalog/DetailHero';
import { ItemPriceCard } from '@/components/catalog/ItemPriceCard';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ItemTile } from '@/components/ui/ItemTile';
import { Panel } from '@/components/ui/Panel';
import { StatRow } from '@/components/ui/StatRow';
import { Text } from '@/components/ui/Text';
import { formatItemKind } from '@/lib/catalog/labels';
import type { CatalogItem } from '@/lib/catalog/types';
import type { GameServer } from '@/lib/gameServer';
import { t } from '@/lib/i18n';
import { formatItemName } from '@/lib/market/listingText';
import { formatNumber } from '@/lib/numberFormat';

const STAT_NAMES = ['attack', 'defense', 'weight', 'slots', 'requiredLevel'] as const;

function listStats(item: CatalogItem): { label: string; value: string }[] {
  return STAT_NAMES.flatMap((name) => {
    const value = item[name];
    return value === null ? [] : [{ label: t(`catalog.item.${name}`), value: formatNumber(value) }];
  });
}

/** The top of an item page: what the item is, what it does and what it sells for. */
export function ItemFacts({ item, server }: { item: CatalogItem; server: GameServer }) {
  return (
    <>
      <DetailHero
        tile={
          <ItemTile
            icon={item.icon}
            category={item.category}
            spriteUrl={item.spriteUrl}
            size={HERO_TILE_SIZE}
          />
        }
        name={formatItemName(item.name, item.slots)}
        subtitle={formatItemKind(item)}
        badges={
          <>
            <Badge tone="muted" label={`#${item.id}`} />
            <Badge tone="selected" label={t('catalog.classic.badge')} />
            {!item.isTradable && <Badge tone="warning" label={t('catalog.item.untradable')} />}
          </>
        }
      />
      {item.cardEffect !== null && (
        <Panel className="p-3.5">
          <View className="gap-1">
            <Text role="heading" variant="heading">
              {t(`catalog.item.${item.subtype === 'Enchant' ? 'enchantEffect' : 'cardEffect'}`)}
            </Text>
            <Text>{item.cardEffect}</Text>
          </View>
        </Panel>
      )}
      <StatRow stats={listStats(item)} />
      <Card title={t('catalog.item.description')}>
        <Text>{item.description}</Text>
      </Card>
      <ItemPriceCard server={server} itemId={item.id} />
    </>
  );
}
