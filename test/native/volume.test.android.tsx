import { createRinger } from '@duovink/mobile/platform/ringer';
import { VolumeManager } from 'react-native-volume-manager';
import { elsewhere, startAppOnDuty } from './phone';

const getVolume = async () => (await VolumeManager.getVolume()).volume;

async function receiveOffer({ initialVolume }) {
  await VolumeManager.setVolume(initialVolume);
  const { ward } = await startAppOnDuty();
  const request = await elsewhere(ward.send);
  return { cancelRequest: () => ward.anna.call('cancel', request) };
}

test('an offer raises a muted media volume', async () => {
  await receiveOffer({ initialVolume: 0 });

  expect(await getVolume()).toBe(0.6);
});

test('an offer does not lower a high media volume', async () => {
  await receiveOffer({ initialVolume: 0.9 });

  expect(await getVolume()).toBe(0.9);
});

test('the original volume is restored when the offer is withdrawn', async () => {
  const { cancelRequest } = await receiveOffer({ initialVolume: 0.2 });

  await elsewhere(cancelRequest);

  expect(await getVolume()).toBe(0.2);
});

test('an offer that immediately follows another also raises the volume', async () => {
  await VolumeManager.setVolume(0);
  const ringer = createRinger();
  await elsewhere(() => ringer.setRinging(true));

  await elsewhere(() => {
    ringer.setRinging(false);
    ringer.setRinging(true);
  });

  expect(await getVolume()).toBe(0.6);
});
