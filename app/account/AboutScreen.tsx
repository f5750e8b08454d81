import { Image } from 'expo-image';
import { Linking, StyleSheet, View } from 'react-native';

import appIcon from '@/assets/icon.png';
import { Screen } from '@/components/navigation/Screen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { t } from '@/lib/i18n';
import packageJson from '@/package.json';
import { showToast } from '@/stores/toast';

const CREDITS = [
  { key: 'gameIcons', name: 'game-icons.net', url: 'https://game-icons.net' },
  { key: 'ionicons', name: 'Ionicons', url: 'https://ionic.io/ionicons' },
  { key: 'poppins', name: 'Poppins', url: 'https://fonts.google.com/specimen/Poppins' },
  { key: 'openSans', name: 'Open Sans', url: 'https://fonts.google.com/specimen/Open+Sans' },
] as const;

function openLink(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast({ message: t('account.about.linkFailed'), tone: 'error' }),
  );
}

export function AboutScreen() {
  return (
    <Screen title={t('account.about.title')}>
      <ScrollBody>
        <View className="items-center pb-2 pt-1">
          <Image source={appIcon} alt="" style={styles.icon} />
          <Text variant="display">Stallwatch</Text>
          <Text variant="caption" color="textMuted">
            {t('account.about.version', { version: packageJson.version })}
          </Text>
        </View>
        <Card title={t('account.about.fanServiceTitle')}>
          <Text>{t('account.about.fanService')}</Text>
        </Card>
        <Card title={t('account.about.pricesTitle')}>
          <Text>{t('account.about.prices')}</Text>
        </Card>
        <SectionHeader title={t('account.about.credits')} className="-my-2.5" />
        <ListGroup>
          {CREDITS.map(({ key, name, url }) => (
            <ListRow
              key={key}
              title={name}
              subtitle={t(`account.about.${key}`)}
              trailing={<Icon name="open-outline" size={18} color="textMuted" />}
              onPress={() => openLink(url)}
            />
          ))}
        </ListGroup>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  icon: { width: 72, height: 72, borderRadius: 18, marginBottom: 8 },
});
