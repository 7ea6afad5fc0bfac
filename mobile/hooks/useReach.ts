import { SECOND, type Reach } from '@duovink/core';
import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCall } from './useServerData';

/** The last answer is kept, so that the phone numbers are still there when the server is not. */
export function useReach(teamId: string): UseQueryResult<Reach> {
  return useCall(
    'getReach',
    { id: teamId },
    { refetchInterval: 5 * SECOND, gcTime: Infinity, subscribed: useIsFocused() }
  );
}
