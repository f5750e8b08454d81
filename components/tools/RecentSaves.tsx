import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { OutfitThumbnail } from '@/components/outfits/OutfitThumbnail';
import { JobTile } from '@/components/planner/JobTile';
import { SaveRow } from '@/components/saves/SaveRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useSkillTrees } from '@/hooks/useCatalog';
import { t } from '@/lib/i18n';
import { getOutfitSubtitle } from '@/lib/outfits/description';
import { formatBuildSummary } from '@/lib/planner/messages';
import { compareNewestFirst, type Outfit, type SkillBuild } from '@/lib/saves/saveKinds';

const MAX_ROW_COUNT = 4;
const THUMBNAIL_SIZE = 56;

export function RecentSaves({ saves }: { saves: (SkillBuild | Outfit)[] }) {
  const navigation = useNavigation();
  const { data: trees } = useSkillTrees();

  function renderBuild(build: SkillBuild) {
    const tree = trees?.find(({ id }) => id === build.job);
    return (
      <SaveRow
        key={build.id}
        save={build}
        thumbnail={<JobTile tree={tree} size={THUMBNAIL_SIZE} />}
        subtitle={formatBuildSummary(tree, build)}
        onOpen={() => navigation.navigate('SkillSimulator', { buildId: build.id })}
      />
    );
  }

  function renderOutfit(outfit: Outfit) {
    return (
      <SaveRow
        key={outfit.id}
        save={outfit}
        thumbnail={<OutfitThumbnail outfit={outfit} size={THUMBNAIL_SIZE} />}
        subtitle={getOutfitSubtitle(outfit)}
        onOpen={() => navigation.navigate('OutfitSimulator', { outfitId: outfit.id })}
      />
    );
  }

  return (
    <View className="-mt-2.5">
      <SectionHeader title={t('planner.tools.recent')} />
      <View className="gap-2">
        {[...saves]
          .sort(compareNewestFirst)
          .slice(0, MAX_ROW_COUNT)
          .map((save) => ('skills' in save ? renderBuild(save) : renderOutfit(save)))}
      </View>
    </View>
  );
}
