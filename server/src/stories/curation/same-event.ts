export interface TaggedHeadline {
  title: string;
  coinIds: string[];
}

/** Returns the candidate that reports the same event as `headline`, or undefined when in doubt. */
export function findSameEvent<T extends TaggedHeadline>(
  headline: TaggedHeadline,
  candidates: T[],
): T | undefined {
  const title = headline.title.toLowerCase();
  return candidates.find((candidate) => candidate.title.toLowerCase() === title);
}
