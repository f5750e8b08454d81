import { View } from 'react-native';

import { TILES_BY_KIND } from '@/components/alerts/AlertTile';
import { CategoryTile } from '@/components/ui/CategoryTile';
import { Text } from '@/components/ui/Text';
import { ALERT_TYPES, type AlertType } from '@/lib/alerts/types';
import { t } from '@/lib/i18n';

interface AlertTypePickerProps {
  value: AlertType;
  onChange: (type: AlertType) => void;
}

export function AlertTypePicker({ value, onChange }: AlertTypePickerProps) {
  return (
    <View className="gap-2">
      <View role="tablist" aria-label={t('alerts.editor.type')} className="flex-row gap-1.5">
        {ALERT_TYPES.map((type) => (
          <CategoryTile
            key={type}
            isFlexible
            icon={TILES_BY_KIND[type].icon}
            label={t(`alerts.types.${type}`)}
            isSelected={type === value}
            onPress={() => onChange(type)}
          />
        ))}
      </View>
      <Text variant="caption" color="textMuted" className="px-0.5">
        {t(`alerts.editor.descriptions.${value}`)}
      </Text>
    </View>
  );
}
