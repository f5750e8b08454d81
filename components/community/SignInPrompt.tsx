import { GuestBody } from '@/components/navigation/GuestBody';
import { t } from '@/lib/i18n';

/** What a guest sees in place of a community screen's body. */
export function SignInPrompt({ message = t('community.guest.message') }: { message?: string }) {
  return (
    <GuestBody icon="chatbubbles-outline" title={t('community.guest.title')} message={message} />
  );
}
