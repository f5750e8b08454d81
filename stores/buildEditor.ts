/** The state of one open skill simulator. */

import { createStore, type StoreApi } from 'zustand';

import type { SkillTree, TreeSkill } from '@/lib/catalog/types';
import { areBuildsEqual, type Build } from '@/lib/planner/build';
import { applyBuildAction, type BuildAction, type BuildRefusal } from '@/lib/planner/buildActions';

export interface BuildDraft {
  tree: SkillTree;
  build: Build;
  /** The save that this draft edits, with the build as it was last saved. */
  save: { id: string; name: string; build: Build } | null;
}

export interface BuildEditorState extends BuildDraft {
  undoStack: Build[];
  selectedSkill: TreeSkill | null;
  /** Why the latest action was refused. */
  refusal: BuildRefusal | null;
  /** Returns the refusal, or null when the action was applied. */
  applyAction(action: BuildAction): BuildRefusal | null;
  undoAction(): void;
  selectSkill(skill: TreeSkill | null): void;
  openDraft(draft: BuildDraft): void;
  markSaved(save: BuildDraft['save']): void;
}

export type BuildEditorStore = StoreApi<BuildEditorState>;

const NO_SELECTION = { selectedSkill: null, refusal: null };

export function createBuildEditorStore(initialDraft: BuildDraft): BuildEditorStore {
  return createStore<BuildEditorState>((set, get) => ({
    ...initialDraft,
    ...NO_SELECTION,
    undoStack: [],

    applyAction(action) {
      const { tree, build, undoStack } = get();
      const selectedSkill = 'skill' in action ? action.skill : null;
      const result = applyBuildAction(tree, build, action);
      if (result.refusal) {
        set({ selectedSkill, refusal: result.refusal });
      } else if (!areBuildsEqual(build, result.build)) {
        set({
          selectedSkill,
          refusal: null,
          build: result.build,
          undoStack: [...undoStack, build],
        });
      }
      return result.refusal ?? null;
    },

    undoAction() {
      const { undoStack } = get();
      const build = undoStack.at(-1);
      if (build) set({ build, undoStack: undoStack.slice(0, -1), refusal: null });
    },

    selectSkill: (selectedSkill) => set({ selectedSkill, refusal: null }),
    openDraft: (draft) => set({ ...draft, ...NO_SELECTION, undoStack: [] }),
    markSaved: (save) => set({ save, ...NO_SELECTION }),
  }));
}

export function hasUnsavedChanges({ build, save }: BuildDraft): boolean {
  return save ? !areBuildsEqual(build, save.build) : build.skills.length > 0;
}
