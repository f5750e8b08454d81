import { Asset } from 'expo-asset';
import { Platform } from 'react-native';

import icon from '@/assets/icon.png';
import { getPorts } from '@/dev/ports';

// A phone cannot reach the computer as `localhost`, but it knows where its assets come from.
const bundlerUrl = new URL(Platform.OS === 'web' ? location.href : Asset.fromModule(icon).uri);
const ports = getPorts(Number(bundlerUrl.port));

export const API_URL = `http://${bundlerUrl.hostname}:${ports.api}`;
export const PUSH_RECEIVE_URL = `http://${bundlerUrl.hostname}:${ports.pushReceive}`;
