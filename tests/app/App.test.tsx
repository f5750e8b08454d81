import { render, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/app/App';
import { installFakeApi } from '@/tests/support/fakeApi';
import { buildListing, buildSearchPage } from '@/tests/support/listings';
import { createServices } from '@/tests/support/renderScreen';

jest.mock('@/lib/api/signalSocket', () => ({ openSignalSocket: () => () => {} }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('reads no catalog asset before the first screen', async () => {
  installFakeApi({ 'GET /listings': buildSearchPage([buildListing()]) });
  const assetReader = { readBytes: jest.fn() };

  render(<App services={createServices({ assetReader })} />);
  await screen.findByText('Elunium');

  expect(assetReader.readBytes).not.toHaveBeenCalled();
});

it('offers a way back after a screen fails to render', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const api = installFakeApi({ 'GET /listings': buildSearchPage([buildListing({ cards: null })]) });
  render(<App services={createServices()} />);
  const restartButton = await screen.findByRole('button', { name: 'Back to the Market' });
  api.routes['GET /listings'] = buildSearchPage([buildListing()]);

  await userEvent.press(restartButton);

  expect(await screen.findByText('Elunium')).toBeOnTheScreen();
});
