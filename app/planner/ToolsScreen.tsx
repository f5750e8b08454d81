import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { ScrollBody } from '@/components/navigation/ScrollBody';
import { TabScreen } from '@/components/navigation/TabScreen';
import { OutfitFigure } from '@/components/outfits/OutfitFigure';
import { LookupCard } from '@/components/tools/LookupCard';
import { RecentSaves } from '@/components/tools/RecentSaves';
import { SimulatorCard } from '@/components/tools/SimulatorCard';
import { SkillTreeIllustration } from '@/components/tools/SkillTreeIllustration';
import { useSaves } from '@/hooks/useSaves';
import { t } from '@/lib/i18n';
import { SHOWCASE_APPEARANCE } from '@/lib/outfits/appearance';

export function ToolsScreen() {
  const navigation = useNavigation();
  const builds = useSaves('skillBuild').data?.saves;
  const outfits = useSaves('outfit').data?.saves;
  const saves = [...(builds ?? []), ...(outfits ?? [])];

  return (
    <TabScreen title={t('common.tabs.tools')}>
      <ScrollBody>
        <SimulatorCard
          title={t('planner.title')}
          subtitle={t('planner.tools.skillsSubtitle')}
          illustration={<SkillTreeIllustration />}
          savesLabel={t('planner.savedBuilds.title')}
          saveCount={builds?.length}
          onOpen={() => navigation.navigate('SkillSimulator')}
          onOpenSaves={() => navigation.navigate('SavedBuilds')}
        />
        <SimulatorCard
          title={t('planner.tools.outfitsTitle')}
          subtitle={t('planner.tools.outfitsSubtitle')}
          illustration={<OutfitFigure appearance={SHOWCASE_APPEARANCE} height={132} />}
          savesLabel={t('planner.tools.savedOutfits')}
          saveCount={outfits?.length}
          onOpen={() => navigation.navigate('OutfitSimulator')}
          onOpenSaves={() => navigation.navigate('SavedOutfits')}
        />
        <View className="flex-row gap-2.5">
          <LookupCard
            title={t('planner.tools.priceCheckTitle')}
            subtitle={t('planner.tools.priceCheckSubtitle')}
            icon="price-tag"
            tone="usable"
            onOpen={() => navigation.navigate('PriceCheck')}
          />
          <LookupCard
            title={t('planner.tools.nameCheckTitle')}
            subtitle={t('planner.tools.nameCheckSubtitle')}
            icon="spy"
            tone="weapon"
            onOpen={() => navigation.navigate('NameCheck')}
          />
        </View>
        {saves.length > 0 && <RecentSaves saves={saves} />}
      </ScrollBody>
    </TabScreen>
  );
}
