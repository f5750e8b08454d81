import type { ScreenProps } from '@/app/navigation/stack';
import { Screen } from '@/components/navigation/Screen';
import { JobTile } from '@/components/planner/JobTile';
import { SaveList } from '@/components/saves/SaveList';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { useSkillTrees } from '@/hooks/useCatalog';
import { t } from '@/lib/i18n';
import { formatBuildSummary } from '@/lib/planner/messages';
import type { SkillBuild } from '@/lib/saves/saveKinds';

export function SavedBuildsScreen({ navigation }: ScreenProps<'SavedBuilds'>) {
  const { data: trees } = useSkillTrees();
  const findTree = (build: SkillBuild) => trees?.find(({ id }) => id === build.job);
  const newBuildAction = {
    label: t('planner.newBuild'),
    onPress: () => navigation.navigate('SkillSimulator'),
  };

  return (
    <Screen
      title={t('planner.savedBuilds.title')}
      actions={<IconButton icon="add" {...newBuildAction} />}
    >
      <SaveList
        kind="skillBuild"
        renderThumbnail={(build) => <JobTile tree={findTree(build)} size={56} />}
        getSubtitle={(build) => formatBuildSummary(findTree(build), build)}
        onOpen={(build) => navigation.navigate('SkillSimulator', { buildId: build.id })}
        emptyState={
          <EmptyState
            icon="git-network-outline"
            title={t('planner.savedBuilds.emptyTitle')}
            message={t('planner.savedBuilds.emptyMessage')}
            action={{ ...newBuildAction, label: t('planner.savedBuilds.emptyAction') }}
          />
        }
      />
    </Screen>
  );
}
