import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/navigation/Screen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { OfflineChip } from '@/components/ui/OfflineChip';
import { Text } from '@/components/ui/Text';
import { t } from '@/lib/i18n';
import { useIsOffline } from '@/stores/connection';

interface SignInStepProps {
  icon: IconName;
  title: string;
  message: string;
  action: Pick<ButtonProps, 'label' | 'onPress' | 'isLoading' | 'disabled'>;
  children: ReactNode;
  belowCard?: ReactNode;
}

/** The frame of each sign-in step: one card, and one button that stays above the keyboard. */
export function SignInStep({ icon, title, message, action, children, belowCard }: SignInStepProps) {
  const isOffline = useIsOffline();
  return (
    <Screen
      title={t('common.signIn')}
      footer={
        <Button
          variant="dark"
          className="flex-1"
          {...action}
          disabled={isOffline || action.disabled}
        />
      }
    >
      <ScrollBody>
        <OfflineChip hint={t('account.signIn.offlineHint')} />
        <Card>
          <View className="flex-row items-center gap-3">
            <View className="h-12 w-12 items-center justify-center rounded-card bg-accent">
              <Icon name={icon} size={24} color="onAccent" />
            </View>
            <Text role="heading" variant="title" className="flex-1">
              {title}
            </Text>
          </View>
          <Text color="textMuted" className="pb-1">
            {message}
          </Text>
          {children}
        </Card>
        {belowCard}
      </ScrollBody>
    </Screen>
  );
}
