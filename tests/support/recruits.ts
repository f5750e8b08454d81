import type { JoinRequest, Recruit } from '@/lib/recruitment/recruit';

export function buildRecruit(overrides: Partial<Recruit> = {}): Recruit {
  return {
    id: 'recruit-1',
    authorId: 'owner-1',
    author: { id: 'owner-1', nickname: 'Torvald' },
    server: 'RO',
    kind: 'party',
    purpose: 'leveling',
    title: 'Glast Heim tonight',
    minLevel: 75,
    maxLevel: 90,
    slots: 2,
    filled: 1,
    contactName: 'Torvald the Red',
    startsAt: null,
    state: 'open',
    isHidden: false,
    createdAt: new Date().toISOString(),
    closesAt: new Date(Date.now() + 86_400_000).toISOString(),
    myJoinRequest: null,
    pendingRequestCount: 0,
    ...overrides,
  };
}

export function buildJoinRequest(overrides: Partial<JoinRequest> = {}): JoinRequest {
  return {
    id: 'request-1',
    recruitId: 'recruit-1',
    userId: 'applicant-1',
    user: { id: 'applicant-1', nickname: 'Juniper' },
    characterName: 'Kestrel',
    state: 'pending',
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
