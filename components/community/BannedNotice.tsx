import dayjs from 'dayjs';

import { Banner } from '@/components/ui/Banner';
import { useBanEnd } from '@/hooks/useCanWrite';
import { t } from '@/lib/i18n';

/** Includes the year, because a ban can last that long. */
export function formatBanEnd(bannedUntil: string): string {
  return dayjs(bannedUntil).format(t('community.banEndFormat'));
}

/** Draws nothing unless the account is banned. */
export function BannedNotice() {
  const banEnd = useBanEnd();
  if (!banEnd) return null;
  return <Banner icon="ban" message={t('community.banned', { time: formatBanEnd(banEnd) })} />;
}
