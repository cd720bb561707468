import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

/** A candlestick between two signal arcs. assets/mark.svg holds the same shape for the icons. */
export function BrandMark({ size }: { size: number }): ReactNode {
  const { accent } = useUnistyles().theme.colors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path
        d="M32 4v56M14.5 20a20 20 0 0 0 0 24M49.5 20a20 20 0 0 1 0 24"
        fill="none"
        stroke={accent}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
      <Rect x={22} y={15} width={20} height={34} rx={6} fill={accent} />
    </Svg>
  );
}
