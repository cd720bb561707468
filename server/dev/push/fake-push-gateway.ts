import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';
import type { FakeUpstream } from '../upstream-server.js';

const MAX_NOTIFICATION_COUNT = 100;

const appDataSchema = z.object({ path: z.string() });
const textSchema = z.object({ title: z.string(), message: z.string() });
const targetSchema = z.object({ notif_id: z.string(), tokens: z.tuple([z.string()]) });

const iosNotificationSchema = targetSchema
  .extend({
    ...textSchema.shape,
    platform: z.literal(1),
    topic: z.string(),
    data: z.object({ body: appDataSchema }),
  })
  .transform(({ notif_id, tokens: [token], title, message, data }) => ({
    id: notif_id,
    push: { token, platform: 'ios', channelId: null, title, message, path: data.body.path },
  }));

const androidNotificationSchema = targetSchema
  .extend({
    platform: z.literal(2),
    data: textSchema.extend({
      channelId: z.string(),
      body: z
        .string()
        .transform((text): unknown => JSON.parse(text))
        .pipe(appDataSchema),
    }),
  })
  .transform(({ notif_id, tokens: [token], data: { body, ...content } }) => ({
    id: notif_id,
    push: { token, platform: 'android', ...content, path: body.path },
  }));

const pushRequestSchema = z.object({
  notifications: z
    .array(z.union([iosNotificationSchema, androidNotificationSchema]))
    .min(1)
    .max(MAX_NOTIFICATION_COUNT),
});

const pushQuerySchema = z.object({ token: z.string(), after: z.coerce.number().int().default(0) });

interface DeliveredPush {
  sequence: number;
  token: string;
  platform: string;
  channelId: string | null;
  title: string;
  message: string;
  path: string;
}

/** A gorush server in sync mode, which reports failed pushes inside its 200. */
export class FakePushGateway implements FakeUpstream {
  pushes: DeliveredPush[] = [];
  requestCount = 0;
  /** Starts at the time, so that a client's `after` stays valid across a restart. */
  private lastSequence = Date.now();
  private readonly errorsByToken = new Map<string, string>();

  registerRoutes(server: FastifyInstance): void {
    server.post('/push/api/push', (request, reply) => this.handlePushRequest(request.body, reply));
    server.get('/controls/pushes', (request) => {
      const { token, after } = pushQuerySchema.parse(request.query);
      const items = this.listPushes(token)
        .filter(({ sequence }) => sequence > after)
        .map(({ sequence, title, message, path }) => ({ sequence, title, message, path }));
      return { items };
    });
  }

  getEnvironment(baseUrl: string): Record<string, string> {
    return { PUSH_GATEWAY_URL: `${baseUrl}/push` };
  }

  listPushes(token: string): DeliveredPush[] {
    return this.pushes.filter((push) => push.token === token);
  }

  rejectToken(token: string, error: string): void {
    this.errorsByToken.set(token, error);
  }

  reset(): void {
    this.pushes = [];
    this.requestCount = 0;
    this.errorsByToken.clear();
  }

  private handlePushRequest(body: unknown, reply: FastifyReply): FastifyReply {
    this.requestCount += 1;
    const request = pushRequestSchema.safeParse(body);
    if (!request.success) {
      return reply.status(400).send({ code: 400, message: z.prettifyError(request.error) });
    }

    const logs: object[] = [];
    for (const { id, push } of request.data.notifications) {
      const error = this.errorsByToken.get(push.token);
      if (error === undefined) {
        this.lastSequence += 1;
        this.pushes.push({ sequence: this.lastSequence, ...push });
      } else {
        const { platform, message } = push;
        logs.push({
          notif_id: id,
          type: 'failed-push',
          platform,
          token: '********',
          message,
          error,
        });
      }
    }
    return reply.send({ success: 'ok', counts: request.data.notifications.length, logs });
  }
}
