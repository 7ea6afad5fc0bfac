import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { inBackground } from '../utils/in-background';

export interface Sound {
  play(): void;
  stop(): void;
}

export function loadSound(asset: number, loop: boolean): Sound {
  // As media, so that the mute switch does not silence it.
  inBackground(
    setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'mixWithOthers',
    })
  );
  const player = createAudioPlayer(asset);
  player.loop = loop;
  return {
    play(): void {
      inBackground(player.seekTo(0));
      player.play();
    },
    stop: () => player.pause(),
  };
}
