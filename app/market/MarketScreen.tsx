import { TabScreen } from '@/components/navigation/TabScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { t } from '@/lib/i18n';

export function MarketScreen() {
  return (
    <TabScreen title={t('common.tabs.market')}>
      <Skeleton count={4} />
    </TabScreen>
  );
}
