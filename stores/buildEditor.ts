/** The state of one open skill simulator. */

import { createStore, type StoreApi } from 'zustand';

import type { SkillTree, TreeSkill } from '@/lib/catalog/types';
import { areBuildsEqual, type Build } from '@/lib/planner/build';
import { applyBuildAction, type BuildAction, type BuildRefusal } from '@/lib/planner/buildActions';
import { listMissingPrerequisites, type SkillRequirement } from '@/lib/planner/prerequisites';

export interface BuildDraft {
  tree: SkillTree;
  build: Build;
  /** The save that this draft edits, with the build as it was last saved. */
  save: { id: string; name: string; build: Build } | null;
}

export interface BuildEditorState extends BuildDraft {
  undoStack: Build[];
  selectedSkill: TreeSkill | null;
  /** The selected skill's. They are stored because every tile and line reads them. */
  missingPrerequisites: SkillRequirement[];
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

const NO_SELECTION = { selectedSkill: null, missingPrerequisites: [], refusal: null };

function createSelection(tree: SkillTree, build: Build, selectedSkill: TreeSkill | null) {
  if (!selectedSkill) return NO_SELECTION;
  const missingPrerequisites = listMissingPrerequisites(tree, build, selectedSkill);
  return { selectedSkill, missingPrerequisites, refusal: null };
}

export function createBuildEditorStore(initialDraft: BuildDraft): BuildEditorStore {
  return createStore<BuildEditorState>((set, get) => ({
    ...initialDraft,
    ...NO_SELECTION,
    undoStack: [],

    applyAction(action) {
      const { tree, build, undoStack } = get();
      const skill = 'skill' in action ? action.skill : null;
      const result = applyBuildAction(tree, build, action);
      if (result.refusal) {
        set({ ...createSelection(tree, build, skill), refusal: result.refusal });
      } else if (!areBuildsEqual(build, result.build)) {
        set({
          ...createSelection(tree, result.build, skill),
          build: result.build,
          undoStack: [...undoStack, build],
        });
      }
      return result.refusal ?? null;
    },

    undoAction() {
      const { tree, selectedSkill, undoStack } = get();
      const build = undoStack.at(-1);
      if (!build) return;
      set({
        ...createSelection(tree, build, selectedSkill),
        build,
        undoStack: undoStack.slice(0, -1),
      });
    },

    selectSkill: (skill) => set(({ tree, build }) => createSelection(tree, build, skill)),
    openDraft: (draft) => set({ ...draft, ...NO_SELECTION, undoStack: [] }),
    markSaved: (save) => set({ save, ...NO_SELECTION }),
  }));
}

/** True when `skill` is an unmet prerequisite of the selected skill. */
export function isSkillRequired(state: BuildEditorState, skill: TreeSkill): boolean {
  return state.missingPrerequisites.some((requirement) => requirement.skill === skill);
}

export function hasUnsavedChanges({ build, save }: BuildDraft): boolean {
  return save ? !areBuildsEqual(build, save.build) : build.skills.length > 0;
}
