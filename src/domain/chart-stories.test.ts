import { buildStory } from '../../dev/fake-api/fixtures/news';
import { findTopStory, splitChartRange } from './chart-stories';

describe('splitChartRange', () => {
  it.each([
    [0, { from: '2026-01-14T12:00:00.001Z', to: '2026-01-14T16:00:00.000Z' }],
    [1, { from: '2026-01-14T16:00:00.001Z', to: '2026-01-14T20:00:00.000Z' }],
    [-1, { from: '2026-01-15T08:00:00.001Z', to: '2026-01-15T12:00:00.000Z' }],
  ])('gives the period at index %i of a day four hours', (index, expectedPeriod) => {
    const periods = splitChartRange('1D', Date.parse('2026-01-15T12:00:00Z'));

    expect(periods.at(index)).toEqual(expectedPeriod);
  });
});

describe('findTopStory', () => {
  it('prefers the story with the most sources', () => {
    const stories = [buildStory(), buildStory({ id: 'widely-covered', sourceCount: 4 })];

    expect(findTopStory(stories)?.id).toBe('widely-covered');
  });

  it('prefers a breaking story to one with more sources', () => {
    const stories = [
      buildStory({ sourceCount: 4 }),
      buildStory({ id: 'breaking', breaking: true }),
    ];

    expect(findTopStory(stories)?.id).toBe('breaking');
  });
});
