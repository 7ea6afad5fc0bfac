import { SECOND, type EndpointName } from '@duovink/core';
import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { CallInput, CallResult } from '../services/backend';
import { useCall } from './useServerData';

/**
 * For who is reachable, which changes by itself. It is fetched again while its screen shows.
 * The last answer is kept, so that phone numbers are still there when the server is not.
 */
export function useLiveCall<Name extends EndpointName>(
  name: Name,
  input: CallInput<Name>
): UseQueryResult<CallResult<Name>> {
  return useCall(name, input, {
    refetchInterval: 10 * SECOND,
    gcTime: Infinity,
    subscribed: useIsFocused(),
  });
}
