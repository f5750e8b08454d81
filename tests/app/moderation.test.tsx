import { act, fireEvent, screen } from '@testing-library/react-native';

import { ReportQueue } from '@/components/moderation/ReportQueue';
import { buildAccount } from '@/tests/support/accounts';
import { buildPost } from '@/tests/support/community';
import { installFakeApi } from '@/tests/support/fakeApi';
import { renderScreen } from '@/tests/support/renderScreen';

jest.useFakeTimers();

const DOUBLE_TAP_INTERVAL_MS = 300;

function buildReportCase(id: string) {
  const target = { ...buildPost({ id, title: `Post ${id}` }), type: 'post', isHidden: false };
  return { id, target, reasons: [{ reason: 'spam', count: 1 }] };
}

it('leaves the next report alone after a double tap on Hide', async () => {
  const reportCases = [buildReportCase('first'), buildReportCase('second')];
  const hideFirstCase = () => reportCases.shift();
  installFakeApi({
    'GET /me': buildAccount({ isModerator: true }),
    'GET /moderation/reports': () => ({ items: reportCases, nextCursor: null }),
    'PATCH /moderation/content/post/first': hideFirstCase,
    'PATCH /moderation/content/post/second': hideFirstCase,
  });
  renderScreen(ReportQueue, { isSignedIn: true });
  await screen.findByText('Post first');
  const pressTopButton = () => fireEvent.press(screen.getAllByRole('button', { name: 'Hide' })[0]);

  pressTopButton();
  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS));
  pressTopButton();
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.queryByText('Post first')).toBeNull();
  expect(screen.getByText('Post second')).toBeOnTheScreen();
});
