import { NicknameField } from '@/components/account/NicknameField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useNicknameForm } from '@/hooks/useNicknameForm';
import { t } from '@/lib/i18n';
import { useIsOffline } from '@/stores/connection';

export function NicknameSheet({ nickname, onClose }: { nickname: string; onClose: () => void }) {
  const form = useNicknameForm(nickname, onClose);
  const isOffline = useIsOffline();
  return (
    <Sheet
      title={t('account.nickname.change')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          onPress={form.saveNickname}
          isLoading={form.isSaving}
          disabled={isOffline}
          className="flex-1"
        />
      }
    >
      <NicknameField form={form} />
    </Sheet>
  );
}
