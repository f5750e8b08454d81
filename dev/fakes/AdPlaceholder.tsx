import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getLocale } from '@/lib/i18n';

const LABELS = { en: 'Advertisement', ko: '광고' };

export function AdPlaceholder() {
  return (
    <View className="h-14 items-center justify-center rounded-control border border-dashed border-borderStrong">
      <Text variant="caption" color="textMuted">
        {LABELS[getLocale()]}
      </Text>
    </View>
  );
}
