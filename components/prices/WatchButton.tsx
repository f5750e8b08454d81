import { IconButton, type IconButtonProps } from '@/components/ui/IconButton';
import type { GameServer } from '@/lib/gameServer';
import { playTapHaptic } from '@/lib/haptics';
import { t } from '@/lib/i18n';
import { showToast } from '@/stores/toast';
import {
  MAX_WATCHED_ITEMS,
  unwatchItem,
  useWatchlists,
  watchItem,
  type WatchedItem,
} from '@/stores/watchlist';

interface WatchButtonProps extends WatchedItem, Pick<IconButtonProps, 'fill'> {
  server: GameServer;
}

/** The star that adds an item to a server's watchlist, or removes it. */
export function WatchButton({ server, itemId, name, fill }: WatchButtonProps) {
  const isWatched = useWatchlists((lists) => lists[server].some((item) => item.itemId === itemId));

  function addItem(): void {
    if (watchItem(server, { itemId, name })) {
      showToast({ message: t('prices.watchlist.added', { name, server }) });
    } else {
      showToast({
        message: t('prices.watchlist.full', { count: MAX_WATCHED_ITEMS }),
        tone: 'error',
      });
    }
  }

  function removeItem(): void {
    unwatchItem(server, itemId);
    const action = { label: t('common.undo'), onPress: addItem };
    showToast({ message: t('prices.watchlist.removed', { name }), action });
  }

  return (
    <IconButton
      icon={isWatched ? 'star' : 'star-outline'}
      color={isWatched ? 'positive' : 'text'}
      fill={fill}
      label={t(isWatched ? 'prices.watchlist.remove' : 'prices.watchlist.add', { name })}
      onPress={() => {
        playTapHaptic();
        (isWatched ? removeItem : addItem)();
      }}
    />
  );
}
