import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface OptionListProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A single choice as a list of radio rows. */
export function OptionList<Value>({ options, value, onChange }: OptionListProps<Value>) {
  return (
    <View role="radiogroup">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-button flex-row items-center gap-3 rounded-control px-3 py-2 ${isSelected ? 'bg-selected' : 'bg-transparent'}`}
          >
            <Text variant={isSelected ? 'bodyStrong' : 'body'} className="flex-1">
              {option.label}
            </Text>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={22}
              color={isSelected ? 'positive' : 'borderStrong'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  title: string;
  onClose: () => void;
}

/** A sheet that closes when an option is chosen. */
export function OptionSheet<Value>({
  title,
  onClose,
  onChange,
  ...props
}: OptionSheetProps<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList
        {...props}
        onChange={(value) => {
          onClose();
          onChange(value);
        }}
      />
    </Sheet>
  );
}
