import { getStateFromPath } from '@react-navigation/native';

import { CATALOG_PATHS } from '@/app/catalog/routes';
import { MARKET_PATHS } from '@/app/market/routes';
import { PRICES_PATHS } from '@/app/prices/routes';

function getLinkedRoute(path: string) {
  const screens = { ...CATALOG_PATHS, ...MARKET_PATHS, ...PRICES_PATHS };
  return getStateFromPath(path, { screens })?.routes[0];
}

it.each([
  ['market/RO/listings/a1', 'Listing', { server: 'RO', listingId: 'a1' }],
  ['market/RoZ/listings/a1/stall', 'Stall', { server: 'RoZ', listingId: 'a1' }],
  ['market/RoZ/items/985/history', 'PriceHistory', { server: 'RoZ', itemId: 985 }],
])('opens %s', (path, name, params) => {
  expect(getLinkedRoute(path)).toMatchObject({ name, params });
});

it('opens no market screen for an unknown server', () => {
  expect(getLinkedRoute('market/iRO/items/985')).toBeUndefined();
});

it('opens an item without its unknown server', () => {
  expect(getLinkedRoute('items/985?server=iRO')?.params).toEqual({ itemId: 985 });
});
