import { languageSchema, type Language } from '@duovink/core';
import { getLocales } from 'expo-localization';
import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStore } from '../services/platform';
import { inBackground } from '../utils/in-background';

interface Preferences {
  language: Language;
  keepAwake: boolean;
}

export interface PreferenceState extends Preferences {
  restore(): Promise<void>;
  change(change: Partial<Preferences>): void;
}

export type PreferenceStore = StoreApi<PreferenceState>;

const KEY = 'duovink.preferences';

export function deviceLanguage(): Language {
  return (
    getLocales()
      .map(({ languageCode }) => languageSchema.safeParse(languageCode).data)
      .find(Boolean) ?? 'nl'
  );
}

export function createPreferenceStore(storage: KeyValueStore): PreferenceStore {
  return createStore<PreferenceState>((set, get) => ({
    language: deviceLanguage(),
    keepAwake: false,
    restore: async () => set(JSON.parse((await storage.getItem(KEY)) ?? '{}')),
    change: (change) => {
      set(change);
      inBackground(storage.setItem(KEY, JSON.stringify(get())));
    },
  }));
}
