import { NicknameField } from '@/components/account/NicknameField';
import { SignInStep } from '@/components/account/SignInStep';
import { TextButton } from '@/components/ui/TextButton';
import { useNicknameForm } from '@/hooks/useNicknameForm';
import { t } from '@/lib/i18n';

interface NicknameStepProps {
  generatedNickname: string;
  onDone: () => void;
}

export function NicknameStep({ generatedNickname, onDone }: NicknameStepProps) {
  const form = useNicknameForm('', onDone);
  return (
    <SignInStep
      icon="happy-outline"
      title={t('account.nickname.promptTitle')}
      message={t('account.nickname.promptMessage', { nickname: generatedNickname })}
      action={{ label: t('common.save'), onPress: form.saveNickname, isLoading: form.isSaving }}
      belowCard={<TextButton label={t('account.nickname.later')} onPress={onDone} />}
    >
      <NicknameField form={form} />
    </SignInStep>
  );
}
