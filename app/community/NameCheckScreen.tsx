import { useState, type ReactNode } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { NameCheckResult } from '@/components/community/NameCheckResult';
import { Screen } from '@/components/navigation/Screen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { ServerPicker } from '@/components/navigation/ServerSwitch';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { validateLength } from '@/lib/community/postForm';
import { t } from '@/lib/i18n';
import { useSelectedServer } from '@/stores/preferences';

export function NameCheckScreen({ route }: ScreenProps<'NameCheck'>) {
  const selectedServer = useSelectedServer();
  const [server, setServer] = useState(route.params?.server ?? selectedServer);
  const [typedName, setTypedName] = useState(route.params?.name ?? '');
  const name = useDebouncedValue(typedName.trim());

  function renderBody(): ReactNode {
    if (name === '') {
      return (
        <EmptyState
          icon="shield-outline"
          title={t('community.nameCheck.startTitle')}
          message={t('community.nameCheck.startMessage')}
        />
      );
    }
    const lengthError = validateLength('suspectName', name);
    if (lengthError) return <Banner tone="error" message={lengthError} />;
    return <NameCheckResult name={name} server={server} />;
  }

  return (
    <Screen
      title={t('community.nameCheck.title')}
      header={
        <>
          <SearchField
            value={typedName}
            onChangeText={setTypedName}
            placeholder={t('community.nameCheck.placeholder')}
            autoFocus={!route.params?.name}
          />
          <ServerPicker value={server} onChange={setServer} />
        </>
      }
    >
      <ScrollBody keyboardDismissMode="on-drag">{renderBody()}</ScrollBody>
    </Screen>
  );
}
