export type PushPermission = 'granted' | 'denied' | 'unavailable';

export interface PushMessage {
  title: string;
  body: string;
  data: Record<string, string>;
}

/** Push delivery, which the platform build supplies. `on…` methods return an unsubscribe. */
export interface PushGateway {
  requestPermission(): Promise<PushPermission>;
  getToken(): Promise<string | null>;
  onMessage(listener: (message: PushMessage) => void): () => void;
  onOpen(listener: (message: PushMessage) => void): () => void;
}

export const unavailablePushGateway: PushGateway = {
  requestPermission: async () => 'unavailable',
  getToken: async () => null,
  onMessage: () => () => {},
  onOpen: () => () => {},
};
