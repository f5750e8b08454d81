import type { ScreenProps } from '@/app/navigation/stack';
import { Screen } from '@/components/navigation/Screen';
import { OutfitThumbnail } from '@/components/outfits/OutfitThumbnail';
import { SaveList } from '@/components/saves/SaveList';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { t } from '@/lib/i18n';
import { getOutfitSubtitle } from '@/lib/outfits/description';

export function SavedOutfitsScreen({ navigation }: ScreenProps<'SavedOutfits'>) {
  return (
    <Screen
      title={t('outfits.savedTitle')}
      actions={
        <IconButton
          icon="add"
          label={t('outfits.newOutfit')}
          onPress={() => navigation.push('OutfitSimulator')}
        />
      }
    >
      <SaveList
        kind="outfit"
        renderThumbnail={(outfit) => <OutfitThumbnail outfit={outfit} size={88} />}
        getSubtitle={getOutfitSubtitle}
        onOpen={({ id }) => navigation.push('OutfitSimulator', { outfitId: id })}
        emptyState={
          <EmptyState
            icon="shirt-outline"
            title={t('outfits.savedEmpty.title')}
            message={t('outfits.savedEmpty.message')}
            action={{
              label: t('outfits.savedEmpty.action'),
              onPress: () => navigation.popTo('OutfitSimulator'),
            }}
          />
        }
      />
    </Screen>
  );
}
