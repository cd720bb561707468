import { subMinutes } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import headlines from './headlines.json' with { type: 'json' };
import { BREAKING_PUBLISHER_COUNT } from '../../src/stories/ingestion/compose-story.js';
import { getSeededInteger } from '../seeded-values.js';
import { type Publisher, PUBLISHERS } from './publishers.js';

const MAX_JITTER_SECONDS = 360;
const FIGURE_RANGE_PATTERN = /\{(\d+)-(\d+)\}/g;

interface Headline {
  /** `{10-90}` stands for a seeded integer in that range. */
  title: string;
  summary: string;
  /** The titles under which further publishers report the event. */
  otherTitles?: string[];
}

export interface Article {
  storyId: string;
  publisher: Publisher;
  title: string;
  summary: string;
  publishedAt: Date;
}

/** Publishes its headlines in a cycle, one per slot. Slots count from the Unix epoch. */
interface Series {
  name: keyof typeof headlines;
  slotMinutes: number;
  offsetMinutes: number;
  /** How many of its latest stories the feeds list. */
  listedCount: number;
  publisherCount?: number;
}

/** The offsets interleave the series, so that every hour has at least two stories. */
const SERIES: Series[] = [
  { name: 'events', slotMinutes: 96, offsetMinutes: 16, listedCount: headlines.events.length },
  { name: 'briefs', slotMinutes: 32, offsetMinutes: 0, listedCount: 15 },
  {
    name: 'breaking',
    slotMinutes: 96,
    offsetMinutes: 48,
    listedCount: 1,
    publisherCount: BREAKING_PUBLISHER_COUNT,
  },
];

/** Returns what the feeds list at `now`. An article's id, text and time never depend on `now`. */
export function listSampleArticles(now: Date): Article[] {
  return SERIES.flatMap((series) => {
    const latestSlot = getLatestSlot(series, now);
    const slots = Array.from({ length: series.listedCount }, (_, index) => latestSlot - index);
    return slots.flatMap((slot) => createSlotArticles(series, slot));
  });
}

/** Also finds a story that the feeds no longer list. */
export function findSampleArticles(storyId: string): Article[] {
  const [, name, slot] = storyId.match(/^([a-z]+)-(\d{1,9})$/) ?? [];
  const series = SERIES.find((candidate) => candidate.name === name);
  return series ? createSlotArticles(series, Number(slot)) : [];
}

/** `index` wraps around. */
export function getHeadline(seriesName: Series['name'], index: number): Headline {
  return getCyclicItem<Headline>(headlines[seriesName], index);
}

interface StoryOptions {
  storyId: string;
  headline: Headline;
  publishers: Publisher[];
  publishedAt: Date;
}

/** Returns one article for each of `publishers`. */
export function createArticles(options: StoryOptions): Article[] {
  const { storyId, headline, publishers, publishedAt } = options;
  const titles = [headline.title, ...(headline.otherTitles ?? [])];
  return publishers.map((publisher, index) => ({
    storyId,
    publisher,
    title: getCyclicItem(titles, index).replace(FIGURE_RANGE_PATTERN, (range, min, max) =>
      getSeededInteger(storyId + range, Number(min), Number(max)).toLocaleString('en-US'),
    ),
    summary: headline.summary,
    publishedAt,
  }));
}

function createSlotArticles(series: Series, slot: number): Article[] {
  const headline = getHeadline(series.name, slot);
  const publisherCount = series.publisherCount ?? 1 + (headline.otherTitles?.length ?? 0);
  // A headline keeps its publishers in every cycle, so the server never merges two of its cycles.
  const firstPublisherIndex = getSeededInteger(headline.title, 0, PUBLISHERS.length - 1);
  const publishers = Array.from({ length: publisherCount }, (_, index) =>
    getCyclicItem(PUBLISHERS, firstPublisherIndex + index),
  );
  const publishedAt = getSlotTime(series, slot);
  const articles = createArticles({
    storyId: `${series.name}-${slot}`,
    headline,
    publishers,
    publishedAt,
  });
  return articles.map((article, index) => ({
    ...article,
    publishedAt: subMinutes(publishedAt, publisherCount - 1 - index),
  }));
}

function getLatestSlot(series: Series, now: Date): number {
  const elapsedMinutes = now.getTime() / millisecondsInMinute - series.offsetMinutes;
  const slot = Math.floor(elapsedMinutes / series.slotMinutes);
  return getSlotTime(series, slot) <= now ? slot : slot - 1;
}

function getSlotTime({ name, slotMinutes, offsetMinutes }: Series, slot: number): Date {
  const startMs = (slot * slotMinutes + offsetMinutes) * millisecondsInMinute;
  return new Date(startMs + getSeededInteger(name + slot, 0, MAX_JITTER_SECONDS) * 1000);
}

function getCyclicItem<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new Error('items must not be empty');
  }
  return item;
}
