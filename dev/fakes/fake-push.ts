import { Platform } from 'react-native';
import type {
  Push,
  PushMessage,
  PushPermission,
  PushToken,
  Unsubscribe,
} from '@/services/push/push';
import { useDevSettings } from '../dev-settings';

type Handler<Value> = (value: Value) => void;

export class FakePush implements Push {
  /** The notifications in the device's tray, oldest first. */
  deliveredMessages: PushMessage[] = [];
  /** Set before the app renders, to launch it from a notification. */
  launchMessage: PushMessage | null = null;
  private readonly tokenHandlers = new Set<Handler<PushToken>>();
  private readonly messageHandlers = new Set<Handler<PushMessage>>();
  private readonly openHandlers = new Set<Handler<PushMessage>>();

  async getPermission(): Promise<PushPermission> {
    return useDevSettings.getState().pushPermission;
  }

  async requestPermission(): Promise<PushPermission> {
    if (useDevSettings.getState().pushPermission === 'undetermined') {
      this.setPermission('granted');
    }
    return this.getPermission();
  }

  async getToken(): Promise<PushToken> {
    return toPushToken(useDevSettings.getState().pushToken);
  }

  onTokenChange(handler: Handler<PushToken>): Unsubscribe {
    return addHandler(this.tokenHandlers, handler);
  }

  onMessage(handler: Handler<PushMessage>): Unsubscribe {
    return addHandler(this.messageHandlers, handler);
  }

  onOpen(handler: Handler<PushMessage>): Unsubscribe {
    return addHandler(this.openHandlers, handler);
  }

  takeLaunchMessage(): PushMessage | null {
    const message = this.launchMessage;
    this.launchMessage = null;
    return message;
  }

  async dismissDelivered(): Promise<void> {
    this.deliveredMessages = [];
  }

  setPermission(pushPermission: PushPermission): void {
    useDevSettings.setState({ pushPermission });
  }

  changeToken(pushToken: string): void {
    useDevSettings.setState({ pushToken });
    this.tokenHandlers.forEach((handler) => handler(toPushToken(pushToken)));
  }

  emitMessage(message: PushMessage): void {
    this.deliveredMessages.push(message);
    this.messageHandlers.forEach((handler) => handler(message));
  }

  /** Acts as the user's tap on a notification. */
  openMessage(message: PushMessage): void {
    this.openHandlers.forEach((handler) => handler(message));
  }
}

function toPushToken(token: string): PushToken {
  return { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
}

function addHandler<Value>(handlers: Set<Handler<Value>>, handler: Handler<Value>): Unsubscribe {
  handlers.add(handler);
  return () => handlers.delete(handler);
}
