export interface MediaVolume {
  raiseForRinging(): Promise<void>;
  restoreOriginal(): Promise<void>;
}

/** iOS and browsers have no supported API for setting the system volume. */
export function createMediaVolume(): MediaVolume {
  return { raiseForRinging: async () => {}, restoreOriginal: async () => {} };
}
