/** A `PushGateway` that receives from the push relay fake. `FakePushOverlay` is its system UI. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { PUSH_RECEIVE_URL } from '@/dev/serviceUrls';
import { createEmitter } from '@/lib/emitter';
import type { PushGateway, PushMessage } from '@/lib/services/pushGateway';

export type PermissionAnswer = 'granted' | 'denied';

const PERMISSION_KEY = 'stallwatch.dev.pushPermission';
const TOKEN_KEY = 'stallwatch.dev.pushToken';
const RECONNECT_DELAY_MS = 2000;

export const useFakePushStore = create<{
  isPrompting: boolean;
  /** The latest push that arrived while the app was closed or in the background. */
  notification: PushMessage | null;
}>(() => ({ isPrompting: false, notification: null }));

const answerEmitter = createEmitter<PermissionAnswer>();
const messageEmitter = createEmitter<PushMessage>();
let openListener: ((message: PushMessage) => void) | null = null;
let launchMessage: PushMessage | null = null;
let tokenPromise: Promise<string> | undefined;

/** Shows the permission prompt. It also replaces the system's settings page. */
export function promptForPermission(): Promise<PermissionAnswer> {
  useFakePushStore.setState({ isPrompting: true });
  return new Promise((resolve) => {
    const unsubscribe = answerEmitter.subscribe((answer) => {
      unsubscribe();
      resolve(answer);
    });
  });
}

export async function answerPermission(answer: PermissionAnswer): Promise<void> {
  await AsyncStorage.setItem(PERMISSION_KEY, answer);
  useFakePushStore.setState({ isPrompting: false });
  answerEmitter.emit(answer);
}

/** Taps a notification. Before the app listens, the tap is kept, as on a cold start. */
export function tapNotification(message: PushMessage): void {
  useFakePushStore.setState({ notification: null });
  if (openListener) openListener(message);
  else launchMessage = message;
}

function receivePushes(token: string): void {
  const socket = new WebSocket(`${PUSH_RECEIVE_URL.replace(/^http/, 'ws')}/devices/${token}`);
  socket.onmessage = (event) => {
    const { message, wasQueued } = JSON.parse(event.data);
    if (wasQueued || AppState.currentState !== 'active')
      useFakePushStore.setState({ notification: message });
    else messageEmitter.emit(message);
  };
  socket.onclose = () => setTimeout(() => receivePushes(token), RECONNECT_DELAY_MS);
}

async function connectDevice(): Promise<string> {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(TOKEN_KEY, token);
  receivePushes(token);
  return token;
}

export const fakePushGateway: PushGateway = {
  async requestPermission() {
    const answer = (await AsyncStorage.getItem(PERMISSION_KEY)) as PermissionAnswer | null;
    return answer ?? promptForPermission();
  },
  getToken: () => (tokenPromise ??= connectDevice()),
  onMessage: messageEmitter.subscribe,
  onOpen(listener) {
    openListener = listener;
    if (launchMessage) listener(launchMessage);
    launchMessage = null;
    return () => (openListener = null);
  },
};
