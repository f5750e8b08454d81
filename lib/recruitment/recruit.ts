import type { Schemas } from '@/lib/api/client';
import { t } from '@/lib/i18n';

export type Recruit = Schemas['RecruitResponse'];
export type JoinRequest = Schemas['JoinRequestResponse'];
export type RecruitKind = Recruit['kind'];
export type RecruitPurpose = Recruit['purpose'];

const KINDS: RecruitKind[] = ['party', 'guild'];
const PURPOSES: RecruitPurpose[] = ['leveling', 'farming', 'boss', 'quest', 'siege', 'social'];

export function getKindOptions(): { value: RecruitKind; label: string }[] {
  return KINDS.map((value) => ({ value, label: t(`recruitment.kinds.${value}`) }));
}

export function getPurposeOptions(): { value: RecruitPurpose; label: string }[] {
  return PURPOSES.map((value) => ({ value, label: t(`recruitment.purposes.${value}`) }));
}

/** The state at `now`. A cached recruit can pass its closing time without a refetch. */
export function getRecruitState(recruit: Recruit, now: number): Recruit['state'] {
  return Date.parse(recruit.closesAt) <= now ? 'closed' : recruit.state;
}

/** "2 slots left", "Full" or "Closed". */
export function formatAvailability(recruit: Recruit, now: number): string {
  const state = getRecruitState(recruit, now);
  return state === 'open'
    ? t('recruitment.slotsLeft', { count: recruit.slots - recruit.filled })
    : t(`recruitment.states.${state}`);
}

export type RecruitAction = 'close' | 'request' | 'withdraw' | 'leave';

/** Returns what the user with `userId` can do with the recruit, if anything. */
export function getRecruitAction(
  recruit: Recruit,
  userId: string | null,
  now: number,
): RecruitAction | undefined {
  const state = getRecruitState(recruit, now);
  if (state === 'closed') return undefined;
  if (recruit.author?.id === userId) return 'close';
  if (recruit.myJoinRequest?.state === 'accepted') return 'leave';
  if (recruit.myJoinRequest?.state === 'pending') return 'withdraw';
  return state === 'open' && !recruit.isHidden ? 'request' : undefined;
}
