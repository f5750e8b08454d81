import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { AccountScreen } from '@/app/account/AccountScreen';
import { NotificationSettingsScreen } from '@/app/account/NotificationSettingsScreen';
import { SignInScreen } from '@/app/account/SignInScreen';
import { NicknameSheet } from '@/components/account/NicknameSheet';
import { useConnectionStore } from '@/stores/connection';
import { getSessionToken } from '@/stores/session';
import { buildAccount } from '@/tests/support/accounts';
import { createErrorReply, installFakeApi, type FakeApi } from '@/tests/support/fakeApi';
import { renderScreen, waitForPendingUpdates } from '@/tests/support/renderScreen';

let api: FakeApi;

beforeEach(() => {
  api = installFakeApi({
    'POST /auth/codes': {},
    'POST /auth/tokens': { token: 'new-token', user: buildAccount() },
    'GET /me': buildAccount(),
  });
});

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

function listBodies(route: string) {
  return api.requests.filter((request) => request.route === route).map(({ body }) => body);
}

describe('sign-in', () => {
  async function submitEmail() {
    const rendering = renderScreen(SignInScreen);
    fireEvent.changeText(screen.getByLabelText('Email'), 'mirelle@example.com');
    await pressButton('Send code');
    return rendering;
  }

  async function autofillCode() {
    const [firstCell] = await screen.findAllByLabelText('Code digit');
    fireEvent.changeText(firstCell!, '482913');
  }

  it('submits an autofilled code once and returns to the previous screen', async () => {
    const { hasGoneBack, services } = await submitEmail();

    await autofillCode();

    await waitFor(() => expect(hasGoneBack()).toBe(true));
    expect(listBodies('POST /auth/tokens')).toMatchObject([{ code: '482913' }]);
    expect(services.tokenStore.setToken).toHaveBeenCalledWith('new-token');
  });

  it('closes when a link opens it for a member', async () => {
    const { hasGoneBack } = renderScreen(SignInScreen, { isSignedIn: true });

    await waitFor(() => expect(hasGoneBack()).toBe(true));
  });

  it('reports a mail failure and keeps the address', async () => {
    api.routes['POST /auth/codes'] = createErrorReply(503, 'mail_failed');

    await submitEmail();

    expect(await screen.findByText(/We could not send the email/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('mirelle@example.com');
  });

  it('keeps the code for another try after a server failure', async () => {
    api.routes['POST /auth/tokens'] = createErrorReply(503, 'service_unavailable');
    await submitEmail();

    await autofillCode();

    await screen.findByText(/having trouble/);
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
  });

  describe('with fake timers', () => {
    beforeEach(() => jest.useFakeTimers());
    afterEach(() => jest.useRealTimers());

    it('offers a new code after 30 seconds', async () => {
      await submitEmail();
      await screen.findByText('New code in 30 s');

      await act(() => jest.advanceTimersByTimeAsync(30_000));
      await pressButton('Send a new code');

      expect(await screen.findByText(/A new code is on its way/)).toBeOnTheScreen();
    });
  });
});

describe('the account screen', () => {
  it('says in the deletion dialog that a ban remains', async () => {
    api.routes['GET /me'] = buildAccount({ bannedUntil: '2999-01-01T00:00:00Z' });
    renderScreen(AccountScreen, { isSignedIn: true });
    await screen.findByText('Mirelle');

    await pressButton('Delete my data');

    expect(screen.getByText(/Your ban lasts until/)).toBeOnTheScreen();
  });

  it('keeps the session when the deletion fails', async () => {
    api.routes['DELETE /me'] = createErrorReply(503, 'service_unavailable');
    renderScreen(AccountScreen, { isSignedIn: true });

    await pressButton('Delete my data');
    await pressButton('Delete everything');

    expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
    expect(getSessionToken()).not.toBeNull();
  });

  it('signs out locally after asking when the server is unreachable', async () => {
    renderScreen(AccountScreen, { isSignedIn: true });
    await screen.findByText('Mirelle');
    api.isUnreachable = true;

    await pressButton('Sign out');
    await pressButton('Sign out anyway');

    expect(await screen.findByText('You are browsing as a guest')).toBeOnTheScreen();
  });

  it.each([true, false])('shows the moderation queue if isModerator is %s', async (isModerator) => {
    api.routes['GET /me'] = buildAccount({ isModerator });

    renderScreen(AccountScreen, { isSignedIn: true });

    await screen.findByText('Mirelle');
    expect(screen.queryByText('Moderation queue') !== null).toBe(isModerator);
  });
});

it('turns a notification switch back when saving fails', async () => {
  api.routes['PATCH /me'] = createErrorReply(503, 'service_unavailable');
  renderScreen(NotificationSettingsScreen, { isSignedIn: true });

  await userEvent.press(await screen.findByRole('switch', { name: 'Comments' }));

  await screen.findByText(/having trouble/);
  expect(await screen.findByRole('switch', { name: 'Comments', checked: true })).toBeOnTheScreen();
});

it('disables an open nickname sheet while offline', async () => {
  renderScreen(() => <NicknameSheet nickname="Mirelle" onClose={jest.fn()} />, {
    isSignedIn: true,
  });
  await waitForPendingUpdates();

  act(() => useConnectionStore.setState({ hasNetwork: false }));

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
