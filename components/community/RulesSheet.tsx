import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { t } from '@/lib/i18n';

const RULES = [
  { name: 'respect', icon: 'heart-outline' },
  { name: 'noRealMoney', icon: 'cash-outline' },
  { name: 'evidence', icon: 'camera-outline' },
  { name: 'privacy', icon: 'lock-closed-outline' },
] as const;

interface RulesSheetProps {
  onClose: () => void;
  /** Adds the button that accepts the rules and sends the post. */
  onAccept?: () => void;
}

export function RulesSheet({ onClose, onAccept }: RulesSheetProps) {
  return (
    <Sheet
      title={t('community.rules.title')}
      onClose={onClose}
      footer={
        onAccept && (
          <Button label={t('community.rules.accept')} onPress={onAccept} className="flex-1" />
        )
      }
    >
      {RULES.map(({ name, icon }) => (
        <View key={name} className="flex-row gap-3">
          <View className="h-10 w-10 items-center justify-center rounded-control bg-selected">
            <Icon name={icon} color="positive" />
          </View>
          <View className="flex-1">
            <Text variant="heading">{t(`community.rules.${name}.title`)}</Text>
            <Text color="textMuted">{t(`community.rules.${name}.text`)}</Text>
          </View>
        </View>
      ))}
      <Text variant="caption" color="textMuted">
        {t('community.rules.enforcement')}
      </Text>
    </Sheet>
  );
}
