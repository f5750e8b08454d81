import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InboxBell } from '@/components/alerts/InboxBell';
import { HeaderBackground } from '@/components/navigation/HeaderBackground';
import { ServerSwitch } from '@/components/navigation/ServerSwitch';
import { FittedText } from '@/components/ui/FittedText';
import { useIsNarrow } from '@/components/ui/useIsNarrow';

interface TabScreenProps {
  title: string;
  /** Controls that stay in the gradient, under the title. */
  header?: ReactNode;
  children: ReactNode;
}

/** The frame of a home tab. The tab bar lies below it, not over it. */
export function TabScreen({ title, header, children }: TabScreenProps) {
  const isNarrow = useIsNarrow();
  return (
    <View className="flex-1 bg-background">
      <HeaderBackground>
        <View className="flex-row items-center gap-2">
          <FittedText
            role="heading"
            variant={isNarrow ? 'title' : 'display'}
            numberOfLines={1}
            className="flex-1"
          >
            {title}
          </FittedText>
          <ServerSwitch isInline />
          <InboxBell />
        </View>
        {header}
      </HeaderBackground>
      {children}
    </View>
  );
}
