import { useNavigation } from '@react-navigation/native';

import { ScrollBody } from '@/components/navigation/ScrollBody';
import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/lib/i18n';

/** What a guest sees in place of a community screen's body. */
export function SignInPrompt({ message = t('community.guest.message') }: { message?: string }) {
  const navigation = useNavigation();
  return (
    <ScrollBody>
      <EmptyState
        icon="chatbubbles-outline"
        title={t('community.guest.title')}
        message={message}
        action={{ label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') }}
      />
    </ScrollBody>
  );
}
