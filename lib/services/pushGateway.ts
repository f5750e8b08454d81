export type PushPermission = 'granted' | 'denied' | 'unavailable';

export interface PushMessage {
  title: string;
  body: string;
  data: Record<string, string>;
}

/** Push delivery, which the platform build supplies. `on…` methods return an unsubscribe. */
export interface PushGateway {
  /** Prompts only if the user has never answered. Later calls return the current state. */
  requestPermission(): Promise<PushPermission>;
  getToken(): Promise<string | null>;
  /** Reports a push that arrives in the foreground. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  /** Reports a tap. The tap that launched the app goes to the first listener. */
  onOpen(listener: (message: PushMessage) => void): () => void;
}

export const unavailablePushGateway: PushGateway = {
  requestPermission: async () => 'unavailable',
  getToken: async () => null,
  onMessage: () => () => {},
  onOpen: () => () => {},
};
