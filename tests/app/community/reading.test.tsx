import { fireEvent, screen } from '@testing-library/react-native';

import { CommunityScreen } from '@/app/community/CommunityScreen';
import { NameCheckScreen } from '@/app/community/NameCheckScreen';
import { PostDetailScreen } from '@/app/community/PostDetailScreen';
import { BoardList } from '@/components/community/BoardList';
import { useConnectionStore } from '@/stores/connection';
import { buildAccount } from '@/tests/support/accounts';
import { buildComment, buildPost } from '@/tests/support/community';
import {
  createErrorReply,
  installFakeApi,
  type FakeApi,
  type RecordedRequest,
} from '@/tests/support/fakeApi';
import { renderScreen } from '@/tests/support/renderScreen';

jest.useFakeTimers();

const EMPTY_PAGE = { items: [], nextCursor: null };
const NO_MATCHES = { count: 0, posts: [] };
let api: FakeApi;

function openBoard() {
  renderScreen(() => <BoardList board="free" />, { isSignedIn: true });
}

function openPost() {
  renderScreen(PostDetailScreen, { isSignedIn: true, params: { postId: 'post-1' } });
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

beforeEach(() => {
  api = installFakeApi({
    'GET /me': buildAccount(),
    'GET /posts': { items: [buildPost()], nextCursor: null },
    'GET /posts/post-1': buildPost(),
    'GET /posts/post-1/comments': EMPTY_PAGE,
  });
});

describe('boards', () => {
  it('asks a guest to sign in, and requests no posts', async () => {
    renderScreen(CommunityScreen);

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(api.requests).toEqual([]);
  });

  it('invites the first post', async () => {
    api.routes['GET /posts'] = EMPTY_PAGE;
    openBoard();

    expect(await screen.findByText('Be the first to post')).toBeOnTheScreen();
  });

  it('names a deleted account "deleted user"', async () => {
    api.routes['GET /posts'] = { items: [buildPost({ author: null })], nextCursor: null };
    openBoard();

    expect(await screen.findByText('deleted user')).toBeOnTheScreen();
  });

  it('still thanks the member whose report hides the post', async () => {
    api.routes['POST /reports'] = () => (api.routes['GET /posts'] = EMPTY_PAGE);
    openBoard();
    await pressButton('Post options');
    await pressButton('Report');
    fireEvent.press(screen.getByRole('radio', { name: 'Scam or fraud' }));

    await pressButton('Send report');

    await screen.findByText('Be the first to post');
    expect(screen.getByText('Thanks for telling us')).toBeOnTheScreen();
  });

  it('offers an ordinary member no moderator options', async () => {
    openBoard();

    await pressButton('Post options');

    expect(screen.getByRole('button', { name: 'Block Mirelle' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Hide|Ban|Edit|Delete/ })).toBeNull();
  });

  it('disables reporting and blocking while offline', async () => {
    useConnectionStore.setState({ hasNetwork: false });
    openBoard();

    await pressButton('Post options');

    expect(screen.getByRole('button', { name: 'Report' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Block Mirelle' })).toBeDisabled();
  });
});

describe('post detail', () => {
  it('puts earlier comments above later ones', async () => {
    api.routes['GET /posts/post-1/comments'] = ({ query }: RecordedRequest) =>
      query.cursor
        ? { items: [buildComment('Reply 1')], nextCursor: null }
        : { items: [buildComment('Reply 3'), buildComment('Reply 2')], nextCursor: 'next' };
    openPost();

    await pressButton('Show earlier comments');

    await screen.findByText('Reply 1');
    const bodies = screen.getAllByText(/^Reply/).map((text) => text.props.children);
    expect(bodies).toEqual(['Reply 1', 'Reply 2', 'Reply 3']);
  });

  it('keeps a comment that failed to send', async () => {
    api.routes['POST /posts/post-1/comments'] = createErrorReply(503, 'service_unavailable');
    openPost();
    fireEvent.changeText(await screen.findByLabelText('Write a comment'), 'Try Geffen');

    await pressButton('Send comment');

    expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('Try Geffen');
  });

  it('replaces the comment field with the end of a ban', async () => {
    api.routes['GET /me'] = buildAccount({ bannedUntil: '2999-06-15T12:00:00Z' });
    openPost();

    expect(await screen.findByText(/banned until \d+ Jun 2999/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Write a comment')).toBeNull();
  });

  it('explains a post that is gone', async () => {
    delete api.routes['GET /posts/post-1'];
    openPost();

    expect(await screen.findByText('This post is not available')).toBeOnTheScreen();
  });
});

it.each([
  [{ exact: { count: 2, posts: [] }, lookAlike: NO_MATCHES }, '2 unverified reports'],
  [{ exact: NO_MATCHES, lookAlike: { count: 1, posts: [] } }, 'No reports found'],
])('summarizes the name check %j as "%s", never as safe', async (result, expectedSummary) => {
  api.routes['GET /name-checks'] = result;
  renderScreen(NameCheckScreen, { isSignedIn: true, params: { name: 'LilOrc' } });

  expect(await screen.findByText(expectedSummary)).toBeOnTheScreen();
  expect(screen.queryByText(/safe/i)).toBeNull();
});
