import type { RawData } from 'ws';
import type { z } from 'zod';

/** Returns null for a WebSocket frame that is not JSON or does not match `schema`. */
export function parseJsonFrame<Frame>(data: RawData, schema: z.ZodType<Frame>): Frame | null {
  try {
    return Buffer.isBuffer(data) ? schema.parse(JSON.parse(data.toString())) : null;
  } catch {
    return null;
  }
}
