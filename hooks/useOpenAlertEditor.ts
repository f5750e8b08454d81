import { useNavigation } from '@react-navigation/native';

import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import type { AlertConditions } from '@/lib/alerts/types';

/** Returns a function that opens a new alert with `conditions` filled in, after sign-in. */
export function useOpenAlertEditor(): (conditions: Partial<AlertConditions>) => void {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  return (conditions) => requireSignIn(() => navigation.navigate('AlertEditor', conditions));
}
