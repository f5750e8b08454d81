import { Avatar } from '@/components/community/Avatar';
import { formatBanEnd } from '@/components/community/BannedNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { useCanWrite } from '@/hooks/useCanWrite';
import { useBans, useRevokeBan } from '@/hooks/useModeration';
import type { Schemas } from '@/lib/api/client';
import { getItemId } from '@/lib/api/paging';
import { t } from '@/lib/i18n';
import { showOutcomeToast } from '@/stores/toast';

type Ban = Schemas['BanResponse'];

function BanRow({ ban: { id, nickname, bannedUntil } }: { ban: Ban }) {
  const revokeBan = useRevokeBan();
  const canWrite = useCanWrite();
  return (
    <ListGroup>
      <ListRow
        leading={<Avatar nickname={nickname} />}
        title={nickname}
        titleLineCount={1}
        subtitle={t('moderation.ban.until', { time: formatBanEnd(bannedUntil) })}
        trailing={
          <Button
            isCompact
            variant="outline"
            label={t('moderation.ban.lift')}
            disabled={!canWrite}
            isLoading={revokeBan.isPending}
            onPress={() =>
              showOutcomeToast(revokeBan.mutateAsync(id), t('moderation.ban.lifted', { nickname }))
            }
          />
        }
      />
    </ListGroup>
  );
}

const renderRow = (ban: Ban) => <BanRow ban={ban} />;

export function BanList() {
  const query = useBans();
  return (
    <PagedList
      query={query}
      getKey={getItemId}
      renderRow={renderRow}
      emptyState={
        <EmptyState
          icon="people-outline"
          title={t('moderation.empty.bans.title')}
          message={t('moderation.empty.bans.message')}
        />
      }
    />
  );
}
