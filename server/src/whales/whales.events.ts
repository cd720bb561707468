/**
 * Emitted, and awaited, after the transfers of a block are committed and after a reorganisation
 * removes blocks. It has no payload.
 */
export const WHALE_TRANSFERS_STORED = 'whales.stored';
