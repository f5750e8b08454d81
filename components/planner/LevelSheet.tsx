import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import type { BuildEditorHandle } from '@/hooks/useBuildEditor';
import { t } from '@/lib/i18n';
import { listLevelRanges, type LevelField, type LevelRange } from '@/lib/planner/build';
import type { BuildRefusal } from '@/lib/planner/buildActions';
import { formatRefusal } from '@/lib/planner/messages';

interface LevelSheetProps {
  editor: BuildEditorHandle;
  onClose: () => void;
}

const MAX_PRESET_COUNT = 5;

/** Returns `max` and the round levels just below it, ascending. */
function listPresetLevels({ min, max }: LevelRange): number[] {
  const step = max - min > 10 ? 10 : 5;
  const levels = Array.from({ length: max - min + 1 }, (_, index) => min + index);
  return levels.filter((level) => level % step === 0 || level === max).slice(-MAX_PRESET_COUNT);
}

export function LevelSheet({ editor: { store, applyAction }, onClose }: LevelSheetProps) {
  const { tree, build } = useStore(store);
  const [refusal, setRefusal] = useState<BuildRefusal | null>(null);

  function renderField([field, range]: [LevelField, LevelRange]) {
    const label = t(`planner.levels.${field}`);
    const setLevel = (level: number) => setRefusal(applyAction({ type: 'setLevel', field, level }));
    return (
      <View key={field}>
        <Stepper label={label} value={build[field] ?? range.max} {...range} onChange={setLevel} />
        <View className="flex-row flex-wrap gap-x-1.5">
          {listPresetLevels(range).map((level) => (
            <Chip
              key={level}
              label={String(level)}
              accessibilityLabel={`${label} ${level}`}
              isSelected={level === build[field]}
              onPress={() => setLevel(level)}
            />
          ))}
        </View>
      </View>
    );
  }

  return (
    <Sheet
      title={t('planner.levels.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} className="flex-1" />}
    >
      {/* The sheet grows upward, so a notice at its top leaves the buttons under the finger. */}
      {refusal && <Banner message={formatRefusal(refusal)} />}
      {listLevelRanges(tree).map(renderField)}
    </Sheet>
  );
}
