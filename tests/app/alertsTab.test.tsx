import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { AlertsScreen } from '@/app/alerts/AlertsScreen';
import { REQUEST_TIMEOUT_MS } from '@/lib/api/client';
import { usePreferences } from '@/stores/preferences';
import { usePushPermissionStore } from '@/stores/pushPermission';
import { buildEvent, buildRule, createPushGateway } from '@/tests/support/alerts';
import { createErrorReply, installFakeApi, type FakeApi } from '@/tests/support/fakeApi';
import { renderScreen } from '@/tests/support/renderScreen';

const INBOX = { isSignedIn: true, params: { view: 'inbox' } };

// Lists and queries update on timers, which would otherwise fire outside `act`.
jest.useFakeTimers();

let api: FakeApi;

const createPage = (...items: object[]) => ({ items, nextCursor: null });

beforeEach(() => {
  api = installFakeApi({
    'GET /alert-rules': createPage(buildRule({ maxPrice: 500_000, enabled: false })),
    'GET /alert-events': createPage(buildEvent()),
    'GET /alert-events/unread-count': { count: 1 },
  });
});

it.each([
  ['rules', 'Add your first alert'],
  ['inbox', 'Nothing here yet'],
])('shows a denied permission above the empty %s view', async (view, emptyTitle) => {
  usePushPermissionStore.setState({ permission: 'denied' });
  api.routes['GET /alert-rules'] = createPage();
  api.routes['GET /alert-events'] = createPage();

  renderScreen(AlertsScreen, { isSignedIn: true, params: { view } });
  await screen.findByText(emptyTitle);

  expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
});

describe('rules', () => {
  it('shows the type, server and maximum price of a rule', async () => {
    renderScreen(AlertsScreen, { isSignedIn: true });

    expect(await screen.findByText(/^Listing · RoZ · up\sto\s500,000\sz$/)).toBeOnTheScreen();
  });

  it('invites a user without rules to add one', async () => {
    api.routes['GET /alert-rules'] = createPage();

    renderScreen(AlertsScreen, { isSignedIn: true });

    expect(await screen.findByText('Add your first alert')).toBeOnTheScreen();
  });

  it('leaves a rule off when the limit refuses it', async () => {
    api.routes['PATCH /alert-rules/rule-1'] = createErrorReply(409, 'alert_rule_limit_reached');
    renderScreen(AlertsScreen, { isSignedIn: true });

    await userEvent.press(await screen.findByRole('switch'));

    expect(await screen.findByText(/You can have 20 alerts on/)).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByRole('switch')).not.toBeChecked());
  });

  it('removes the banner once notifications are allowed in system settings', async () => {
    usePushPermissionStore.setState({ permission: 'denied' });
    const { pushGateway } = createPushGateway('granted');
    const { services } = renderScreen(AlertsScreen, {
      isSignedIn: true,
      services: { pushGateway },
    });

    await userEvent.press(await screen.findByRole('button', { name: 'Settings' }));

    expect(services.openSystemSettings).toHaveBeenCalled();
    await waitFor(() => expect(screen.queryByText(/Notifications are off/)).toBeNull());
  });

  it('says that matches reach only the Inbox when the build has no push', async () => {
    renderScreen(AlertsScreen, { isSignedIn: true });

    await userEvent.press(await screen.findByRole('button', { name: 'Turn on' }));

    expect(await screen.findByText(/Matches reach your Inbox only/)).toBeOnTheScreen();
  });
});

describe('Inbox', () => {
  it('marks the cached events as offline when their refetch times out', async () => {
    renderScreen(AlertsScreen, INBOX);
    await screen.findByText('Poring Card');
    await userEvent.press(screen.getByRole('tab', { name: 'Rules' }));
    api.delayMs = 60_000;

    await userEvent.press(screen.getByRole('tab', { name: /^Inbox/ }));
    await act(() => jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS));

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
  });

  it('clears the unread count with "Mark all read"', async () => {
    api.routes['POST /alert-events/mark-all-read'] = () =>
      (api.routes['GET /alert-events/unread-count'] = { count: 0 });
    renderScreen(AlertsScreen, INBOX);
    await screen.findByRole('button', { name: 'Inbox, 1 unread' });

    await userEvent.press(await screen.findByRole('button', { name: 'Mark all read' }));

    expect(await screen.findByRole('button', { name: 'Inbox' })).toBeOnTheScreen();
  });

  it.each([
    ['listing', 'GET /listings/target-1', 'Listing', { server: 'RoZ', listingId: 'target-1' }],
    ['post', 'GET /posts/target-1', 'PostDetail', { postId: 'target-1' }],
    ['recruit', 'GET /recruits/target-1', 'RecruitDetail', { recruitId: 'target-1' }],
  ] as const)('opens a %s without changing the server', async (refType, route, name, params) => {
    api.routes['GET /alert-events'] = createPage(buildEvent({ refType }));
    api.routes[route] = {};
    const { navigations } = renderScreen(AlertsScreen, INBOX);

    await userEvent.press(await screen.findByRole('button', { name: /^Unread, Poring Card/ }));

    await waitFor(() => expect(navigations).toMatchObject([{ name, params }]));
    expect(usePreferences.getState().server).toBe('RO');
  });

  it.each(['megaphone', 'post'] as const)(
    'opens the text when a %s has no page',
    async (refType) => {
      api.routes['GET /alert-events'] = createPage(buildEvent({ refType }));
      const { navigations } = renderScreen(AlertsScreen, INBOX);

      await userEvent.press(await screen.findByRole('button', { name: /Poring Card/ }));

      await waitFor(() =>
        expect(navigations).toMatchObject([{ name: 'AlertEvent', params: { eventId: 'event-1' } }]),
      );
    },
  );
});
