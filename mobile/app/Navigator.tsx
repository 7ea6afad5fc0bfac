import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { TabBar } from '../components/TabBar';
import { useMe } from '../hooks/useStores';
import { AccessLogScreen } from './manage/AccessLogScreen';
import { ClientScreen } from './manage/ClientScreen';
import { ClientsScreen } from './manage/ClientsScreen';
import { ImportScreen } from './manage/ImportScreen';
import { OverviewScreen } from './manage/OverviewScreen';
import { PrescriptionScreen } from './manage/PrescriptionScreen';
import { TeamHistoryScreen } from './manage/TeamHistoryScreen';
import { NewRequestScreen } from './request/NewRequestScreen';
import { RequestScreen } from './request/RequestScreen';
import type { Routes, Tabs } from './routes';
import { SettingsScreen } from './settings/SettingsScreen';
import { HistoryScreen } from './tabs/HistoryScreen';
import { HomeScreen } from './tabs/HomeScreen';
import { TeamScreen } from './tabs/TeamScreen';

const Stack = createNativeStackNavigator<Routes>();
const Tab = createBottomTabNavigator<Tabs>();
const OWN_HEADER = { headerShown: false };

function TabNavigator(): ReactNode {
  const { team } = useMe();
  return (
    <Tab.Navigator screenOptions={OWN_HEADER} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      {team?.role === 'coordinator' && <Tab.Screen name="Team" component={TeamScreen} />}
    </Tab.Navigator>
  );
}

/** A screen exists only for those who may use it, so it closes when their role ends. */
export function Navigator(): ReactNode {
  const { team } = useMe();
  return (
    <Stack.Navigator screenOptions={OWN_HEADER}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      {team && <Stack.Screen name="NewRequest" component={NewRequestScreen} />}
      <Stack.Screen name="Request" component={RequestScreen} />
      {team?.role === 'coordinator' && (
        <Stack.Group>
          <Stack.Screen name="Clients" component={ClientsScreen} />
          <Stack.Screen name="Client" component={ClientScreen} />
          <Stack.Screen name="Prescription" component={PrescriptionScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Overview" component={OverviewScreen} />
          <Stack.Screen name="TeamHistory" component={TeamHistoryScreen} />
          <Stack.Screen name="AccessLog" component={AccessLogScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
