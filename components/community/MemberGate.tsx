import type { ReactElement } from 'react';

import { SignInPrompt } from '@/components/community/SignInPrompt';
import { Screen } from '@/components/navigation/Screen';
import { getLocale, t } from '@/lib/i18n';
import { useUserId } from '@/stores/session';

export function MemberGate({ children }: { children: ReactElement }) {
  if (useUserId()) return children;
  return (
    <Screen title={t('common.tabs.community')}>
      <SignInPrompt />
    </Screen>
  );
}

/** A screen `layout` that shows guests, who can arrive by a link, the sign-in prompt. */
export function renderMemberLayout({ children }: { children: ReactElement }) {
  return <MemberGate key={getLocale()}>{children}</MemberGate>;
}
