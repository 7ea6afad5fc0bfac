import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Vibration } from 'react-native';
import approved from '../assets/sounds/approved.wav';
import attention from '../assets/sounds/attention.wav';
import ring from '../assets/sounds/ring.wav';
import type { Ringer } from '../services/platform';
import { inBackground } from '../utils/in-background';
import { createMediaVolume } from './media-volume';
import { loadSound } from './sound';

const VIBRATION = [0, 600, 900];

export function createRinger(): Ringer {
  const sounds = {
    approved: loadSound(approved, false),
    attention: loadSound(attention, false),
    ring: loadSound(ring, true),
  };
  const mediaVolume = createMediaVolume();
  let isRinging = false;

  function play(sound: keyof typeof sounds): void {
    sounds[sound].play();
    inBackground(
      notificationAsync(
        sound === 'approved' ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning
      )
    );
  }

  return {
    signal: play,
    setRinging(ringing): void {
      if (ringing === isRinging) return;
      isRinging = ringing;
      if (ringing) {
        inBackground(mediaVolume.raiseForRinging());
        play('ring');
        Vibration.vibrate(VIBRATION, true);
      } else {
        sounds.ring.stop();
        Vibration.cancel();
        inBackground(mediaVolume.restoreOriginal());
      }
    },
  };
}
