import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from '@/components/ui/FormScrollView';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { t } from '@/lib/i18n';

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons that stay visible under the content and above the keyboard. */
  footer?: ReactNode;
  /** Makes the sheet full height and leaves scrolling to a list in `children`. */
  hasList?: boolean;
}

/**
 * A bottom sheet, open while mounted. iOS presents one modal at a time, so a flow of several
 * steps changes the content of one sheet.
 */
export function Sheet({ title, onClose, children, footer, hasList }: SheetProps) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // A modal would cover the sign-in screen that an expired session pushes.
  const isFocused = useIsFocused();
  return (
    <Modal
      transparent
      visible={isFocused}
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-scrim"
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { marginTop: insets.top + 24 }]}
        >
          <View
            onAccessibilityEscape={onClose}
            className={`shrink rounded-t-panel bg-surface ${hasList ? 'grow' : ''}`}
            style={{ paddingBottom: insets.bottom + 12 }}
          >
            <View className="mt-2 h-1 w-10 self-center rounded-full bg-border" />
            <View className="flex-row items-center gap-2 py-1 pl-4 pr-2">
              <Text role="heading" variant="title" numberOfLines={2} className="min-w-0 flex-1">
                {title}
              </Text>
              <IconButton icon="close" fill="none" label={t('common.close')} onPress={onClose} />
            </View>
            {hasList ? (
              <View className="flex-1 gap-3 px-4">{children}</View>
            ) : (
              <FormScrollView contentContainerClassName="gap-3 px-4 pb-1">
                {children}
              </FormScrollView>
            )}
            {footer && <View className="flex-row gap-2.5 px-4 pt-3">{footer}</View>}
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
