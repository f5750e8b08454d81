import type { Account } from '@/hooks/useAccount';
import { TEST_USER_ID } from '@/tests/support/renderScreen';

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: TEST_USER_ID,
    email: 'mirelle@example.com',
    nickname: 'Mirelle',
    hasChosenNickname: true,
    locale: 'en',
    isModerator: false,
    bannedUntil: null,
    notifyOnComment: true,
    notifyOnJoinRequest: true,
    notifyOnJoinAnswer: true,
    createdAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}
