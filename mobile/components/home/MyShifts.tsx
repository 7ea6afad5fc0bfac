import type { ReactNode } from 'react';
import { useNavigate } from '../../hooks/useNavigate';
import { useMe } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import { ShiftLine } from '../team/ShiftLine';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Empty } from '../ui/States';
import { MyReach } from './StatusLine';

export function MyShifts(): ReactNode {
  const t = useT();
  const navigation = useNavigate();
  const { shifts, team, user } = useMe();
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
      {!user.phone && (
        <Button
          look="secondary"
          icon="call-outline"
          label={t('settings.addPhone')}
          onPress={() => navigation.navigate('Settings')}
        />
      )}
    </Card>
  );
}
