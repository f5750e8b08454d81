import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void; disabled?: boolean };
  className?: string;
}

export function SectionHeader({ title, action, className }: SectionHeaderProps) {
  return (
    <View
      className={`min-h-touch flex-row items-center justify-between gap-3 pl-0.5 ${className ?? ''}`}
    >
      <Text role="heading" variant="heading" className="shrink">
        {title}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}
