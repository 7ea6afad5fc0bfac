import pLimit from 'p-limit';
import { VolumeManager } from 'react-native-volume-manager';
import type { MediaVolume } from './media-volume';

const MIN_RING_VOLUME = 0.6;

export function createMediaVolume(): MediaVolume {
  // A raise that overlapped a restore would read the volume from before the restore.
  const runSerially = pLimit(1);
  let originalVolume: number | null = null;

  async function raiseForRinging(): Promise<void> {
    const { volume } = await VolumeManager.getVolume();
    if (volume >= MIN_RING_VOLUME) return;
    originalVolume = volume;
    await VolumeManager.setVolume(MIN_RING_VOLUME);
  }

  async function restoreOriginal(): Promise<void> {
    if (originalVolume === null) return;
    await VolumeManager.setVolume(originalVolume);
    originalVolume = null;
  }

  return {
    raiseForRinging: () => runSerially(raiseForRinging),
    restoreOriginal: () => runSerially(restoreOriginal),
  };
}
