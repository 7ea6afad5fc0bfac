import { availabilitySchema, type Availability, type MyTeam } from '@duovink/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLiveCall } from '../../hooks/useLiveCall';
import { useAction } from '../../hooks/useServerData';
import { useConnection, useSession } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import { Card } from '../ui/Card';
import { Segments } from '../ui/Choice';
import { Failure, Notice } from '../ui/Notice';
import { MyReach, StatusLine } from './StatusLine';

function TeamReach({ teamId }: { teamId: string }): ReactNode {
  const t = useT();
  const { data, error } = useLiveCall('getReach', { id: teamId });
  if (error)
    return (
      <StatusLine icon="people-outline" isGood={false}>
        {t('home.reachUnknown')}
      </StatusLine>
    );
  if (!data) return <View className="h-20 rounded-xl bg-field" />;
  const backups = data.contacts.filter(({ role }) => role === 'backup');
  return (
    <>
      <StatusLine icon="people-outline" isGood={data.colleagues > 0}>
        {t('home.colleagues', { count: data.colleagues })}
      </StatusLine>
      {backups.length === 0 && (
        <StatusLine icon="shield-outline" isGood={false}>
          {t('home.noBackup')}
        </StatusLine>
      )}
      {backups.map(({ userId, displayName: name, reachable }) => (
        <StatusLine key={userId} icon="shield-outline" isGood={reachable}>
          {t(reachable ? 'home.backup' : 'home.backupAway', { name })}
        </StatusLine>
      ))}
    </>
  );
}

export function AvailabilityCard({ team }: { team: MyTeam }): ReactNode {
  const t = useT();
  const setAvailability = useSession((state) => state.setAvailability);
  const isRefused = useConnection((state) => state.notificationsRefused);
  // Available is for the team that she works in now. Busy hands are busy for every team.
  const change = useAction((chosen: Availability) =>
    setAvailability(chosen, chosen === 'available' ? team.id : undefined)
  );
  return (
    <>
      <Card caption={team.name}>
        <Segments
          label={t('home.availability')}
          options={availabilitySchema.options}
          labelOf={(option) => t(`availability.${option}`)}
          value={isRefused ? 'busy' : team.availability}
          disabled={isRefused}
          onChange={change.mutate}
        />
        <Failure error={change.error} />
        {team.availabilityLapsed && (
          <Notice title={t('alerts.lapsedTitle')} body={t('home.lapsed')} />
        )}
        <MyReach />
      </Card>
      <Card caption={t('home.whoCanCheck')}>
        <TeamReach teamId={team.id} />
      </Card>
    </>
  );
}
