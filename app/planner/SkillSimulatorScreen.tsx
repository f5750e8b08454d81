import { useMemo } from 'react';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/stack';
import { BuildEditor } from '@/app/planner/BuildEditor';
import { Screen } from '@/components/navigation/Screen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useSkillTrees } from '@/hooks/useCatalog';
import { useInitialSave } from '@/hooks/useSaves';
import type { SkillTree } from '@/lib/catalog/types';
import { t } from '@/lib/i18n';
import { createEmptyBuild } from '@/lib/planner/build';
import { fitBuildToTree } from '@/lib/planner/buildActions';
import type { SkillBuild } from '@/lib/saves/saveKinds';
import type { BuildDraft } from '@/stores/buildEditor';

/** Returns undefined when the catalog lacks the save's job. */
function createDraft(trees: SkillTree[], save: SkillBuild | null): BuildDraft | undefined {
  const tree = save ? trees.find(({ id }) => id === save.job) : trees[0];
  if (!tree) return undefined;
  if (!save) return { tree, build: createEmptyBuild(tree), save: null };
  const build = fitBuildToTree(tree, save);
  const savedBuild = { ...save, firstJobLevel: build.firstJobLevel };
  return { tree, build, save: { id: save.id, name: save.name, build: savedBuild } };
}

function GridSkeleton() {
  return (
    <View className="rounded-card bg-surface p-2">
      <Skeleton count={3}>
        <View className="flex-row justify-around py-5">
          {[0, 1, 2, 3].map((column) => (
            <SkeletonBlock key={column} className="h-14 w-14" />
          ))}
        </View>
      </Skeleton>
    </View>
  );
}

export function SkillSimulatorScreen({ route, navigation }: ScreenProps<'SkillSimulator'>) {
  const buildId = route.params?.buildId;
  const treesQuery = useSkillTrees();
  const saveQuery = useInitialSave('skillBuild', buildId);
  const trees = treesQuery.data;
  const save = saveQuery.data;
  const isLoaded = trees !== undefined && save !== undefined;
  const isSaveMissing = buildId !== undefined && save === null;
  const draft = useMemo(
    () => (isLoaded ? createDraft(trees, save) : undefined),
    [isLoaded, trees, save],
  );

  if (trees && draft && !isSaveMissing) {
    return <BuildEditor key={buildId} trees={trees} initialDraft={draft} />;
  }

  function renderState() {
    const failedQuery = [treesQuery, saveQuery].find((query) => query.isError);
    if (failedQuery) {
      return <ErrorState error={failedQuery.error} onRetry={() => failedQuery.refetch()} />;
    }
    if (!isLoaded) return <GridSkeleton />;
    return (
      <EmptyState
        icon="help-circle-outline"
        title={t('planner.unavailable.title')}
        message={
          save
            ? t('planner.refusals.unknownJob', { job: save.job })
            : t('planner.unavailable.message')
        }
        action={{
          label: t('planner.newBuild'),
          onPress: () => navigation.replace('SkillSimulator'),
        }}
      />
    );
  }

  return (
    <Screen title={t('planner.title')}>
      <ScrollBody>{renderState()}</ScrollBody>
    </Screen>
  );
}
