import { SECOND, type RequestView } from '@duovink/core';
import { useQuery } from '@tanstack/react-query';
import { useRequests, useStores } from './useStores';

/** A request from the store, fetched afresh when a screen first asks for it. */
export function useRequestView(id: string): {
  view: RequestView | undefined;
  error: unknown;
  retry(): void;
} {
  const { requests } = useStores();
  const view = useRequests((state) => state.views[id]);
  // A change of prescription must reach an approval on screen, even without a push.
  const mayBeGiven =
    !!view && 'status' in view && view.status === 'approved' && !view.administration;
  const { error, refetch } = useQuery({
    queryKey: ['request', id],
    queryFn: () => requests.getState().refresh(id),
    gcTime: 0,
    refetchInterval: mayBeGiven && 3 * SECOND,
  });
  return { view, error, retry: refetch };
}
