import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AuthorRow } from '@/components/community/AuthorRow';
import { RecruitKindBadge } from '@/components/recruitment/RecruitKindBadge';
import { SlotMeter } from '@/components/recruitment/SlotMeter';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { t } from '@/lib/i18n';
import { getRecruitState, type Recruit } from '@/lib/recruitment/recruit';
import { formatStartTime } from '@/lib/recruitment/startTime';
import { joinFacts } from '@/lib/text';

const REQUEST_TONES = { pending: 'warning', accepted: 'selected', declined: 'muted' } as const;

/** What the recruit means for the viewer: under review, requests waiting, or their own request. */
function ViewerBadge({ recruit, now }: { recruit: Recruit; now: number }) {
  const { isHidden, pendingRequestCount: count, myJoinRequest } = recruit;
  const isClosed = getRecruitState(recruit, now) === 'closed';
  const requestState = myJoinRequest?.state;
  if (isHidden) return <Badge tone="negative" label={t('recruitment.underReview')} />;
  if (count > 0 && !isClosed) {
    return <Badge tone="warning" label={t('recruitment.pendingCount', { count })} />;
  }
  if (!requestState || (requestState === 'pending' && isClosed)) return null;
  return (
    <Badge
      tone={REQUEST_TONES[requestState]}
      label={t(`recruitment.requestStates.${requestState}`)}
    />
  );
}

export function RecruitCard({ recruit, showsServer }: { recruit: Recruit; showsServer?: boolean }) {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const facts = [
    showsServer && recruit.server,
    t(`recruitment.purposes.${recruit.purpose}`),
    t('recruitment.levelRange', { min: recruit.minLevel, max: recruit.maxLevel }),
    recruit.startsAt && formatStartTime(recruit.startsAt, now),
  ];
  return (
    <Touchable
      onPress={() => navigation.navigate('RecruitDetail', { recruitId: recruit.id })}
      className="gap-2 rounded-card bg-surface p-3.5"
    >
      <AuthorRow
        author={recruit.author}
        createdAt={recruit.createdAt}
        trailing={<RecruitKindBadge kind={recruit.kind} />}
      />
      <View className="gap-0.5">
        <Text variant="heading" numberOfLines={2}>
          {recruit.title}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="caption" color="textMuted" className="shrink">
            {joinFacts(facts)}
          </Text>
          <ViewerBadge recruit={recruit} now={now} />
        </View>
      </View>
      <SlotMeter recruit={recruit} now={now} />
    </Touchable>
  );
}

export function RecruitCardSkeleton() {
  return (
    <Card>
      <View className="flex-row items-center gap-2.5">
        <SkeletonBlock className="h-8 w-8" />
        <SkeletonBlock className="h-3 w-2/5" />
      </View>
      <SkeletonBlock className="mt-1 h-4 w-4/5" />
      <SkeletonBlock className="h-3 w-1/2" />
      <SkeletonBlock className="h-4 w-1/3" />
    </Card>
  );
}
