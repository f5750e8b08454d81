import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { ComposeScreen } from '@/app/community/ComposeScreen';
import { EditPostScreen } from '@/app/community/EditPostScreen';
import type { FileUpload } from '@/lib/services/fileUploader';
import { useDraftStore } from '@/stores/communityDrafts';
import { useConnectionStore } from '@/stores/connection';
import { endSession, sessionEndEmitter, startSession, useSessionStore } from '@/stores/session';
import { buildAccount } from '@/tests/support/accounts';
import { buildPost } from '@/tests/support/community';
import { createErrorReply, installFakeApi, type FakeApi } from '@/tests/support/fakeApi';
import { renderScreen, TEST_USER_ID } from '@/tests/support/renderScreen';

jest.mock('expo-image-picker');
jest.useFakeTimers();

const PHOTO = { uri: 'file:///a.png', mimeType: 'image/png', width: 4, height: 3, fileSize: 100 };
const UPLOAD_REPLY = { status: 201, body: '{"id": "image-1", "width": 4, "height": 3}' };
const uploadFile = jest.fn();
let api: FakeApi;

async function openCompose() {
  const result = renderScreen(ComposeScreen, {
    isSignedIn: true,
    params: { board: 'free' },
    services: { fileUploader: { uploadFile } },
  });
  await screen.findByLabelText('Title');
  return result;
}

async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function sendFirstPost() {
  fireEvent.changeText(screen.getByLabelText('Title'), 'Hello');
  await pressButton('Post');
  await pressButton('Agree and post');
}

async function addPhotos(photoCount = 1) {
  const assets = Array.from({ length: photoCount }, () => PHOTO);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  await pressButton('Add photos');
}

function listSentPosts() {
  return api.requests.filter(({ route }) => route === 'POST /posts').map(({ body }) => body);
}

beforeEach(() => {
  api = installFakeApi({ 'GET /me': buildAccount(), 'POST /posts': buildPost() });
  uploadFile.mockReset().mockResolvedValue(UPLOAD_REPLY);
});

it('disables Post while offline', async () => {
  useConnectionStore.setState({ hasNetwork: false });
  await openCompose();

  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
});

it('shows the rules before the first post is sent', async () => {
  await openCompose();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Hello');

  await pressButton('Post');

  expect(screen.getByText('No spam or real-money trades')).toBeOnTheScreen();
  expect(listSentPosts()).toEqual([]);
});

it('opens the sent post and deletes its draft', async () => {
  const { navigations } = await openCompose();

  await sendFirstPost();

  await waitFor(() =>
    expect(navigations).toEqual([{ name: 'PostDetail', params: { postId: 'post-1' } }]),
  );
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

it('says when to retry after the rate limit, and keeps the text', async () => {
  api.routes['POST /posts'] = createErrorReply(429, 'rate_limited', { retryAfterSeconds: 240 });
  await openCompose();

  await sendFirstPost();

  expect(await screen.findByText('Too many requests. Try again in 4 min.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Hello');
});

it('retries with the same idempotency key', async () => {
  api.routes['POST /posts'] = createErrorReply(503, 'service_unavailable');
  await openCompose();
  await sendFirstPost();
  await screen.findByText(/having trouble/);

  await pressButton('Post');

  await waitFor(() => expect(listSentPosts()).toHaveLength(2));
  const [firstAttempt, secondAttempt] = listSentPosts();
  expect(firstAttempt.idempotencyKey).toEqual(expect.any(String));
  expect(secondAttempt.idempotencyKey).toBe(firstAttempt.idempotencyKey);
});

describe('a report of a named character', () => {
  async function openReport(suspectName?: string) {
    const params = { board: 'scam', server: 'RO', suspectName };
    renderScreen(ComposeScreen, { isSignedIn: true, params });
    await screen.findByLabelText('Title');
  }

  async function leaveDraft(suspectName: string) {
    await openReport(suspectName);
    fireEvent.changeText(screen.getByLabelText('Title'), `About ${suspectName}`);
    screen.unmount();
  }

  it('does not continue a draft about someone else', async () => {
    await leaveDraft('Lil0rc');

    await openReport('Kestrel');

    expect(screen.getByLabelText('Character name')).toHaveDisplayValue('Kestrel');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });

  it.each([
    ['Lil0rc', 'About Lil0rc'],
    ['Kestrel', 'About Kestrel'],
    [undefined, 'About Lil0rc'],
  ])('keeps two drafts, and continues for %s the one titled %j', async (suspectName, title) => {
    await leaveDraft('Lil0rc');
    await leaveDraft('Kestrel');

    await openReport(suspectName);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(title);
  });
});

it("does not show one account's draft to another", async () => {
  await openCompose();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Private');

  await act(async () => useSessionStore.setState({ session: { token: 'b', userId: 'other' } }));

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

it.each([
  ['signedOut', false],
  ['deleted', false],
  ['expired', true],
] as const)('a session that ends as %s keeps its draft: %s', async (reason, isKept) => {
  await openCompose();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Private');

  await act(async () => sessionEndEmitter.emit({ userId: TEST_USER_ID, reason }));

  expect(JSON.stringify(useDraftStore.getState()).includes('Private')).toBe(isKept);
});

it('shows upload progress, and cannot post until the upload ends', async () => {
  uploadFile.mockImplementation(({ onProgress }: FileUpload) => new Promise(() => onProgress(0.4)));
  await openCompose();

  await addPhotos();

  expect(await screen.findByRole('progressbar', { value: { now: 40 } })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Uploading photos' })).toBeDisabled();
});

it('attaches a photo whose upload succeeds on retry', async () => {
  uploadFile.mockRejectedValueOnce(new Error('connection lost'));
  await openCompose();
  await addPhotos();

  await pressButton('Try again');
  await sendFirstPost();

  await waitFor(() => expect(listSentPosts()).toMatchObject([{ imageIds: ['image-1'] }]));
});

it('takes five photos of a larger selection', async () => {
  uploadFile.mockReturnValue(new Promise(() => {}));
  await openCompose();

  await addPhotos(7);

  expect(screen.getAllByRole('button', { name: /Remove photo/ })).toHaveLength(5);
  expect(screen.getByText('A post holds up to 5 photos.')).toBeOnTheScreen();
});

it('takes out a photo that has expired on the server', async () => {
  const fields = { 'imageIds.0': 'is not an unused upload' };
  api.routes['POST /posts'] = createErrorReply(409, 'image_unavailable', { fields });
  await openCompose();
  await addPhotos();

  await sendFirstPost();

  expect(await screen.findByText(/Some photos had expired/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove photo 1' })).toBeNull();
});

it('ends the session when an upload is refused with 401', async () => {
  uploadFile.mockResolvedValue({ status: 401, body: '' });
  await openCompose();

  await addPhotos();

  await waitFor(() => expect(useSessionStore.getState().session).toBeNull());
});

it.each([
  [TEST_USER_ID, 'Edited'],
  ['other', 'Saved'],
])('after an expired session, shows account %s the title "%s"', async (userId, expectedTitle) => {
  api.routes['GET /posts/post-1'] = buildPost({ title: 'Saved' });
  const { services } = renderScreen(EditPostScreen, {
    isSignedIn: true,
    params: { postId: 'post-1' },
  });
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Edited');

  await act(() => endSession(services.tokenStore, 'expired'));
  await act(() => startSession(services.tokenStore, { token: 'new-token', userId }));

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(expectedTitle);
});
