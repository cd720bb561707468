import { compareWithBaseline } from './track-record';

describe('compareWithBaseline', () => {
  it.each([
    ['0.6', '0.5', 100, 'better'],
    ['0.59', '0.5', 100, 'inconclusive'],
    ['0.6', '0.5', 30, 'inconclusive'],
    ['0.496', '0.5', 1000, 'inconclusive'],
    ['0.49', '0.5', 100, 'worse'],
    ['1', '1', 30, 'inconclusive'],
  ])('rates %s against %s on %i samples as %s', (hitRate, baselineRate, sampleCount, expected) => {
    expect(compareWithBaseline({ hitRate, baselineRate }, sampleCount)).toBe(expected);
  });
});
