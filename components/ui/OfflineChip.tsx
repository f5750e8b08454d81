import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { t } from '@/lib/i18n';
import { useIsOffline } from '@/stores/connection';

interface OfflineChipProps {
  /** Shows the chip although the app is online, because this data failed to refresh. */
  hasFailedRefresh?: boolean;
  hint?: string;
}

export function OfflineChip({
  hasFailedRefresh,
  hint = t('common.offlineHint'),
}: OfflineChipProps) {
  const isOffline = useIsOffline();
  if (!isOffline && !hasFailedRefresh) return null;
  return (
    <View aria-live="polite" className="flex-row items-center gap-2">
      <Badge tone="dark" icon="cloud-offline" label={t('common.offline')} />
      <Text variant="caption" color="textMuted" className="flex-1">
        {hint}
      </Text>
    </View>
  );
}
