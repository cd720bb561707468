import { Controller, Get, Param, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { z } from 'zod';
import { createListSchema, idSchema, type List } from '../api/common.schemas.js';
import { createPageSchema, type Page } from '../api/pagination.js';
import { CurrentPrincipal, type Principal, Public } from '../auth/access.decorators.js';
import {
  type Story,
  type StoryCount,
  storyCountSchema,
  type StoryDetail,
  storyDetailSchema,
  type StoryFilter,
  storyFilterSchema,
  type StoryPageQuery,
  storyPageQuerySchema,
  storySchema,
} from './stories.schemas.js';
import { StoriesService } from './stories.service.js';

@Public()
@Controller('stories')
export class StoriesController {
  constructor(private readonly stories: StoriesService) {}

  @Get()
  @ApiOkResponse({ standardSchema: createPageSchema(storySchema) })
  listStories(
    @CurrentPrincipal() principal: Principal | null,
    @Query({ schema: storyPageQuerySchema }) query: StoryPageQuery,
  ): Promise<Page<Story>> {
    return this.stories.listStories(query, principal);
  }

  @Get('count')
  @ApiOkResponse({ standardSchema: storyCountSchema })
  countStories(
    @CurrentPrincipal() principal: Principal | null,
    @Query({ schema: storyFilterSchema }) filter: StoryFilter,
  ): Promise<StoryCount> {
    return this.stories.countStories(filter, principal);
  }

  @Get('sources')
  @ApiOkResponse({ standardSchema: createListSchema(z.string()) })
  async listStorySources(): Promise<List<string>> {
    return { items: await this.stories.listPublisherNames() };
  }

  @Get(':id')
  @ApiOkResponse({ standardSchema: storyDetailSchema })
  getStory(
    @CurrentPrincipal() principal: Principal | null,
    @Param('id', { schema: idSchema }) id: string,
  ): Promise<StoryDetail> {
    return this.stories.getStory(id, principal);
  }
}
