import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useMatchCount } from '@/hooks/useAlertRules';
import type { AlertConditions } from '@/lib/alerts/types';
import { t } from '@/lib/i18n';

function formatMatchCount(count: number | undefined): string {
  if (count === undefined) return t('alerts.editor.countingMatches');
  return count === 0 ? t('alerts.editor.noMatches') : t('alerts.editor.matchCount', { count });
}

/** The count is advice, so the panel disappears when it cannot be loaded. */
export function MatchCountPanel({ conditions }: { conditions: AlertConditions }) {
  const { data: count, isError } = useMatchCount(conditions);
  if (isError) return null;
  return (
    <View aria-live="polite" className="flex-row items-center gap-3 rounded-card bg-selected p-3.5">
      <Icon name="storefront-outline" size={24} color="positive" />
      <View className="flex-1">
        <Text variant="heading">{formatMatchCount(count)}</Text>
        <Text variant="caption">{t('alerts.editor.matchCountHint')}</Text>
      </View>
    </View>
  );
}
