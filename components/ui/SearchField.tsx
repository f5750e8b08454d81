import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Input, type InputProps } from '@/components/ui/Input';
import { t } from '@/lib/i18n';

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the field's accessibility label. */
  placeholder: string;
}

export function SearchField(props: SearchFieldProps) {
  return (
    <View className="min-h-12 flex-row items-center rounded-control border border-border bg-surface pr-3.5">
      <Input
        role="searchbox"
        aria-label={props.placeholder}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        className="min-h-12 min-w-0 flex-1 py-2 pl-3.5"
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          fill="none"
          color="textMuted"
          label={t('common.clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
      <Icon name="search" />
    </View>
  );
}
