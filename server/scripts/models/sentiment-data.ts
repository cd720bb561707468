import { z } from 'zod';
import { SENTIMENT_CLASSES } from '../../src/stories/curation/sentiment.js';
import { readCsv } from './read-csv.js';

const rowSchema = z.object({ title: z.string(), label: z.enum(SENTIMENT_CLASSES) });

export type LabelledTitle = z.infer<typeof rowSchema>;

export function readLabelledTitles(directory: string, fileName: string): LabelledTitle[] {
  return readCsv(directory, fileName, rowSchema);
}
