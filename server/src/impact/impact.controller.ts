import { Controller, Get, Param } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { idSchema } from '../api/common.schemas.js';
import { PremiumOnly } from '../auth/access.decorators.js';
import {
  type StoryImpact,
  storyImpactSchema,
  type TrackRecord,
  trackRecordSchema,
} from './impact.schemas.js';
import { ImpactService } from './impact.service.js';

@Controller()
export class ImpactController {
  constructor(private readonly impact: ImpactService) {}

  @Get('stories/:id/impact')
  @PremiumOnly()
  @ApiOkResponse({ standardSchema: storyImpactSchema })
  getStoryImpact(@Param('id', { schema: idSchema }) id: string): Promise<StoryImpact> {
    return this.impact.getStoryImpact(id);
  }

  @Get('impact/track-record')
  @PremiumOnly()
  @ApiOkResponse({ standardSchema: trackRecordSchema })
  getTrackRecord(): Promise<TrackRecord> {
    return this.impact.getTrackRecord();
  }
}
