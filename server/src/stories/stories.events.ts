/** Emitted after new or changed stories are committed. */
export const STORIES_STORED = 'stories.stored';

export interface StoriesStoredEvent {
  storyIds: string[];
}
