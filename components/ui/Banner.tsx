import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const FILLS = { warning: 'bg-warningSurface', error: 'bg-negativeSurface', info: 'bg-selected' };

interface BannerProps {
  message: string;
  tone?: keyof typeof FILLS;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An inline notice. Screen readers announce one whose `tone` is "error". */
export function Banner({ message, tone = 'warning', icon, action }: BannerProps) {
  const isNarrow = useIsNarrow();
  const hasRoomForIcon = !action || !isNarrow;
  useAnnouncement(tone === 'error' ? message : undefined);

  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      className={`min-h-button flex-row items-center gap-3 rounded-card px-3.5 ${FILLS[tone]}`}
    >
      {hasRoomForIcon && (
        <Icon
          name={icon ?? (tone === 'info' ? 'information-circle-outline' : 'alert-circle-outline')}
        />
      )}
      <Text variant="caption" className="flex-1 py-2.5">
        {message}
      </Text>
      {action && <TextButton color="text" {...action} />}
    </View>
  );
}
