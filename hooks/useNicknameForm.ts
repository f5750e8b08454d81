import { useState } from 'react';

import { useUpdateAccount } from '@/hooks/useAccount';
import { useLateErrorToast } from '@/hooks/useLateErrorToast';
import { validateNickname } from '@/lib/account/validation';
import { getErrorMessage, hasErrorCode } from '@/lib/api/errors';
import { t } from '@/lib/i18n';

export interface NicknameForm {
  nickname: string;
  error: string | undefined;
  isSaving: boolean;
  changeNickname: (nickname: string) => void;
  saveNickname: () => void;
}

export function useNicknameForm(initialNickname: string, onSaved: () => void): NicknameForm {
  const update = useUpdateAccount();
  const watchRequest = useLateErrorToast();
  const [nickname, setNickname] = useState(initialNickname);
  const [error, setError] = useState<string>();

  function showFailure(failure: Error): void {
    // The length was checked here, so the server's objection is to the characters.
    const isInvalid = hasErrorCode(failure, 'validation_error');
    setError(isInvalid ? t('account.nickname.invalidCharacters') : getErrorMessage(failure));
  }

  return {
    nickname,
    error,
    isSaving: update.isPending,
    changeNickname(text) {
      setNickname(text);
      setError(undefined);
    },
    saveNickname() {
      const message = validateNickname(nickname);
      setError(message);
      if (message) return;
      watchRequest(update.mutateAsync({ nickname }, { onSuccess: onSaved, onError: showFailure }));
    },
  };
}
