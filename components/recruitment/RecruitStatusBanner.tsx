import { Banner } from '@/components/ui/Banner';
import { t } from '@/lib/i18n';
import { getRecruitState, type Recruit } from '@/lib/recruitment/recruit';

/** Says where the viewer stands with the recruit, unless it is simply open to them. */
export function RecruitStatusBanner({ recruit, now }: { recruit: Recruit; now: number }) {
  const state = getRecruitState(recruit, now);
  const request = recruit.myJoinRequest;
  if (recruit.isHidden) {
    return <Banner icon="eye-off-outline" message={t('recruitment.status.hidden')} />;
  }
  if (request?.state === 'accepted' && recruit.author) {
    const message = t('recruitment.status.accepted', {
      characterName: request.characterName,
      contactName: recruit.contactName,
    });
    return <Banner tone="info" icon="checkmark-circle-outline" message={message} />;
  }
  if (state === 'closed') {
    return <Banner icon="lock-closed-outline" message={t('recruitment.status.closed')} />;
  }
  if (request?.state === 'pending') {
    const key = state === 'full' ? 'recruitment.status.waitlisted' : 'recruitment.status.pending';
    return <Banner icon="hourglass-outline" message={t(key, { name: request.characterName })} />;
  }
  if (request?.state === 'declined') return <Banner message={t('recruitment.status.declined')} />;
  if (state === 'full') {
    return <Banner tone="info" icon="people-outline" message={t('recruitment.status.full')} />;
  }
  return null;
}
