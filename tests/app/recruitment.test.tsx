import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { RecruitDetailScreen } from '@/app/recruitment/RecruitDetailScreen';
import { RecruitEditorScreen } from '@/app/recruitment/RecruitEditorScreen';
import { RecruitList } from '@/components/recruitment/RecruitList';
import { useConnectionStore } from '@/stores/connection';
import { usePreferences } from '@/stores/preferences';
import { buildAccount } from '@/tests/support/accounts';
import { createErrorReply, installFakeApi, type FakeApi } from '@/tests/support/fakeApi';
import { buildJoinRequest, buildRecruit } from '@/tests/support/recruits';
import { renderScreen, TEST_USER_ID, waitForPendingUpdates } from '@/tests/support/renderScreen';

const DETAIL_OPTIONS = { isSignedIn: true, params: { recruitId: 'recruit-1' } };
const OWN_RECRUIT = buildRecruit({ author: { id: TEST_USER_ID, nickname: 'Mirelle' } });

let api: FakeApi;

beforeEach(() => {
  api = installFakeApi({
    'GET /me': buildAccount(),
    'GET /recruits': { items: [buildRecruit()], nextCursor: null },
    'GET /recruits/recruit-1': buildRecruit(),
    'GET /recruits/recruit-1/join-requests': { items: [buildJoinRequest()], nextCursor: null },
  });
});

it('filters the list by the selected server and the chosen kind', async () => {
  renderScreen(RecruitList, { isSignedIn: true });
  await screen.findByText('1 slot left');
  api.routes['GET /recruits'] = { items: [], nextCursor: null };

  fireEvent.press(screen.getByRole('button', { name: 'Kind: Party and guild' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Guild' }));

  await screen.findByText('Nothing matches these filters');
  expect(api.requests.at(-1)?.query).toEqual({ server: 'RO', kind: 'guild' });
});

it('disables "Request to join" while offline', async () => {
  renderScreen(RecruitDetailScreen, DETAIL_OPTIONS);
  await screen.findByText('Glast Heim tonight');
  // The account, which tells of a ban, is requested once the recruit shows.
  await waitForPendingUpdates();

  act(() => useConnectionStore.setState({ hasNetwork: false }));

  expect(screen.getByRole('button', { name: 'Request to join' })).toBeDisabled();
});

it('reports a join request that fails after its sheet was closed', async () => {
  api.routes['POST /recruits/recruit-1/join-requests'] = createErrorReply(409, 'recruit_full');
  renderScreen(RecruitDetailScreen, DETAIL_OPTIONS);
  fireEvent.press(await screen.findByRole('button', { name: 'Request to join' }));
  fireEvent.changeText(screen.getByLabelText('Your character'), 'Kestrel');
  fireEvent.press(screen.getByRole('button', { name: 'Send request' }));

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('The last slot was just taken.')).toBeOnTheScreen();
});

it('shows the full state after an accept loses the last slot', async () => {
  api.routes['GET /recruits/recruit-1'] = OWN_RECRUIT;
  api.routes['PATCH /join-requests/request-1'] = createErrorReply(409, 'recruit_full');
  renderScreen(RecruitDetailScreen, DETAIL_OPTIONS);
  const acceptButton = await screen.findByRole('button', { name: 'Accept' });
  api.routes['GET /recruits/recruit-1'] = { ...OWN_RECRUIT, state: 'full', filled: 2 };

  fireEvent.press(acceptButton);

  expect(await screen.findByText('The last slot was just taken.')).toBeOnTheScreen();
  expect(await screen.findByText('Full')).toBeOnTheScreen();
});

it("opens the name check for an applicant's character", async () => {
  api.routes['GET /recruits/recruit-1'] = OWN_RECRUIT;
  const { navigations } = renderScreen(RecruitDetailScreen, DETAIL_OPTIONS);

  fireEvent.press(await screen.findByRole('button', { name: 'Check a name' }));

  expect(navigations).toMatchObject([
    { name: 'NameCheck', params: { name: 'Kestrel', server: 'RO' } },
  ]);
});

it('retries a failed post with the same input and idempotency key', async () => {
  api.routes['POST /recruits'] = createErrorReply(503, 'service_unavailable');
  const { navigations } = renderScreen(RecruitEditorScreen, { isSignedIn: true });
  fireEvent.changeText(screen.getByLabelText('Title'), 'Sphinx runs');
  fireEvent.changeText(screen.getByLabelText('Contact character'), 'Kestrel');
  fireEvent.press(screen.getByRole('button', { name: 'Post recruitment' }));
  await screen.findByText(/having trouble/);
  api.routes['POST /recruits'] = OWN_RECRUIT;

  fireEvent.press(await screen.findByRole('button', { name: 'Post recruitment', busy: false }));

  await waitFor(() => expect(navigations).toMatchObject([{ name: 'RecruitDetail' }]));
  const [firstPost, secondPost] = api.requests.filter(({ route }) => route === 'POST /recruits');
  expect(firstPost?.body.idempotencyKey).toBeDefined();
  expect(secondPost?.body).toEqual(firstPost?.body);
});

it('selects the server of a recruit that is posted for the other one', async () => {
  api.routes['POST /recruits'] = { ...OWN_RECRUIT, server: 'RoZ' };
  renderScreen(RecruitEditorScreen, { isSignedIn: true });
  fireEvent.changeText(screen.getByLabelText('Title'), 'Sphinx runs');
  fireEvent.changeText(screen.getByLabelText('Contact character'), 'Kestrel');
  fireEvent.press(screen.getByRole('tab', { name: 'RoZ' }));

  fireEvent.press(screen.getByRole('button', { name: 'Post recruitment' }));

  expect(await screen.findByText('Posted. The app now shows RoZ.')).toBeOnTheScreen();
  expect(usePreferences.getState().server).toBe('RoZ');
});
