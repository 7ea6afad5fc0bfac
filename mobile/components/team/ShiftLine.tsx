import { isOnShift, toSpan, type Shift } from '@duovink/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServerTime } from '../../hooks/useServerTime';
import { useFormat, useT } from '../../hooks/useWords';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';

export function ShiftLine({
  shift,
  title,
  children,
}: {
  shift: Shift;
  title: string;
  children?: ReactNode;
}): ReactNode {
  const t = useT();
  const format = useFormat();
  const isNow = useServerTime((now) => isOnShift({ shifts: [toSpan(shift)] }, now));
  return (
    <View className="shrink grow gap-1">
      <Text variant="strong">{title}</Text>
      <Text
        variant="small"
        color="ink-soft">{`${format.moment(shift.startsAt)} – ${format.moment(shift.endsAt)}`}</Text>
      <View className="flex-row flex-wrap gap-1.5">
        {isNow && <Badge color="purple" icon="shield" label={t('home.onCallNow')} />}
        {children}
      </View>
    </View>
  );
}
