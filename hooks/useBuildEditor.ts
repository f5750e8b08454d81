import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { playTapHaptic, playWarningHaptic } from '@/lib/haptics';
import { getSkillLevel } from '@/lib/planner/build';
import type { BuildAction, BuildRefusal } from '@/lib/planner/buildActions';
import { formatRefusal } from '@/lib/planner/messages';
import {
  createBuildEditorStore,
  type BuildDraft,
  type BuildEditorStore,
} from '@/stores/buildEditor';

export interface BuildEditorHandle {
  /** Each part of the screen subscribes to what it shows, so a tap renders little. */
  store: BuildEditorStore;
  /** The store's `applyAction`, with haptics and an announcement of the outcome. */
  applyAction: (action: BuildAction) => BuildRefusal | null;
}

function createEditor(initialDraft: BuildDraft): BuildEditorHandle {
  const store = createBuildEditorStore(initialDraft);

  function applyAction(action: BuildAction): BuildRefusal | null {
    const refusal = store.getState().applyAction(action);
    if (refusal) {
      playWarningHaptic();
      AccessibilityInfo.announceForAccessibility(formatRefusal(refusal));
      return refusal;
    }
    playTapHaptic();
    if ('skill' in action) {
      const level = getSkillLevel(store.getState().build, action.skill.id);
      AccessibilityInfo.announceForAccessibility(`${action.skill.name} ${level}`);
    }
    return null;
  }

  return { store, applyAction };
}

export function useBuildEditor(initialDraft: BuildDraft): BuildEditorHandle {
  const [editor] = useState(() => createEditor(initialDraft));
  return editor;
}
