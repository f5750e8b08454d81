import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { SHADOWS } from '@/constants/theme';
import { useFloatingButtonStore } from '@/stores/floatingButton';
import { hideToast, useToastStore } from '@/stores/toast';

const DURATION_MS = 5000;
const BOTTOM_BAR_CLEARANCE = 88;
const TAB_BAR_AND_FLOATING_BUTTON_CLEARANCE = 150;

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  const clearance = useFloatingButtonStore(({ count }) =>
    count > 0 ? TAB_BAR_AND_FLOATING_BUTTON_CLEARANCE : BOTTOM_BAR_CLEARANCE,
  );

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, tone, action } = toast;
  const isError = tone === 'error';
  return (
    <KeyboardStickyView
      style={[
        styles.container,
        { bottom: insets.bottom + clearance, pointerEvents: action ? 'auto' : 'none' },
      ]}
    >
      <View
        role={isError ? 'alert' : 'status'}
        className="min-h-12 flex-row items-center gap-2.5 rounded-control border border-toastBorder bg-tabBar px-3.5"
        style={SHADOWS.floating}
      >
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          color={isError ? 'warning' : 'accent'}
        />
        <Text color="onTabBar" className="flex-1 py-2.5">
          {message}
        </Text>
        {action && (
          <TextButton
            label={action.label}
            color="accent"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({ container: { position: 'absolute', left: 12, right: 12 } });
