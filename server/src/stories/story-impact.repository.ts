import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { type Database, InjectDatabase } from '../database/database.js';
import { type ImpactMagnitude, stories } from './stories.tables.js';

/** The one write to `stories` that is open to other features. */
@Injectable()
export class StoryImpactRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async saveImpactMagnitude(storyId: string, magnitude: ImpactMagnitude | null): Promise<void> {
    await this.database
      .update(stories)
      .set({ impactMagnitude: magnitude })
      .where(eq(stories.id, storyId));
  }
}
