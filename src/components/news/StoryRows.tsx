import { Fragment, type ReactNode } from 'react';
import { Divider } from '@/components/ui/Divider';
import type { Story } from '@/services/api/schema';
import { StoryRow } from './StoryRow';

interface StoryRowsProps {
  stories: Story[];
  /** Returns the text that replaces a story's age. */
  getTimeLabel?: (story: Story) => string;
}

/** A short list of stories inside a scrolling screen. It is not virtualized. */
export function StoryRows({ stories, getTimeLabel }: StoryRowsProps): ReactNode {
  return stories.map((story) => (
    <Fragment key={story.id}>
      <StoryRow story={story} timeLabel={getTimeLabel?.(story)} />
      <Divider />
    </Fragment>
  ));
}
