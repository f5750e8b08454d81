import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { GAME_SERVERS } from '@/lib/gameServer';
import { t } from '@/lib/i18n';
import { updatePreferences, useSelectedServer } from '@/stores/preferences';

export const SERVER_OPTIONS = GAME_SERVERS.map((server) => ({ value: server, label: server }));

export function ServerSwitch() {
  return (
    <SegmentedControl
      label={t('common.gameServer')}
      options={SERVER_OPTIONS}
      value={useSelectedServer()}
      onChange={(server) => updatePreferences({ server })}
    />
  );
}
