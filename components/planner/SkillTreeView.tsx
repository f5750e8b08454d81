import { useStore } from 'zustand';

import { ScrollBody } from '@/components/navigation/ScrollBody';
import { SkillGrid } from '@/components/planner/SkillGrid';
import { SkillPanel } from '@/components/planner/SkillPanel';
import { Text } from '@/components/ui/Text';
import type { BuildEditorHandle } from '@/hooks/useBuildEditor';
import { t } from '@/lib/i18n';
import { formatJobName } from '@/lib/planner/messages';
import { listMissingPrerequisites } from '@/lib/planner/prerequisites';

/** The scrolling grids of all tiers, over the selected skill's panel. */
export function SkillTreeView({ editor }: { editor: BuildEditorHandle }) {
  const { tree, build, selectedSkill, refusal, selectSkill } = useStore(editor.store);
  const missingPrerequisites = selectedSkill
    ? listMissingPrerequisites(tree, build, selectedSkill)
    : [];
  const sharedProps = { tree, build, missingPrerequisites, onAction: editor.applyAction };
  return (
    <>
      <ScrollBody key={tree.id}>
        {tree.tiers.map(({ name }, tier) => (
          <SkillGrid
            key={tier}
            tier={tier}
            title={tree.tiers.length > 1 ? formatJobName(name) : undefined}
            selectedSkill={selectedSkill}
            onSelect={selectSkill}
            {...sharedProps}
          />
        ))}
      </ScrollBody>
      {selectedSkill ? (
        <SkillPanel
          skill={selectedSkill}
          refusal={refusal}
          onClose={() => selectSkill(null)}
          {...sharedProps}
        />
      ) : (
        <Text variant="caption" color="textMuted" className="px-gutter py-2 text-center">
          {t('planner.hint')}
        </Text>
      )}
    </>
  );
}
