import type { EndpointName, List } from '@duovink/core';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { CallInput, CallResult } from '../services/backend';
import { useStores } from './useStores';

export function useCall<Name extends EndpointName>(
  name: Name,
  input: CallInput<Name>,
  options?: Omit<UseQueryOptions<CallResult<Name>>, 'queryKey' | 'queryFn'>
): UseQueryResult<CallResult<Name>> {
  const { api } = useStores();
  return useQuery({ queryKey: [name, input], queryFn: () => api(name, input), ...options });
}

export interface Pages<Item> {
  /** Null until the first page is there. */
  items: Item[] | null;
  error: unknown;
  loading: boolean;
  loadMore(): void;
  reload(): void;
}

export function usePages<Item>(
  queryKey: unknown[],
  fetchPage: (cursor: string | undefined) => Promise<List<Item>>
): Pages<Item> {
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  return {
    items: useMemo(() => data?.pages.flatMap((page) => page.items) ?? null, [data]),
    error,
    loading: isFetching,
    loadMore: () => void (hasNextPage && !isFetching && fetchNextPage()),
    reload: () => void refetch(),
  };
}

/** Something that a person starts, with its pending state and its error. */
export function useAction<Result, Input = void>(
  action: (input: Input) => Promise<Result>
): UseMutationResult<Result, Error, Input> {
  return useMutation({ mutationFn: action });
}

/** An action after which the lists on screen are fetched again. */
export function useChange<Result, Input = void>(
  action: (input: Input) => Promise<Result>
): UseMutationResult<Result, Error, Input> {
  const { queries } = useStores();
  return useMutation({ mutationFn: action, onSettled: () => void queries.invalidateQueries() });
}
