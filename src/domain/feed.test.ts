import { buildStories } from '../../dev/fake-api/fixtures/news';
import { buildFeedItems, countNewStories, type FeedItem } from './feed';

function listKeysBeforeAds(items: FeedItem[]) {
  return items.filter((_, index) => items[index + 1]?.type === 'ad').map((item) => item.key);
}

describe('buildFeedItems', () => {
  it.each([
    [7, []],
    [8, ['story-8']],
    [20, ['story-8', 'story-16']],
  ])('among %i stories puts ads after %j', (storyCount, expected) => {
    const items = buildFeedItems(buildStories(storyCount), { hasAds: true });

    expect(listKeysBeforeAds(items)).toEqual(expected);
  });

  it('adds nothing without ads', () => {
    expect(buildFeedItems(buildStories(20), { hasAds: false })).toHaveLength(20);
  });

  it('keeps a story that loaded twice at its first position', () => {
    const items = buildFeedItems([...buildStories(2), ...buildStories(1)], { hasAds: false });

    expect(items.map((item) => item.key)).toEqual(['story-1', 'story-2']);
  });

  it('does not count a repeated story toward an ad', () => {
    const items = buildFeedItems([...buildStories(1), ...buildStories(8)], { hasAds: true });

    expect(listKeysBeforeAds(items)).toEqual(['story-8']);
  });
});

describe('countNewStories', () => {
  const stories = buildStories(6);
  const getPage = (startIndex: number, endIndex: number, nextCursor: string | null = 'cursor') => ({
    items: stories.slice(startIndex, endIndex),
    nextCursor,
  });

  it('counts the stories that the shown page lacks', () => {
    expect(countNewStories(getPage(2, 5), getPage(0, 3))).toBe(2);
  });

  it('ignores a story that moved up from the second page', () => {
    expect(countNewStories(getPage(0, 3), getPage(1, 4))).toBe(0);
  });

  it('counts an older story when there was no second page', () => {
    expect(countNewStories(getPage(0, 3, null), getPage(0, 4, null))).toBe(1);
  });
});
