import { Asset } from 'expo-asset';
import type { Sound } from './sound';

/** Not expo-audio, which leaves a refused or interrupted play() unhandled. */
export function loadSound(asset: number, loop: boolean): Sound {
  const audio = Object.assign(new Audio(), {
    loop,
    preload: 'none',
    src: Asset.fromModule(asset).uri,
  });
  return {
    play(): void {
      audio.currentTime = 0;
      // A browser refuses until the first tap, which Home asks for.
      audio.play().catch((error: unknown) => console.warn(error));
    },
    stop: () => audio.pause(),
  };
}
