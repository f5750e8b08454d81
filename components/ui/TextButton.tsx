import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/theme';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
}

export function TextButton({ label, onPress, color = 'positive', disabled }: TextButtonProps) {
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      className="min-h-touch min-w-touch items-center justify-center px-1"
    >
      <Text variant="subheading" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}
