import { useState } from 'react';

import { MemberBenefits } from '@/components/account/MemberBenefits';
import { SignInStep } from '@/components/account/SignInStep';
import { Banner } from '@/components/ui/Banner';
import { TextField } from '@/components/ui/TextField';
import { useRequestSignInCode } from '@/hooks/useAuthentication';
import { validateEmail } from '@/lib/account/validation';
import { getErrorMessage, hasErrorCode } from '@/lib/api/errors';
import { t } from '@/lib/i18n';

interface EmailStepProps {
  email: string;
  onChangeEmail: (email: string) => void;
  onCodeSent: () => void;
}

export function EmailStep({ email, onChangeEmail, onCodeSent }: EmailStepProps) {
  const codeRequest = useRequestSignInCode();
  const [validationMessage, setValidationMessage] = useState<string>();
  const isRejected = hasErrorCode(codeRequest.error, 'validation_error');

  function requestCode(): void {
    const message = validateEmail(email);
    setValidationMessage(message);
    if (!message && !codeRequest.isPending) codeRequest.mutate(email, { onSuccess: onCodeSent });
  }

  function changeEmail(text: string): void {
    onChangeEmail(text);
    setValidationMessage(undefined);
    codeRequest.reset();
  }

  return (
    <SignInStep
      icon="mail-outline"
      title={t('account.signIn.title')}
      message={t('account.signIn.message')}
      action={{
        label: t('account.signIn.sendCode'),
        onPress: requestCode,
        isLoading: codeRequest.isPending,
      }}
      belowCard={<MemberBenefits />}
    >
      <TextField
        autoFocus
        label={t('account.signIn.email')}
        placeholder="you@example.com"
        hint={t('account.signIn.emailHint')}
        error={isRejected ? t('account.signIn.invalidEmail') : validationMessage}
        value={email}
        onChangeText={changeEmail}
        onSubmitEditing={requestCode}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      {codeRequest.isError && !isRejected && (
        <Banner tone="error" message={getErrorMessage(codeRequest.error)} />
      )}
    </SignInStep>
  );
}
