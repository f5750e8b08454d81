import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useCanWrite } from '@/hooks/useCanWrite';
import { useLateErrorToast } from '@/hooks/useLateErrorToast';
import { useRequestToJoin } from '@/hooks/useRecruits';
import { getErrorMessage } from '@/lib/api/errors';
import { t } from '@/lib/i18n';
import { validateCharacterName } from '@/lib/recruitment/recruitForm';

export function JoinSheet({ recruitId, onClose }: { recruitId: string; onClose: () => void }) {
  const canWrite = useCanWrite();
  const request = useRequestToJoin(recruitId);
  const watchRequest = useLateErrorToast();
  const [characterName, setCharacterName] = useState('');
  const [error, setError] = useState<string>();

  function sendRequest(): void {
    const message = validateCharacterName(characterName);
    setError(message);
    if (message || request.isPending) return;
    watchRequest(request.mutateAsync(characterName, { onSuccess: onClose }));
  }

  return (
    <Sheet
      title={t('recruitment.actions.request')}
      onClose={onClose}
      footer={
        <Button
          label={t('recruitment.join.send')}
          onPress={sendRequest}
          isLoading={request.isPending}
          disabled={!canWrite}
          className="flex-1"
        />
      }
    >
      <TextField
        autoFocus
        label={t('recruitment.join.characterName')}
        hint={t('recruitment.join.hint')}
        error={error}
        value={characterName}
        onChangeText={(text) => {
          setCharacterName(text);
          setError(undefined);
        }}
        onSubmitEditing={sendRequest}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      {request.isError && <Banner tone="error" message={getErrorMessage(request.error)} />}
    </Sheet>
  );
}
