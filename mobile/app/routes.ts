import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Tabs = { Home: undefined; History: undefined; Team: undefined };

export type Routes = {
  Tabs: NavigatorScreenParams<Tabs> | undefined;
  /** `from`: an earlier request that fills in the form. */
  NewRequest: { from?: string } | undefined;
  /** `as`: opened from a history, or in place of a corrected Send. */
  Request: { id: string; as?: 'record' | 'earlier' };
  Settings: undefined;
  Clients: undefined;
  Client: { id: string };
  Prescription: { clientId: string; id?: string };
  Import: undefined;
  Overview: undefined;
  TeamHistory: { clientId?: string } | undefined;
  AccessLog: { clientId?: string } | undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** Addresses hold ids only, since a browser keeps its history. */
export const LINKING: LinkingOptions<Routes> = {
  prefixes: ['duovink://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', History: 'history', Team: 'team' } },
      Settings: 'settings',
      NewRequest: 'new',
      Request: 'requests/:id',
      Clients: 'clients',
      Client: 'clients/:id',
      Prescription: 'clients/:clientId/prescription/:id?',
      Import: 'import',
      Overview: 'overview',
      TeamHistory: 'team-history',
      AccessLog: 'access-log',
    },
  },
};
