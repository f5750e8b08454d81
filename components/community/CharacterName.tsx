import { Platform } from 'react-native';

import { Text } from '@/components/ui/Text';

const FONT_STYLE = {
  fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  fontWeight: 'bold',
} as const;

/** Monospaced, because the app's fonts draw I and l, and O and 0, almost alike. */
export function CharacterName({ name }: { name: string }) {
  return <Text style={FONT_STYLE}>{name}</Text>;
}
