import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { NicknameSheet } from '@/components/account/NicknameSheet';
import { LanguageRow, ThemeRow } from '@/components/account/PreferenceRows';
import { GuestPanel, ProfilePanel } from '@/components/account/ProfilePanel';
import { SessionRows } from '@/components/account/SessionRows';
import { BannedNotice } from '@/components/community/BannedNotice';
import { Screen } from '@/components/navigation/Screen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { Banner } from '@/components/ui/Banner';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAccount } from '@/hooks/useAccount';
import { useAccountScope } from '@/hooks/useAccountScope';
import { useCanWrite } from '@/hooks/useCanWrite';
import { t } from '@/lib/i18n';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { isSignedIn } = useAccountScope();
  const canWrite = useCanWrite();
  const query = useAccount();
  const [editedNickname, setEditedNickname] = useState<string>();

  return (
    <Screen title={t('common.tabs.account')}>
      <ScrollBody>
        {isSignedIn ? (
          <>
            <QueryContent query={query} skeleton={<Skeleton />}>
              {(account) => (
                <>
                  <ProfilePanel
                    account={account}
                    onEdit={() => setEditedNickname(account.nickname)}
                  />
                  <BannedNotice />
                  {!account.hasChosenNickname && canWrite && (
                    <Banner
                      message={t('account.nickname.generated')}
                      icon="happy-outline"
                      action={{
                        label: t('account.nickname.choose'),
                        onPress: () => setEditedNickname(''),
                      }}
                    />
                  )}
                </>
              )}
            </QueryContent>
            <ListGroup>
              {query.data?.isModerator && (
                <ListRow
                  icon="shield-checkmark-outline"
                  title={t('account.moderationQueue')}
                  onPress={() => navigation.navigate('Moderation')}
                />
              )}
              <ListRow
                icon="notifications-outline"
                title={t('account.notifications.title')}
                onPress={() => navigation.navigate('NotificationSettings')}
              />
              <ListRow
                icon="people-outline"
                title={t('recruitment.mine.title')}
                onPress={() => navigation.navigate('MyRecruits')}
              />
              <ListRow
                icon="ban-outline"
                title={t('account.blocks.title')}
                onPress={() => navigation.navigate('BlockedUsers')}
              />
            </ListGroup>
          </>
        ) : (
          <GuestPanel />
        )}
        <ListGroup>
          <ThemeRow />
          <LanguageRow />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon="sparkles-outline"
            title={t('account.adFree.title')}
            subtitle={t('account.adFree.message')}
          />
          <ListRow
            icon="information-circle-outline"
            title={t('account.about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
        {isSignedIn && <SessionRows />}
      </ScrollBody>
      {editedNickname !== undefined && (
        <NicknameSheet nickname={editedNickname} onClose={() => setEditedNickname(undefined)} />
      )}
    </Screen>
  );
}
