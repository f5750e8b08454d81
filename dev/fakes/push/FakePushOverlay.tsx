/** What the operating system would draw. It lies outside the app, and so uses none of its kit. */

import { Button, Pressable, StyleSheet, Text, View } from 'react-native';

import {
  answerPermission,
  tapNotification,
  useFakePushStore,
} from '@/dev/fakes/push/fakePushGateway';

export function FakePushOverlay() {
  const { isPrompting, notification } = useFakePushStore();
  const dismissNotification = () => useFakePushStore.setState({ notification: null });
  return (
    <>
      {notification && (
        <View style={[styles.panel, styles.notification]}>
          <Pressable
            role="button"
            onPress={() => tapNotification(notification)}
            style={styles.fill}
          >
            <Text style={styles.source}>STALLWATCH · SIMULATED PUSH</Text>
            <Text style={styles.title}>{notification.title}</Text>
            <Text>{notification.body}</Text>
          </Pressable>
          <Button title="Clear" color="dimgray" onPress={dismissNotification} />
        </View>
      )}
      {isPrompting && (
        <View style={[StyleSheet.absoluteFill, styles.scrim]}>
          <View role="dialog" style={styles.panel}>
            <Text style={styles.source}>SIMULATED SYSTEM PROMPT</Text>
            <Text style={styles.title}>Allow Stallwatch to send you notifications?</Text>
            <Button title="Allow" onPress={() => answerPermission('granted')} />
            <Button
              title="Don’t allow"
              color="dimgray"
              onPress={() => answerPermission('denied')}
            />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { gap: 10, borderRadius: 18, padding: 14, backgroundColor: 'whitesmoke' },
  notification: {
    position: 'absolute',
    top: 56,
    left: 10,
    right: 10,
    flexDirection: 'row',
    alignItems: 'center',
    boxShadow: '0 4px 18px rgba(0, 0, 0, 0.35)',
  },
  scrim: { justifyContent: 'center', padding: 40, backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  source: { fontSize: 11, color: 'dimgray' },
  title: { fontSize: 15, fontWeight: '600' },
});
