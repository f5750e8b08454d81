import { memo } from 'react';
import { useStore } from 'zustand';

import { ScrollBody } from '@/components/navigation/ScrollBody';
import { SkillGrid } from '@/components/planner/SkillGrid';
import { SkillPanel } from '@/components/planner/SkillPanel';
import { Text } from '@/components/ui/Text';
import type { BuildEditorHandle } from '@/hooks/useBuildEditor';
import { t } from '@/lib/i18n';
import { formatJobName } from '@/lib/planner/messages';

function PanelOrHint({ editor }: { editor: BuildEditorHandle }) {
  const hasSelection = useStore(editor.store, (state) => state.selectedSkill !== null);
  if (hasSelection) return <SkillPanel editor={editor} />;
  return (
    <Text variant="caption" color="textMuted" className="px-gutter py-2 text-center">
      {t('planner.hint')}
    </Text>
  );
}

/** The scrolling grids of all tiers, over the selected skill's panel. */
export const SkillTreeView = memo(function SkillTreeView({
  editor,
}: {
  editor: BuildEditorHandle;
}) {
  const tree = useStore(editor.store, (state) => state.tree);
  return (
    <>
      <ScrollBody key={tree.id}>
        {tree.tiers.map(({ name }, tier) => (
          <SkillGrid
            key={tier}
            editor={editor}
            tree={tree}
            tier={tier}
            title={tree.tiers.length > 1 ? formatJobName(name) : undefined}
          />
        ))}
      </ScrollBody>
      <PanelOrHint editor={editor} />
    </>
  );
});
