import { useCommunityMutation } from '@/hooks/useCommunityMutation';
import { useApi } from '@/hooks/useServices';
import { unwrapResponse } from '@/lib/api/client';
import type { ContentTarget, ReportReason } from '@/lib/community/types';

export function useCreateReport({ type: targetType, id: targetId }: ContentTarget) {
  const api = useApi();
  return useCommunityMutation((reason: ReportReason) =>
    unwrapResponse(api.POST('/reports', { body: { targetType, targetId, reason } })),
  );
}

export function useBlockUser() {
  const api = useApi();
  return useCommunityMutation((userId: string) =>
    unwrapResponse(api.POST('/blocks', { body: { userId } })),
  );
}
