import { type ReactNode, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';
import type { ChartGeometry } from '@/domain/chart';
import type { ColorName } from '@/styles/tokens';

interface ChartLineProps {
  geometry: ChartGeometry;
  color: ColorName;
  strokeWidth: number;
  isFilled?: boolean;
}

/** A line over a fading area. Render it inside an `Svg`. */
export function ChartLine({
  geometry,
  color,
  strokeWidth,
  isFilled = true,
}: ChartLineProps): ReactNode {
  const gradientId = useId();
  const colorValue = useUnistyles().theme.colors[color];
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colorValue} stopOpacity={0.24} />
          <Stop offset="1" stopColor={colorValue} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {isFilled && <Path d={geometry.areaPath} fill={`url(#${gradientId})`} />}
      <Path
        d={geometry.linePath}
        fill="none"
        stroke={colorValue}
        strokeWidth={strokeWidth}
        strokeLinejoin="round"
      />
    </>
  );
}
