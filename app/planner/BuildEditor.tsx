import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Screen } from '@/components/navigation/Screen';
import { ImportSheet } from '@/components/planner/ImportSheet';
import { JobSheet } from '@/components/planner/JobSheet';
import { LevelSheet } from '@/components/planner/LevelSheet';
import { PointCounters } from '@/components/planner/PointCounters';
import { SkillTreeView } from '@/components/planner/SkillTreeView';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { SaveNameSheet } from '@/components/saves/SaveNameSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { useBuildEditor } from '@/hooks/useBuildEditor';
import { confirmDiscard, useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSaveActions } from '@/hooks/useSaves';
import { useServices } from '@/hooks/useServices';
import type { SkillTree } from '@/lib/catalog/types';
import { t } from '@/lib/i18n';
import { createEmptyBuild, type Build } from '@/lib/planner/build';
import { formatJobName } from '@/lib/planner/messages';
import { createShareCode } from '@/lib/planner/shareCode';
import { getSaveErrorMessage } from '@/lib/saves/saveErrors';
import { hasUnsavedChanges, type BuildDraft, type BuildEditorState } from '@/stores/buildEditor';
import { showErrorToast, showToast } from '@/stores/toast';

/** What the header and the bottom bar show. Most taps change none of it. */
function selectFrame(state: BuildEditorState) {
  const { tree, save, build, undoStack } = state;
  return {
    tree,
    save,
    baseLevel: build.baseLevel,
    jobLevel: build.jobLevel,
    hasChanges: hasUnsavedChanges(state),
    canUndo: undoStack.length > 0,
    canReset: build.skills.length > 0,
  };
}

interface BuildEditorProps {
  trees: SkillTree[];
  initialDraft: BuildDraft;
}

export function BuildEditor({ trees, initialDraft }: BuildEditorProps) {
  const editor = useBuildEditor(initialDraft);
  const { store } = editor;
  const { tree, save, baseLevel, jobLevel, hasChanges, canUndo, canReset } = useStore(
    store,
    useShallow(selectFrame),
  );
  const isNarrow = useIsNarrow();
  const { shareSheet } = useServices();
  const { putSave } = useSaveActions('skillBuild');
  const [openSheet, setOpenSheet] = useState<'job' | 'levels' | 'import' | 'name' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  useDiscardGuard(hasChanges);

  const job = formatJobName(tree.name);
  const levels = t('planner.levels.chip', { base: baseLevel, job: jobLevel });
  // True until the save is replaced, when part of it broke the current tree's rules.
  const wasRepaired =
    save === initialDraft.save && save !== null && hasUnsavedChanges(initialDraft);

  async function startBuild(nextTree: SkillTree, nextBuild: Build): Promise<void> {
    if (hasChanges && !(await confirmDiscard())) return;
    store.getState().openDraft({ tree: nextTree, build: nextBuild, save: null });
  }

  async function saveBuild(name: string): Promise<void> {
    const { build, markSaved } = store.getState();
    const { id } = await putSave({ ...build, name }, save?.id);
    markSaved({ id, name, build });
    showToast({ message: t('planner.saved', { name }) });
  }

  function pressSave(): void {
    if (!save) return setOpenSheet('name');
    saveBuild(save.name).catch((error) =>
      showToast({ message: getSaveErrorMessage(error), tone: 'error' }),
    );
  }

  function shareBuild(): void {
    const message = t('planner.shareMessage', {
      job,
      code: createShareCode(store.getState().build),
    });
    shareSheet.shareText(message).catch(showErrorToast);
  }

  return (
    <Screen
      title={save?.name ?? t('planner.title')}
      actions={<IconButton icon="share-outline" label={t('planner.share')} onPress={shareBuild} />}
      header={
        <>
          <ChipRow>
            <Chip
              isSelected
              icon="chevron-down"
              label={job}
              accessibilityLabel={t('planner.jobChip', { job })}
              onPress={() => setOpenSheet('job')}
            />
            <Chip
              label={isNarrow ? `${baseLevel}/${jobLevel}` : levels}
              accessibilityLabel={levels}
              onPress={() => setOpenSheet('levels')}
            />
            <Chip
              icon="download-outline"
              label={t('planner.import.chip')}
              onPress={() => setOpenSheet('import')}
            />
          </ChipRow>
          <PointCounters store={store} />
          {wasRepaired && <Banner message={t('planner.repaired')} />}
        </>
      }
      footer={
        <>
          <View className="justify-center">
            <IconButton
              icon="arrow-undo-outline"
              fill="muted"
              label={t('common.undo')}
              disabled={!canUndo}
              onPress={() => store.getState().undoAction()}
            />
          </View>
          <Button
            variant="outline"
            label={t('planner.reset')}
            disabled={!canReset}
            onPress={() => editor.applyAction({ type: 'reset' })}
            className="grow"
          />
          <Button label={t('planner.save')} onPress={pressSave} className="shrink grow-[2]" />
        </>
      }
    >
      <SkillTreeView editor={editor} />
      {openSheet === 'job' && (
        <JobSheet
          trees={trees}
          selectedTree={tree}
          onSelect={(nextTree) => startBuild(nextTree, createEmptyBuild(nextTree))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'levels' && <LevelSheet editor={editor} onClose={closeSheet} />}
      {openSheet === 'import' && (
        <ImportSheet trees={trees} onImport={startBuild} onClose={closeSheet} />
      )}
      {openSheet === 'name' && (
        <SaveNameSheet
          title={t('planner.save')}
          initialName={t('planner.defaultName', { job })}
          onSubmit={saveBuild}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
