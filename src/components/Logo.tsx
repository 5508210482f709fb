import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '../context/ThemeContext';

export function Logo({ size }: { size: number }): ReactNode {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={12} fill={colors.onBrand} />
      <Path
        d="M14.1 35.4a14 14 0 1 1 19.8 0"
        fill="none"
        stroke={colors.brand}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
      <Path d="M24 26l5.5-7" stroke={colors.aiAccent} strokeWidth={3.5} strokeLinecap="round" />
      <Circle cx={24} cy={26} r={3.6} fill={colors.aiAccent} />
    </Svg>
  );
}
