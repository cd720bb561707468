import { Module } from '@nestjs/common';
import { StoriesController } from './stories.controller.js';
import { StoriesRepository } from './stories.repository.js';
import { StoriesService } from './stories.service.js';
import { StoryImpactRepository } from './story-impact.repository.js';
import { StorySearchRepository } from './story-search.repository.js';

@Module({
  controllers: [StoriesController],
  providers: [StoriesService, StoriesRepository, StorySearchRepository, StoryImpactRepository],
  exports: [StoryImpactRepository],
})
export class StoriesModule {}
