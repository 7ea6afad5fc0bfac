import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { TabBar } from '../components/TabBar';
import { NewRequestScreen } from './request/NewRequestScreen';
import { RequestScreen } from './request/RequestScreen';
import type { Routes, Tabs } from './routes';
import { HomeScreen } from './tabs/HomeScreen';

const Stack = createNativeStackNavigator<Routes>();
const Tab = createBottomTabNavigator<Tabs>();
const OWN_HEADER = { headerShown: false };

function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator screenOptions={OWN_HEADER} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
    </Tab.Navigator>
  );
}

export function Navigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={OWN_HEADER}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="NewRequest" component={NewRequestScreen} />
      <Stack.Screen name="Request" component={RequestScreen} />
    </Stack.Navigator>
  );
}
