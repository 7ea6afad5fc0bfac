import { SECOND, TIMING } from '@duovink/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { COLORS } from '../../constants/theme';
import { useSecondsLeft } from '../../hooks/useServerTime';
import { useT } from '../../hooks/useWords';
import { formatCountdown } from '../../utils/format';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';

const SIZE = 168;
const STROKE = 10;
const RADIUS = (SIZE - STROKE) / 2;
const AROUND = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE, fill: 'none' };

export function CountdownChip({ until }: { until: string }): ReactNode {
  const count = useSecondsLeft(until);
  return (
    <View role="timer" accessible aria-label={useT()('time.secondsLeft', { count })}>
      <Badge
        color={count <= 15 ? 'red' : 'ink-soft'}
        icon="timer-outline"
        label={formatCountdown(count)}
      />
    </View>
  );
}

/** Blue, because a teal ring could pass for a green light. */
export function CountdownRing({ until }: { until: string }): ReactNode {
  const count = useSecondsLeft(until);
  return (
    <View
      role="timer"
      accessible
      aria-label={useT()('time.secondsLeft', { count })}
      className="items-center justify-center">
      <View className="-rotate-90">
        <Svg width={SIZE} height={SIZE} aria-hidden>
          <Circle {...CIRCLE} stroke={COLORS.line} />
          <Circle
            {...CIRCLE}
            stroke={count <= 30 ? COLORS.reject : COLORS.blue}
            strokeLinecap="round"
            strokeDasharray={AROUND}
            strokeDashoffset={AROUND * (1 - (count * SECOND) / TIMING.deadline)}
          />
        </Svg>
      </View>
      <Text variant="figure" tabular className="absolute">
        {formatCountdown(count)}
      </Text>
    </View>
  );
}
