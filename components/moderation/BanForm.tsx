import { useState } from 'react';

import { formatBanEnd } from '@/components/community/BannedNotice';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { OptionList } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { useCanWrite } from '@/hooks/useCanWrite';
import { useImposeBan } from '@/hooks/useModeration';
import { getErrorMessage } from '@/lib/api/errors';
import type { Author } from '@/lib/community/types';
import { t } from '@/lib/i18n';
import { showToast } from '@/stores/toast';

const BAN_DAY_COUNTS = [1, 7, 30, 365] as const;

/** The content of a sheet that asks for a ban's length. */
export function BanForm({ user, onDone }: { user: Author; onDone: () => void }) {
  const [days, setDays] = useState<number>(BAN_DAY_COUNTS[0]);
  const imposeBan = useImposeBan(user.id);
  const canWrite = useCanWrite();

  function submitBan(): void {
    imposeBan.mutate(days, {
      onSuccess({ nickname, bannedUntil }) {
        onDone();
        const time = formatBanEnd(bannedUntil);
        showToast({ message: t('moderation.ban.done', { nickname, time }) });
      },
    });
  }

  return (
    <>
      <Text color="textMuted">{t('moderation.ban.message')}</Text>
      <OptionList
        options={BAN_DAY_COUNTS.map((count) => ({
          value: count,
          label: t('common.time.days', { count }),
        }))}
        value={days}
        onChange={setDays}
      />
      {imposeBan.error && <Banner tone="error" message={getErrorMessage(imposeBan.error)} />}
      <Button
        variant="destructive"
        label={t('moderation.ban.confirm')}
        disabled={!canWrite}
        isLoading={imposeBan.isPending}
        onPress={submitBan}
      />
    </>
  );
}
