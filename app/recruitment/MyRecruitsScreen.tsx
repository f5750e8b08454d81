import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { Screen } from '@/components/navigation/Screen';
import { RecruitCard, RecruitCardSkeleton } from '@/components/recruitment/RecruitCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCanWrite } from '@/hooks/useCanWrite';
import { useRecruits } from '@/hooks/useRecruits';
import { getItemId } from '@/lib/api/paging';
import { t } from '@/lib/i18n';
import type { Recruit } from '@/lib/recruitment/recruit';

const ROLES = ['owner', 'applicant'] as const;

const renderRecruit = (recruit: Recruit) => <RecruitCard showsServer recruit={recruit} />;

export function MyRecruitsScreen({ navigation }: ScreenProps<'MyRecruits'>) {
  const canWrite = useCanWrite();
  const [role, setRole] = useState<(typeof ROLES)[number]>('owner');
  const query = useRecruits({ role });
  const emptyActions = {
    owner: { onPress: () => navigation.navigate('RecruitEditor'), disabled: !canWrite },
    applicant: { onPress: () => navigation.popTo('Home', { screen: 'Community' }) },
  };

  return (
    <Screen
      title={t('recruitment.mine.title')}
      header={
        <SegmentedControl
          label={t('recruitment.mine.title')}
          options={ROLES.map((value) => ({ value, label: t(`recruitment.mine.${value}.tab`) }))}
          value={role}
          onChange={setRole}
        />
      }
    >
      <PagedList
        hasAds
        query={query}
        getKey={getItemId}
        renderRow={renderRecruit}
        skeletonRow={<RecruitCardSkeleton />}
        emptyState={
          <EmptyState
            icon="people-outline"
            title={t(`recruitment.mine.${role}.empty`)}
            action={{ label: t(`recruitment.mine.${role}.action`), ...emptyActions[role] }}
          />
        }
      />
    </Screen>
  );
}
