import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Screen } from '@/components/navigation/Screen';
import { CostumeGrid } from '@/components/outfits/CostumeGrid';
import { OutfitAlertButton } from '@/components/outfits/OutfitAlertButton';
import { OutfitPreview } from '@/components/outfits/OutfitPreview';
import { OutfitSummarySheet, OutfitTotalButton } from '@/components/outfits/OutfitSummary';
import { SlotTabs } from '@/components/outfits/SlotTabs';
import { TraitChips, TraitSheet, type Trait } from '@/components/outfits/TraitPickers';
import { SaveNameSheet } from '@/components/saves/SaveNameSheet';
import { Button } from '@/components/ui/Button';
import { FittedText } from '@/components/ui/FittedText';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineChip } from '@/components/ui/OfflineChip';
import { Panel } from '@/components/ui/Panel';
import { TextButton } from '@/components/ui/TextButton';
import type { OutfitSlot } from '@/constants/outfits/types';
import { useItemPrices } from '@/hooks/useItemPrices';
import { useOutfitDraft } from '@/hooks/useOutfitDraft';
import type { ItemSummary } from '@/lib/catalog/types';
import { t } from '@/lib/i18n';
import { listCostumeItems } from '@/lib/outfits/costumeCatalog';
import type { Outfit } from '@/lib/saves/saveKinds';
import { useSelectedServer } from '@/stores/preferences';

/** Below this window height, only the character stays fixed and the controls scroll. */
const MIN_TALL_WINDOW_HEIGHT = 720;
/** Below this one, the total scrolls too and the buttons are compact. */
const MIN_REGULAR_WINDOW_HEIGHT = 640;
const MAX_FIGURE_HEIGHT = 280;
const FIGURE_HEIGHT_RATIO = 0.28;

type SheetName = Trait | 'summary' | 'name';

interface OutfitEditorProps {
  costumes: ItemSummary[];
  initialSave: Outfit | null;
}

export function OutfitEditor({ costumes, initialSave }: OutfitEditorProps) {
  const navigation = useNavigation();
  const windowHeight = useWindowDimensions().height;
  const isTall = windowHeight >= MIN_TALL_WINDOW_HEIGHT;
  const isCompact = windowHeight < MIN_REGULAR_WINDOW_HEIGHT;
  const items = useMemo(() => listCostumeItems(costumes), [costumes]);
  const draft = useOutfitDraft(items, initialSave);
  const { appearance, equippedItems } = draft;
  const priceQuery = useItemPrices(
    useSelectedServer(),
    items.map(({ id }) => id),
  );
  const [selectedSlot, setSelectedSlot] = useState<OutfitSlot>('top');
  const [openSheet, setOpenSheet] = useState<SheetName>();

  const traitChips = <TraitChips appearance={appearance} onPress={setOpenSheet} />;
  const slotTabs = (
    <SlotTabs
      selectedSlot={selectedSlot}
      equippedItems={equippedItems}
      gender={appearance.gender}
      onSelect={setSelectedSlot}
    />
  );
  const totalButton = (
    <OutfitTotalButton
      items={equippedItems}
      prices={priceQuery.data}
      onPress={() => setOpenSheet('summary')}
    />
  );

  function renderSheet(sheetName: SheetName): ReactElement {
    const onClose = () => setOpenSheet(undefined);
    switch (sheetName) {
      case 'name':
        return (
          <SaveNameSheet
            title={t('outfits.save')}
            initialName={draft.name ?? ''}
            onSubmit={draft.saveOutfit}
            onClose={onClose}
          />
        );
      case 'summary':
        return (
          <OutfitSummarySheet
            items={equippedItems}
            gender={appearance.gender}
            prices={priceQuery.data}
            onRemove={draft.toggleItem}
            onClose={onClose}
          />
        );
      default:
        return (
          <TraitSheet
            trait={sheetName}
            appearance={appearance}
            onChange={draft.setAppearance}
            onClose={onClose}
          />
        );
    }
  }

  return (
    <Screen
      title={draft.name ?? t('outfits.title')}
      actions={
        <IconButton
          icon="bookmarks-outline"
          label={t('outfits.savedTitle')}
          onPress={() => navigation.navigate('SavedOutfits')}
        />
      }
      footer={
        <View className="flex-1 gap-1.5">
          {!isCompact && <View className="-mt-1.5">{totalButton}</View>}
          <View className="flex-row gap-2.5">
            <OutfitAlertButton
              items={equippedItems}
              isCompact={isCompact}
              className="shrink grow"
            />
            <Button
              label={t('outfits.save')}
              onPress={() => setOpenSheet('name')}
              isCompact={isCompact}
              className="grow"
            />
          </View>
        </View>
      }
    >
      <View className="px-gutter">
        <Panel className="pb-1 pt-1">
          <OutfitPreview
            appearance={appearance}
            height={Math.min(MAX_FIGURE_HEIGHT, windowHeight * FIGURE_HEIGHT_RATIO)}
          />
          {isTall && traitChips}
          <FittedText variant="tab" className="absolute left-3.5 top-3 w-[26%]">
            {t('outfits.illustrationNotice')}
          </FittedText>
          {equippedItems.length > 0 && (
            <View className="absolute right-gutter top-0">
              <TextButton
                color="text"
                label={t('outfits.removeAll')}
                onPress={draft.removeAllItems}
              />
            </View>
          )}
        </Panel>
        {isTall && slotTabs}
      </View>
      {/* The key returns the grid to its first row when the slot changes. */}
      <ScrollView
        key={isTall ? selectedSlot : undefined}
        contentContainerClassName="gap-2 px-gutter pb-4"
      >
        {!isTall && (
          <View className="-mb-2 pt-1">
            <View className="-mx-2">{traitChips}</View>
            {slotTabs}
          </View>
        )}
        <OfflineChip
          hasFailedRefresh={priceQuery.isError}
          hint={t(priceQuery.data ? 'outfits.stalePricesHint' : 'outfits.offlineHint')}
        />
        <CostumeGrid
          items={items.filter(({ slots }) => slots.includes(selectedSlot))}
          equippedItems={equippedItems}
          gender={appearance.gender}
          prices={priceQuery.data}
          isLoadingPrices={priceQuery.isPending}
          onToggle={draft.toggleItem}
        />
        {isCompact && <View className="rounded-card bg-surface p-2">{totalButton}</View>}
      </ScrollView>
      {openSheet && renderSheet(openSheet)}
    </Screen>
  );
}
