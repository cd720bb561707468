import { z } from 'zod';
import { requestBytes } from '../../http-client/http-client.js';

/** A Bitcoin block with its spent outputs can exceed 16 MB of JSON. */
const MAX_RESPONSE_BYTES = 64 * 1024 * 1024;

const envelopeSchema = z.object({
  result: z.unknown().optional(),
  error: z.object({ code: z.number() }).nullish(),
});

type Envelope = z.infer<typeof envelopeSchema>;

/**
 * The HTTP client sends credentials in `url` as Basic authentication. Errors reach the public
 * `/health`, so they quote no text from the response, where a gateway may echo an access key.
 */
export class JsonRpcClient {
  constructor(private readonly url: string) {}

  async callMethod<Result>(
    method: string,
    params: unknown[],
    resultSchema: z.ZodType<Result>,
    signal: AbortSignal,
  ): Promise<Result> {
    const response = await requestBytes({
      url: this.url,
      method: 'POST',
      data: { jsonrpc: '2.0', id: 1, method, params },
      maxContentLength: MAX_RESPONSE_BYTES,
      // Bitcoin Core before version 28 sends JSON-RPC errors with status 500.
      validateStatus: (status) => status === 200 || status === 500,
      signal,
    });
    const envelope = parseEnvelope(response.data);
    if (envelope === null) {
      throw new Error(`${method} returned HTTP ${response.status} without a JSON-RPC body`);
    }
    if (envelope.error) {
      throw new Error(`${method} failed with JSON-RPC error ${envelope.error.code}`);
    }
    if (envelope.result === null || envelope.result === undefined) {
      throw new Error(`${method} returned no result`);
    }
    return resultSchema.parse(envelope.result);
  }
}

function parseEnvelope(body: Buffer): Envelope | null {
  try {
    return envelopeSchema.parse(JSON.parse(body.toString()));
  } catch {
    return null;
  }
}
