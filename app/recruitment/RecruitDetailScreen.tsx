import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { BannedNotice } from '@/components/community/BannedNotice';
import { ContentOptionsSheet } from '@/components/community/ContentOptionsSheet';
import { SignInPrompt } from '@/components/community/SignInPrompt';
import { Screen } from '@/components/navigation/Screen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { JoinRequestSections } from '@/components/recruitment/JoinRequestSections';
import { JoinSheet } from '@/components/recruitment/JoinSheet';
import { RecruitActionButton } from '@/components/recruitment/RecruitActionButton';
import { RecruitCardSkeleton } from '@/components/recruitment/RecruitCard';
import { RecruitStatusBanner } from '@/components/recruitment/RecruitStatusBanner';
import { RecruitSummary } from '@/components/recruitment/RecruitSummary';
import { AdBanner } from '@/components/ui/AdBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Skeleton, SkeletonRow } from '@/components/ui/Skeleton';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useRecruit, useRefreshRecruits } from '@/hooks/useRecruits';
import { hasErrorCode } from '@/lib/api/errors';
import { t } from '@/lib/i18n';
import { getRecruitAction } from '@/lib/recruitment/recruit';
import { useUserId } from '@/stores/session';

const SKELETON = (
  <Skeleton>
    <RecruitCardSkeleton />
    <SkeletonRow />
    <SkeletonRow />
  </Skeleton>
);

export function RecruitDetailScreen({ navigation, route }: ScreenProps<'RecruitDetail'>) {
  const { recruitId } = route.params;
  const userId = useUserId();
  const now = useCurrentTime();
  const query = useRecruit(recruitId);
  const refreshControl = useRefreshControl(useRefreshRecruits());
  const [openSheet, setOpenSheet] = useState<'join' | 'options'>();
  const closeSheet = () => setOpenSheet(undefined);

  const recruit = hasErrorCode(query.error, 'not_found') ? undefined : query.data;
  const isOwner = recruit?.author?.id === userId;
  const action = recruit && getRecruitAction(recruit, userId, now);

  const notFoundState = (
    <EmptyState
      icon="people-outline"
      title={t('recruitment.detail.notFound')}
      action={{ label: t('recruitment.detail.goBack'), onPress: () => navigation.goBack() }}
    />
  );

  return (
    <Screen
      title={t('recruitment.title')}
      actions={
        recruit &&
        !isOwner && (
          <IconButton
            icon="flag-outline"
            label={t('recruitment.detail.options')}
            onPress={() => setOpenSheet('options')}
          />
        )
      }
      footer={
        action && (
          <RecruitActionButton
            recruit={recruit}
            action={action}
            onRequest={() => setOpenSheet('join')}
          />
        )
      }
    >
      {userId ? (
        <ScrollBody refreshControl={refreshControl}>
          <QueryContent query={query} skeleton={SKELETON} notFoundState={notFoundState}>
            {(loadedRecruit) => (
              <>
                <BannedNotice />
                <RecruitStatusBanner recruit={loadedRecruit} now={now} />
                <RecruitSummary recruit={loadedRecruit} isOwner={isOwner} now={now} />
                {isOwner && <JoinRequestSections recruit={loadedRecruit} now={now} />}
                <AdBanner placement="detail" />
              </>
            )}
          </QueryContent>
        </ScrollBody>
      ) : (
        <SignInPrompt message={t('recruitment.signInMessage')} />
      )}
      {openSheet === 'join' && <JoinSheet recruitId={recruitId} onClose={closeSheet} />}
      {openSheet === 'options' && query.data && (
        <ContentOptionsSheet
          target={{ type: 'recruit', ...query.data }}
          onClose={closeSheet}
          onBlocked={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}
