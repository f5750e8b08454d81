import { CheapestListings } from '@/components/catalog/CheapestListings';
import { DetailHero, HERO_TILE_SIZE } from '@/components/catalog/DetailHero';
import { ItemFacts } from '@/components/catalog/ItemFacts';
import { ItemPriceCard } from '@/components/catalog/ItemPriceCard';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { AdBanner } from '@/components/ui/AdBanner';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { ItemTile } from '@/components/ui/ItemTile';
import { useServerItem } from '@/hooks/useServerItem';
import type { Schemas } from '@/lib/api/client';
import type { GameServer } from '@/lib/gameServer';
import { t } from '@/lib/i18n';
import { formatItemName } from '@/lib/market/listingText';

interface UncataloguedItemProps {
  itemId: number;
  name: string;
  overview: Schemas['ItemOverview'] | undefined;
  server: GameServer;
}

/** The page of an item that the bundled catalog lacks, from the server and its listings. */
export function UncataloguedItem({ itemId, name, overview, server }: UncataloguedItemProps) {
  const { data: serverItem } = useServerItem(itemId);
  const { icon = 'knapsack', category = 'other', slots = 0 } = overview ?? {};
  return (
    <ScrollBody>
      {serverItem ? (
        <ItemFacts item={serverItem} server={server} />
      ) : (
        <>
          <DetailHero
            tile={<ItemTile icon={icon} category={category} size={HERO_TILE_SIZE} />}
            name={formatItemName(name, slots)}
            subtitle={t(`market.categories.${category}`)}
            badges={<Badge tone="muted" label={`#${itemId}`} />}
          />
          <Banner tone="info" message={t('catalog.item.notInCatalog')} />
          <ItemPriceCard server={server} itemId={itemId} />
        </>
      )}
      <CheapestListings server={server} itemId={itemId} />
      <AdBanner placement="detail" />
    </ScrollBody>
  );
}
