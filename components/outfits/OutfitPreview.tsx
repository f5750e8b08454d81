import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, Gesture } from 'react-native-gesture-handler';

import { OutfitFigure } from '@/components/outfits/OutfitFigure';
import { IconButton } from '@/components/ui/IconButton';
import { playTapHaptic } from '@/lib/haptics';
import { t } from '@/lib/i18n';
import type { Appearance } from '@/lib/outfits/appearance';
import { turnFacing, type Facing } from '@/lib/outfits/facing';

const DRAG_DISTANCE_PER_TURN = 56;
const DRAG_ACTIVATION_DISTANCE = 8;

/** The character, turned by a horizontal drag or by the buttons at its sides. */
export function OutfitPreview({ appearance, height }: { appearance: Appearance; height: number }) {
  const [restingFacing, setRestingFacing] = useState<Facing>('front');
  const [draggedStepCount, setDraggedStepCount] = useState(0);
  const facing = turnFacing(restingFacing, draggedStepCount);

  function turnCharacter(stepCount: number): void {
    playTapHaptic();
    setRestingFacing((current) => turnFacing(current, stepCount));
  }

  const drag = Gesture.Pan()
    .withTestId('outfit-turn')
    .runOnJS(true)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) =>
      setDraggedStepCount(Math.round(translationX / DRAG_DISTANCE_PER_TURN)),
    )
    .onEnd(({ translationX }) => {
      setDraggedStepCount(0);
      turnCharacter(Math.round(translationX / DRAG_DISTANCE_PER_TURN));
    });

  return (
    <View className="flex-row items-center px-gutter">
      <IconButton
        icon="arrow-undo-outline"
        label={t('outfits.turnLeft')}
        onPress={() => turnCharacter(-1)}
      />
      <GestureDetector gesture={drag}>
        <View
          accessible
          collapsable={false}
          role="img"
          aria-label={t(`outfits.facings.${facing}`)}
          className="flex-1 items-center justify-center"
        >
          <View
            className="absolute rounded-full bg-spotlight"
            style={{ width: height * 0.84, height: height * 0.84, bottom: height * 0.04 }}
          />
          <View>
            <OutfitFigure appearance={appearance} facing={facing} height={height} />
          </View>
        </View>
      </GestureDetector>
      <IconButton
        icon="arrow-redo-outline"
        label={t('outfits.turnRight')}
        onPress={() => turnCharacter(1)}
      />
    </View>
  );
}
