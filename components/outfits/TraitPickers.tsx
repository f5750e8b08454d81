import { ScrollView, View } from 'react-native';

import { OutfitFigure } from '@/components/outfits/OutfitFigure';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { BARE_FIGURE_VIEW_BOX, PORTRAIT_VIEW_BOX } from '@/constants/outfits/canvas';
import { HAIR_STYLES } from '@/constants/outfits/hairStyles';
import { HAIR_COLORS } from '@/constants/outfits/palette';
import { GENDERS, OUTFIT_JOBS } from '@/constants/outfits/types';
import { t } from '@/lib/i18n';
import { EMPTY_SLOTS, getHairColor, getHairStyle, type Appearance } from '@/lib/outfits/appearance';

const TRAITS = {
  job: { values: OUTFIT_JOBS, width: '33.33%', figureHeight: 116, viewBox: BARE_FIGURE_VIEW_BOX },
  gender: { values: GENDERS, width: '50%', figureHeight: 160, viewBox: BARE_FIGURE_VIEW_BOX },
  hair: {
    values: [...HAIR_STYLES.keys()],
    width: '25%',
    figureHeight: 62,
    viewBox: PORTRAIT_VIEW_BOX,
  },
  hairColor: {
    values: [...HAIR_COLORS.keys()],
    width: '25%',
    figureHeight: 62,
    viewBox: PORTRAIT_VIEW_BOX,
  },
} as const;

export type Trait = keyof typeof TRAITS;

function getTraitLabel(trait: Trait, { job, gender, hair, hairColor }: Appearance): string {
  const keys = {
    job: `outfits.jobs.${job}`,
    gender: `outfits.genders.${gender}`,
    hair: `outfits.hairStyles.${getHairStyle(hair).name}`,
    hairColor: `outfits.hairColors.${getHairColor(hairColor).name}`,
  } as const;
  return t(keys[trait]);
}

interface TraitSheetProps {
  trait: Trait;
  onClose: () => void;
  appearance: Appearance;
  onChange: (appearance: Appearance) => void;
}

/** Shows each value of `trait` on the character, without the items that would cover it. */
function TraitOptions({ trait, appearance, onChange }: Omit<TraitSheetProps, 'onClose'>) {
  const { values, width, figureHeight, viewBox } = TRAITS[trait];
  return (
    <View role="radiogroup" className="-mx-1 flex-row flex-wrap">
      {values.map((value) => {
        const option = { ...appearance, [trait]: value };
        const isSelected = appearance[trait] === value;
        return (
          <View key={value} className="p-1" style={{ width }}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option)}
              className={`grow items-center gap-1 rounded-card border-2 py-2 ${isSelected ? 'border-accent bg-selected' : 'border-surfaceMuted bg-surfaceMuted'}`}
            >
              <OutfitFigure
                appearance={{ ...option, slots: EMPTY_SLOTS }}
                height={figureHeight}
                viewBox={viewBox}
              />
              <Text variant={isSelected ? 'badge' : 'smallLabel'} className="text-center">
                {getTraitLabel(trait, option)}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

export function TraitSheet({ onChange, onClose, ...props }: TraitSheetProps) {
  return (
    <Sheet title={t(`outfits.traits.${props.trait}`)} onClose={onClose}>
      <TraitOptions
        {...props}
        onChange={(option) => {
          onClose();
          onChange(option);
        }}
      />
    </Sheet>
  );
}

interface TraitChipsProps {
  appearance: Appearance;
  onPress: (trait: Trait) => void;
}

/** A chip with the current value of each of job, gender, hair style and hair color. */
export function TraitChips({ appearance, onPress }: TraitChipsProps) {
  const swatch = (
    <View
      className="h-4 w-4 rounded-full border border-borderStrong"
      style={{ backgroundColor: getHairColor(appearance.hairColor).paints.hair }}
    />
  );

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="grow justify-center gap-1.5 px-2"
    >
      {(Object.keys(TRAITS) as Trait[]).map((trait) => (
        <Chip
          key={trait}
          label={getTraitLabel(trait, appearance)}
          accessibilityLabel={`${t(`outfits.traits.${trait}`)}: ${getTraitLabel(trait, appearance)}`}
          leading={trait === 'hairColor' && swatch}
          onPress={() => onPress(trait)}
        />
      ))}
    </ScrollView>
  );
}
