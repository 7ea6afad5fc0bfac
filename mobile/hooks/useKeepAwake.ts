import { isFinal } from '@duovink/core';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { requestsIn } from '../stores/request-store';
import { inBackground } from '../utils/in-background';
import { useServerTime } from './useServerTime';
import { useRequests, useStores } from './useStores';

const KEEP_AWAKE_TAG = 'duovink';

/**
 * Disables the phone's auto-lock by user preference, and while any request is open: a locked
 * iPhone receives no outcome, and a fingerprint sensor does not work through gloves.
 */
export function useKeepAwake(): void {
  const isPreferenceEnabled = useStore(useStores().preferences, (state) => state.keepAwake);
  const openDeadlines = useRequests(({ views }) =>
    requestsIn(views)
      .filter(({ status }) => !isFinal(status))
      .map(({ deadlineAt }) => Date.parse(deadlineAt))
  );
  // Offline, a request never becomes final in the store, so its deadline is checked too.
  const hasOpenRequest = useServerTime((now) => openDeadlines.some((deadline) => now < deadline));
  const shouldKeepAwake = Platform.OS !== 'web' && (isPreferenceEnabled || hasOpenRequest);

  useEffect(() => {
    if (!shouldKeepAwake) return;
    inBackground(activateKeepAwakeAsync(KEEP_AWAKE_TAG));
    return () => inBackground(deactivateKeepAwake(KEEP_AWAKE_TAG));
  }, [shouldKeepAwake]);
}
