import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { ServerPicker } from '@/components/navigation/ServerSwitch';
import { Card } from '@/components/ui/Card';
import { ItemTile } from '@/components/ui/ItemTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Toggle } from '@/components/ui/Toggle';
import { useItemSuggestions } from '@/hooks/useItemSuggestions';
import { selectItem, type RuleDraft } from '@/lib/alerts/ruleDraft';
import { isItemAlertType } from '@/lib/alerts/types';
import { t } from '@/lib/i18n';
import { formatItemName, formatListingCount } from '@/lib/market/listingText';

interface KeywordCardProps {
  draft: RuleDraft;
  error?: string;
  onChange: (changes: Partial<RuleDraft>) => void;
}

export function KeywordCard({ draft, error, onChange }: KeywordCardProps) {
  const [isSuggesting, setIsSuggesting] = useState(false);
  const isItemAlert = isItemAlertType(draft.type);
  const suggestions = useItemSuggestions({
    server: draft.server,
    text: isItemAlert && isSuggesting ? draft.keyword : '',
    category: draft.type === 'outfit' ? 'costume' : undefined,
  });

  return (
    <Card>
      <TextField
        label={t('alerts.editor.keyword')}
        placeholder={t(`alerts.editor.placeholders.${draft.type}`)}
        value={draft.keyword}
        error={error}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => setIsSuggesting(false)}
        onChangeText={(keyword) => {
          setIsSuggesting(true);
          onChange({ keyword, itemId: null, isExactItem: false });
        }}
      />
      {suggestions.length > 0 && (
        <View className="border-b border-border pb-1">
          {suggestions.map((item) => (
            <ListRow
              key={item.itemId}
              title={formatItemName(item.name, item.slots)}
              leading={<ItemTile icon={item.icon} category={item.category} size={36} />}
              trailing={
                <Text variant="caption" color="textMuted">
                  {formatListingCount(item.listingCount)}
                </Text>
              }
              onPress={() => {
                setIsSuggesting(false);
                onChange(selectItem(draft, item));
                Keyboard.dismiss();
              }}
            />
          ))}
        </View>
      )}
      {isItemAlert && draft.itemId !== null && (
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="label">{t('alerts.editor.exactItem')}</Text>
            <Text variant="caption" color="textMuted">
              {t(draft.isExactItem ? 'alerts.editor.exactItemOn' : 'alerts.editor.exactItemOff')}
            </Text>
          </View>
          <Toggle
            label={t('alerts.editor.exactItem')}
            value={draft.isExactItem}
            onChange={(isExactItem) => onChange({ isExactItem })}
          />
        </View>
      )}
      <View className="flex-row items-center gap-3">
        <Text variant="label" className="flex-1">
          {t('common.gameServer')}
        </Text>
        <ServerPicker
          isInline
          fill="muted"

          value={draft.server}
          onChange={(server) => onChange({ server })}
        />
      </View>
    </Card>
  );
}
