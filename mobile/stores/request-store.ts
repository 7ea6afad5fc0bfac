import { isFinal, MINUTE, SECOND, type CheckRequest, type RequestView } from '@duovink/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import { BackendError, failureCode, type Api, type CallInput } from '../services/backend';
import type { Network } from '../services/platform';
import { inBackground } from '../utils/in-background';

type Views = Record<string, RequestView>;
type Command =
  | 'sendRequest'
  | 'accept'
  | 'cancel'
  | 'approve'
  | 'reject'
  | 'recordAdministration'
  | 'retryRecord';

export interface RequestStoreState {
  views: Views;
  /** Offers whose sheet was closed without an answer. They stay on Home as a banner. */
  setAside: string[];
  /** A request that the app should open, as after a tap on a notification. */
  wanted: string | null;
  /** Polls, pushes and replies all end here. An older revision is dropped. */
  receive(view: RequestView): void;
  refresh(id: string): Promise<RequestView>;
  refreshOpen(): Promise<CheckRequest[]>;
  command<Name extends Command>(name: Name, input: CallInput<Name>): Promise<CheckRequest>;
  decline(offer: CheckRequest): Promise<void>;
}

export type RequestStore = StoreApi<RequestStoreState>;

export const requestsIn = (views: Views): CheckRequest[] =>
  Object.values(views).filter((view) => 'status' in view);
export const offersIn = (views: Views): CheckRequest[] =>
  requestsIn(views).filter(({ offerId }) => offerId);
export const checksOf = (views: Views, userId?: string): CheckRequest[] =>
  requestsIn(views).filter(
    ({ status, checkerId }) => status === 'accepted' && checkerId === userId
  );
export const openRequestsOf = (views: Views, userId: string): CheckRequest[] =>
  requestsIn(views).filter(({ status, requesterId }) => !isFinal(status) && requesterId === userId);

/** For this long, a finished request still belongs to the round that the nurse is doing. */
export const RECENT_MS = 15 * MINUTE;

export function latestOutcomeOf(
  requests: CheckRequest[],
  userId: string,
  now: number
): CheckRequest | undefined {
  const [newest] = requests
    .filter(({ requesterId }) => requesterId === userId)
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  return newest?.resolvedAt && now - Date.parse(newest.resolvedAt) < RECENT_MS ? newest : undefined;
}

/** The offer that the sheet shows. A check in progress is never covered. */
export function offerToShow(
  { views, setAside }: RequestStoreState,
  userId: string
): CheckRequest | undefined {
  if (checksOf(views, userId).length > 0) return undefined;
  return offersIn(views).find(({ offerId }) => !setAside.includes(String(offerId)));
}

const isUnsettled = ({ status, recordSync, administrationSync }: CheckRequest): boolean =>
  !isFinal(status) || recordSync === 'pending' || administrationSync === 'pending';

export function createRequestStore(api: Api, network: Network): RequestStore {
  // Warnings can change within one revision, so the server's time breaks the tie.
  const heardAt = new WeakMap<RequestView, string>();

  const store = createStore<RequestStoreState>((set, get) => ({
    views: {},
    setAside: [],
    wanted: null,

    receive: (view) => {
      const known = get().views[view.id];
      if (
        known &&
        (view.revision < known.revision ||
          (view.revision === known.revision && view.now < (heardAt.get(known) ?? '')))
      )
        return;
      // A poll that brings only a later time redraws nothing.
      const next = replaceEqualDeep(known, { ...view, now: known?.now ?? view.now });
      heardAt.set(next, view.now);
      if (next !== known) set({ views: { ...get().views, [view.id]: next } });
    },

    refresh: async (id) => {
      try {
        const view = await api('getRequest', { id });
        get().receive(view);
        return view;
      } catch (error) {
        const { [id]: gone, ...views } = get().views;
        if (gone && failureCode(error) === 'not_found') set({ views });
        throw error;
      }
    },

    refreshOpen: async () => {
      const { items } = await api('listOpenRequests', {});
      items.forEach(get().receive);
      return items;
    },

    command: async (name, input) => {
      // Nothing is ever queued: a check that arrives later is not the one that was wanted.
      if (!(await network.isOnline())) throw new BackendError('no_connection');
      try {
        const request = (await api(name, input)) as CheckRequest;
        get().receive(request);
        return request;
      } catch (error) {
        if ('id' in input) inBackground(get().refresh(String(input.id)));
        throw error;
      }
    },

    decline: async ({ id, offerId }) => {
      await api('decline', { id, body: { offerId } });
      await get().refresh(id);
    },
  }));

  pollWhileUnsettled(store);
  return store;
}

/** A push makes the app quick. This poll makes it right when a push is lost. */
function pollWhileUnsettled(store: RequestStore): void {
  const underway = new Set<string>();
  const unsettled = (): CheckRequest[] => requestsIn(store.getState().views).filter(isUnsettled);
  let timer: ReturnType<typeof setInterval> | undefined;

  function poll(): void {
    for (const { id } of unsettled().filter((request) => !underway.has(request.id))) {
      underway.add(id);
      inBackground(
        store
          .getState()
          .refresh(id)
          .finally(() => underway.delete(id))
      );
    }
  }

  store.subscribe(() => {
    if (unsettled().length > 0) {
      timer ??= setInterval(poll, SECOND);
    } else {
      clearInterval(timer);
      timer = undefined;
    }
  });
}
