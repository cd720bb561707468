import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { type ImpactMagnitude, stories } from './stories.tables.js';

/** The one write to `stories` that is open to other features. */
@Injectable()
export class StoryImpactRepository {
  async saveImpactMagnitude(
    storyId: string,
    magnitude: ImpactMagnitude | null,
    transaction: Database,
  ): Promise<void> {
    await transaction
      .update(stories)
      .set({ impactMagnitude: magnitude })
      .where(eq(stories.id, storyId));
  }
}
