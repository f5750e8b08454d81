import type { TestUser } from '@/e2e/support/accounts';
import { unwrapResponse } from '@/e2e/support/api';
import type { Schemas } from '@/lib/api/client';
import type { JoinRequest, Recruit } from '@/lib/recruitment/recruit';

export function createRecruit(
  owner: TestUser,
  overrides: Partial<Schemas['RecruitCreate']> = {},
): Promise<Recruit> {
  const body: Schemas['RecruitCreate'] = {
    server: 'RO',
    kind: 'party',
    purpose: 'leveling',
    title: 'Glast Heim tonight, need a priest',
    minLevel: 75,
    maxLevel: 90,
    slots: 2,
    contactName: 'Mirelle',
    ...overrides,
  };
  return unwrapResponse(owner.api.POST('/recruits', { body }));
}

export function requestToJoin(
  applicant: TestUser,
  recruit: Recruit,
  characterName = 'Brother Oswin',
): Promise<JoinRequest> {
  return unwrapResponse(
    applicant.api.POST('/recruits/{recruitId}/join-requests', {
      params: { path: { recruitId: recruit.id } },
      body: { characterName },
    }),
  );
}

export function acceptRequest(owner: TestUser, request: JoinRequest): Promise<JoinRequest> {
  return unwrapResponse(
    owner.api.PATCH('/join-requests/{joinRequestId}', {
      params: { path: { joinRequestId: request.id } },
      body: { state: 'accepted' },
    }),
  );
}
