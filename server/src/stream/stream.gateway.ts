import type { OnModuleDestroy, OnModuleInit } from '@nestjs/common';
import { type OnGatewayConnection, WebSocketGateway } from '@nestjs/websockets';
import PQueue from 'p-queue';
import type { WebSocket } from 'ws';
import { BroadcastService } from '../database/broadcast.service.js';
import { StreamClient } from './stream-client.js';
import type { ClientMessage, ServerMessage } from './stream.schemas.js';
import { Subscriptions } from './subscriptions.js';
import { type EncodedTicks, TickCache } from './tick-cache.js';

const MAX_CLIENT_FRAME_BYTES = 64 * 1024;
const LIVENESS_INTERVAL_MS = 20_000;

@WebSocketGateway({ path: '/stream', maxPayload: MAX_CLIENT_FRAME_BYTES })
export class StreamGateway implements OnGatewayConnection, OnModuleInit, OnModuleDestroy {
  private readonly clients = new Set<StreamClient>();
  private readonly subscriptions = new Subscriptions();
  private readonly reloadQueue = new PQueue({ concurrency: 1 });
  private livenessTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly tickCache: TickCache,
    private readonly broadcast: BroadcastService,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.tickCache.reloadTicks();
    this.broadcast.subscribe('prices', () => this.scheduleReload());
    for (const topic of ['stories', 'whales'] as const) {
      const frame = encodeMessage({ event: 'changed', data: { topic } });
      this.broadcast.subscribe(topic, () => sendToClients(this.clients, frame));
    }
    this.livenessTimer = setInterval(
      () => this.clients.forEach((client) => client.checkLiveness()),
      LIVENESS_INTERVAL_MS,
    );
  }

  onModuleDestroy(): void {
    clearInterval(this.livenessTimer);
  }

  handleConnection(socket: WebSocket): void {
    const client = new StreamClient(socket, (message) => this.answerMessage(client, message));
    this.clients.add(client);
    socket.once('close', () => {
      this.clients.delete(client);
      this.subscriptions.removeClient(client);
    });
  }

  private answerMessage(client: StreamClient, message: ClientMessage): void {
    if (message.event === 'ping') {
      const serverTime = new Date().toISOString();
      client.sendFrame(encodeMessage({ event: 'pong', data: { serverTime } }));
      return;
    }
    const addedIds = this.subscriptions.replaceSubscription(client, message.data.coinIds);
    sendTicks([client], addedIds, this.tickCache.currentTicks);
  }

  /** A reload that is still waiting will read the newest prices, so a second one is not queued. */
  private async scheduleReload(): Promise<void> {
    if (this.reloadQueue.size === 0) {
      await this.reloadQueue.add(() => this.sendChangedTicks());
    }
  }

  private async sendChangedTicks(): Promise<void> {
    const changedTicks = await this.tickCache.reloadTicks();
    for (const { clients, coinIds } of this.subscriptions.listGroups()) {
      sendTicks(clients, coinIds, changedTicks);
    }
  }
}

function encodeMessage(message: ServerMessage): string {
  return JSON.stringify(message);
}

function sendTicks(clients: Iterable<StreamClient>, coinIds: string[], ticks: EncodedTicks): void {
  const selectedTicks = coinIds.map((id) => ticks.get(id)).filter((tick) => tick !== undefined);
  if (selectedTicks.length > 0) {
    const json = `{"event":"prices","data":{"ticks":[${selectedTicks.join(',')}]}}`;
    sendToClients(clients, json);
  }
}

function sendToClients(clients: Iterable<StreamClient>, frame: string): void {
  for (const client of clients) {
    client.sendFrame(frame);
  }
}
