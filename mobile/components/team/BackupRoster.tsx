import { DAY, rosterGaps, toSpan, type Answer, type Shift, type Span } from '@duovink/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLiveCall } from '../../hooks/useLiveCall';
import { useThisMinute } from '../../hooks/useServerTime';
import { useStores, useTeam } from '../../hooks/useStores';
import { useFormat, useT } from '../../hooks/useWords';
import { Badge } from '../ui/Badge';
import { Button, IconButton } from '../ui/Button';
import { CARD } from '../ui/Card';
import { Confirm } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { Scrolling } from '../ui/Screen';
import { Loaded } from '../ui/States';
import { InvitationNotice } from './InvitationNotice';
import { ShiftDialog } from './ShiftDialog';
import { ShiftLine } from './ShiftLine';

function ShiftCard({ shift }: { shift: Shift }): ReactNode {
  const t = useT();
  const { api } = useStores();
  const [isRemoving, setRemoving] = useState(false);
  const { id, teamId, displayName, account, phone, reachable } = shift;
  const removal = t('team.removeShiftOf', { name: displayName });
  return (
    <View className={`${CARD} flex-row items-center gap-3 p-4`}>
      <ShiftLine shift={shift} title={displayName}>
        {!reachable && (
          <Badge
            color="yellow"
            icon="notifications-off"
            label={t(`team.state.${account === 'active' ? 'unreachable' : account}`)}
          />
        )}
        {!phone && <Badge color="yellow" icon="call" label={t('team.noPhone')} />}
      </ShiftLine>
      <IconButton icon="trash-outline" label={removal} onPress={() => setRemoving(true)} />
      {isRemoving && (
        <Confirm
          title={removal}
          body={t('team.removeShiftBody')}
          action={t('team.removeShift')}
          onConfirm={() => api('removeShift', { id: teamId, shiftId: id })}
          onClose={() => setRemoving(false)}
        />
      )}
    </View>
  );
}

export function BackupRoster(): ReactNode {
  const t = useT();
  const format = useFormat();
  const query = useLiveCall('listShifts', { id: useTeam().id });
  const now = useThisMinute();
  const [filling, setFilling] = useState<Span>();
  const [added, setAdded] = useState<Answer<'addShift'>>();

  const shifts = query.data?.items ?? [];
  const covered = shifts.filter(({ account }) => account !== 'disabled').map(toSpan);
  const gaps = rosterGaps(covered, { startsAt: now, endsAt: now + 7 * DAY });
  const [firstOpening] = rosterGaps(covered, { startsAt: now, endsAt: Infinity });
  const rows = [
    ...shifts.map((shift) => ({
      at: Date.parse(shift.startsAt),
      row: <ShiftCard key={shift.id} shift={shift} />,
    })),
    ...gaps.map((gap, index) => ({
      at: gap.startsAt,
      row: (
        <Notice
          key={index}
          title={t('team.gap')}
          body={`${format.moment(gap.startsAt)} – ${format.moment(gap.endsAt)}`}>
          <Button look="secondary" label={t('team.fillGap')} onPress={() => setFilling(gap)} />
        </Notice>
      ),
    })),
  ];

  return (
    <Scrolling>
      <Button icon="add" label={t('team.addShift')} onPress={() => setFilling(firstOpening)} />
      {added && <InvitationNotice {...added} />}
      {query.data && gaps.length === 0 && (
        <Notice tone="info" icon="shield" title={t('team.weekCovered')} />
      )}
      <Loaded query={query}>{() => rows.sort((a, b) => a.at - b.at).map(({ row }) => row)}</Loaded>
      {filling && (
        <ShiftDialog gap={filling} onAdded={setAdded} onClose={() => setFilling(undefined)} />
      )}
    </Scrolling>
  );
}
