import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { BannedNotice } from '@/components/community/BannedNotice';
import { RecruitCard, RecruitCardSkeleton } from '@/components/recruitment/RecruitCard';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/FloatingButton';
import { OptionChip } from '@/components/ui/OptionChip';
import { PagedList } from '@/components/ui/PagedList';
import { useCanWrite } from '@/hooks/useCanWrite';
import { useRecruits } from '@/hooks/useRecruits';
import { getItemId } from '@/lib/api/paging';
import { t } from '@/lib/i18n';
import {
  getKindOptions,
  getPurposeOptions,
  type Recruit,
  type RecruitKind,
  type RecruitPurpose,
} from '@/lib/recruitment/recruit';
import { useSelectedServer } from '@/stores/preferences';

const renderRecruit = (recruit: Recruit) => <RecruitCard recruit={recruit} />;

/** The Community tab's recruits on the selected server, with their filters. */
export function RecruitList() {
  const navigation = useNavigation();
  const server = useSelectedServer();
  const canWrite = useCanWrite();
  const [kind, setKind] = useState<RecruitKind>();
  const [purpose, setPurpose] = useState<RecruitPurpose>();
  const query = useRecruits({ server, kind, purpose });
  const createAction = {
    label: t('recruitment.create'),
    onPress: () => navigation.navigate('RecruitEditor'),
    disabled: !canWrite,
  };

  function clearFilters(): void {
    setKind(undefined);
    setPurpose(undefined);
  }

  const header = (
    <>
      <ChipRow>
        <OptionChip
          title={t('recruitment.form.kind')}
          options={[{ value: undefined, label: t('recruitment.anyKind') }, ...getKindOptions()]}
          value={kind}
          onChange={setKind}
          isSelected={kind !== undefined}
        />
        <OptionChip
          title={t('recruitment.form.purpose')}
          options={[
            { value: undefined, label: t('recruitment.anyPurpose') },
            ...getPurposeOptions(),
          ]}
          value={purpose}
          onChange={setPurpose}
          isSelected={purpose !== undefined}
        />
        <Chip
          icon="person-outline"
          label={t('recruitment.mine.chip')}
          accessibilityLabel={t('recruitment.mine.title')}
          onPress={() => navigation.navigate('MyRecruits')}
        />
      </ChipRow>
      <BannedNotice />
    </>
  );

  const emptyState =
    kind || purpose ? (
      <EmptyState
        icon="funnel-outline"
        title={t('recruitment.noMatches')}
        action={{ label: t('recruitment.clearFilters'), onPress: clearFilters }}
      />
    ) : (
      <EmptyState
        icon="people-outline"
        title={t('recruitment.emptyTitle')}
        message={t('recruitment.emptyMessage', { server })}
        action={{ ...createAction, label: t('recruitment.emptyAction') }}
      />
    );

  return (
    <View className="flex-1">
      <PagedList
        hasAds
        query={query}
        getKey={getItemId}
        renderRow={renderRecruit}
        header={header}
        emptyState={emptyState}
        skeletonRow={<RecruitCardSkeleton />}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
      />
      <FloatingButton icon="create-outline" {...createAction} />
    </View>
  );
}
