import { wallClock } from '@duovink/core';
import { useState, type ReactNode } from 'react';
import { AvailabilityCard } from '../../components/home/AvailabilityCard';
import { MyRequests } from '../../components/home/MyRequests';
import { MyShifts } from '../../components/home/MyShifts';
import { ReachNotices } from '../../components/home/ReachNotices';
import { OfferBanners } from '../../components/offer/OfferBanners';
import { TeamChoice } from '../../components/TeamChoice';
import { Button, IconButton } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { MainHeader } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { useNavigate } from '../../hooks/useNavigate';
import { useServerTime } from '../../hooks/useServerTime';
import { useMe } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';

const DAY_PARTS = ['night', 'morning', 'afternoon', 'evening'] as const;

export function HomeScreen(): ReactNode {
  const t = useT();
  const navigation = useNavigate();
  const { user, team, teams, timeZone } = useMe();
  const [isSwitching, setSwitching] = useState(false);
  const dayPart = useServerTime(
    (now) => DAY_PARTS[Math.floor(parseInt(wallClock(now, timeZone).time, 10) / 6)] ?? 'morning'
  );

  return (
    <Screen
      header={
        <MainHeader title={user.displayName} note={t(`home.greeting.${dayPart}`)}>
          {teams.length > 1 && (
            <IconButton
              onDark
              icon="swap-horizontal"
              label={t('home.switchTeam')}
              onPress={() => setSwitching(true)}
            />
          )}
          <IconButton
            onDark
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </MainHeader>
      }
      footer={
        team && (
          <Button
            large
            icon="add-circle-outline"
            label={t('home.newCheck')}
            onPress={() => navigation.navigate('NewRequest')}
          />
        )
      }>
      <OfferBanners />
      <MyRequests />
      <ReachNotices />
      {team && <AvailabilityCard team={team} />}
      <MyShifts />
      {isSwitching && (
        <Dialog title={t('home.switchTeam')} onClose={() => setSwitching(false)}>
          <TeamChoice onChosen={() => setSwitching(false)} />
        </Dialog>
      )}
    </Screen>
  );
}
