import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface ListRowProps {
  title: string;
  /** 1 for a nickname, which a second line would split inside a word. */
  titleLineCount?: number;
  subtitle?: string;
  /** Goes under the subtitle. */
  detail?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  disabled?: boolean;
}

const ROW_CLASSES = 'min-h-button flex-row items-center gap-3 py-2';

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, leading, trailing, onPress, isDestructive, disabled } = props;
  const color = isDestructive ? 'negative' : 'text';
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} size={22} color={color} />}
      <View className="flex-1">
        <Text variant="heading" color={color} numberOfLines={props.titleLineCount ?? 2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {props.detail}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="textMuted" />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} disabled={disabled} className={ROW_CLASSES}>
      {content}
    </Touchable>
  ) : (
    <View className={ROW_CLASSES}>{content}</View>
  );
}

/** A card of rows with dividers between them. */
export function ListGroup({ children }: { children: ReactNode }) {
  return (
    <View className="rounded-card bg-surface px-3.5 py-0.5">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={typeof row === 'object' && 'key' in row ? row.key : index}>
          {index > 0 && <View className="h-px bg-border" />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
