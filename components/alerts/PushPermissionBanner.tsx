import { Banner } from '@/components/ui/Banner';
import { updatePushPermission } from '@/hooks/usePushRegistration';
import { useServices } from '@/hooks/useServices';
import { t } from '@/lib/i18n';
import { usePushPermissionStore } from '@/stores/pushPermission';
import { showErrorToast } from '@/stores/toast';

/** Says why this phone gets no pushes, and offers the remedy. It is empty when it gets them. */
export function PushPermissionBanner({ isListEmpty }: { isListEmpty?: boolean }) {
  const { pushGateway, openSystemSettings } = useServices();
  const permission = usePushPermissionStore((state) => state.permission);
  const updatePermission = () => updatePushPermission(pushGateway);

  // An empty list has its own call to action, so only a refusal is worth a banner there.
  if (isListEmpty && permission !== 'denied') return null;
  switch (permission) {
    case 'granted':
      return null;
    case 'unavailable':
      return (
        <Banner icon="notifications-off-outline" message={t('alerts.permission.unavailable')} />
      );
    case 'denied':
      return (
        <Banner
          icon="notifications-off-outline"
          message={t('alerts.permission.denied')}
          action={{
            label: t('alerts.permission.settings'),
            onPress: () => openSystemSettings().then(updatePermission, showErrorToast),
          }}
        />
      );
    case null:
      return (
        <Banner
          tone="info"
          icon="notifications-outline"
          message={t('alerts.permission.unknown')}
          action={{ label: t('alerts.permission.turnOn'), onPress: updatePermission }}
        />
      );
  }
}
