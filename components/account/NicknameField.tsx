import { TextField } from '@/components/ui/TextField';
import type { NicknameForm } from '@/hooks/useNicknameForm';
import { t } from '@/lib/i18n';

export function NicknameField({ form }: { form: NicknameForm }) {
  return (
    <TextField
      autoFocus
      label={t('account.nickname.label')}
      hint={t('account.nickname.hint')}
      error={form.error}
      value={form.nickname}
      onChangeText={form.changeNickname}
      onSubmitEditing={form.saveNickname}
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
