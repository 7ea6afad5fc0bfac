import { isUnrecordedApproval, SECOND, type RequestView } from '@duovink/core';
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
  // A prescription change or a later dose can make an approval on screen outdated.
  const shouldPoll = !!view && 'status' in view && isUnrecordedApproval(view);
  const { error, refetch } = useQuery({
    queryKey: ['request', id],
    queryFn: () => requests.getState().refresh(id),
    gcTime: 0,
    refetchInterval: shouldPoll && 3 * SECOND,
  });
  return { view, error, retry: refetch };
}
