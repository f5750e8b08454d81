import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Avatar } from '@/components/community/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import type { Account } from '@/hooks/useAccount';
import { useCanWrite } from '@/hooks/useCanWrite';
import { t } from '@/lib/i18n';

const MAX_TITLE_NICKNAME_LENGTH = 10;

export function ProfilePanel({ account, onEdit }: { account: Account; onEdit: () => void }) {
  const canWrite = useCanWrite();
  return (
    <Panel className="flex-row items-center gap-3 p-4">
      <Avatar nickname={account.nickname} isLarge />
      <View className="flex-1 items-start gap-0.5">
        <Text
          variant={account.nickname.length > MAX_TITLE_NICKNAME_LENGTH ? 'heading' : 'title'}
          numberOfLines={1}
          className="max-w-full"
        >
          {account.nickname}
        </Text>
        <Text variant="caption" numberOfLines={1} className="max-w-full">
          {account.email}
        </Text>
        {account.isModerator && (
          <Badge tone="dark" icon="shield-checkmark" label={t('account.moderator')} />
        )}
      </View>
      <IconButton
        icon="pencil"
        label={t('account.nickname.change')}
        disabled={!canWrite}
        onPress={onEdit}
      />
    </Panel>
  );
}

export function GuestPanel() {
  const navigation = useNavigation();
  return (
    <Panel className="gap-1 p-4">
      <Text role="heading" variant="title">
        {t('account.guestTitle')}
      </Text>
      <Text>{t('account.guestMessage')}</Text>
      <Button
        variant="dark"
        label={t('common.signIn')}
        onPress={() => navigation.navigate('SignIn')}
        className="mt-3"
      />
    </Panel>
  );
}
