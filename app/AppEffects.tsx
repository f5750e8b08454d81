import { PushMessageHost } from '@/components/alerts/PushMessageHost';
import { useAccountLocaleSync } from '@/hooks/useAccount';
import { useConnectionMonitor } from '@/hooks/useConnectionMonitor';
import { useImageCacheCleanup } from '@/hooks/usePostImages';
import { usePushRegistration } from '@/hooks/usePushRegistration';
import { useLiveRecruits } from '@/hooks/useRecruits';
import { useSaveLifecycle } from '@/hooks/useSaves';
import { useSignalSocket } from '@/hooks/useSignals';

/** Work that runs for as long as the app is open, whichever screen shows. */
export function AppEffects() {
  useAccountLocaleSync();

  useConnectionMonitor();
  useSaveLifecycle();
  useImageCacheCleanup();

  useSignalSocket();
  usePushRegistration();
  useLiveRecruits();

  return <PushMessageHost />;
}
