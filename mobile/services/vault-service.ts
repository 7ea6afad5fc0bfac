import { fromByteArray, toByteArray } from 'base64-js';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import pLimit from 'p-limit';
import type * as z from 'zod';
import type { Platform } from './platform';

const SHELVES = ['profile', 'history'] as const;
type Shelf = (typeof SHELVES)[number];
const KEY = 'duovink.cache-key';

/** The offline cache: AES-GCM in AsyncStorage, under a key that is kept beside the token. */
export interface Vault {
  /** Empties it, and makes a new key. */
  open(): Promise<void>;
  /** Null if there is nothing that this key opens. */
  read<Value>(shelf: Shelf, schema: z.ZodType<Value>): Promise<Value | null>;
  write(shelf: Shelf, value: unknown): Promise<void>;
  wipe(): Promise<void>;
}

export function createVault({ secrets, storage }: Platform): Vault {
  // Prevents a slow write from completing after a wipe.
  const runSerially = pLimit(1);

  async function currentKey(): Promise<AESEncryptionKey | null> {
    const encoded = await secrets.getItem(KEY);
    return encoded ? AESEncryptionKey.import(encoded, 'base64') : null;
  }

  async function wipe(): Promise<void> {
    await secrets.removeItem(KEY);
    await Promise.all(SHELVES.map((shelf) => storage.removeItem(`duovink.${shelf}`)));
  }

  return {
    wipe: () => runSerially(wipe),
    open: () =>
      runSerially(async () => {
        await wipe();
        await secrets.setItem(KEY, await (await AESEncryptionKey.generate()).encoded('base64'));
      }),
    read: (shelf, schema) =>
      runSerially(async () => {
        const [key, sealed] = await Promise.all([
          currentKey(),
          storage.getItem(`duovink.${shelf}`),
        ]);
        if (!key || !sealed) return null;
        const bytes = await aesDecryptAsync(AESSealedData.fromCombined(toByteArray(sealed)), key);
        return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
        // Another tab of this browser, with its own key, may have written last.
      }).catch(() => null),
    write: (shelf, value) =>
      runSerially(async () => {
        const key = await currentKey();
        if (!key) return;
        const sealed = await aesEncryptAsync(new TextEncoder().encode(JSON.stringify(value)), key);
        await storage.setItem(`duovink.${shelf}`, fromByteArray(await sealed.combined()));
      }),
  };
}
