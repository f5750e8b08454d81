import { GuestPanel } from '@/components/account/ProfilePanel';
import { Avatar } from '@/components/community/Avatar';
import { Screen } from '@/components/navigation/Screen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { useAccountScope } from '@/hooks/useAccountScope';
import { useBlockedUsers, useUnblockUser } from '@/hooks/useBlockedUsers';
import { getItemId } from '@/lib/api/paging';
import type { Author } from '@/lib/community/types';
import { t } from '@/lib/i18n';
import { useIsOffline } from '@/stores/connection';
import { showOutcomeToast } from '@/stores/toast';

function BlockedUserRow({ user }: { user: Author }) {
  const isOffline = useIsOffline();
  const unblocking = useUnblockUser();

  function unblockUser(): void {
    const message = t('account.blocks.unblocked', { nickname: user.nickname });
    void showOutcomeToast(unblocking.mutateAsync(user.id), message);
  }

  return (
    <ListGroup>
      <ListRow
        leading={<Avatar nickname={user.nickname} />}
        title={user.nickname}
        titleLineCount={1}
        trailing={
          <Button
            isCompact
            variant="muted"
            label={t('account.blocks.unblock')}
            isLoading={unblocking.isPending}
            disabled={isOffline}
            onPress={unblockUser}
          />
        }
      />
    </ListGroup>
  );
}

const renderUser = (user: Author) => <BlockedUserRow user={user} />;

export function BlockedUsersScreen() {
  const { isSignedIn } = useAccountScope();
  const query = useBlockedUsers();
  const hasUsers = Boolean(query.data?.pages[0]?.items.length);
  return (
    <Screen title={t('account.blocks.title')}>
      {isSignedIn ? (
        <PagedList
          query={query}
          getKey={getItemId}
          renderRow={renderUser}
          header={
            hasUsers && (
              <Text variant="caption" color="textMuted" className="px-0.5">
                {t('account.blocks.hint')}
              </Text>
            )
          }
          emptyState={
            <EmptyState
              icon="ban-outline"
              title={t('account.blocks.emptyTitle')}
              message={t('account.blocks.emptyMessage')}
            />
          }
        />
      ) : (
        <ScrollBody>
          <GuestPanel />
        </ScrollBody>
      )}
    </Screen>
  );
}
