import { View } from 'react-native';

import { AuthorRow } from '@/components/community/AuthorRow';
import { HiddenBadge } from '@/components/community/HiddenBadge';
import { ImageCollage } from '@/components/community/ImageCollage';
import { OptionsButton } from '@/components/community/OptionsButton';
import { TargetPreview } from '@/components/moderation/TargetPreview';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useCanWrite } from '@/hooks/useCanWrite';
import { useDismissCase, useSetContentState } from '@/hooks/useModeration';
import type { Schemas } from '@/lib/api/client';
import type { ContentTarget } from '@/lib/community/types';
import { t } from '@/lib/i18n';
import { showOutcomeToast } from '@/stores/toast';

interface ReportCaseCardProps {
  reportCase: Schemas['ReportCaseResponse'];
  onOpenOptions: (target: ContentTarget) => void;
}

export function ReportCaseCard({ reportCase, onOpenOptions }: ReportCaseCardProps) {
  const { id, target, reasons } = reportCase;
  const dismissCase = useDismissCase();
  const setContentState = useSetContentState(target);
  const isDisabled = !useCanWrite() || dismissCase.isPending || setContentState.isPending;

  function dismissReports(): void {
    const message = t(target.isHidden ? 'moderation.done.visible' : 'moderation.done.dismissed');
    void showOutcomeToast(dismissCase.mutateAsync(id), message);
  }

  function hideContent(): void {
    void showOutcomeToast(setContentState.mutateAsync('hidden'), t('moderation.done.hidden'));
  }

  return (
    <Card>
      <AuthorRow
        author={target.author}
        createdAt={target.createdAt}
        trailing={<OptionsButton type={target.type} onPress={() => onOpenOptions(target)} />}
      />
      <TargetPreview target={target} maxBodyLines={8} />
      <ImageCollage images={target.images} />
      <View className="flex-row flex-wrap gap-1.5">
        {target.isHidden && <HiddenBadge isUnderReview={target.isUnderReview} />}
        {reasons.map(({ reason, count }) => (
          <Badge
            key={reason}
            tone="negative"
            icon="flag"
            label={`${t(`moderation.reasons.${reason}`)} · ${count}`}
          />
        ))}
      </View>
      <View className="flex-row gap-2">
        <Button
          isCompact
          variant="outline"
          label={t(target.isHidden ? 'moderation.restore' : 'moderation.dismiss')}
          disabled={isDisabled}
          isLoading={dismissCase.isPending}
          onPress={dismissReports}
          className="flex-1"
        />
        <Button
          isCompact
          variant="dark"
          label={t(target.isHidden ? 'moderation.keepHidden' : 'moderation.hide')}
          disabled={isDisabled}
          isLoading={setContentState.isPending}
          onPress={hideContent}
          className="flex-1"
        />
      </View>
    </Card>
  );
}
