import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { getAuthorName } from '@/components/community/AuthorRow';
import { formatBanEnd } from '@/components/community/BannedNotice';
import { ContentOptionsSheet } from '@/components/community/ContentOptionsSheet';
import { OptionsButton } from '@/components/community/OptionsButton';
import { TargetPreview } from '@/components/moderation/TargetPreview';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { useModerationActions } from '@/hooks/useModeration';
import type { Schemas } from '@/lib/api/client';
import { getItemId } from '@/lib/api/paging';
import type { ContentTarget } from '@/lib/community/types';
import { t } from '@/lib/i18n';
import { formatDateTime } from '@/lib/time';

type ModerationAction = Schemas['ModerationActionResponse'];

const ICONS: Record<ModerationAction['type'], IconName> = {
  auto_hide: 'flag-outline',
  hide: 'eye-off-outline',
  restore: 'eye-outline',
  dismiss: 'checkmark',
  ban: 'ban',
  lift_ban: 'lock-open-outline',
};

interface ActionRowProps {
  action: ModerationAction;
  onOpenOptions: (target: ContentTarget) => void;
}

function ActionRow({ action, onOpenOptions }: ActionRowProps) {
  const { type, target, bannedUntil } = action;
  const actor = type === 'auto_hide' ? t('moderation.automatic') : getAuthorName(action.moderator);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="h-10 w-10 items-center justify-center rounded-control bg-selected">
          <Icon name={ICONS[type]} color="positive" />
        </View>
        <View className="flex-1">
          <Text variant="subheading">
            {t(`moderation.actions.${type}`, {
              nickname: getAuthorName(action.subject),
              time: bannedUntil ? formatBanEnd(bannedUntil) : '',
            })}
          </Text>
          <Text variant="caption" color="textMuted">
            {`${actor} · ${formatDateTime(action.createdAt)}`}
          </Text>
        </View>
        {target && <OptionsButton type={target.type} onPress={() => onOpenOptions(target)} />}
      </View>
      {target && <TargetPreview target={target} maxBodyLines={2} />}
      {action.targetType && !target && (
        <Text variant="caption" color="textMuted">
          {t('moderation.targetDeleted')}
        </Text>
      )}
    </Card>
  );
}

export function ActionLog() {
  const query = useModerationActions();
  const [optionsTarget, setOptionsTarget] = useState<ContentTarget | null>(null);
  const renderRow = useCallback(
    (action: ModerationAction) => <ActionRow action={action} onOpenOptions={setOptionsTarget} />,
    [],
  );
  return (
    <>
      <PagedList
        query={query}
        getKey={getItemId}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon="document-text-outline"
            title={t('moderation.empty.log.title')}
            message={t('moderation.empty.log.message')}
          />
        }
      />
      {optionsTarget && (
        <ContentOptionsSheet target={optionsTarget} onClose={() => setOptionsTarget(null)} />
      )}
    </>
  );
}
