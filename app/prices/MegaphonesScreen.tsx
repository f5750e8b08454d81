import { useState } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonCard } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useMegaphones, type MegaphoneLine } from '@/hooks/useMegaphones';
import { useOpenAlertEditor } from '@/hooks/useOpenAlertEditor';
import { t } from '@/lib/i18n';
import { getSearchTextError } from '@/lib/market/searchFilters';
import { formatTimeAgo } from '@/lib/time';
import { useSelectedServer } from '@/stores/preferences';

function MegaphoneRow({ line }: { line: MegaphoneLine }) {
  const now = useCurrentTime();
  return (
    <View className="gap-1 rounded-card bg-surface p-3.5">
      <View className="flex-row items-center gap-3">
        <Text variant="subheading" color="positive" numberOfLines={1} className="flex-1">
          {line.characterName}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatTimeAgo(line.seenAt, now)}
        </Text>
      </View>
      <Text selectable>{line.text}</Text>
    </View>
  );
}

const getLineKey = (line: MegaphoneLine) => line.id;
const renderLine = (line: MegaphoneLine) => <MegaphoneRow line={line} />;

export function MegaphonesScreen() {
  const server = useSelectedServer();
  const openAlertEditor = useOpenAlertEditor();
  const [text, setText] = useState('');
  const q = useDebouncedValue(text.trim());
  return (
    <Screen
      title={t('prices.megaphones.screenTitle', { server })}
      header={
        <SearchField
          placeholder={t('prices.megaphones.searchPlaceholder')}
          value={text}
          onChangeText={setText}
        />
      }
      footer={
        <Button
          icon="notifications-outline"
          label={t('market.createAlert')}
          onPress={() => openAlertEditor({ type: 'megaphone', server, keyword: text.trim() })}
          className="flex-1"
        />
      }
    >
      <PagedList
        hasAds
        query={useMegaphones(server, q)}
        getKey={getLineKey}
        renderRow={renderLine}
        skeletonRow={<SkeletonCard />}
        errorTitle={getSearchTextError(q)}
        emptyState={
          <EmptyState
            icon="megaphone-outline"
            title={t(q ? 'prices.megaphones.noResults' : 'prices.megaphones.empty')}
            message={t('prices.megaphones.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
