import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderBackground } from '@/components/navigation/HeaderBackground';
import { FittedText } from '@/components/ui/FittedText';
import { IconButton } from '@/components/ui/IconButton';
import { SHADOWS } from '@/constants/theme';
import { t } from '@/lib/i18n';

interface ScreenProps {
  title: string;
  tone?: 'gradient' | 'surface';
  /** Icon buttons at the right of the title. */
  actions?: ReactNode;
  /** Controls that stay in the header, under the title. */
  header?: ReactNode;
  /** The sticky bottom bar, a row. It rises with the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a pushed screen. Its body is a `ScrollBody` or a list. */
export function Screen({ title, tone, actions, header, footer, children }: ScreenProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <HeaderBackground tone={tone}>
          <View className="flex-row items-center gap-2">
            <View className="grow flex-row">
              <IconButton
                icon="arrow-back"
                fill={tone === 'surface' ? 'muted' : 'surface'}
                label={t('common.back')}
                onPress={() => navigation.goBack()}
              />
            </View>
            <FittedText
              role="heading"
              variant="title"
              numberOfLines={1}
              className="shrink text-center"
            >
              {title}
            </FittedText>
            <View className="grow flex-row justify-end gap-2">
              {actions || <View className="w-touch" />}
            </View>
          </View>
          {header}
        </HeaderBackground>
        <View className="flex-1" style={{ paddingBottom: footer ? 0 : insets.bottom }}>
          {children}
        </View>
        {footer && (
          <View
            className="flex-row gap-2.5 rounded-t-panel border-t border-border bg-surface px-3.5 pt-3"
            style={[SHADOWS.bottomBar, { paddingBottom: insets.bottom + 12 }]}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
