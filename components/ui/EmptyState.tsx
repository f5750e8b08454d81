import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getErrorMessage, hasErrorCode } from '@/lib/api/errors';
import { t } from '@/lib/i18n';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'disabled'>;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-1.5 px-6 py-8">
      <Panel className="mb-2 h-20 w-20 items-center justify-center">
        <View>
          <Icon name={icon} size={36} color="positive" />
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
