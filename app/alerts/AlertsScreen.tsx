import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';

import type { HomeTabParamList } from '@/app/navigation/HomeTabs';
import { AlertsSignInPrompt } from '@/components/alerts/AlertsSignInPrompt';
import { Inbox } from '@/components/alerts/Inbox';
import { RuleList } from '@/components/alerts/RuleList';
import { TabScreen } from '@/components/navigation/TabScreen';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAccountScope } from '@/hooks/useAccountScope';
import { useUnreadEventCount } from '@/hooks/useAlertEvents';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { formatUnreadCount } from '@/lib/alerts/labels';
import { t } from '@/lib/i18n';

type AlertsScreenProps = BottomTabScreenProps<HomeTabParamList, 'Alerts'>;

export function AlertsScreen({ route, navigation: tabNavigation }: AlertsScreenProps) {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const { isSignedIn } = useAccountScope();
  const unreadCount = useUnreadEventCount();

  const view = route.params?.view === 'inbox' ? 'inbox' : 'rules';
  const showView = (nextView: typeof view) => tabNavigation.setParams({ view: nextView });
  const addRule = () => requireSignIn(() => navigation.navigate('AlertEditor'));
  const inboxLabel = unreadCount
    ? t('alerts.views.inboxWithCount', { count: formatUnreadCount(unreadCount) })
    : t('alerts.views.inbox');

  return (
    <TabScreen
      title={t('common.tabs.alerts')}
      header={
        <SegmentedControl
          label={t('alerts.views.label')}
          options={[
            { value: 'rules', label: t('alerts.views.rules') },
            { value: 'inbox', label: inboxLabel },
          ]}
          value={view}
          onChange={showView}
        />
      }
    >
      {!isSignedIn && <AlertsSignInPrompt />}
      {isSignedIn && view === 'rules' && <RuleList onAdd={addRule} />}
      {isSignedIn && view === 'inbox' && <Inbox onShowRules={() => showView('rules')} />}
      {view === 'rules' && (
        <FloatingButton icon="add" label={t('alerts.rules.add')} onPress={addRule} />
      )}
    </TabScreen>
  );
}
