import { useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { playTapHaptic, playWarningHaptic } from '@/lib/haptics';
import { getSkillLevel } from '@/lib/planner/build';
import type { BuildAction } from '@/lib/planner/buildActions';
import { formatRefusal } from '@/lib/planner/messages';
import {
  createBuildEditorStore,
  type BuildDraft,
  type BuildEditorState,
} from '@/stores/buildEditor';

/** The editor's state. Its functions keep their identity, so unchanged tiles skip rendering. */
export function useBuildEditor(initialDraft: BuildDraft): BuildEditorState {
  const [store] = useState(() => createBuildEditorStore(initialDraft));
  const state = useStore(store);

  const applyAction = useCallback(
    (action: BuildAction) => {
      const refusal = store.getState().applyAction(action);
      if (refusal) {
        playWarningHaptic();
        AccessibilityInfo.announceForAccessibility(formatRefusal(refusal));
      } else {
        playTapHaptic();
        if ('skill' in action) {
          const level = getSkillLevel(store.getState().build, action.skill.id);
          AccessibilityInfo.announceForAccessibility(`${action.skill.name} ${level}`);
        }
      }
      return refusal;
    },
    [store],
  );

  return { ...state, applyAction };
}
