import {
  meSchema,
  type Availability,
  type Language,
  type Me,
  type Sent,
  type Session,
} from '@duovink/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import type { Api } from '../services/backend';
import type { Platform } from '../services/platform';
import type { Vault } from '../services/vault-service';
import { inBackground } from '../utils/in-background';
import type { PreferenceStore } from './preference-store';

export interface SessionState {
  restored: boolean;
  token: string | null;
  me: Me | null;
  /** The team that the person chose, if they have several. */
  teamId: string | null;
  /** The server ended the last sign-in, not the person. */
  wasEnded: boolean;
  restore(): Promise<void>;
  signIn(credentials: Sent<'signIn'>): Promise<void>;
  /** Takes up the session that a call gives for this device. */
  begin(open: (deviceId: string) => Promise<Session>): Promise<void>;
  refresh(): Promise<void>;
  chooseTeam(teamId: string): void;
  chooseLanguage(language: Language): void;
  changeProfile(change: Sent<'changeMe'>): Promise<void>;
  setAvailability(availability: Availability, teamId?: string): Promise<void>;
  signOut(): Promise<void>;
  forget(wasEnded: boolean): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

const TOKEN = 'duovink.token';
const TEAM = 'duovink.team';

export function createSessionStore(
  { backend, secrets, deviceId }: Platform,
  api: Api,
  vault: Vault,
  preferences: PreferenceStore
): SessionStore {
  // Chosen here before signing in or while offline, so it outranks the account's.
  let unsavedLanguage: Language | null = null;

  return createStore<SessionState>((set, get) => {
    function keep(me: Me): void {
      const known = get().me;
      if (known && known.now > me.now) return;
      set({ me: replaceEqualDeep(known, me) });
      inBackground(vault.write('profile', me));
      if (unsavedLanguage === me.user.language && me.languageChosen) unsavedLanguage = null;
      if (!unsavedLanguage && me.languageChosen)
        preferences.getState().change({ language: me.user.language });
    }

    return {
      restored: false,
      token: null,
      me: null,
      teamId: null,
      wasEnded: false,

      restore: async () => {
        try {
          await preferences.getState().restore();
          const [token, teamId, cached] = await Promise.all([
            secrets.getItem(TOKEN),
            secrets.getItem(TEAM),
            vault.read('profile', meSchema),
          ]);
          // Any answer from the server is newer than the cache.
          if (token) set({ token, teamId, me: cached && { ...cached, now: '' } });
        } finally {
          set({ restored: true });
        }
      },

      signIn: (credentials) =>
        get().begin((id) => api('signIn', { body: { ...credentials, deviceId: id } })),

      begin: async (open) => {
        const { token } = await open(await deviceId());
        await vault.open();
        await secrets.setItem(TOKEN, token);
        set({ token, wasEnded: false });
      },

      refresh: async () => {
        const me = await api('getMe', {});
        keep(me);
        if (unsavedLanguage || !me.languageChosen)
          await get().changeProfile({ language: preferences.getState().language });
      },

      chooseTeam: (teamId) => {
        set({ teamId });
        inBackground(secrets.setItem(TEAM, teamId));
      },

      chooseLanguage: (language) => {
        unsavedLanguage = language;
        preferences.getState().change({ language });
        if (get().token) inBackground(get().changeProfile({ language }));
      },

      changeProfile: async (body) => keep(await api('changeMe', { body })),

      setAvailability: async (availability, teamId) =>
        keep(await api('setAvailability', { body: { availability, teamId } })),

      signOut: async () => {
        // The phone forgets at once, whether or not the server can be told.
        inBackground(backend.call('signOut', {}, get().token ?? undefined));
        await get().forget(false);
      },

      forget: async (wasEnded) => {
        unsavedLanguage = null;
        set({ token: null, me: null, teamId: null, wasEnded });
        await Promise.all([secrets.removeItem(TOKEN), secrets.removeItem(TEAM), vault.wipe()]);
      },
    };
  });
}
