import { useState } from 'react';

import { ActionLog } from '@/components/moderation/ActionLog';
import { BanList } from '@/components/moderation/BanList';
import { ReportQueue } from '@/components/moderation/ReportQueue';
import { Screen } from '@/components/navigation/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { t } from '@/lib/i18n';

const VIEWS = ['reports', 'bans', 'log'] as const;

export function ModerationScreen() {
  const [view, setView] = useState<(typeof VIEWS)[number]>('reports');
  return (
    <Screen
      title={t('moderation.title')}
      header={
        <SegmentedControl
          label={t('moderation.title')}
          options={VIEWS.map((value) => ({ value, label: t(`moderation.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      }
    >
      {view === 'reports' && <ReportQueue />}
      {view === 'bans' && <BanList />}
      {view === 'log' && <ActionLog />}
    </Screen>
  );
}
