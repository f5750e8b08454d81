import { useNavigation } from '@react-navigation/native';

import { ScrollBody } from '@/components/navigation/ScrollBody';
import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/lib/i18n';

export function AlertsSignInPrompt() {
  const navigation = useNavigation();
  return (
    <ScrollBody>
      <EmptyState
        icon="notifications-outline"
        title={t('alerts.guest.title')}
        message={t('alerts.guest.message')}
        action={{ label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') }}
      />
    </ScrollBody>
  );
}
