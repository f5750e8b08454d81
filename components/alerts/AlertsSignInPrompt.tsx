import { GuestBody } from '@/components/navigation/GuestBody';
import { t } from '@/lib/i18n';

export function AlertsSignInPrompt() {
  return (
    <GuestBody
      icon="notifications-outline"
      title={t('alerts.guest.title')}
      message={t('alerts.guest.message')}
    />
  );
}
