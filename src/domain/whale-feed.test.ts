import { buildWhaleTransfer } from '../../dev/fake-api/fixtures/whales';
import { buildWhaleFeedItems } from './whale-feed';

describe('buildWhaleFeedItems', () => {
  it('starts each local day with a heading', () => {
    const transfers = [
      buildWhaleTransfer({ ts: new Date(2026, 0, 15, 9, 30).toISOString() }),
      buildWhaleTransfer({ ts: new Date(2026, 0, 15, 0, 0).toISOString() }),
      buildWhaleTransfer({ ts: new Date(2026, 0, 14, 23, 59).toISOString() }),
    ];

    const itemTypes = buildWhaleFeedItems(transfers).map((item) => item.type);

    expect(itemTypes).toEqual(['heading', 'transfer', 'transfer', 'heading', 'transfer']);
  });
});
