import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { AlertEditorScreen } from '@/app/alerts/AlertEditorScreen';
import { useConnectionStore } from '@/stores/connection';
import { usePushPermissionStore } from '@/stores/pushPermission';
import { endSession } from '@/stores/session';
import { buildRule, createPushGateway } from '@/tests/support/alerts';
import { createErrorReply, installFakeApi, type FakeApi } from '@/tests/support/fakeApi';
import { renderScreen, waitForPendingUpdates } from '@/tests/support/renderScreen';

const PORING_CARD = { itemId: 4001, name: 'Poring Card', icon: 'card', category: 'card', slots: 0 };

let api: FakeApi;

beforeEach(() => {
  api = installFakeApi({
    'GET /alert-rules': { items: [buildRule({ maxPrice: 500_000 })], nextCursor: null },
    'POST /alert-rules': buildRule(),
    'PATCH /alert-rules/rule-1': buildRule(),
    'DELETE /alert-rules/rule-1': {},
    'GET /market/suggestions': { items: [{ ...PORING_CARD, listingCount: 9 }] },
    'GET /market/match-count': ({ query }) => ({ count: query.maxPrice ? 2 : 9 }),
  });
});

function renderEditor(params: object = {}, isSignedIn = true) {
  const { pushGateway } = createPushGateway('denied');
  return renderScreen(AlertEditorScreen, { params, isSignedIn, services: { pushGateway } });
}

const pressButton = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }));

const getLastBody = (route: string) => api.requests.findLast((item) => item.route === route)?.body;

it('saves a suggested item with a typed price and a discount', async () => {
  const { hasGoneBack } = renderEditor({ server: 'RoZ' });

  fireEvent.changeText(screen.getByLabelText('Keyword'), 'por');
  await pressButton(/Poring Card/);
  fireEvent.changeText(screen.getByLabelText('Maximum price'), '50만');
  await pressButton('Increase Under the usual price');
  await pressButton('Save alert');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(getLastBody('POST /alert-rules')).toEqual({
    type: 'listing',
    keyword: 'Poring Card',
    server: 'RoZ',
    itemId: 4001,
    maxPrice: 500_000,
    minRefine: null,
    minDiscountPercent: 5,
  });
});

