import { act, fireEvent, screen } from '@testing-library/react-native';

import { MarketScreen } from '@/app/market/MarketScreen';
import { signalEmitter } from '@/hooks/useSignals';
import { REQUEST_TIMEOUT_MS } from '@/lib/api/client';
import * as listingText from '@/lib/market/listingText';
import { createErrorReply, installFakeApi } from '@/tests/support/fakeApi';
import { buildListing, buildSearchPage } from '@/tests/support/listings';
import { renderScreen } from '@/tests/support/renderScreen';

const elunium = buildListing();
const oridecon = buildListing({ id: '2', itemName: 'Oridecon' });

async function advanceTime(milliseconds = 500) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  await act(() => jest.advanceTimersByTimeAsync(50));
}

async function search(text: string) {
  fireEvent.changeText(screen.getByPlaceholderText('Item, card or enchant'), text);
  await advanceTime();
}

async function signalMarketChange() {
  act(() => signalEmitter.emit({ type: 'marketChanged', server: 'RO' }));
  await advanceTime();
}

/** Opens the Market on a search for "elunium". `pages` holds the replies by query. */
async function renderSearch(page = buildSearchPage([elunium])) {
  const pages: Record<string, unknown> = { elunium: page, oridecon: buildSearchPage([oridecon]) };
  const api = installFakeApi({
    'GET /listings': ({ query }) => pages[query.q] ?? buildSearchPage([]),
  });
  renderScreen(MarketScreen);
  await advanceTime();
  await search('elunium');
  return { api, pages };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('keeps the previous results when a search is slow', async () => {
  const { api } = await renderSearch();
  api.delayMs = 60_000;

  await search('oridecon');
  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(screen.getByText('Search is slow, try again')).toBeOnTheScreen();
  expect(screen.getByText('Elunium')).toBeOnTheScreen();
});

it('does not let a late reply replace a newer search', async () => {
  const { api, pages } = await renderSearch();
  pages.jellopy = buildSearchPage([buildListing({ id: '3', itemName: 'Jellopy' })]);
  api.delayMs = 5000;
  await search('jellopy');
  api.delayMs = 0;

  await search('oridecon');
  await advanceTime(6000);

  expect(screen.getByText('Oridecon')).toBeOnTheScreen();
  expect(screen.queryByText('Jellopy')).toBeNull();
});

it.each([401, 429, 500])('keeps the last page with the Offline chip on %d', async (status) => {
  const { api } = await renderSearch();
  api.forcedStatus = status;

  await search('oridecon');

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Elunium')).toBeOnTheScreen();
});

it("never shows one server's results while the other's load", async () => {
  const { api } = await renderSearch();
  api.delayMs = 5000;

  fireEvent.press(screen.getByRole('tab', { name: 'RoZ' }));
  await advanceTime();

  expect(screen.queryByText('Elunium')).toBeNull();
});

it('shows new results at once on an idle list', async () => {
  const { pages } = await renderSearch();
  pages.elunium = buildSearchPage([oridecon, elunium]);

  await signalMarketChange();

  expect(screen.getByText('Oridecon')).toBeOnTheScreen();
});

it('holds new results back while a finger is on the list', async () => {
  const { pages } = await renderSearch();
  pages.elunium = buildSearchPage([oridecon, elunium]);
  fireEvent(screen.getByText('Elunium'), 'touchStart');

  await signalMarketChange();
  expect(screen.queryByText('Oridecon')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'New results' }));
  await advanceTime();

  expect(screen.getByText('Oridecon')).toBeOnTheScreen();
});

it('renders no unchanged row again after a keystroke', async () => {
  const { pages } = await renderSearch();
  pages.eluniu = buildSearchPage([oridecon, elunium]);
  const describeListing = jest.spyOn(listingText, 'describeListing');

  await search('eluniu');

  expect(describeListing.mock.calls.map(([listing]) => listing.itemName)).toEqual(['Oridecon']);
});

it('shows when a listing was last seen, not when it was posted', async () => {
  const getTimeAgo = (minutes: number) => new Date(Date.now() - minutes * 60_000).toISOString();

  await renderSearch(
    buildSearchPage([buildListing({ firstSeenAt: getTimeAgo(180), seenAt: getTimeAgo(2) })]),
  );

  expect(screen.getByText('RO · 2 min')).toBeOnTheScreen();
});

it('shows dashes in the header of an empty result', async () => {
  await renderSearch(buildSearchPage([]));

  expect(screen.getAllByText('—')).toHaveLength(3);
});

it('says that stalls are being checked while a crawl is pending', async () => {
  await renderSearch(buildSearchPage([], { isCrawlPending: true }));

  expect(screen.getByText('Checking stalls')).toBeOnTheScreen();
});

it('reports a source outage in place of "no results"', async () => {
  await renderSearch(buildSearchPage([], { source: { failingSince: '2027-01-05T12:00:00' } }));

  expect(screen.getByText(/has not answered since 5 Jan, 12:00/)).toBeOnTheScreen();
});

it('flags an outlier in words', async () => {
  await renderSearch(
    buildSearchPage([buildListing({ price: 1, referencePrice: 435_000, isOutlier: true })]),
  );

  expect(screen.getByText('Unusually low')).toBeOnTheScreen();
});

it('refuses a price range whose minimum is above its maximum', async () => {
  await renderSearch();
  fireEvent.press(screen.getByRole('button', { name: 'Filters' }));

  fireEvent.changeText(screen.getByLabelText('Lowest price'), '1m');
  fireEvent.changeText(screen.getByLabelText('Highest price'), '500k');

  expect(screen.getByText('This is below the lowest price.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Show listings' })).toBeDisabled();
});

it('loads the deals again from their error banner', async () => {
  const api = installFakeApi({
    'GET /listings': buildSearchPage([]),
    'GET /deals': () => createErrorReply(400, 'validation_error'),
  });
  renderScreen(MarketScreen);
  await advanceTime(1000);
  api.routes['GET /deals'] = { items: [oridecon], nextCursor: null };

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await advanceTime();

  expect(screen.getByText('Oridecon')).toBeOnTheScreen();
});

it('keeps a typed refine and slot count when a suggestion is chosen', async () => {
  const { api } = await renderSearch();
  api.routes['GET /market/suggestions'] = {
    items: [{ itemId: 1117, name: 'Katana', icon: 'katana', category: 'weapon', slots: 4 }],
  };
  await search('+7 kat [4]');

  fireEvent.press(screen.getByRole('button', { name: 'Katana' }));
  await advanceTime();

  expect(screen.getByDisplayValue('+7 Katana [4]')).toBeOnTheScreen();
});

it.each([
  ['+7 katanna', '+7 Katana'],
  ['+25 katana', 'Katana'],
])('corrects the spelling of %s to %s', async (text, expectedText) => {
  const { pages } = await renderSearch();
  pages[text] = buildSearchPage([], { didYouMean: 'Katana' });
  await search(text);

  fireEvent.press(screen.getByRole('button', { name: 'Did you mean Katana?' }));
  await advanceTime();

  expect(screen.getByDisplayValue(expectedText)).toBeOnTheScreen();
});
