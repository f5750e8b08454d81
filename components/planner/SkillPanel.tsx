import { useWindowDimensions, View } from 'react-native';

import { SkillGlyph } from '@/components/planner/SkillGlyph';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SHADOWS } from '@/constants/theme';
import type { SkillTree, TreeSkill } from '@/lib/catalog/types';
import { t } from '@/lib/i18n';
import { getSkillLevel, type Build } from '@/lib/planner/build';
import type { BuildAction, BuildRefusal } from '@/lib/planner/buildActions';
import { formatRefusal, formatRequirements } from '@/lib/planner/messages';
import {
  countRequiredPoints,
  getSkillState,
  type SkillRequirement,
} from '@/lib/planner/prerequisites';

const MIN_FULL_PANEL_WIDTH = 350;

interface SkillPanelProps {
  tree: SkillTree;
  build: Build;
  skill: TreeSkill;
  missingPrerequisites: SkillRequirement[];
  refusal: BuildRefusal | null;
  onAction: (action: BuildAction) => unknown;
  onClose: () => void;
}

function RefusalNotice({ refusal }: { refusal: BuildRefusal }) {
  return (
    <View
      role="alert"
      className="flex-row items-center gap-2 rounded-control bg-tabBar px-3 py-2.5"
    >
      <Icon name="alert-circle" size={18} color="warning" />
      <Text variant="caption" color="onTabBar" className="flex-1">
        {formatRefusal(refusal)}
      </Text>
    </View>
  );
}

/** The selected skill. Its buttons are last, so that a notice above never moves them. */
export function SkillPanel(props: SkillPanelProps) {
  const { tree, build, skill, missingPrerequisites, refusal, onAction, onClose } = props;
  const isLocked = missingPrerequisites.length > 0;
  const { width, fontScale } = useWindowDimensions();
  // On a narrow screen the panel would cover the grid, so it drops what the state does not need.
  const isCompact = width / fontScale < MIN_FULL_PANEL_WIDTH;
  const hasDescription = !(isCompact && refusal);
  const hasLevelButtons = !(isCompact && isLocked);
  return (
    <View
      role="region"
      aria-label={t('planner.selectedSkill')}
      className="mx-gutter mb-2 gap-2 rounded-card border border-border bg-surface p-3"
      style={SHADOWS.bottomBar}
    >
      <View className="flex-row items-center gap-3">
        <SkillGlyph
          icon={skill.icon}
          state={getSkillState(tree, build, skill)}
          size={isCompact ? 36 : 48}
        />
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
        <View className="-mx-2 -mt-2 self-start">
          <IconButton
            icon="close"
            fill="none"
            color="textMuted"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
      </View>
      {refusal && <RefusalNotice refusal={refusal} />}
      {isLocked && refusal?.code !== 'missingPrerequisites' && (
        <Text variant="captionStrong">
          {t('planner.needs', { requirements: formatRequirements(missingPrerequisites) })}
        </Text>
      )}
      <View className="flex-row items-center gap-3">
        {hasLevelButtons && (
          <View className="flex-row items-center gap-1">
            <IconButton
              icon="remove"
              fill="muted"
              label={t('common.decrease', { label: skill.name })}
              onPress={() => onAction({ type: 'removeLevel', skill })}
            />
            <Text variant="title" className="min-w-8 text-center">
              {getSkillLevel(build, skill.id)}
            </Text>
            <IconButton
              icon="add"
              fill="muted"
              label={t('common.increase', { label: skill.name })}
              onPress={() => onAction({ type: 'addLevel', skill })}
            />
          </View>
        )}
        <View className="flex-1 flex-row justify-end">
          {isLocked ? (
            <Button
              isCompact
              variant="outline"
              label={t('planner.addPrerequisites', {
                cost: countRequiredPoints(build, missingPrerequisites),
              })}
              onPress={() => onAction({ type: 'addPrerequisites', skill })}
              className="flex-1"
            />
          ) : skill.isQuest ? (
            <Badge tone="warning" icon="star" label={t('planner.questSkill')} />
          ) : (
            <Badge tone="muted" label={t('planner.maxLevel', { level: skill.maxLevel })} />
          )}
        </View>
      </View>
    </View>
  );
}
