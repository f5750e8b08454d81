import { useNavigation } from '@react-navigation/native';

import { IconButton } from '@/components/ui/IconButton';
import { t } from '@/lib/i18n';

export function InboxBell() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="notifications"
      label={t('common.tabs.alerts')}
      onPress={() => navigation.navigate('Home', { screen: 'Alerts', params: { view: 'inbox' } })}
    />
  );
}
