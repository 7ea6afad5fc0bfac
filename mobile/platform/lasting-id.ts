import { randomUUID } from 'expo-crypto';
import type { KeyValueStore } from '../services/platform';

/** A random id that stays the same for as long as the store keeps it. */
export async function lastingId(store: KeyValueStore, key: string): Promise<string> {
  const id = (await store.getItem(key)) ?? randomUUID();
  await store.setItem(key, id);
  return id;
}
