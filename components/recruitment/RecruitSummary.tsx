import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AuthorRow } from '@/components/community/AuthorRow';
import { RecruitKindBadge } from '@/components/recruitment/RecruitKindBadge';
import { SlotMeter } from '@/components/recruitment/SlotMeter';
import { Card } from '@/components/ui/Card';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { StatRow } from '@/components/ui/StatRow';
import { Text } from '@/components/ui/Text';
import { t } from '@/lib/i18n';
import { getRecruitState, type Recruit } from '@/lib/recruitment/recruit';
import { formatStartTime } from '@/lib/recruitment/startTime';
import { formatDuration } from '@/lib/time';

interface RecruitSummaryProps {
  recruit: Recruit;
  isOwner: boolean;
  now: number;
}

export function RecruitSummary({ recruit, isOwner, now }: RecruitSummaryProps) {
  const navigation = useNavigation();
  const { server, contactName, startsAt } = recruit;
  const remainingSeconds = (Date.parse(recruit.closesAt) - now) / 1000;
  return (
    <>
      <Card>
        <AuthorRow
          author={recruit.author}
          createdAt={recruit.createdAt}
          trailing={<RecruitKindBadge kind={recruit.kind} />}
        />
        <Text role="heading" variant="title">
          {recruit.title}
        </Text>
        <View className="h-px bg-border" />
        <SlotMeter recruit={recruit} now={now} iconSize={20} />
        {getRecruitState(recruit, now) !== 'closed' && (
          <Text variant="caption" color="textMuted">
            {t('recruitment.detail.closesIn', { duration: formatDuration(remainingSeconds) })}
          </Text>
        )}
      </Card>
      <StatRow
        stats={[
          { label: t('recruitment.detail.server'), value: server },
          {
            label: t('recruitment.form.purpose'),
            value: t(`recruitment.purposes.${recruit.purpose}`),
          },
          {
            label: t('recruitment.detail.level'),
            value: `${recruit.minLevel}–${recruit.maxLevel}`,
          },
        ]}
      />
      {recruit.author && (
        <ListGroup>
          {startsAt !== null && (
            <ListRow
              icon="time-outline"
              title={formatStartTime(startsAt, now)}
              subtitle={t('recruitment.detail.startTime')}
            />
          )}
          <ListRow
            icon="chatbubble-ellipses-outline"
            title={contactName}
            subtitle={t('recruitment.detail.contact')}
          />
          {!isOwner && (
            <ListRow
              icon="shield-checkmark-outline"
              title={t('recruitment.checkName')}
              onPress={() => navigation.navigate('NameCheck', { name: contactName, server })}
            />
          )}
        </ListGroup>
      )}
    </>
  );
}
