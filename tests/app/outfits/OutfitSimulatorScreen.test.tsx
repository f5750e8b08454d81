import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { OutfitSimulatorScreen } from '@/app/outfits/OutfitSimulatorScreen';
import { DEFAULT_APPEARANCE, SHOWCASE_APPEARANCE } from '@/lib/outfits/appearance';
import { listLocalSaves, putLocalSave } from '@/lib/saves/localSaves';
import { GUEST_OWNER_ID } from '@/lib/saves/saveStorage';
import { createErrorReply, installFakeApi, type FakeApi } from '@/tests/support/fakeApi';
import { renderScreen } from '@/tests/support/renderScreen';

// Hundreds of SVG nodes would slow each query. OutfitFigure.test.tsx renders the real canvas.
jest.mock('@/components/outfits/ShapeCanvas', () => ({ ShapeCanvas: () => null }));
configure({ asyncUtilTimeout: 20_000 });

const GUEST_SCOPE = { ownerId: GUEST_OWNER_ID, kind: 'outfit' } as const;
const PRICES = [
  { itemId: 2252, lowestPrice: 95_000 },
  { itemId: 2224, lowestPrice: 20_000 },
  { itemId: 2505, lowestPrice: 1_200_000 },
  { itemId: 2235, lowestPrice: null },
];

let api: FakeApi;

beforeEach(() => {
  api = installFakeApi({
    'GET /market/items': { items: PRICES },
    'POST /alert-rules/batch': { items: [], nextCursor: null },
  });
});

async function renderSimulator(options?: Parameters<typeof renderScreen>[1]) {
  const result = renderScreen(OutfitSimulatorScreen, options);
  await screen.findByText('from 95k z');
  return result;
}

async function renderSavedOutfit() {
  const save = await putLocalSave(GUEST_SCOPE, { name: 'Witch', ...SHOWCASE_APPEARANCE });
  await renderSimulator({ params: { outfitId: save.id } });
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

function toggleItem(slotLabel: string, name: string) {
  fireEvent.press(screen.getByRole('tab', { name: new RegExp(`^${slotLabel}`) }));
  fireEvent.press(screen.getByText(name));
}

async function saveOutfit(name: string) {
  pressButton('Save outfit');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await act(async () => pressButton('Save'));
  await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());
}

it('turns the character with a button', async () => {
  await renderSimulator();

  pressButton('Turn left');

  expect(screen.getByLabelText('Character facing left')).toBeOnTheScreen();
});

it('turns the character with a drag', async () => {
  await renderSimulator();

  act(() =>
    fireGestureHandler(getByGestureTestId('outfit-turn'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 60 },
      { state: State.END, translationX: 120 },
    ]),
  );

  expect(screen.getByLabelText('Character from the back')).toBeOnTheScreen();
});

it('counts a multi-slot item once in the total', async () => {
  await renderSimulator();

  toggleItem('Top', 'Goggles');
  toggleItem('Garment', 'Manteau');

  expect(screen.getByText(/^1,220,000/)).toBeOnTheScreen();
});

it('says how many items the total leaves out', async () => {
  await renderSimulator();

  toggleItem('Top', 'Crown');

  expect(screen.getByText('1 item · 1 not on sale')).toBeOnTheScreen();
});

it('restores a clashing item on Undo', async () => {
  await renderSimulator();
  toggleItem('Lower', 'Pipe');
  toggleItem('Lower', 'Munak Hat');
  expect(screen.getByText('Munak Hat replaces Pipe.')).toBeOnTheScreen();

  pressButton('Undo');

  expect(screen.getByRole('tab', { name: 'Lower: Pipe' })).toBeOnTheScreen();
});

it('withdraws Undo when the simulator closes', async () => {
  await renderSavedOutfit();
  pressButton('Clear');
  pressButton('Back');

  await act(async () => pressButton('Discard'));

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

it('saves a guest outfit while the server is unreachable', async () => {
  api.isUnreachable = true;
  renderScreen(OutfitSimulatorScreen);
  await screen.findByText('Prices and alerts need a connection');

  toggleItem('Top', 'Crown');
  await saveOutfit('Royal');

  const { saves } = await listLocalSaves(GUEST_SCOPE);
  expect(saves).toMatchObject([{ ...DEFAULT_APPEARANCE, name: 'Royal', slots: { top: 2235 } }]);
});

it('replaces the open save when its name is kept', async () => {
  await renderSavedOutfit();

  toggleItem('Top', 'Crown');
  await saveOutfit('Witch');

  expect((await listLocalSaves(GUEST_SCOPE)).saves).toMatchObject([{ slots: { top: 2235 } }]);
});

it('keeps the open save when another name is given', async () => {
  await renderSavedOutfit();

  await saveOutfit('Queen');

  const { saves } = await listLocalSaves(GUEST_SCOPE);
  expect(saves.map(({ name }) => name).sort()).toEqual(['Queen', 'Witch']);
});

it('says when the requested save no longer exists', async () => {
  renderScreen(OutfitSimulatorScreen, { params: { outfitId: 'deleted' } });

  expect(await screen.findByText('This outfit is gone')).toBeOnTheScreen();
});

it('asks before unsaved changes are discarded', async () => {
  await renderSimulator();
  toggleItem('Top', 'Crown');

  pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('asks a guest to sign in before setting alerts', async () => {
  const { navigations } = await renderSimulator();
  toggleItem('Top', 'Crown');

  pressButton('Alert me for 1 item');

  expect(navigations).toMatchObject([{ name: 'SignIn' }]);
});

it('sets one alert per item in one request', async () => {
  await renderSimulator({ isSignedIn: true });
  toggleItem('Top', 'Goggles');
  toggleItem('Garment', 'Manteau');

  pressButton('Alert me for 2 items');

  await screen.findByText('2 alerts are on for RO.');
  const requests = api.requests.filter(({ route }) => route === 'POST /alert-rules/batch');
  expect(requests.map(({ body }) => body.rules)).toEqual([
    [
      { type: 'outfit', keyword: 'Goggles', server: 'RO', itemId: 2224 },
      { type: 'outfit', keyword: 'Manteau', server: 'RO', itemId: 2505 },
    ],
  ]);
});

it('explains the rule limit when the alerts do not fit', async () => {
  api.routes['POST /alert-rules/batch'] = createErrorReply(409, 'alert_rule_limit_reached');
  await renderSimulator({ isSignedIn: true });
  toggleItem('Top', 'Crown');

  pressButton('Alert me for 1 item');

  expect(await screen.findByText(/You can have 20 alerts on at once/)).toBeOnTheScreen();
});
