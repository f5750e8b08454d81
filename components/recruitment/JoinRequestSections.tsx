import { Avatar } from '@/components/community/Avatar';
import { JoinRequestCard } from '@/components/recruitment/JoinRequestCard';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useJoinRequests } from '@/hooks/useRecruits';
import { getErrorMessage } from '@/lib/api/errors';
import { flattenPages, getItemId } from '@/lib/api/paging';
import { t } from '@/lib/i18n';
import { getRecruitState, type Recruit } from '@/lib/recruitment/recruit';

/** The owner's view of who is waiting and who is in, each oldest first. */
export function JoinRequestSections({ recruit, now }: { recruit: Recruit; now: number }) {
  const query = useJoinRequests(recruit.id);
  if (query.isPending) return <Skeleton count={2} />;
  if (!query.data) {
    const action = { label: t('common.retry'), onPress: () => query.refetch() };
    return <Banner tone="error" message={getErrorMessage(query.error)} action={action} />;
  }

  const requests = flattenPages(query.data, getItemId).reverse();
  const pendingRequests = requests.filter((request) => request.state === 'pending');
  const members = requests.filter((request) => request.state === 'accepted');
  return (
    <>
      {getRecruitState(recruit, now) !== 'closed' && (
        <>
          <SectionHeader title={t('recruitment.requests.title')} className="-my-2.5" />
          {pendingRequests.map((request) => (
            <JoinRequestCard key={request.id} request={request} recruit={recruit} />
          ))}
          {pendingRequests.length === 0 && (
            <Card>
              <Text color="textMuted">{t('recruitment.requests.empty')}</Text>
            </Card>
          )}
        </>
      )}
      {members.length > 0 && (
        <>
          <SectionHeader title={t('recruitment.requests.members')} className="-my-2.5" />
          <ListGroup>
            {members.map(({ id, user, characterName }) => (
              <ListRow
                key={id}
                leading={<Avatar nickname={user.nickname} />}
                title={characterName}
                subtitle={user.nickname}
              />
            ))}
          </ListGroup>
        </>
      )}
      {query.hasNextPage && (
        <TextButton
          label={t('recruitment.requests.showEarlier')}
          disabled={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  );
}
