import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { t } from '@/lib/i18n';

interface SimulatorCardProps {
  title: string;
  subtitle: string;
  illustration: ReactNode;
  savesLabel: string;
  /** Undefined while the saves load. */
  saveCount: number | undefined;
  onOpen: () => void;
  onOpenSaves: () => void;
}

export function SimulatorCard(props: SimulatorCardProps) {
  const { title, subtitle, illustration, savesLabel, saveCount, onOpen, onOpenSaves } = props;
  return (
    <Panel>
      <Touchable
        aria-label={title}
        onPress={onOpen}
        className="flex-row items-center gap-2 px-4 py-2"
      >
        <View className="flex-1 gap-0.5 py-2">
          <Text variant="title">{title}</Text>
          <Text variant="caption">{subtitle}</Text>
          <View className="mt-2 flex-row items-center gap-1.5 self-start rounded-full bg-text px-3.5 py-1.5">
            <Text variant="subheading" color="textInverse">
              {t('planner.tools.start')}
            </Text>
            <Icon name="arrow-forward" size={14} color="textInverse" />
          </View>
        </View>
        <View aria-hidden className="w-[124px] items-center">
          {illustration}
        </View>
      </Touchable>
      <Touchable
        aria-label={savesLabel}
        onPress={onOpenSaves}
        className="mx-2 mb-2 min-h-touch flex-row items-center gap-2 rounded-card bg-surface px-3"
      >
        <Icon name="bookmarks-outline" size={18} />
        <Text variant="label" className="flex-1">
          {savesLabel}
        </Text>
        <Text variant="label" color="textMuted">
          {saveCount}
        </Text>
        <Icon name="chevron-forward" size={16} color="textMuted" />
      </Touchable>
    </Panel>
  );
}
