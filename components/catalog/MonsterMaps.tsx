import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { groupMapsByArea } from '@/lib/catalog/labels';
import { t } from '@/lib/i18n';

export function MonsterMaps({ mapCodes }: { mapCodes: string[] }) {
  return (
    <Card title={t('catalog.monster.maps')}>
      {groupMapsByArea(mapCodes).map(({ areaName, codes }) => (
        <View key={areaName} className="flex-row items-center gap-2.5">
          <Icon name="location-outline" color="positive" />
          <View className="flex-1">
            <Text variant="bodyStrong">{areaName}</Text>
            <Text variant="caption" color="textMuted">
              {codes.join(', ')}
            </Text>
          </View>
        </View>
      ))}
      {mapCodes.length === 0 && <Text color="textMuted">{t('catalog.monster.noMaps')}</Text>}
    </Card>
  );
}
