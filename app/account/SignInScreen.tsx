import { useEffect, useState } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { CodeStep } from '@/components/account/CodeStep';
import { EmailStep } from '@/components/account/EmailStep';
import { NicknameStep } from '@/components/account/NicknameStep';
import type { Account } from '@/hooks/useAccount';
import { getSessionToken } from '@/stores/session';

/** Opens over the current screen and returns to it, so what was typed there is kept. */
export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [generatedNickname, setGeneratedNickname] = useState<string>();

  // A link can open this screen for a member, whose session a second sign-in would leave open.
  useEffect(() => {
    if (getSessionToken()) navigation.goBack();
  }, [navigation]);

  function finishSignIn(account: Account): void {
    if (account.hasChosenNickname || account.bannedUntil) navigation.goBack();
    else setGeneratedNickname(account.nickname);
  }

  if (generatedNickname) {
    return (
      <NicknameStep generatedNickname={generatedNickname} onDone={() => navigation.goBack()} />
    );
  }
  if (isCodeSent) {
    return (
      <CodeStep
        email={email.trim()}
        onChangeEmail={() => setIsCodeSent(false)}
        onSignedIn={finishSignIn}
      />
    );
  }
  return (
    <EmailStep email={email} onChangeEmail={setEmail} onCodeSent={() => setIsCodeSent(true)} />
  );
}
