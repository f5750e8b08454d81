import { useNavigation } from '@react-navigation/native';

import { ScrollBody } from '@/components/navigation/ScrollBody';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { t } from '@/lib/i18n';

/** The body of a member screen for a guest: why to sign in, and a button that does it. */
export function GuestBody(props: { icon: IconName; title: string; message: string }) {
  const navigation = useNavigation();
  const action = { label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') };
  return (
    <ScrollBody>
      <EmptyState {...props} action={action} />
    </ScrollBody>
  );
}
