import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { MARK } from '../../constants/mark';
import { COLORS } from '../../constants/theme';

export function Mark({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${MARK.size} ${MARK.size}`} aria-hidden>
      {MARK.ticks.map(({ path, color }) => (
        <Path
          key={path}
          d={path}
          stroke={COLORS[color]}
          strokeWidth={MARK.stroke}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
      ))}
    </Svg>
  );
}
