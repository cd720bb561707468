import { setTimeout as sleep } from 'node:timers/promises';
import axios from 'axios';
import { millisecondsInMinute } from 'date-fns/constants';
import PQueue from 'p-queue';
import { z } from 'zod';
import { getRetryAfterMs } from './backoff.js';
import { requestJson, type UpstreamRequest } from './http-client.js';
import { MAX_THROTTLING_MS, SourceThrottledError } from './source-throttled-error.js';

const BURST_REQUEST_COUNT = 3;
const DEFAULT_RETRY_AFTER_MS = 60_000;
/** An exchange answers 418 to an address that ignored a 429. */
const THROTTLING_STATUSES = [418, 429];
const QUEUE_PRIORITIES = { polling: 1, backfill: 0 };

/** The catalog can report throttling in the body of an HTTP 200 response. */
const throttlingBodySchema = z.object({ status: z.object({ error_code: z.literal(429) }) });

interface PrioritizedRequest extends UpstreamRequest {
  priority: keyof typeof QUEUE_PRIORITIES;
  signal: AbortSignal;
}

/** Paces this process's requests to one source, and sends none while the source throttles. */
export class RateLimitedClient {
  /** Each request occupies a slot for `slotDurationMs`, however long its response takes. */
  private readonly slots = new PQueue({ concurrency: BURST_REQUEST_COUNT });
  private readonly slotDurationMs: number;
  private retryAtMs = 0;

  constructor(requestsPerMinute: number) {
    this.slotDurationMs = (BURST_REQUEST_COUNT * millisecondsInMinute) / requestsPerMinute;
  }

  async requestJson<Body>(request: PrioritizedRequest, schema: z.ZodType<Body>): Promise<Body> {
    const { priority, ...upstreamRequest } = request;
    await this.waitForSlot(QUEUE_PRIORITIES[priority], request.signal);
    if (Date.now() < this.retryAtMs) {
      throw new SourceThrottledError(this.retryAtMs);
    }
    const body = await requestJson(upstreamRequest, z.unknown()).catch((error: unknown) => {
      const retryAfterMs = getRetryAfterMs(error, MAX_THROTTLING_MS);
      if (retryAfterMs > 0) {
        throw this.suspendRequests(retryAfterMs);
      }
      throw hasThrottlingStatus(error) ? this.suspendRequests(DEFAULT_RETRY_AFTER_MS) : error;
    });
    if (throttlingBodySchema.safeParse(body).success) {
      throw this.suspendRequests(DEFAULT_RETRY_AFTER_MS);
    }
    return schema.parse(body);
  }

  private waitForSlot(priority: number, signal: AbortSignal): Promise<void> {
    signal.throwIfAborted();
    return new Promise((resolve, reject) => {
      const rejectOnAbort = (): void => reject(signal.reason);
      const occupySlot = (): Promise<void> => {
        signal.removeEventListener('abort', rejectOnAbort);
        resolve();
        return sleep(this.slotDurationMs, undefined, { ref: false });
      };
      signal.addEventListener('abort', rejectOnAbort);
      void this.slots.add(occupySlot, { priority });
    });
  }

  private suspendRequests(delayMs: number): SourceThrottledError {
    this.retryAtMs = Date.now() + delayMs;
    return new SourceThrottledError(this.retryAtMs);
  }
}

function hasThrottlingStatus(error: unknown): boolean {
  return axios.isAxiosError(error) && THROTTLING_STATUSES.includes(error.response?.status ?? 0);
}
