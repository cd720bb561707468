import { describe, expect, it } from 'vitest';
import { buildImpactSignals } from '../../test/support/impact-signals.js';
import type { ImpactSignals } from './impact-features.js';
import { buildRationale } from './rationale.js';

/** A negative value in `flatWeights` makes a bigger move more probable. */
function buildRationaleWith(flatWeights: Record<string, number>, signals?: Partial<ImpactSignals>) {
  const weights = new Map(
    Object.entries(flatWeights).map(([name, weight]) => [name, [weight, 0, 0, 0]]),
  );
  return buildRationale({ biases: [0, 0, 0, 0], weights }, buildImpactSignals(signals), 'ETH');
}

describe('buildRationale', () => {
  it('names the two factors that weighed most, strongest first', () => {
    const flatWeights = { weekendShareChange: 0.5, 'event:exploit': -0.6, sourceCount: -1 };

    expect(buildRationaleWith(flatWeights, { sentimentScore: 0 })).toBe(
      'Coverage by 5 sources points to a bigger move. News of a hack points to a slightly bigger move. A small move is still the likeliest. It could go either way.',
    );
  });

  it('says that the side is a guess from the headline', () => {
    expect(buildRationaleWith({})).toContain(
      'The bearish headline hints at a fall, but it could go either way.',
    );
  });

  it('describes the volatility when no factor stands out', () => {
    expect(buildRationaleWith({})).toContain(
      'ETH has been moving about 6.0% a day, which points to an ordinary move.',
    );
  });

  it('says so when the story has no weight in a flat estimate', () => {
    expect(buildRationaleWith({ weekendShareChange: 2 })).toBe(
      'Quieter weekend trading points to a smaller move. Stories like this have made little difference on their own.',
    );
  });
});
