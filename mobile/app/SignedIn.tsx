import type { Me } from '@duovink/core';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { IncomingSheet } from '../components/offer/IncomingSheet';
import { COLORS } from '../constants/theme';
import { useKeepAwake } from '../hooks/useKeepAwake';
import { PersonContext, useRequests, useSession, useStores } from '../hooks/useStores';
import { TeamSelectScreen } from './auth/TeamSelectScreen';
import { Navigator } from './Navigator';
import { LINKING, type Routes } from './routes';

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: COLORS.primary,
    background: COLORS.page,
    border: COLORS.line,
  },
};
const TITLE = { formatter: (): string => 'Duovink' };

function Screens(): ReactNode {
  const { requests } = useStores();
  const navigation = useNavigationContainerRef<Routes>();
  const [isReady, setReady] = useState(false);
  const wanted = useRequests((state) => state.wanted);

  useEffect(() => {
    if (!isReady || !wanted) return;
    navigation.navigate('Request', { id: wanted });
    requests.setState({ wanted: null });
  }, [isReady, wanted, navigation, requests]);

  return (
    <NavigationContainer
      ref={navigation}
      linking={LINKING}
      theme={THEME}
      documentTitle={TITLE}
      onReady={() => setReady(true)}>
      <Navigator />
    </NavigationContainer>
  );
}

export function SignedIn({ me: { user, teams, shifts, timeZone } }: { me: Me }): ReactNode {
  const teamId = useSession((state) => state.teamId);
  const person = useMemo(
    () => ({
      user,
      teams,
      shifts,
      timeZone,
      team: teams.find(({ id }) => id === teamId) ?? teams[0],
    }),
    [user, teams, shifts, timeZone, teamId]
  );
  useKeepAwake();
  return (
    <PersonContext value={person}>
      {teams.length > 1 && !teamId ? <TeamSelectScreen /> : <Screens />}
      <IncomingSheet />
    </PersonContext>
  );
}
