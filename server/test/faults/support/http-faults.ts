import type { Fault } from '../../../dev/fault-injector.js';

/** Above the largest limit of any client, which is 64 MiB for a block. */
const OVERSIZED_BODY_BYTES = 65 * 1024 * 1024;

/** The faults that fail a request at once, each with the cause that `/health` must show. */
export const HTTP_FAULTS: { state: string; fault: Fault; cause: RegExp }[] = [
  { state: 'is down', fault: 'disconnect', cause: /ECONNRESET/ },
  {
    state: 'throttles',
    fault: { status: 429, headers: { 'Retry-After': '1' } },
    cause: /429|throttles/,
  },
  {
    state: 'sends malformed responses',
    fault: { body: '{"truncated": [' },
    cause: /JSON|Unexpected data|Unrecognized feed/,
  },
  {
    state: 'sends oversized responses',
    fault: { body: Buffer.alloc(OVERSIZED_BODY_BYTES) },
    cause: /maxContentLength/,
  },
];
