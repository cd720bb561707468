import { memo, type ReactNode } from 'react';
import Svg from 'react-native-svg';
import { buildChartGeometry } from '@/domain/chart';
import type { ColorName } from '@/styles/tokens';
import { ChartLine } from './ChartLine';

const FRAME = { width: 56, height: 26, paddingTop: 2, paddingBottom: 2 };

interface SparklineProps {
  /** Evenly spaced in time. */
  values: number[];
  color: ColorName;
}

export const Sparkline = memo(function Sparkline({ values, color }: SparklineProps): ReactNode {
  const points = values.map((value, index) => ({ time: index, value }));
  return (
    <Svg aria-hidden width={FRAME.width} height={FRAME.height}>
      {points.length > 1 && (
        <ChartLine geometry={buildChartGeometry(points, FRAME)} color={color} strokeWidth={1.5} />
      )}
    </Svg>
  );
});
