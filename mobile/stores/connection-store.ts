import { SECOND, TIMING } from '@duovink/core';
import { createStore, type StoreApi } from 'zustand';
import type { Api } from '../services/backend';
import type { Obstacle, Platform } from '../services/platform';
import { inBackground } from '../utils/in-background';
import type { SessionStore } from './session-store';

export interface ConnectionState {
  /** The phone has a network, and the server answered the last call. */
  online: boolean;
  /** Offers can reach this device now. */
  reachable: boolean;
  notificationsRefused: boolean;
  obstacle: Obstacle | null;
  testsReceived: number;
  /** Registers this device and connects it. It keeps trying until the server answers. */
  link(afresh?: boolean): Promise<void>;
  unlink(): Promise<void>;
  askPermission(insist: boolean): Promise<void>;
  mendObstacle(): Promise<void>;
  /** Asks the server for a test message, and says whether it came in time. */
  test(): Promise<boolean>;
}

export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore(
  { push, notifier }: Platform,
  api: Api,
  session: SessionStore,
  isOnScreen: () => boolean
): ConnectionStore {
  let nextTry: ReturnType<typeof setTimeout> | undefined;

  return createStore<ConnectionState>((set, get, store) => ({
    online: true,
    reachable: false,
    notificationsRefused: false,
    obstacle: null,
    testsReceived: 0,

    link: async (afresh) => {
      const { token } = session.getState();
      if (!token) return;
      try {
        const pushToken = await push.register();
        set({ notificationsRefused: !pushToken, obstacle: await notifier.obstacle() });
        await api('setPushToken', { body: { pushToken } });
        if (pushToken && (isOnScreen() || notifier.background !== 'suspended'))
          push.connect(token, afresh);
        else push.disconnect();
      } catch (error) {
        clearTimeout(nextTry);
        if (session.getState().token)
          nextTry = setTimeout(
            () => inBackground(get().link(afresh)),
            (2 + 2 * Math.random()) * SECOND
          );
        throw error;
      }
    },

    unlink: async () => {
      clearTimeout(nextTry);
      await Promise.all([push.unregister(), notifier.dismiss()]);
    },

    askPermission: async (insist) => {
      await notifier.askPermission(insist);
      await get().link();
    },

    test: async () => {
      const before = get().testsReceived;
      const hasArrived = (): boolean => get().testsReceived > before;
      await api('testPush', {});
      if (hasArrived()) return true;
      return new Promise((resolve) => {
        const unsubscribe = store.subscribe(() => hasArrived() && resolve(true));
        setTimeout(() => {
          unsubscribe();
          resolve(false);
        }, TIMING.confirmation);
      });
    },

    mendObstacle: async () => {
      await notifier.mendObstacle();
      set({ obstacle: await notifier.obstacle() });
    },
  }));
}
