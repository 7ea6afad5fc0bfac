import { QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { translatorFor, type Translate } from '../locales';
import { startAlerts } from '../services/alert-service';
import { BackendError, failureCode, isUnanswered, type Api } from '../services/backend';
import { startBackgroundDuty } from '../services/background-service';
import { startLifecycle } from '../services/lifecycle-service';
import type { Platform } from '../services/platform';
import { createServerClock, type ServerClock } from '../services/server-clock';
import { createVault } from '../services/vault-service';
import { startStopwatch } from '../utils/stopwatch';
import { createConnectionStore, type ConnectionStore } from './connection-store';
import { createHistoryStore, type HistoryStore } from './history-store';
import { createPreferenceStore, type PreferenceStore } from './preference-store';
import { createRequestStore, type RequestStore } from './request-store';
import { createSessionStore, type SessionStore } from './session-store';

export interface Stores {
  platform: Platform;
  api: Api;
  clock: ServerClock;
  /** Plain lists from the server. They live in memory only. */
  queries: QueryClient;
  preferences: PreferenceStore;
  session: SessionStore;
  connection: ConnectionStore;
  requests: RequestStore;
  history: HistoryStore;
  t: Translate;
  isOnScreen(): boolean;
}

/** Made once, outside React, because the connection and the alerts outlive every screen. */
export function createStores(platform: Platform): Stores {
  const api: Api = async (name, input) => {
    const { token } = session.getState();
    const isSamePerson = (): boolean => session.getState().token === token;
    const getRoundTripMs = startStopwatch();
    try {
      const answer = await platform.backend.call(name, input, token ?? undefined);
      // An answer for whoever was here before must not reach the next person's screen.
      if (!isSamePerson()) throw new BackendError('signed_out');
      const now = (answer as { now?: string } | undefined)?.now;
      if (now) clock.synchronize(now, getRoundTripMs());
      connection.setState({ online: true });
      return answer;
    } catch (error) {
      connection.setState({ online: !isUnanswered(error) });
      if (failureCode(error) === 'signed_out' && token && isSamePerson())
        await session.getState().forget(true);
      throw error;
    }
  };

  const isOnScreen = (): boolean => AppState.currentState !== 'background';
  const clock = createServerClock();
  const vault = createVault(platform);
  const preferences = createPreferenceStore(platform.storage);
  const session = createSessionStore(platform, api, vault, preferences);
  const connection = createConnectionStore(platform, api, session, isOnScreen);
  const stores: Stores = {
    platform,
    api,
    clock,
    preferences,
    session,
    connection,
    isOnScreen,
    requests: createRequestStore(api, platform.network),
    history: createHistoryStore(api, vault),
    // "always": by default the library would hold calls back while offline, and send them later.
    queries: new QueryClient({
      defaultOptions: {
        queries: { networkMode: 'always', retry: false },
        mutations: { networkMode: 'always', gcTime: 0 },
      },
    }),
    t: (key, values) => translatorFor(preferences.getState().language)(key, values),
  };
  startAlerts(stores);
  startBackgroundDuty(stores);
  startLifecycle(stores);
  return stores;
}
