import { recordServerTime, setStreamConnected } from '@/stores/connection-store';
import { applyPriceTicks } from '@/stores/live-price-store';
import { getBackoffDelayMs } from '@/utils/backoff';
import type { StreamClientMessage, StreamServerMessage } from '../api/schema';

const HEARTBEAT_INTERVAL_MS = 15_000;
/** Gathers the subscriptions of rows that mount together into one message. */
const SUBSCRIPTION_DELAY_MS = 200;
/** The server drops a client that subscribes to more. The other coins keep their polled prices. */
const MAX_SUBSCRIBED_COIN_COUNT = 1000;

export type StreamTopic = Extract<StreamServerMessage, { event: 'changed' }>['data']['topic'];

/** The app's one WebSocket: price ticks for subscribed coins, and signals of new rows. */
export class LiveStream {
  private socket: WebSocket | null = null;
  private readonly subscriberCounts = new Map<string, number>();
  private readonly topicListeners: Record<StreamTopic, Set<() => void>> = {
    stories: new Set(),
    whales: new Set(),
  };
  private failureCount = 0;
  private hasConnectedBefore = false;
  private isAwaitingMessage = false;
  private heartbeatTimer?: ReturnType<typeof setInterval>;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private subscriptionTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly url: string) {}

  connect(): void {
    this.disconnect();
    this.socket = new WebSocket(this.url);
    this.socket.onopen = () => this.handleOpen();
    this.socket.onmessage = (event) => this.handleMessage(JSON.parse(event.data));
    this.socket.onclose = () => this.scheduleReconnect();
    this.isAwaitingMessage = true;
    this.heartbeatTimer = setInterval(() => this.checkHeartbeat(), HEARTBEAT_INTERVAL_MS);
  }

  disconnect(): void {
    clearInterval(this.heartbeatTimer);
    clearTimeout(this.reconnectTimer);
    if (this.socket !== null) {
      this.socket.onopen = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
    setStreamConnected(false);
  }

  /** Returns the function that ends this subscription. A coin streams while it has any. */
  subscribeToCoins(coinIds: string[]): () => void {
    this.changeSubscriberCounts(coinIds, 1);
    return () => this.changeSubscriberCounts(coinIds, -1);
  }

  subscribeToTopic(topic: StreamTopic, listener: () => void): () => void {
    this.topicListeners[topic].add(listener);
    return () => this.topicListeners[topic].delete(listener);
  }

  private changeSubscriberCounts(coinIds: string[], change: 1 | -1): void {
    for (const coinId of coinIds) {
      const subscriberCount = (this.subscriberCounts.get(coinId) ?? 0) + change;
      if (subscriberCount > 0) {
        this.subscriberCounts.set(coinId, subscriberCount);
      } else {
        this.subscriberCounts.delete(coinId);
      }
    }
    if (this.isOpen()) {
      this.subscriptionTimer ??= setTimeout(() => this.sendSubscription(), SUBSCRIPTION_DELAY_MS);
    }
  }

  private handleOpen(): void {
    setStreamConnected(true);
    this.sendSubscription();
    this.sendMessage({ event: 'ping' });
    // The server does not repeat the signals that it sent while the socket was closed.
    if (this.hasConnectedBefore) {
      for (const listeners of Object.values(this.topicListeners)) {
        listeners.forEach((listener) => listener());
      }
    }
    this.hasConnectedBefore = true;
  }

  private handleMessage(message: StreamServerMessage): void {
    this.isAwaitingMessage = false;
    this.failureCount = 0;
    switch (message.event) {
      case 'prices':
        return applyPriceTicks(message.data.ticks);
      case 'changed':
        return this.topicListeners[message.data.topic]?.forEach((listener) => listener());
      case 'pong':
        return recordServerTime(message.data.serverTime);
    }
  }

  private checkHeartbeat(): void {
    if (this.isAwaitingMessage) {
      this.scheduleReconnect();
      return;
    }
    this.isAwaitingMessage = true;
    this.sendMessage({ event: 'ping' });
  }

  private scheduleReconnect(): void {
    this.disconnect();
    this.failureCount += 1;
    this.reconnectTimer = setTimeout(() => this.connect(), getBackoffDelayMs(this.failureCount));
  }

  private sendSubscription(): void {
    this.subscriptionTimer = undefined;
    const coinIds = [...this.subscriberCounts.keys()].slice(-MAX_SUBSCRIBED_COIN_COUNT);
    this.sendMessage({ event: 'subscribe', data: { coinIds } });
  }

  private sendMessage(message: StreamClientMessage): void {
    if (this.isOpen()) {
      this.socket?.send(JSON.stringify(message));
    }
  }

  private isOpen(): boolean {
    return this.socket?.readyState === WebSocket.OPEN;
  }
}
