import { fireEvent, screen, within } from '@testing-library/react-native';

import { DatabaseScreen } from '@/app/catalog/DatabaseScreen';
import { ItemScreen } from '@/app/catalog/ItemScreen';
import { MonsterScreen } from '@/app/catalog/MonsterScreen';
import { getItemDetailsAsset } from '@/lib/catalog/assets';
import { useConnectionStore } from '@/stores/connection';
import { readCatalogAsset } from '@/tests/support/catalog';
import { installFakeApi } from '@/tests/support/fakeApi';
import { createServices, renderScreen } from '@/tests/support/renderScreen';

const APPLE_ID = 512;
const PORING_CARD_ID = 4001;
const PORING_ID = 1002;
const UNKNOWN_ID = 490001;

function installMarket(overrides: object = {}) {
  return installFakeApi({
    'GET /market/items': ({ query }) => ({
      items: [
        {
          itemId: Number(query.itemIds),
          name: 'Listed Name',
          category: 'other',
          icon: 'ore',
          slots: 0,
          listingCount: 3,
          lowestPrice: 310_000,
          sparkline: [],
          changePercent: null,
          ...overrides,
        },
      ],
    }),
  });
}

function getRates(rows: ReturnType<typeof screen.getAllByRole>) {
  return rows.map((row) => within(row).getByText(/%$/).props.children);
}

// A list renders its later rows on timers, which must not fire outside `act`.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Database', () => {
  beforeEach(() => installFakeApi());

  async function search(query: string) {
    await screen.findByText('Classic data');
    fireEvent.changeText(screen.getByRole('searchbox'), query);
  }

  it('opens an item that was searched for', async () => {
    const { navigations } = renderScreen(DatabaseScreen);
    await search('katana [4]');

    fireEvent.press(await screen.findByRole('button', { name: /Katana \[4\]/ }));

    expect(navigations).toMatchObject([{ name: 'Item', params: { itemId: 1117 } }]);
  });

  it('filters monsters by element', async () => {
    renderScreen(DatabaseScreen);
    await search('poring');
    fireEvent.press(screen.getByRole('tab', { name: 'Monsters' }));

    fireEvent.press(await screen.findByRole('button', { name: 'Element' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Poison' }));

    expect(screen.getByText('1 monster')).toBeOnTheScreen();
    expect(screen.getByText('Poporing')).toBeOnTheScreen();
  });

  it('offers to clear filters that hide every result', async () => {
    renderScreen(DatabaseScreen);
    await search('jellopy');
    fireEvent.press(screen.getByRole('tab', { name: 'Weapons' }));

    fireEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));

    expect(screen.getByText('Jellopy')).toBeOnTheScreen();
  });

  it('reads the assets again after a failure', async () => {
    const readBytes = jest.fn().mockRejectedValue(new Error('No space left on device'));
    renderScreen(DatabaseScreen, { services: { assetReader: { readBytes } } });
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    readBytes.mockImplementation(createServices().assetReader.readBytes);

    fireEvent.press(retryButton);

    expect(await screen.findByText('Classic data')).toBeOnTheScreen();
  });
});

describe('Item', () => {
  it('shows the card effect and drop rate offline', async () => {
    installFakeApi().isUnreachable = true;
    useConnectionStore.setState({ hasNetwork: false });

    renderScreen(ItemScreen, { params: { itemId: PORING_CARD_ID } });

    expect(await screen.findByText('0.01%')).toBeOnTheScreen();
    expect(screen.getByText('LUK +2 and Perfect Dodge +1.')).toBeOnTheScreen();
    expect(screen.getByText('Prices need a connection')).toBeOnTheScreen();
  });

  it('shows the lowest price on the server that it was opened for', async () => {
    const api = installMarket();

    renderScreen(ItemScreen, { params: { itemId: PORING_CARD_ID, server: 'RoZ' } });

    expect(await screen.findByText(/310,000/)).toBeOnTheScreen();
    expect(api.requests[0]?.query.server).toBe('RoZ');
  });

  it('says when nobody sells the item', async () => {
    installMarket({ lowestPrice: null, listingCount: 0 });

    renderScreen(ItemScreen, { params: { itemId: PORING_CARD_ID } });

    expect(await screen.findByText('Nobody is selling it right now.')).toBeOnTheScreen();
  });

  it('lists both rows of a repeated drop', async () => {
    installMarket();

    renderScreen(ItemScreen, { params: { itemId: APPLE_ID } });

    const rows = await screen.findAllByRole('button', { name: /^Poring/ });
    expect(getRates(rows)).toEqual(['10%', '1.5%']);
  });

  it('describes an unknown item from its listings', async () => {
    installMarket({ name: '의상 포링 모자' });

    renderScreen(ItemScreen, { params: { itemId: UNKNOWN_ID } });

    expect(await screen.findByText('의상 포링 모자')).toBeOnTheScreen();
    expect(screen.getByText('3 listings')).toBeOnTheScreen();
  });

  it("uses the server's catalog for an item that is not bundled", async () => {
    const [bundledItem] = readCatalogAsset(getItemDetailsAsset(APPLE_ID));
    const serverItem = { ...bundledItem, id: UNKNOWN_ID, description: 'Imported text.' };
    installMarket().routes[`GET /items/${UNKNOWN_ID}`] = serverItem;

    renderScreen(ItemScreen, { params: { itemId: UNKNOWN_ID } });

    expect(await screen.findByText('Imported text.')).toBeOnTheScreen();
  });
});

describe('Monster', () => {
  beforeEach(() => installFakeApi());

  it('lists both rows of a repeated drop', async () => {
    renderScreen(MonsterScreen, { params: { monsterId: PORING_ID } });

    const rows = await screen.findAllByRole('button', { name: /^Apple/ });

    expect(getRates(rows)).toEqual(['10%', '1.5%']);
  });

  it('opens a dropped item', async () => {
    const { navigations } = renderScreen(MonsterScreen, { params: { monsterId: PORING_ID } });

    fireEvent.press(await screen.findByRole('button', { name: /Poring Card/ }));

    expect(navigations).toMatchObject([{ name: 'Item', params: { itemId: PORING_CARD_ID } }]);
  });

  it('says that an unknown monster is not in the database', async () => {
    renderScreen(MonsterScreen, { params: { monsterId: UNKNOWN_ID } });

    expect(await screen.findByText('Monster not found')).toBeOnTheScreen();
  });
});
