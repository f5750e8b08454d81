import { LINKING } from '@/app/navigation/linking';

function getLinkedRoute(path: string) {
  return LINKING.getStateFromPath?.(path, LINKING.config)?.routes.at(-1);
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

it.each([
  'items/abc',
  'items/0',
  'items/99999999999',
  'market/RO/items/1.5',
  'market/RO/items/abc/history',
])('opens no screen for the invalid item id in %s', (path) => {
  expect(getLinkedRoute(path)).toBeUndefined();
});

it.each([
  ['market/RO/items/985?refine=x', { server: 'RO', itemId: 985 }],
  ['market/RO/items/985/history?refine=99', { server: 'RO', itemId: 985 }],
  ['alerts/editor?itemId=x&maxPrice=-5&minRefine=7&minDiscountPercent=100', { minRefine: 7 }],
])('opens %s without its invalid numbers', (path, expectedParams) => {
  expect(getLinkedRoute(path)?.params).toEqual(expectedParams);
});

describe.each(['posts', 'recruits', 'alerts/events'])('a link to %s', (prefix) => {
  const id = '6f1d2c3e-0a4b-4c5d-8e6f-708192a3b4c5';

  it('passes its id to the screen', () => {
    expect(Object.values(getLinkedRoute(`${prefix}/${id}`)?.params ?? {})).toEqual([id]);
  });

  it('opens no screen when its id is cut off', () => {
    expect(getLinkedRoute(`${prefix}/${id.slice(0, 20)}`)).toBeUndefined();
  });
});

it('keeps the last value of a repeated parameter', () => {
  const route = getLinkedRoute('name-check?name=Kestrel&server=RO&name=Mirelle');

  expect(route?.params).toEqual({ name: 'Mirelle', server: 'RO' });
});
