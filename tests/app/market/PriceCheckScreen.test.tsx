import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PriceCheckScreen } from '@/app/prices/PriceCheckScreen';
import { installFakeApi } from '@/tests/support/fakeApi';
import { renderScreen } from '@/tests/support/renderScreen';

it.each([
  ['+7 Katana [4]', 'Katana [4]', '7'],
  ['+99 Katana [4]', 'Katana [4]', '20'],
  ['+7 Jellopy', 'Jellopy', '0'],
])('checks the search %j as %s at refine %s', async (query, itemName, refine) => {
  const api = installFakeApi();
  renderScreen(PriceCheckScreen);
  fireEvent.press(await screen.findByRole('button', { name: 'Pick an item' }));
  fireEvent.changeText(screen.getByRole('searchbox'), query);

  fireEvent.press(await screen.findByText(itemName));

  await waitFor(() =>
    expect(api.requests).toMatchObject([{ route: 'GET /market/price-check', query: { refine } }]),
  );
});
