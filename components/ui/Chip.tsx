import { Children, useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  disabled?: boolean;
}

/** Drawn 36 pt high inside a 44 pt touch target, so wrapped rows need no vertical gap. */
export function Chip(props: ChipProps) {
  const { label, onPress, isSelected, icon, leading, trailingIcon, disabled } = props;
  const fill = isSelected ? 'border-accent bg-selected' : 'border-border bg-surface';
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={onPress}
      className="min-h-touch max-w-full justify-center"
    >
      <View
        className={`min-h-9 min-w-touch flex-row items-center justify-center gap-1.5 rounded-[10px] border-[1.5px] px-3 ${fill}`}
      >
        {leading}
        {icon && <Icon name={icon} size={16} />}
        <Text variant="label" numberOfLines={1} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color="textMuted" />}
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** The child to keep in view, in a row of choices that are about equally wide. */
  selectedIndex?: number;
}

/** A row that scrolls sideways to the screen's edges. Its parent has the gutter as padding. */
export function ChipRow({ children, selectedIndex }: ChipRowProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [contentWidth, setContentWidth] = useState(0);
  const maxOffset = Math.max(contentWidth - useWindowDimensions().width, 0);
  const offset = selectedIndex ? (maxOffset * selectedIndex) / (Children.count(children) - 1) : 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: offset, animated: !isMotionReduced });
  }, [offset, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      onContentSizeChange={selectedIndex === undefined ? undefined : setContentWidth}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter shrink-0 grow-0"
      contentContainerClassName="items-center gap-2 px-gutter"
    >
      {children}
    </ScrollView>
  );
}
