import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { InboxBell } from '@/components/alerts/InboxBell';
import { HeaderBackground } from '@/components/navigation/HeaderBackground';
import { ServerSwitch } from '@/components/navigation/ServerSwitch';
import { Text } from '@/components/ui/Text';

const NARROW_WIDTH = 350;

interface TabScreenProps {
  title: string;
  /** Controls that stay in the gradient, under the title. */
  header?: ReactNode;
  children: ReactNode;
}

/** The frame of a home tab. The tab bar lies below it, not over it. */
export function TabScreen({ title, header, children }: TabScreenProps) {
  const { width, fontScale } = useWindowDimensions();
  return (
    <View className="flex-1 bg-background">
      <HeaderBackground>
        <View className="flex-row items-center gap-2">
          <Text
            role="heading"
            variant={width / fontScale < NARROW_WIDTH ? 'title' : 'display'}
            numberOfLines={1}
            className="flex-1"
          >
            {title}
          </Text>
          <ServerSwitch isInline />
          <InboxBell />
        </View>
        {header}
      </HeaderBackground>
      {children}
    </View>
  );
}
