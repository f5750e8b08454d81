import { useCallback, useState } from 'react';

import { ContentOptionsSheet } from '@/components/community/ContentOptionsSheet';
import { PostCardSkeleton } from '@/components/community/PostCard';
import { ReportCaseCard } from '@/components/moderation/ReportCaseCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useReportCases } from '@/hooks/useModeration';
import type { Schemas } from '@/lib/api/client';
import { getItemId } from '@/lib/api/paging';
import type { ContentTarget } from '@/lib/community/types';
import { t } from '@/lib/i18n';

export function ReportQueue() {
  const query = useReportCases();
  const [optionsTarget, setOptionsTarget] = useState<ContentTarget | null>(null);
  const renderRow = useCallback(
    (reportCase: Schemas['ReportCaseResponse']) => (
      <ReportCaseCard reportCase={reportCase} onOpenOptions={setOptionsTarget} />
    ),
    [],
  );
  return (
    <>
      <PagedList
        query={query}
        getKey={getItemId}
        renderRow={renderRow}
        skeletonRow={<PostCardSkeleton />}
        emptyState={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t('moderation.empty.reports.title')}
            message={t('moderation.empty.reports.message')}
          />
        }
      />
      {optionsTarget && (
        <ContentOptionsSheet target={optionsTarget} onClose={() => setOptionsTarget(null)} />
      )}
    </>
  );
}
