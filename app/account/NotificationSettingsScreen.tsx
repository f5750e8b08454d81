import type { ScreenProps } from '@/app/navigation/stack';
import { GuestPanel } from '@/components/account/ProfilePanel';
import { PushPermissionBanner } from '@/components/alerts/PushPermissionBanner';
import { Screen } from '@/components/navigation/Screen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Toggle } from '@/components/ui/Toggle';
import { useAccount, useUpdateAccount } from '@/hooks/useAccount';
import { useAccountScope } from '@/hooks/useAccountScope';
import { t } from '@/lib/i18n';
import { useIsOffline } from '@/stores/connection';
import { showErrorToast } from '@/stores/toast';

const SETTINGS = ['notifyOnComment', 'notifyOnJoinRequest', 'notifyOnJoinAnswer'] as const;

function SettingRow({ name, value }: { name: (typeof SETTINGS)[number]; value: boolean }) {
  const isOffline = useIsOffline();
  const update = useUpdateAccount();
  const title = t(`account.notifications.${name}.title`);
  return (
    <ListRow
      title={title}
      subtitle={t(`account.notifications.${name}.message`)}
      trailing={
        <Toggle
          label={title}
          value={update.isPending ? update.variables[name] === true : value}
          disabled={isOffline}
          onChange={(isOn) => update.mutateAsync({ [name]: isOn }).catch(showErrorToast)}
        />
      }
    />
  );
}

export function NotificationSettingsScreen({ navigation }: ScreenProps<'NotificationSettings'>) {
  const { isSignedIn } = useAccountScope();
  const query = useAccount();
  return (
    <Screen title={t('account.notifications.title')}>
      <ScrollBody>
        {isSignedIn ? (
          <QueryContent query={query}>
            {(account) => (
              <>
                <PushPermissionBanner />
                <SectionHeader title={t('account.notifications.section')} className="-my-2.5" />
                <ListGroup>
                  {SETTINGS.map((name) => (
                    <SettingRow key={name} name={name} value={account[name]} />
                  ))}
                </ListGroup>
                <ListGroup>
                  <ListRow
                    title={t('account.notifications.alerts.title')}
                    subtitle={t('account.notifications.alerts.message')}
                    onPress={() =>
                      navigation.popTo('Home', { screen: 'Alerts', params: { view: 'rules' } })
                    }
                  />
                </ListGroup>
              </>
            )}
          </QueryContent>
        ) : (
          <GuestPanel />
        )}
      </ScrollBody>
    </Screen>
  );
}
