import { Module } from '@nestjs/common';
import { FeedPollingService } from './feeds/feed-polling.service.js';
import { FeedStatesRepository } from './feeds/feed-states.repository.js';
import { StoryIngestionRepository } from './ingestion/story-ingestion.repository.js';
import { StoryIngestionService } from './ingestion/story-ingestion.service.js';
import { StoryWriter } from './ingestion/story-writer.js';
import { StoriesController } from './stories.controller.js';
import { StoriesRepository } from './stories.repository.js';
import { StoriesService } from './stories.service.js';
import { StoryImpactRepository } from './story-impact.repository.js';
import { StorySearchRepository } from './search/story-search.repository.js';

@Module({
  controllers: [StoriesController],
  providers: [
    StoriesService,
    StoriesRepository,
    StorySearchRepository,
    StoryImpactRepository,
    FeedPollingService,
    FeedStatesRepository,
    StoryIngestionService,
    StoryIngestionRepository,
    StoryWriter,
  ],
  exports: [StoryImpactRepository],
})
export class StoriesModule {}
