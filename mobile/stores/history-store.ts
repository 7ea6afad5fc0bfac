import { requestSchema, type CheckRequest, type Status } from '@duovink/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { Api } from '../services/backend';
import type { Vault } from '../services/vault-service';
import { inBackground } from '../utils/in-background';

export interface HistoryState {
  status: Status | undefined;
  /** Null until there is something to show. */
  items: CheckRequest[] | null;
  nextCursor: string | null;
  fromCache: boolean;
  loading: boolean;
  error: unknown;
  load(status: Status | undefined): Promise<void>;
  loadMore(): Promise<void>;
  /** Fetches the newest page, which is all that the offline cache ever holds. */
  refreshCache(): Promise<CheckRequest[]>;
}

export type HistoryStore = StoreApi<HistoryState>;

export function createHistoryStore(api: Api, vault: Vault): HistoryStore {
  return createStore<HistoryState>((set, get) => {
    /** Its result is dropped if another filter or a sign-out came in between. */
    async function update(
      start: Partial<HistoryState>,
      work: () => Promise<Partial<HistoryState>>
    ): Promise<void> {
      set({ ...start, loading: true, error: null });
      const mine = get();
      const result = await work().catch((error: unknown) => ({ error }));
      if (get() === mine) set({ ...result, loading: false });
    }

    async function firstPage(
      status: Status | undefined
    ): Promise<{ items: CheckRequest[]; nextCursor: string | null }> {
      const page = await api('listHistory', { query: { status } });
      if (!status) inBackground(vault.write('history', page.items));
      return page;
    }

    return {
      status: undefined,
      items: null,
      nextCursor: null,
      fromCache: false,
      loading: false,
      error: null,

      load: (status) =>
        update(
          { status, nextCursor: null, items: status === get().status ? get().items : null },
          async () => {
            try {
              const { items, nextCursor } = await firstPage(status);
              return { items: replaceEqualDeep(get().items, items), nextCursor, fromCache: false };
            } catch (error) {
              const cached = (await vault.read('history', z.array(requestSchema)))?.filter(
                (item) => !status || item.status === status
              );
              if (!cached?.length) throw error;
              return { items: cached, fromCache: true };
            }
          }
        ),

      loadMore: async () => {
        const { status, items, nextCursor: cursor, loading } = get();
        if (!items || !cursor || loading) return;
        await update({}, async () => {
          const page = await api('listHistory', { query: { status, cursor } });
          return { ...page, items: [...items, ...page.items] };
        });
      },

      refreshCache: async () => (await firstPage(undefined)).items,
    };
  });
}