it('withdraws the discard question when a slow save succeeds', async () => {
  let sendReply: (rule: object) => void;
  api.routes['POST /alert-rules'] = () => new Promise((resolve) => (sendReply = resolve));
  renderEditor({ type: 'party' });
  fireEvent.changeText(screen.getByLabelText('Keyword'), 'Sphinx');
  await pressButton('Save alert');
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();

  await act(async () => sendReply(buildRule()));

  await screen.findByText('Alert saved');
  await waitForPendingUpdates();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

it('asks before a prefilled form is left during its save', async () => {
  let sendReply: (reply: Response) => void;
  api.routes['POST /alert-rules'] = () => new Promise((resolve) => (sendReply = resolve));
  renderEditor({ type: 'party', keyword: 'Sphinx' });
  await pressButton('Save alert');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  await pressButton('Keep editing');
  await act(async () => sendReply(createErrorReply(503, 'service_unavailable')));
  await screen.findByText(/having trouble/);
});

it('asks for notification permission on the first save', async () => {
  const { services, hasGoneBack } = renderEditor({ type: 'party', keyword: 'Sphinx' });
  expect(services.pushGateway.requestPermission).not.toHaveBeenCalled();

  await pressButton('Save alert');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(usePushPermissionStore.getState().permission).toBe('denied');
});

it('recounts the matches when a condition changes', async () => {
  renderEditor({ keyword: 'Poring Card' });
  await screen.findByText('9 listings match now');

  fireEvent.changeText(screen.getByLabelText('Maximum price'), '500k');

  expect(await screen.findByText('2 listings match now')).toBeOnTheScreen();
});

it('explains a keyword that is too short', async () => {
  renderEditor({ keyword: 'a' });

  await pressButton('Save alert');

  expect(screen.getByRole('alert')).toHaveTextContent('Use 2 to 40 characters.');
  expect(getLastBody('POST /alert-rules')).toBeUndefined();
});

it('offers to save the 21st alert as off', async () => {
  api.routes['POST /alert-rules'] = ({ body }) =>
    body.enabled === false ? buildRule() : createErrorReply(409, 'alert_rule_limit_reached');
  const { hasGoneBack } = renderEditor({ type: 'party', keyword: 'Sphinx' });

  await pressButton('Save alert');
  await pressButton('Save as off');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
});

it('clears the maximum price of an existing rule', async () => {
  const { hasGoneBack } = renderEditor({ ruleId: 'rule-1' });

  fireEvent.changeText(await screen.findByDisplayValue('500,000'), '');
  await pressButton('Save alert');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(getLastBody('PATCH /alert-rules/rule-1')).toMatchObject({ maxPrice: null });
});

it('deletes a rule after confirmation', async () => {
  renderEditor({ ruleId: 'rule-1' });

  await pressButton('Delete alert');
  await pressButton('Delete');

  expect(await screen.findByText('Alert deleted')).toBeOnTheScreen();
});

it('keeps the input when the session expires', async () => {
  const { services } = renderEditor({ ruleId: 'rule-1' });
  fireEvent.changeText(await screen.findByLabelText('Maximum price'), '450k');

  await act(() => endSession(services.tokenStore, 'expired'));

  expect(await screen.findByDisplayValue('450k')).toBeOnTheScreen();
});

it('asks before an edited form is left', async () => {
  renderEditor({ type: 'party' });
  fireEvent.changeText(screen.getByLabelText('Keyword'), 'Sphinx');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('sends a guest to sign-in on save', async () => {
  const { navigations } = renderEditor({ type: 'party', keyword: 'Sphinx' }, false);

  await pressButton('Save alert');

  expect(navigations).toMatchObject([{ name: 'SignIn' }]);
});

it('disables Save while offline', async () => {
  useConnectionStore.setState({ hasNetwork: false });

  renderEditor({}, false);

  expect(await screen.findByRole('button', { name: 'Save alert' })).toBeDisabled();
});

describe('a rule with the conditions of an existing one', () => {
  const DUPLICATE = { keyword: 'poring  card', server: 'RoZ', maxPrice: 500_000 };

  it('is refused', async () => {
    renderEditor(DUPLICATE);

    await pressButton('Save alert');

    expect(await screen.findByText('You already have this alert.')).toBeOnTheScreen();
    expect(getLastBody('POST /alert-rules')).toBeUndefined();
  });

  it('offers to enable the existing one', async () => {
    const items = [buildRule({ maxPrice: 500_000, enabled: false })];
    api.routes['GET /alert-rules'] = { items, nextCursor: null };
    const { hasGoneBack } = renderEditor(DUPLICATE);

    await pressButton('Save alert');
    await pressButton('Turn on');

    await waitFor(() => expect(hasGoneBack()).toBe(true));
    expect(getLastBody('PATCH /alert-rules/rule-1')).toEqual({ enabled: true });
  });

  it('is refused on a retry after a lost reply', async () => {
    api.routes['POST /alert-rules'] = ({ body }) => {
      api.routes['GET /alert-rules'] = { items: [buildRule(body)], nextCursor: null };
      return createErrorReply(504, 'service_unavailable');
    };
    renderEditor({ type: 'party', keyword: 'Sphinx' });
    await pressButton('Save alert');
    await screen.findByText(/having trouble/);

    await pressButton('Save alert');

    expect(await screen.findByText('You already have this alert.')).toBeOnTheScreen();
  });

  it('is saved when it is the edited rule itself', async () => {
    renderEditor({ ruleId: 'rule-1' });

    await pressButton('Save alert');

    expect(await screen.findByText('Alert saved')).toBeOnTheScreen();
  });
});
