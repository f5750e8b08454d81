import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/stack';
import { Screen } from '@/components/navigation/Screen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { OutfitEditor } from '@/components/outfits/OutfitEditor';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useCostumeItems } from '@/hooks/useCatalog';
import { useInitialSave } from '@/hooks/useSaves';
import { t } from '@/lib/i18n';

function EditorSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="h-72" />
      <SkeletonBlock className="h-16" />
      <View className="flex-row gap-2">
        <SkeletonBlock className="h-28 flex-1" />
        <SkeletonBlock className="h-28 flex-1" />
        <SkeletonBlock className="h-28 flex-1" />
      </View>
    </Skeleton>
  );
}

export function OutfitSimulatorScreen({ navigation, route }: ScreenProps<'OutfitSimulator'>) {
  const outfitId = route.params?.outfitId;
  const costumeQuery = useCostumeItems();
  const saveQuery = useInitialSave('outfit', outfitId);
  const isSaveMissing = outfitId !== undefined && saveQuery.data === null;

  if (costumeQuery.data && saveQuery.data !== undefined && !isSaveMissing) {
    return (
      <OutfitEditor key={outfitId} costumes={costumeQuery.data} initialSave={saveQuery.data} />
    );
  }

  function renderPlaceholder(): ReactElement {
    const failedQuery = [costumeQuery, saveQuery].find(({ isError }) => isError);
    if (failedQuery)
      return <ErrorState error={failedQuery.error} onRetry={() => failedQuery.refetch()} />;
    if (!isSaveMissing) return <EditorSkeleton />;
    return (
      <EmptyState
        icon="shirt-outline"
        title={t('outfits.missing.title')}
        message={t('outfits.missing.message')}
        action={{
          label: t('outfits.newOutfit'),
          onPress: () => navigation.replace('OutfitSimulator'),
        }}
      />
    );
  }

  return (
    <Screen title={t('outfits.title')}>
      <ScrollBody>{renderPlaceholder()}</ScrollBody>
    </Screen>
  );
}
