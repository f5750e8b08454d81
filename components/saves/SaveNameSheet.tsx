import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { t } from '@/lib/i18n';
import { getSaveErrorMessage } from '@/lib/saves/saveErrors';
import { MAX_SAVE_NAME_LENGTH } from '@/lib/saves/saveKinds';
import { findSaveNameError, normalizeSaveName } from '@/lib/saves/saveName';

interface SaveNameFormProps {
  initialName: string;
  /** Receives a valid name. A rejection is shown under the field and keeps the form open. */
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function SaveNameForm({ initialName, onSubmit, onClose }: SaveNameFormProps) {
  const [text, setText] = useState(initialName);
  const [error, setError] = useState<string>();
  const submission = useMutation({
    mutationFn: (name: string) => onSubmit(name),
    onSuccess: onClose,
    onError: (failure) => setError(getSaveErrorMessage(failure)),
  });

  function submitName(): void {
    const name = normalizeSaveName(text);
    const nameError = findSaveNameError(name);
    if (nameError) setError(t(`saves.nameErrors.${nameError}`, { limit: MAX_SAVE_NAME_LENGTH }));
    else if (!submission.isPending) submission.mutate(name);
  }

  return (
    <>
      <TextField
        label={t('saves.name')}
        value={text}
        error={error}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={(value) => {
          setText(value);
          setError(undefined);
        }}
        onSubmitEditing={submitName}
      />
      <Button label={t('common.save')} isLoading={submission.isPending} onPress={submitName} />
    </>
  );
}

export function SaveNameSheet({ title, ...props }: SaveNameFormProps & { title: string }) {
  return (
    <Sheet title={title} onClose={props.onClose}>
      <SaveNameForm {...props} />
    </Sheet>
  );
}
