import { useState } from 'react';
import { View } from 'react-native';

import { SaveNameForm } from '@/components/saves/SaveNameSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useAccountScope } from '@/hooks/useAccountScope';
import { useSaveActions } from '@/hooks/useSaves';
import { t } from '@/lib/i18n';
import { getSaveErrorMessage } from '@/lib/saves/saveErrors';
import type { Save, SaveKind } from '@/lib/saves/saveKinds';
import { requestConfirmation } from '@/stores/confirmation';
import { showToast } from '@/stores/toast';

interface SaveOptionsSheetProps<Kind extends SaveKind> {
  kind: Kind;
  save: Save<Kind>;
  onClose: () => void;
}

export function SaveOptionsSheet<Kind extends SaveKind>(props: SaveOptionsSheetProps<Kind>) {
  const { kind, save, onClose } = props;
  const { renameSave, duplicateSave, deleteSave } = useSaveActions(kind);
  const { isSignedIn } = useAccountScope();
  const [isRenaming, setIsRenaming] = useState(false);

  function closeAndRun(action: () => Promise<unknown>): void {
    onClose();
    action().catch((error) => showToast({ message: getSaveErrorMessage(error), tone: 'error' }));
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('saves.deleteTitle', { name: save.name }),
      message: t(isSignedIn ? 'saves.deleteEverywhereMessage' : 'saves.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteSave(save.id);
  }

  return (
    <Sheet title={isRenaming ? t('saves.rename') : save.name} onClose={onClose}>
      {isRenaming ? (
        <SaveNameForm
          initialName={save.name}
          onSubmit={(name) => renameSave(save, name)}
          onClose={onClose}
        />
      ) : (
        <View>
          <ListRow
            icon="pencil-outline"
            title={t('saves.rename')}
            onPress={() => setIsRenaming(true)}
          />
          <ListRow
            icon="copy-outline"
            title={t('saves.duplicate')}
            trailing={false}
            onPress={() => closeAndRun(() => duplicateSave(save))}
          />
          <ListRow
            icon="trash-outline"
            title={t('common.delete')}
            trailing={false}
            isDestructive
            onPress={() => closeAndRun(confirmDeletion)}
          />
        </View>
      )}
    </Sheet>
  );
}
