import type { AlertType } from '../alerts.tables.js';

/** The alert types that compare a measured value with their threshold. */
export type ReadingType = Exclude<AlertType, 'whale' | 'breaking_news'>;

/** What a reading measures. A field is null where the alert type does not use it. */
export type Series = {
  coinId: string | null;
  windowHours: number | null;
};

export type Reading = Series & {
  value: string;
  /** A timestamp in a format that PostgreSQL parses. */
  observedAt: string;
};
