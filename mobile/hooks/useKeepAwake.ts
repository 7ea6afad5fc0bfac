import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { inBackground } from '../utils/in-background';
import { useStores } from './useStores';

/** Keeps the screen on, for someone who chose that in order to stay reachable. */
export function useKeepAwake(): void {
  const wanted = useStore(useStores().preferences, (state) => state.keepAwake);
  useEffect(() => {
    if (!wanted) return;
    inBackground(activateKeepAwakeAsync('reachable'));
    return () => inBackground(deactivateKeepAwake('reachable'));
  }, [wanted]);
}
