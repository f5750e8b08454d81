import { useMemo, useRef } from 'react';
import type { ScrollViewProps } from 'react-native';

const IDLE_DELAY_MS = 2000;

interface ListActivity {
  /** True while the list rests at its top and has not been touched lately. */
  isListIdle: () => boolean;
  listHandlers: Pick<ScrollViewProps, 'onScroll' | 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel'>;
}

export function useListActivity(): ListActivity {
  const activity = useRef({ scrollOffset: 0, isTouched: false, lastActiveTime: 0 });

  return useMemo(() => {
    function recordActivity(changes: Partial<typeof activity.current>): void {
      Object.assign(activity.current, changes, { lastActiveTime: Date.now() });
    }

    return {
      isListIdle: () => {
        const { scrollOffset, isTouched, lastActiveTime } = activity.current;
        return scrollOffset <= 0 && !isTouched && Date.now() - lastActiveTime > IDLE_DELAY_MS;
      },
      listHandlers: {
        onScroll: (event) => recordActivity({ scrollOffset: event.nativeEvent.contentOffset.y }),
        onTouchStart: () => recordActivity({ isTouched: true }),
        onTouchEnd: () => recordActivity({ isTouched: false }),
        onTouchCancel: () => recordActivity({ isTouched: false }),
      },
    };
  }, []);
}
