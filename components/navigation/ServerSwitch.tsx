import { SegmentedControl, type SegmentedControlProps } from '@/components/ui/SegmentedControl';
import { GAME_SERVERS, type GameServer } from '@/lib/gameServer';
import { t } from '@/lib/i18n';
import { updatePreferences, useSelectedServer } from '@/stores/preferences';

const SERVER_OPTIONS = GAME_SERVERS.map((server) => ({ value: server, label: server }));

export function ServerPicker(props: Omit<SegmentedControlProps<GameServer>, 'label' | 'options'>) {
  return <SegmentedControl label={t('common.gameServer')} options={SERVER_OPTIONS} {...props} />;
}

/** Selects the server of every market query. */
export function ServerSwitch({ isInline }: { isInline?: boolean }) {
  return (
    <ServerPicker
      isInline={isInline}
      value={useSelectedServer()}
      onChange={(server) => updatePreferences({ server })}
    />
  );
}
