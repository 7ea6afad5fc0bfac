import { floorToMinute, SECOND, wallClock } from '@duovink/core';
import { useCallback, useSyncExternalStore } from 'react';
import { useMe, useStores } from './useStores';

const LOOK_EVERY_MS = 250;

/** Something plain that is worked out from the server's time. It redraws only when that changes. */
export function useServerTime<Value extends number | string | boolean>(
  derive: (now: number) => Value
): Value {
  const { clock } = useStores();
  const subscribe = useCallback(
    (look: () => void) => {
      const timer = setInterval(look, LOOK_EVERY_MS);
      const unsubscribe = clock.subscribe(look);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [clock]
  );
  return useSyncExternalStore(subscribe, () => derive(clock.now()));
}

export function useSecondsLeft(until: string): number {
  return useServerTime((now) => Math.max(0, Math.ceil((Date.parse(until) - now) / SECOND)));
}

export function useHasPassed(instant: string, plusMs = 0): boolean {
  return useServerTime((now) => now >= Date.parse(instant) + plusMs);
}

export function useThisMinute(): number {
  return useServerTime(floorToMinute);
}

export function useToday(): string {
  const { timeZone } = useMe();
  return useServerTime((now) => wallClock(now, timeZone).date);
}
