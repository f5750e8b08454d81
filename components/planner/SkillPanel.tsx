import { View } from 'react-native';
import { useStore } from 'zustand';

import { SkillGlyph } from '@/components/planner/SkillGlyph';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SHADOWS } from '@/constants/theme';
import type { BuildEditorHandle } from '@/hooks/useBuildEditor';
import type { TreeSkill } from '@/lib/catalog/types';
import { t } from '@/lib/i18n';
import { getSkillLevel } from '@/lib/planner/build';
import { formatRefusal, formatRequirements } from '@/lib/planner/messages';
import { countRequiredPoints, getSkillState } from '@/lib/planner/prerequisites';
import type { BuildEditorState, BuildEditorStore } from '@/stores/buildEditor';

interface PanelPartProps {
  editor: BuildEditorHandle;
  isNarrow: boolean;
}

const selectIsLocked = (state: BuildEditorState) => state.missingPrerequisites.length > 0;

function SkillSummary({ editor: { store }, isNarrow }: PanelPartProps) {
  const skill = useStore(store, ({ selectedSkill }) => selectedSkill);
  const state = useStore(store, ({ tree, build }) => skill && getSkillState(tree, build, skill));
  const hasDescription = useStore(store, ({ refusal }) => !(isNarrow && refusal));
  if (!skill || !state) return null;
  return (
    <>
      {!isNarrow && <SkillGlyph icon={skill.icon} state={state} size={48} />}
      <View className="flex-1">
        <Text role="heading" variant="heading">
          {skill.name}
        </Text>
        {hasDescription && (
          <Text variant="caption" color="textMuted">
            {skill.description}
          </Text>
        )}
      </View>
    </>
  );
}

function SkillNotices({ editor: { store } }: { editor: BuildEditorHandle }) {
  const refusal = useStore(store, (state) => state.refusal);
  const requirements = useStore(store, (state) => formatRequirements(state.missingPrerequisites));
  return (
    <>
      {refusal && (
        <View
          role="alert"
          className="flex-row items-center gap-2 rounded-control bg-tabBar px-3 py-2.5"
        >
          <Icon name="alert-circle" size={18} color="warning" />
          <Text variant="caption" color="onTabBar" className="flex-1">
            {formatRefusal(refusal)}
          </Text>
        </View>
      )}
      {requirements !== '' && refusal?.code !== 'missingPrerequisites' && (
        <Text variant="captionStrong">{t('planner.needs', { requirements })}</Text>
      )}
    </>
  );
}

function SkillLevel({ store, skill }: { store: BuildEditorStore; skill: TreeSkill }) {
  const level = useStore(store, ({ build }) => getSkillLevel(build, skill.id));
  return (
    <Text variant="title" className="min-w-8 text-center">
      {level}
    </Text>
  );
}

function LevelButtons({ editor: { store, applyAction }, isNarrow }: PanelPartProps) {
  const skill = useStore(store, (state) => state.selectedSkill);
  const isLocked = useStore(store, selectIsLocked);
  if (!skill || (isNarrow && isLocked)) return null;
  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        icon="remove"
        fill="muted"
        label={t('common.decrease', { label: skill.name })}
        onPress={() => applyAction({ type: 'removeLevel', skill })}
      />
      <SkillLevel store={store} skill={skill} />
      <IconButton
        icon="add"
        fill="muted"
        label={t('common.increase', { label: skill.name })}
        onPress={() => applyAction({ type: 'addLevel', skill })}
      />
    </View>
  );
}

function PrerequisitesButtonOrBadge({ editor, isNarrow }: PanelPartProps) {
  const { store, applyAction } = editor;
  const lockedSkill = useStore(store, (state) => selectIsLocked(state) && state.selectedSkill);
  const cost = useStore(store, (state) =>
    countRequiredPoints(state.build, state.missingPrerequisites),
  );
  const isQuest = useStore(store, (state) => state.selectedSkill?.isQuest);
  const maxLevel = useStore(store, (state) => state.selectedSkill?.maxLevel ?? 0);
  if (lockedSkill) {
    return (
      <Button
        isCompact
        variant="outline"
        label={t('planner.addPrerequisites', { cost })}
        onPress={() => applyAction({ type: 'addPrerequisites', skill: lockedSkill })}
        className="flex-1"
      />
    );
  }
  if (isQuest) {
    const icon = isNarrow ? undefined : 'star';
    return <Badge tone="warning" icon={icon} label={t('planner.questSkill')} />;
  }
  return <Badge tone="muted" label={t('planner.maxLevel', { level: maxLevel })} />;
}

/**
 * The selected skill. Its buttons are last, so that a notice above never moves them. Each part
 * subscribes to what it shows, so a tap does not render this frame.
 */
export function SkillPanel({ editor }: { editor: BuildEditorHandle }) {
  // On a narrow screen the panel would cover the grid, so it drops what the state does not need.
  const isNarrow = useIsNarrow();
  return (
    <View
      role="region"
      aria-label={t('planner.selectedSkill')}
      className="mx-gutter mb-2 gap-2 rounded-card border border-border bg-surface p-3"
      style={SHADOWS.bottomBar}
    >
      <View className="flex-row items-center gap-3">
        <SkillSummary editor={editor} isNarrow={isNarrow} />
        <View className="-mx-2 -mt-2 self-start">
          <IconButton
            icon="close"
            fill="none"
            color="textMuted"
            label={t('common.close')}
            onPress={() => editor.store.getState().selectSkill(null)}
          />
        </View>
      </View>
      <SkillNotices editor={editor} />
      <View className="flex-row items-center gap-3">
        <LevelButtons editor={editor} isNarrow={isNarrow} />
        <View className="flex-1 flex-row justify-end">
          <PrerequisitesButtonOrBadge editor={editor} isNarrow={isNarrow} />
        </View>
      </View>
    </View>
  );
}
