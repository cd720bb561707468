import { countPreviewRows } from './leaderboard';

describe('countPreviewRows', () => {
  it.each([
    [[1, 2, 3, 4, 5], 4],
    [[null, null, 1, null, 2, 3, 4], 6],
    [[null, null, null, null, null, null, 1, 2, 3], 8],
    [[null, null, null, null, 1], 4],
  ])('previews the positions %j in %i rows', (positions, expected) => {
    expect(countPreviewRows(positions.map((position) => ({ position })))).toBe(expected);
  });
});
