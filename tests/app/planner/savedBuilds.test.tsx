import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SavedBuildsScreen } from '@/app/planner/SavedBuildsScreen';
import { ToolsScreen } from '@/app/planner/ToolsScreen';
import { useSaveLifecycle } from '@/hooks/useSaves';
import { listLocalSaves } from '@/lib/saves/localSaves';
import { endSession, startSession } from '@/stores/session';
import { installFakeApi, type FakeApi } from '@/tests/support/fakeApi';
import { renderScreen, TEST_USER_ID, waitForPendingUpdates } from '@/tests/support/renderScreen';
import { storeBuild } from '@/tests/support/saves';

const EMPTY_PAGE = { items: [], nextCursor: null };

let api: FakeApi;

beforeEach(() => {
  api = installFakeApi({ 'GET /skill-builds': EMPTY_PAGE, 'GET /outfits': EMPTY_PAGE });
});

function SyncedBuildsScreen(props) {
  useSaveLifecycle();
  return <SavedBuildsScreen {...props} />;
}

async function chooseOption(option: string) {
  fireEvent.press(await screen.findByLabelText('Options for Spear knight'));
  await act(async () => fireEvent.press(screen.getByText(option)));
}

async function openWithUnsyncedBuild() {
  await storeBuild({}, TEST_USER_ID);
  api.isUnreachable = true;
  const { services } = renderScreen(SyncedBuildsScreen, { isSignedIn: true });
  await screen.findByText('Not synced');
  return services.tokenStore;
}

describe('saved builds', () => {
  it('renames a build', async () => {
    await storeBuild();
    renderScreen(SavedBuildsScreen);
    await chooseOption('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Lancer');

    fireEvent.press(screen.getByLabelText('Save'));

    await waitFor(() => expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen());
    expect(screen.getByText('Lancer')).toBeOnTheScreen();
  });

  it('keeps the typed name when the phone cannot store it', async () => {
    await storeBuild();
    renderScreen(SavedBuildsScreen);
    await chooseOption('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Lancer');
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full'));

    fireEvent.press(screen.getByLabelText('Save'));

    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Lancer')).toBeOnTheScreen();
  });

  it('duplicates a build', async () => {
    await storeBuild();
    renderScreen(SavedBuildsScreen);

    await chooseOption('Duplicate');

    expect(await screen.findByText('Spear knight (copy)')).toBeOnTheScreen();
    expect(screen.getByText('Spear knight')).toBeOnTheScreen();
  });

  it('deletes a build after confirmation', async () => {
    await storeBuild();
    renderScreen(SavedBuildsScreen);
    await chooseOption('Delete');

    fireEvent.press(screen.getByLabelText('Delete'));

    expect(await screen.findByText('No builds yet')).toBeOnTheScreen();
  });

  it('reports an unreadable save beside the readable ones', async () => {
    await storeBuild();
    await AsyncStorage.setItem('stallwatch.saves/guest/skillBuild/damaged', '{');

    renderScreen(SavedBuildsScreen);

    expect(await screen.findByText(/1 save could not be read/)).toBeOnTheScreen();
    expect(screen.getByText('Spear knight')).toBeOnTheScreen();
  });
});

describe('accounts', () => {
  it("uploads a guest's build on sign-in, and calls no route before", async () => {
    const { id } = await storeBuild();
    api.routes[`PUT /skill-builds/${id}`] = ({ body }) => ({ ...body, name: 'From the server' });
    const { services } = renderScreen(SyncedBuildsScreen);
    await screen.findByText('Spear knight');
    expect(api.requests).toEqual([]);

    await act(() => startSession(services.tokenStore, { token: 'token', userId: TEST_USER_ID }));

    expect(await screen.findByText('From the server')).toBeOnTheScreen();
  });

  it("hides an account's builds from the next account", async () => {
    const tokenStore = await openWithUnsyncedBuild();

    await act(() => endSession(tokenStore, 'signedOut'));
    await act(() => startSession(tokenStore, { token: 'token', userId: 'next-user' }));

    expect(await screen.findByText('No builds yet')).toBeOnTheScreen();
  });

  it('still has an unsynced build when the same account returns', async () => {
    const tokenStore = await openWithUnsyncedBuild();
    await act(() => endSession(tokenStore, 'signedOut'));
    await screen.findByText('No builds yet');

    await act(() => startSession(tokenStore, { token: 'token', userId: TEST_USER_ID }));

    expect(await screen.findByText('Not synced')).toBeOnTheScreen();
  });

  it("clears the phone's copy when the account is deleted", async () => {
    const tokenStore = await openWithUnsyncedBuild();

    await act(() => endSession(tokenStore, 'deleted'));

    await screen.findByText('No builds yet');
    expect((await listLocalSaves({ ownerId: TEST_USER_ID, kind: 'skillBuild' })).saves).toEqual([]);
  });
});

describe('Tools tab', () => {
  async function waitForRecentSaves() {
    await screen.findByText('Knight · 99/50 · 1 skill');
    // The list reads the skill trees only once it is mounted.
    await waitForPendingUpdates();
  }

  it('opens each tool and saved list', async () => {
    await storeBuild();
    const { navigations } = renderScreen(ToolsScreen);
    await waitForRecentSaves();
    const routesByLabel = {
      'Skill simulator': 'SkillSimulator',
      'Saved builds': 'SavedBuilds',
      'Outfit simulator': 'OutfitSimulator',
      'Saved outfits': 'SavedOutfits',
      'Price check': 'PriceCheck',
      'Check a name': 'NameCheck',
    };

    Object.keys(routesByLabel).forEach((label) => fireEvent.press(screen.getByLabelText(label)));

    expect(navigations).toMatchObject(Object.values(routesByLabel).map((name) => ({ name })));
  });

  it('opens a recent build', async () => {
    const { id } = await storeBuild();
    const { navigations } = renderScreen(ToolsScreen);
    await waitForRecentSaves();

    fireEvent.press(screen.getByText('Knight · 99/50 · 1 skill'));

    expect(navigations).toMatchObject([{ name: 'SkillSimulator', params: { buildId: id } }]);
  });
});
