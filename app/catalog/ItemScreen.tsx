import type { ScreenProps } from '@/app/navigation/stack';
import { CatalogContent } from '@/components/catalog/CatalogContent';
import { ItemDetails } from '@/components/catalog/ItemDetails';
import { UncataloguedItem } from '@/components/catalog/UncataloguedItem';
import { Screen } from '@/components/navigation/Screen';
import { WatchButton } from '@/components/prices/WatchButton';
import { Button } from '@/components/ui/Button';
import { useCatalogItem } from '@/hooks/useCatalog';
import { useItemPrices } from '@/hooks/useItemPrices';
import { t } from '@/lib/i18n';
import { useSelectedServer } from '@/stores/preferences';

export function ItemScreen({ route, navigation }: ScreenProps<'Item'>) {
  const { itemId } = route.params;
  const selectedServer = useSelectedServer();
  const server = route.params.server ?? selectedServer;
  const itemQuery = useCatalogItem(itemId);
  const overview = useItemPrices(server, [itemId]).data?.[itemId];
  const name = itemQuery.data?.name ?? route.params.name ?? overview?.name ?? `#${itemId}`;

  const footer = (
    <>
      <Button
        variant="outline"
        label={t('catalog.market.priceHistory')}
        onPress={() => navigation.navigate('PriceHistory', { server, itemId })}
        className="flex-1"
      />
      <Button
        label={t('catalog.market.seeListings')}
        onPress={() => navigation.navigate('ItemListings', { server, itemId })}
        className="flex-1"
      />
    </>
  );

  return (
    <Screen
      title={t('catalog.item.title')}
      tone="surface"
      actions={<WatchButton server={server} itemId={itemId} name={name} fill="muted" />}
      footer={footer}
    >
      <CatalogContent query={itemQuery}>
        {(item) =>
          item ? (
            <ItemDetails item={item} server={server} />
          ) : (
            <UncataloguedItem itemId={itemId} name={name} overview={overview} server={server} />
          )
        }
      </CatalogContent>
    </Screen>
  );
}
