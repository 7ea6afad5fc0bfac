import { DAY, SECOND, TIMING, type Overview, type Period } from '@duovink/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { COLORS } from '../../constants/theme';
import { useFormat } from '../../hooks/useWords';
import { formatCountdown } from '../../utils/format';
import { Text } from '../ui/Text';

const HEIGHT = 132;
const TOP = TIMING.deadline / SECOND;
const GRID = [TOP, 120, 60, 0];
const SPOKEN_DAYS = 31;

/** One bar a day, on a scale that ends at the three-minute limit. */
export function DailyChart({
  days,
  period,
}: {
  days: Overview['days'];
  period: Period;
}): ReactNode {
  const format = useFormat();
  const { from = days[0]?.date ?? '', to = days.at(-1)?.date ?? '' } = period;
  const dayNumber = (date: string): number => (Date.parse(date) - Date.parse(from)) / DAY;
  const width = dayNumber(to) + 1;
  const spoken = days
    .slice(-SPOKEN_DAYS)
    .map(
      ({ date, medianSeconds }) =>
        `${format.date(date, 'short')}: ${formatCountdown(medianSeconds)}`
    )
    .join(', ');

  return (
    <View accessible role="img" aria-label={spoken} className="gap-1">
      <View className="flex-row items-center gap-2">
        <View className="justify-between self-stretch">
          {GRID.map((seconds) => (
            <Text key={seconds} variant="tiny" color="ink-faint" tabular>
              {formatCountdown(seconds)}
            </Text>
          ))}
        </View>
        <View className="flex-1 py-2">
          <Svg
            width="100%"
            height={HEIGHT}
            viewBox={`0 0 ${width} ${TOP + 1}`}
            preserveAspectRatio="none"
            aria-hidden>
            {GRID.map((seconds) => (
              <Rect key={seconds} y={TOP - seconds} width={width} height={1} fill={COLORS.line} />
            ))}
            {days.map(({ date, medianSeconds }) => {
              const height = Math.max(medianSeconds, 3);
              return (
                <Rect
                  key={date}
                  x={dayNumber(date) + 0.2}
                  y={TOP - height}
                  width={0.6}
                  height={height}
                  fill={COLORS.primary}
                />
              );
            })}
          </Svg>
        </View>
      </View>
      <View className="flex-row justify-between gap-4 pl-8">
        <Text variant="tiny" color="ink-faint">
          {format.date(from, 'medium')}
        </Text>
        <Text variant="tiny" color="ink-faint">
          {format.date(to, 'medium')}
        </Text>
      </View>
    </View>
  );
}
