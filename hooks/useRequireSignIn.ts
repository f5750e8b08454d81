import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { getSessionToken } from '@/stores/session';

/** Returns a function that runs `action` at once for a member, and after sign-in for a guest. */
export function useRequireSignIn(): (action: () => void) => void {
  const navigation = useNavigation();
  const pendingAction = useRef<() => void>(null);

  useFocusEffect(
    useCallback(() => {
      const action = pendingAction.current;
      pendingAction.current = null;
      if (getSessionToken()) action?.();
    }, []),
  );

  return useCallback(
    (action) => {
      if (getSessionToken()) return action();
      pendingAction.current = action;
      navigation.navigate('SignIn');
    },
    [navigation],
  );
}
