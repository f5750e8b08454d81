import { View } from 'react-native';

import { JobTile } from '@/components/planner/JobTile';
import { FittedText } from '@/components/ui/FittedText';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import type { SkillTree } from '@/lib/catalog/types';
import { t } from '@/lib/i18n';
import { formatJobName } from '@/lib/planner/messages';

interface JobSheetProps {
  trees: SkillTree[];
  selectedTree: SkillTree;
  onSelect: (tree: SkillTree) => void;
  onClose: () => void;
}

export function JobSheet({ trees, selectedTree, onSelect, onClose }: JobSheetProps) {
  const firstClasses = [...new Set(trees.map(({ tiers }) => tiers[0]?.name))];

  function renderJob(tree: SkillTree) {
    const isSelected = tree.id === selectedTree.id;
    const name = formatJobName(tree.name);
    return (
      <Touchable
        key={tree.id}
        role="radio"
        aria-checked={isSelected}
        aria-label={name}
        onPress={() => {
          onClose();
          if (!isSelected) onSelect(tree);
        }}
        className={`w-1/4 items-center gap-1 rounded-card border-[1.5px] py-2 ${isSelected ? 'border-accent bg-selected' : 'border-transparent'}`}
      >
        <JobTile tree={tree} />
        {/* A single word shrinks to fit, where a second line would split it. */}
        <FittedText
          variant="smallLabel"
          numberOfLines={name.includes(' ') ? 2 : 1}
          adjustsFontSizeToFit
          minimumFontScale={0.6}
          className="text-center"
        >
          {name}
        </FittedText>
      </Touchable>
    );
  }

  return (
    <Sheet title={t('planner.chooseJob')} onClose={onClose}>
      <View role="radiogroup">
        {firstClasses.map((firstClass, index) => (
          <View
            key={firstClass}
            className={`flex-row flex-wrap border-border py-1 ${index > 0 ? 'border-t' : ''}`}
          >
            {trees.filter(({ tiers }) => tiers[0]?.name === firstClass).map(renderJob)}
          </View>
        ))}
      </View>
    </Sheet>
  );
}
