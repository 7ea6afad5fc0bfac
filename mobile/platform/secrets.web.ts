import type { KeyValueStore } from '../services/platform';

/** Ends with the tab, so a shared desk computer keeps no sign-in. */
export const secrets: KeyValueStore = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};
