import { Injectable, Logger } from '@nestjs/common';
import { z } from 'zod';
import type { AppConfig } from '../config/app-config.js';
import { InjectConfig } from '../config/config.module.js';
import { requestJson } from '../http-client/http-client.js';
import type { PushChannel, PushContent, PushTokenRow } from './notifications.tables.js';

export const GATEWAY_BATCH_SIZE = 100;
export const GATEWAY_TIMEOUT_MS = 8000;

const MAX_RESPONSE_BYTES = 1024 * 1024;
const PLATFORM_CODES = { ios: 1, android: 2 };

/** The errors with which APNs and FCM report a token that will never work again. */
const INVALID_TOKEN_PATTERN =
  /Unregistered|NotRegistered|BadDeviceToken|ExpiredToken|Requested entity was not found|not a valid FCM registration token/i;

const responseSchema = z.object({
  counts: z.number(),
  logs: z
    .array(
      z.object({ type: z.string(), notif_id: z.string().optional(), error: z.string().optional() }),
    )
    .nullish(),
});

export interface GatewayPush extends PushContent, Pick<PushTokenRow, 'token' | 'platform'> {
  id: string;
  channel: PushChannel;
  createdAtMs: number;
}

export interface PushFailure {
  push: GatewayPush;
  isTokenInvalid: boolean;
}

/** Speaks gorush's `POST /api/push`. */
@Injectable()
export class PushGatewayClient {
  private readonly logger = new Logger(PushGatewayClient.name);

  constructor(@InjectConfig() private readonly config: AppConfig) {}

  /** Throws when the request fails. Returns the failures that the gateway reports inside a 200. */
  async sendPushes(pushes: GatewayPush[]): Promise<PushFailure[]> {
    const request = {
      method: 'POST',
      baseURL: this.config.PUSH_GATEWAY_URL,
      url: '/api/push',
      data: { notifications: pushes.map((push) => this.toNotification(push)) },
      timeoutMs: GATEWAY_TIMEOUT_MS,
      maxContentLength: MAX_RESPONSE_BYTES,
    };
    const { counts, logs } = await requestJson(request, responseSchema);
    if (counts < pushes.length) {
      const droppedCount = pushes.length - counts;
      this.logger.warn({
        message: 'The gateway dropped pushes for a disabled platform',
        droppedCount,
      });
    }

    const failureLogs = logs?.filter((log) => log.type === 'failed-push') ?? [];
    return pushes.flatMap((push) => {
      const log = failureLogs.find((candidate) => candidate.notif_id === push.id);
      return log ? { push, isTokenInvalid: INVALID_TOKEN_PATTERN.test(log.error ?? '') } : [];
    });
  }

  /** The gateway masks tokens in its logs, so each notification has one token and its own id. */
  private toNotification({
    id,
    token,
    platform,
    channel,
    title,
    message,
    path,
  }: GatewayPush): object {
    const target = {
      notif_id: id,
      platform: PLATFORM_CODES[platform],
      tokens: [token],
      priority: 'high',
    };
    // expo-notifications reads the app's data from `body`: an object on iOS, JSON text on Android.
    if (platform === 'android') {
      return {
        ...target,
        data: { title, message, channelId: channel, body: JSON.stringify({ path }) },
      };
    }
    return {
      ...target,
      topic: this.config.PUSH_IOS_TOPIC,
      title,
      message,
      sound: 'default',
      data: { body: { path } },
    };
  }
}
