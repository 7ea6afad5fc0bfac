import { isOnShift, toSpan, type Shift } from '@duovink/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServerTime } from '../../hooks/useServerTime';
import { useMe } from '../../hooks/useStores';
import { useFormat, useT } from '../../hooks/useWords';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Empty } from '../ui/States';
import { Text } from '../ui/Text';
import { MyReach } from './StatusLine';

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

export function MyShifts(): ReactNode {
  const t = useT();
  const { shifts, team } = useMe();
  if (shifts.length === 0)
    return (
      !team && <Empty icon="people-outline" title={t('home.noTeam')} hint={t('home.noTeamHint')} />
    );
  return (
    <Card caption={t('home.myShifts')}>
      {!team && <MyReach />}
      {shifts.map((shift) => (
        <ShiftLine key={shift.id} shift={shift} title={shift.teamName} />
      ))}
    </Card>
  );
}
