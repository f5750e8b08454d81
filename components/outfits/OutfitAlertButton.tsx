import { useNavigation } from '@react-navigation/native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useCreateAlertRules } from '@/hooks/useAlertRules';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { MAX_ENABLED_RULES } from '@/lib/alerts/types';
import { hasErrorCode } from '@/lib/api/errors';
import { t } from '@/lib/i18n';
import type { CostumeItem } from '@/lib/outfits/equipment';
import { requestConfirmation } from '@/stores/confirmation';
import { useIsOffline } from '@/stores/connection';
import { useSelectedServer } from '@/stores/preferences';
import { showErrorToast, showToast } from '@/stores/toast';

interface OutfitAlertButtonProps extends Pick<ButtonProps, 'isCompact' | 'className'> {
  items: CostumeItem[];
}

/** Sets an outfit alert for each of `items` on the selected server: all of them or none. */
export function OutfitAlertButton({ items, ...buttonProps }: OutfitAlertButtonProps) {
  const navigation = useNavigation();
  const server = useSelectedServer();
  const isOffline = useIsOffline();
  const requireSignIn = useRequireSignIn();
  const creation = useCreateAlertRules();
  const count = items.length;

  const openAlerts = () =>
    navigation.navigate('Home', { screen: 'Alerts', params: { view: 'rules' } }, { pop: true });

  async function showFailure(error: unknown): Promise<void> {
    if (!hasErrorCode(error, 'alert_rule_limit_reached')) return showErrorToast(error);
    const shouldOpenAlerts = await requestConfirmation({
      title: t('outfits.alertLimit.title'),
      message: t('outfits.alertLimit.message', { limit: MAX_ENABLED_RULES }),
      confirmLabel: t('outfits.alertLimit.manage'),
      cancelLabel: t('common.close'),
    });
    if (shouldOpenAlerts) openAlerts();
  }

  function createAlerts(): void {
    const rules = items.map(({ id, name }) => ({
      type: 'outfit' as const,
      keyword: name,
      server,
      itemId: id,
    }));
    creation.mutate(rules, {
      onSuccess: () =>
        showToast({
          message: t('outfits.alertsSet', { count, server }),
          tone: 'success',
          action: { label: t('outfits.viewAlerts'), onPress: openAlerts },
        }),
      onError: showFailure,
    });
  }

  return (
    <Button
      variant="outline"
      label={count > 0 ? t('outfits.alertAction', { count }) : t('outfits.alertActionEmpty')}
      disabled={count === 0 || isOffline}
      isLoading={creation.isPending}
      onPress={() => requireSignIn(createAlerts)}
      {...buttonProps}
    />
  );
}
