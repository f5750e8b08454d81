import { getItemDetailsAsset, ITEMS_ASSET, MONSTERS_ASSET } from '@/lib/catalog/assets';
import { listItemKinds, searchItems, searchMonsters } from '@/lib/catalog/search';
import { normalizeText } from '@/lib/text';
import { readCatalogAsset } from '@/tests/support/catalog';

const items = readCatalogAsset(ITEMS_ASSET);
const monsters = readCatalogAsset(MONSTERS_ASSET);
const poring = monsters.find(({ id }) => id === 1002)!;

const getNames = (rows: { name: string }[]) => rows.map(({ name }) => name);
const getIds = (rows: { id: number }[]) => rows.map(({ id }) => id);

describe('the bundled items', () => {
  it('have the search keys that the app would compute', () => {
    expect(items.filter((item) => item.searchKey !== normalizeText(item.name))).toEqual([]);
  });

  it('have their details in the shard that the app reads', () => {
    const missingItems = items
      .slice(0, 50)
      .filter(({ id }) => !getIds(readCatalogAsset(getItemDetailsAsset(id))).includes(id));
    expect(missingItems).toEqual([]);
  });
});

describe('searchItems', () => {
  it('returns every item in order for an empty query', () => {
    expect(searchItems(items, '  ')).toEqual(items);
  });

  it('ranks the exact name, then prefixes, then substrings', () => {
    expect(getNames(searchItems(items, 'emerald')).slice(0, 1)).toEqual(['Emerald']);
    expect(getNames(searchItems(items, 'poring'))).toEqual([
      'Poring Card',
      'Poring Hat',
      'Poporing Card',
      'Santa Poring Card',
    ]);
  });

  it.each(['HYDRACARD', ' hydra  card ', 'Ｈｙｄｒａ Ｃａｒｄ', '4035'])(
    'finds Hydra Card as %j',
    (query) => {
      expect(getNames(searchItems(items, query))).toEqual(['Hydra Card']);
    },
  );

  it('treats a curly apostrophe as a straight one', () => {
    expect(getNames(searchItems(items, 'Lord’s'))).toEqual(["Lord's Clothes"]);
  });

  it.each(['katana [4]', '+7 Katana [4]', 'katana [4'])('reads the slot count of %j', (query) => {
    expect(getIds(searchItems(items, query))).toEqual([1117]);
  });

  it('keeps its results while a slot count is being typed', () => {
    expect(getIds(searchItems(items, 'katana ['))).toEqual([1116, 1117]);
  });

  it('keeps a plus sign inside a name', () => {
    expect(getNames(searchItems(items, 'str+2'))).toEqual(['STR+2']);
  });

  it('treats pattern characters as text', () => {
    expect(searchItems(items, '.*')).toEqual([]);
  });

  it('filters by category', () => {
    expect(getNames(searchItems(items, 'poring', { category: 'costume' }))).toEqual(['Poring Hat']);
  });

  it('counts a drawn hat as armor too', () => {
    expect(getNames(searchItems(items, 'poring', { category: 'armor' }))).toEqual(['Poring Hat']);
  });

  it('filters cards by the equipment that they fit', () => {
    const results = searchItems(items, 'poring', { category: 'card', kind: 'WeaponCard' });
    expect(getNames(results)).toEqual(['Santa Poring Card']);
  });
});

it('lists only the kinds of a category', () => {
  expect(listItemKinds(items, 'usable')).toEqual(['Healing', 'Usable']);
});

describe('searchMonsters', () => {
  it('ranks a monster that spawns above an exact match that does not', () => {
    const eventCopy = { ...poring, id: 1, maps: [] };
    const spawningMonster = { ...poring, id: 2, searchKey: 'poporing' };
    expect(getIds(searchMonsters([eventCopy, spawningMonster], 'poring'))).toEqual([2, 1]);
  });

  it('finds a monster by its alias', () => {
    const monster = { ...poring, alias: 'Pink Jelly', aliasSearchKey: 'pinkjelly' };
    expect(searchMonsters([monster], 'jelly')).toEqual([monster]);
  });

  it('combines the filters', () => {
    const filters = { element: 'Fire', race: 'Brute', size: 'Large', isMvpOnly: true } as const;
    expect(getNames(searchMonsters(monsters, '', filters))).toEqual(['Eddga']);
  });
});
