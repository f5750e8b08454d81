import { screen, userEvent } from '@testing-library/react-native';

import { ListingScreen } from '@/app/market/ListingScreen';
import { PriceHistoryScreen } from '@/app/market/PriceHistoryScreen';
import { useWatchlists } from '@/stores/watchlist';
import { installFakeApi } from '@/tests/support/fakeApi';
import { buildListing } from '@/tests/support/listings';
import { renderScreen, waitForPendingUpdates } from '@/tests/support/renderScreen';

const KATANA = { server: 'RoZ', itemId: 1117, itemName: 'Katana', refine: 7, slots: 4 } as const;

async function renderListing(overrides = {}) {
  const listing = {
    ...buildListing(KATANA),
    cardEffect: null,
    pricePosition: null,
    stallListingCount: 0,
  };
  installFakeApi({ 'GET /listings/1': { ...listing, ...overrides } });
  const view = renderScreen(ListingScreen, {
    params: { server: 'RoZ', listingId: '1' },
    isSignedIn: true,
  });
  await screen.findByText('Katana [4]');
  return view;
}

it('fills an alert in from the listing', async () => {
  const { navigations } = await renderListing();

  await userEvent.press(screen.getByRole('button', { name: 'Create alert from this' }));

  expect(navigations).toMatchObject([
    { name: 'AlertEditor', params: { keyword: 'Katana', server: 'RoZ', minRefine: 7 } },
  ]);
});

it("opens the price history of the listing's own variant", async () => {
  const { navigations } = await renderListing({ hasCards: true });

  await userEvent.press(screen.getByRole('button', { name: 'Price history' }));

  expect(navigations).toMatchObject([{ params: { itemId: 1117, refine: 7, hasCards: true } }]);
});

it('shares a listing with its map and coordinates', async () => {
  const { services } = await renderListing();

  await userEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(services.shareSheet.shareText).toHaveBeenCalledWith(
    '+7 Katana [4]: 12,000 z\nRoZ · Ores · Prontera 152, 98\nFound with Stallwatch',
  );
});

it("stars an item on the listing's server only", async () => {
  await renderListing();

  await userEvent.press(screen.getByRole('button', { name: 'Add Katana to the watchlist' }));

  expect(useWatchlists.getState()).toEqual({ RO: [], RoZ: [{ itemId: 1117, name: 'Katana' }] });
});

it('says that a sold-out listing is no longer listed', async () => {
  await renderListing({ soldOut: true });

  expect(screen.getByText(/^No longer listed/)).toBeOnTheScreen();
});

it('draws no empty slots while the cards are unknown', async () => {
  await renderListing({ hasDetails: false, hasCards: null });

  expect(screen.queryByText('Empty')).toBeNull();
});

it('says "Not enough data" for a history of one point', async () => {
  installFakeApi({
    'GET /items/1117/history': {
      item: { itemId: 1117, name: 'Katana', category: 'weapon', icon: 'katana', slots: 4 },
      today: '2027-01-10',
      points: [{ date: '2027-01-10', min: 1, median: 2, max: 3, count: 3 }],
      variants: [],
      referencePrice: null,
    },
  });

  renderScreen(PriceHistoryScreen, { params: { server: 'RO', itemId: 1117 } });

  expect(await screen.findByText('Not enough data')).toBeOnTheScreen();
});

it("shows no price of the previous variant while another's history loads", async () => {
  const history = {
    item: { itemId: 1117, name: 'Katana', category: 'weapon', icon: 'katana', slots: 4 },
    today: '2027-01-10',
    points: [{ date: '2027-01-10', min: 10_000, median: 11_000, max: 12_000, count: 2 }],
    variants: [0, 7].map((refine) => ({ refine, hasCards: false })),
    referencePrice: null,
  };
  let sendReply: (reply: object) => void;
  installFakeApi({
    'GET /items/1117/history': ({ query }) =>
      query.refine === '0' ? history : new Promise((resolve) => (sendReply = resolve)),
  });
  renderScreen(PriceHistoryScreen, { params: { server: 'RO', itemId: 1117 } });
  await screen.findByText(/11,000/);

  await userEvent.press(screen.getByRole('button', { name: /\+0/ }));
  await userEvent.press(screen.getByRole('radio', { name: /\+7/ }));
  await waitForPendingUpdates();

  expect(screen.queryByText(/11,000/)).toBeNull();
  sendReply!({ ...history, points: [] });
  await screen.findByText('Not enough data');
});
