export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushToken {
  token: string;
  platform: 'ios' | 'android';
}

export interface PushMessage {
  title: string;
  message: string;
  /** The deep-link path of the screen that the push opens. */
  path: string | null;
}

export type Unsubscribe = () => void;

export interface Push {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  getToken(): Promise<PushToken>;
  /** Also reports the result of each `getToken` call, so `handler` must not call `getToken`. */
  onTokenChange(handler: (token: PushToken) => void): Unsubscribe;
  /** Reports a push that arrives while the app is in the foreground. */
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  /** Reports a notification that the user taps while the app is running. */
  onOpen(handler: (message: PushMessage) => void): Unsubscribe;
  /** Returns, once, the notification whose tap launched the app. */
  takeLaunchMessage(): PushMessage | null;
  dismissDelivered(): Promise<void>;
}
