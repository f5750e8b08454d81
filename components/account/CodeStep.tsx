import { useRef, useState } from 'react';
import { View } from 'react-native';

import { CodeInput, type CodeInputHandle } from '@/components/account/CodeInput';
import { SignInStep } from '@/components/account/SignInStep';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { Account } from '@/hooks/useAccount';
import { useRequestSignInCode, useSignIn } from '@/hooks/useAuthentication';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { CODE_LENGTH } from '@/lib/account/validation';
import { ApiError, getErrorMessage } from '@/lib/api/errors';
import { t } from '@/lib/i18n';

const RESEND_DELAY_SECONDS = 30;

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onSignedIn: (account: Account) => void;
}

function isCodeRefused(error: unknown): boolean {
  return error instanceof ApiError && error.status === 400;
}

/** Counts down from its mount by the clock, so time spent in the mail app counts too. */
function ResendButton({ onPress, disabled }: { onPress: () => void; disabled: boolean }) {
  const now = useCurrentTime(1000);
  const [startTime] = useState(now);
  const seconds = RESEND_DELAY_SECONDS - Math.round((now - startTime) / 1000);
  if (seconds <= 0) {
    return <TextButton label={t('account.code.resend')} onPress={onPress} disabled={disabled} />;
  }
  return (
    <Text variant="label" color="textMuted" className="px-1 py-3">
      {t('account.code.resendIn', { seconds })}
    </Text>
  );
}

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps) {
  const signIn = useSignIn();
  const codeRequest = useRequestSignInCode();
  const codeInput = useRef<CodeInputHandle>(null);
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);
  const error = codeRequest.error ?? signIn.error;

  function submitCode(completeCode: string): void {
    if (signIn.isPending) return;
    codeRequest.reset();
    signIn.mutate(
      { email, code: completeCode },
      {
        onSuccess: onSignedIn,
        // After any other failure the code is still good, and the button sends it again.
        onError: (failure) => isCodeRefused(failure) && codeInput.current?.clear(),
      },
    );
  }

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  function resendCode(): void {
    signIn.reset();
    codeRequest.mutate(email, {
      onSuccess: () => {
        setResendCount(resendCount + 1);
        codeInput.current?.clear();
      },
    });
  }

  return (
    <SignInStep
      icon="keypad-outline"
      title={t('account.code.title')}
      message={t('account.code.message', { email })}
      action={{
        label: t('common.signIn'),
        onPress: () => submitCode(code),
        isLoading: signIn.isPending,
        disabled: code.length < CODE_LENGTH,
      }}
    >
      <CodeInput
        ref={codeInput}
        hasError={isCodeRefused(signIn.error) && code === ''}
        onChange={changeCode}
      />
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      {codeRequest.isSuccess && <Banner tone="info" message={t('account.code.resent')} />}
      <View className="-mb-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <ResendButton key={resendCount} onPress={resendCode} disabled={codeRequest.isPending} />
        <TextButton label={t('account.code.changeEmail')} onPress={onChangeEmail} />
      </View>
    </SignInStep>
  );
}
