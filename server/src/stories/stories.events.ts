/** Emitted after new or changed stories are committed. It has no payload. */
export const STORIES_STORED = 'stories.stored';
