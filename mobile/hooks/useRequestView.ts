import type { RequestView } from '@duovink/core';
import { useQuery } from '@tanstack/react-query';
import { useRequests, useStores } from './useStores';

/** A request from the store, fetched afresh when a screen first asks for it. */
export function useRequestView(id: string): {
  view: RequestView | undefined;
  error: unknown;
  retry(): void;
} {
  const { requests } = useStores();
  const { error, refetch } = useQuery({
    queryKey: ['request', id],
    queryFn: () => requests.getState().refresh(id),
    gcTime: 0,
  });
  return { view: useRequests((state) => state.views[id]), error, retry: refetch };
}
