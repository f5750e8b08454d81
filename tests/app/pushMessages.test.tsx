import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PushMessageHost } from '@/components/alerts/PushMessageHost';
import { usePushRegistration } from '@/hooks/usePushRegistration';
import type { PushGateway } from '@/lib/services/pushGateway';
import { usePushPermissionStore } from '@/stores/pushPermission';
import { buildEvent, createPushGateway } from '@/tests/support/alerts';
import { installFakeApi, type FakeApi } from '@/tests/support/fakeApi';
import { renderScreen } from '@/tests/support/renderScreen';

const PUSH = {
  title: 'Poring Card',
  body: '400,000 z · prontera',
  data: { eventId: 'event-1', matchCount: '1' },
};
const LISTING_ROUTE = { name: 'Listing', params: { server: 'RoZ', listingId: 'target-1' } };

// Lists and queries update on timers, which would otherwise fire outside `act`.
jest.useFakeTimers();

let api: FakeApi;

beforeEach(() => {
  api = installFakeApi({
    'GET /alert-events/event-1': buildEvent(),
    'PATCH /alert-events/event-1': buildEvent({ read: true }),
    'GET /listings/target-1': {},
    'POST /devices': {},
  });
});

function PushEffects() {
  usePushRegistration();
  return <PushMessageHost />;
}

const renderPushEffects = (pushGateway: PushGateway) =>
  renderScreen(PushEffects, { isSignedIn: true, services: { pushGateway } });

const findRequest = (route: string) => api.requests.find((request) => request.route === route);

it('registers the device when permission was granted in system settings', async () => {
  usePushPermissionStore.setState({ permission: 'denied' });

  renderPushEffects(createPushGateway('granted').pushGateway);

  const expectedBody = { pushToken: 'push-token', platform: Platform.OS };
  await waitFor(() => expect(findRequest('POST /devices')?.body).toEqual(expectedBody));
});

it('does not ask for permission at launch before a first save', async () => {
  const { pushGateway } = createPushGateway();

  renderPushEffects(pushGateway);
  await act(async () => {});

  expect(pushGateway.requestPermission).not.toHaveBeenCalled();
});

it('opens the listing of the push that launched the app', async () => {
  const { navigations } = renderPushEffects({
    ...createPushGateway().pushGateway,
    onOpen(listener) {
      listener(PUSH);
      return () => {};
    },
  });

  await waitFor(() => expect(navigations).toMatchObject([LISTING_ROUTE]));
  expect(findRequest('PATCH /alert-events/event-1')?.body).toEqual({ read: true });
});

it('opens the listing from the foreground banner', async () => {
  const { pushGateway, emitMessage } = createPushGateway();
  const { navigations } = renderPushEffects(pushGateway);

  act(() => emitMessage(PUSH));
  await userEvent.press(screen.getByRole('button', { name: /Poring Card/ }));

  await waitFor(() => expect(navigations).toMatchObject([LISTING_ROUTE]));
});

it('opens the Inbox for a push of several matches', async () => {
  const { pushGateway, emitTap } = createPushGateway();
  const { navigations } = renderPushEffects(pushGateway);

  await act(async () => emitTap({ ...PUSH, data: { ...PUSH.data, matchCount: '3' } }));

  expect(navigations).toMatchObject([{ name: 'Home', params: { params: { view: 'inbox' } } }]);
});

it('opens the event screen when the event cannot be loaded', async () => {
  api.isUnreachable = true;
  const { pushGateway, emitTap } = createPushGateway();
  const { navigations } = renderPushEffects(pushGateway);

  await act(async () => emitTap(PUSH));

  await waitFor(() => expect(navigations).toMatchObject([{ name: 'AlertEvent' }]));
});
