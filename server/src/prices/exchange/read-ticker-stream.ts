import { EventEmitter, once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { WebSocket } from 'ws';
import { parseRetryAfterMs } from '../../http-client/backoff.js';
import {
  MAX_THROTTLING_MS,
  SourceThrottledError,
} from '../../http-client/source-throttled-error.js';
import { parseJsonFrame } from '../../stream/parse-json-frame.js';
import { tickerFrameSchema } from './exchange.schemas.js';
import { mergeTickers } from './latest-tickers.js';
import type { Ticker } from './price-stream-source.js';

const MAX_FRAME_BYTES = 2 * 1024 * 1024;
const SILENCE_TIMEOUT_MS = 20_000;

/** Frames that arrive while the consumer is busy are merged, so a slow consumer builds no backlog. */
export async function* readTickerStream(url: string, signal: AbortSignal): AsyncIterable<Ticker[]> {
  const pendingBySymbol = new Map<string, Ticker>();
  const updates = new EventEmitter();
  let failure: Error | undefined;

  function failStream(error: Error): void {
    failure ??= error;
    updates.emit('update');
  }

  const socket = new WebSocket(url, { maxPayload: MAX_FRAME_BYTES });
  const silenceTimer = setTimeout(
    () => failStream(new Error(`The stream sent no ticker for ${SILENCE_TIMEOUT_MS} ms`)),
    SILENCE_TIMEOUT_MS,
  );
  socket.on('error', failStream);
  socket.on('unexpected-response', (_request, response) =>
    failStream(createHandshakeError(response)),
  );
  socket.on('close', (code) => failStream(new Error(`The stream closed with code ${code}`)));
  socket.on('message', (data) => {
    const tickers = parseJsonFrame(data, tickerFrameSchema) ?? [];
    if (tickers.length > 0) {
      silenceTimer.refresh();
      mergeTickers(pendingBySymbol, tickers);
      updates.emit('update');
    }
  });

  try {
    while (failure === undefined || pendingBySymbol.size > 0) {
      signal.throwIfAborted();
      if (pendingBySymbol.size === 0) {
        await once(updates, 'update', { signal });
        continue;
      }
      const batch = [...pendingBySymbol.values()];
      pendingBySymbol.clear();
      yield batch;
    }
    throw failure;
  } finally {
    clearTimeout(silenceTimer);
    socket.terminate();
  }
}

function createHandshakeError({ statusCode, headers }: IncomingMessage): Error {
  const retryAfterMs = parseRetryAfterMs(headers['retry-after'], MAX_THROTTLING_MS);
  return retryAfterMs > 0
    ? new SourceThrottledError(Date.now() + retryAfterMs)
    : new Error(`The stream's handshake failed with status code ${statusCode}`);
}
