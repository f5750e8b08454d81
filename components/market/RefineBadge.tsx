import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

export function RefineBadge({ refine }: { refine: number }) {
  if (refine === 0) return null;
  return (
    <View className="rounded-md bg-text px-1.5 py-px">
      <Text variant="badge" color="textInverse">
        +{refine}
      </Text>
    </View>
  );
}
