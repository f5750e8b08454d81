import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { t } from '@/lib/i18n';
import { formatAvailability, getRecruitState, type Recruit } from '@/lib/recruitment/recruit';

// Eleven figures, the most that a recruit has, fit a narrow row at this size.
const NARROW_ICON_SIZE = 14;

interface SlotMeterProps {
  recruit: Recruit;
  now: number;
  iconSize?: number;
}

/** One figure per slot, filled when taken, and the availability in words. */
export function SlotMeter({ recruit, now, iconSize = 15 }: SlotMeterProps) {
  const { slots, filled } = recruit;
  const isNarrow = useIsNarrow();
  const state = getRecruitState(recruit, now);
  const filledColor = state === 'closed' ? 'textMuted' : 'positive';
  return (
    <View className="flex-row items-center gap-2">
      <View
        accessible
        role="img"
        aria-label={t('recruitment.slotsFilled', { filled, slots })}
        className={`flex-1 flex-row flex-wrap ${isNarrow ? '' : 'gap-0.5'}`}
      >
        {Array.from({ length: slots }, (_, index) => (
          <Icon
            key={index}
            name={index < filled ? 'person' : 'person-outline'}
            size={isNarrow ? NARROW_ICON_SIZE : iconSize}
            color={index < filled ? filledColor : 'borderStrong'}
          />
        ))}
      </View>
      <Text variant="subheading" color={state === 'open' ? 'text' : 'textMuted'}>
        {formatAvailability(recruit, now)}
      </Text>
    </View>
  );
}
