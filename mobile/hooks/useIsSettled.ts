import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 600;

/** False for a moment after a screen appears, when a tap was most likely meant for the one before. */
export function useIsSettled(): boolean {
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSettled;
}
