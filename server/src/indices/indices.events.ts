/** Emitted after today's Fear & Greed reading is committed. It has no payload. */
export const FEAR_GREED_COMPUTED = 'fear-greed.computed';
