import { buildChartGeometry } from './chart';

const FRAME = { width: 100, height: 100, paddingTop: 0, paddingBottom: 0, minSpanFraction: 0.01 };

function buildLinePath(values: number[]) {
  const points = values.map((value, time) => ({ time, value }));
  return buildChartGeometry(points, FRAME).linePath;
}

describe('buildChartGeometry', () => {
  it('fills the height with a move above the minimum span', () => {
    expect(buildLinePath([95, 100])).toBe('M0,100L100,0');
  });

  it('centres a move below the minimum span', () => {
    expect(buildLinePath([99.9, 100])).toBe('M0,55L100,45');
  });
});
