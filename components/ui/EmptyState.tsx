import { useWindowDimensions, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getErrorMessage, hasErrorCode } from '@/lib/api/errors';
import { t } from '@/lib/i18n';

/** Below this window height, a smaller icon keeps the action in view. */
const MIN_REGULAR_WINDOW_HEIGHT = 640;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'disabled'>;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  return (
    <View
      className={`grow items-center justify-center gap-1.5 ${isCompact ? 'px-5 py-1' : 'px-6 py-8'}`}
    >
      <Panel
        className={`items-center justify-center ${isCompact ? 'mb-1 h-12 w-12' : 'mb-2 h-20 w-20'}`}
      >
        <View>
          <Icon name={icon} size={isCompact ? 26 : 36} color="positive" />
        </View>
      </Panel>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      {message && (
        <Text color="textMuted" className="max-w-xs text-center">
          {message}
        </Text>
      )}
      {action && <Button isCompact className="mt-3 min-w-36" {...action} />}
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  title?: string;
}

export function ErrorState({ error, onRetry, title }: ErrorStateProps) {
  const isOffline = hasErrorCode(error, 'network');
  const message = getErrorMessage(error);
  useAnnouncement(message);
  return (
    <View role="alert" className="grow">
      <EmptyState
        icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
        title={title ?? t(isOffline ? 'errors.offlineTitle' : 'errors.title')}
        message={message}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}
