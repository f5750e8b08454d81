import { Badge } from '@/components/ui/Badge';
import { t } from '@/lib/i18n';
import type { RecruitKind } from '@/lib/recruitment/recruit';

export function RecruitKindBadge({ kind }: { kind: RecruitKind }) {
  return (
    <Badge label={t(`recruitment.kinds.${kind}`)} tone={kind === 'party' ? 'accent' : 'dark'} />
  );
}
